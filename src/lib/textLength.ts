/** Counts the code points of the trimmed `text`, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}
