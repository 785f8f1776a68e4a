export type AppLink =
  { kind: 'signIn'; token: string } | { kind: 'invite'; code: string };

// In `tallywell://invite/CODE` the first segment takes the host's position.
const LINK_PATTERN = /\/(sign-in|invite)\/([\w-]+)\/?(?:[?#]|$)/;

/** Parses a universal link or a `tallywell://` URL. Other URLs give null. */
export function parseAppLink(url: string): AppLink | null {
  const [, segment, value] = LINK_PATTERN.exec(url) ?? [];
  if (value === undefined) {
    return null;
  }
  return segment === 'invite'
    ? { kind: 'invite', code: value }
    : { kind: 'signIn', token: value };
}
