export interface AppLink {
  kind: 'challenge' | 'invite' | 'sign-in';
  /** The challenge's id, the invite's code or the sign-in token. */
  value: string;
}

// In `tallywell://invite/CODE` the first segment takes the host's position.
const LINK_PATTERN = /\/(challenge|invite|sign-in)\/([\w-]+)\/?(?:[?#]|$)/;

/** Parses a universal link or a `tallywell://` URL. Other URLs give null. */
export function parseAppLink(url: string): AppLink | null {
  const [, kind, value] = LINK_PATTERN.exec(url) ?? [];
  return value ? { kind: kind as AppLink['kind'], value } : null;
}
