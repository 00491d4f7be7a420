const LINK = /(?:^|\/)a\/([0-9a-f]{32})/i;
const BARE_TOKEN = /^([0-9a-f]{32})\W*$/i;

export const guestLinkFor = (webOrigin, token) => `${webOrigin}/a/${token}`;

/** `{ token }` from a link as people paste it, wrapped over lines or inside a sentence; or null. */
export function readGuestLink(text) {
  const joined = text.replace(/\s|%20/g, '');
  const token = (LINK.exec(joined) ?? BARE_TOKEN.exec(joined))?.[1];
  return token ? { token: token.toLowerCase() } : null;
}
