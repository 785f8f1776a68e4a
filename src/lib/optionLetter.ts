/** Returns the letter that labels the quiz option at `index`. */
export function getOptionLetter(index: number): string {
  return 'ABCD'.charAt(index);
}
