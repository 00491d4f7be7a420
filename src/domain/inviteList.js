import addresses from 'email-addresses';
import { withoutBullet } from '../utils/bullets';
import { withTablesAsPeople } from './inviteTable';
import { emailField, nameField } from './personFields';

const MAX_INVITES_AT_ONCE = 500;
const MAX_LIST_CHARS = 100_000;
// A mail app can write each address up to three times.
const MAX_ADDRESSES = 3 * MAX_INVITES_AT_ONCE;
const MAX_CELL_CHARS = 300;

const WORD = /[^\s,、;|:<>()[\]"“”„«»–—]+/g;
const CELL = /\s*["“„][^"“”]*["”“]|[^,;|\t]+/g;
const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
const BRACKETED_NAME = /^ *\([^()@]*\)/;
const NAME_AT_END_OF_CELL = /^ +\p{L}[^@,;|\t]*([,;|\t]|$)/u;
const EDGES = /^[\s:<>()[\]"“”„«»'‘’–—.-]+|[\s:<>([\]"“”„«»'‘’–—-]+$/g;
const JOINING_WORD = /^[>)\] ]*(?:and|&|(?:to|cc|bcc):)(?:\s|$)|mailto:/gi;
const SURNAME_PARTICLES = /^(?:(?:da|de|del|den|der|di|dos|du|la|van|von) )+/i;
// Meant as an address, but not one: "amara.example.com" or "amara at example.com".
const BROKEN_ADDRESS = /@|^\S+\.(com|org|net|edu|io)$| at \S+\.\w/i;

const email = emailField();
const personName = nameField();

const cellsIn = (text) =>
  (text.match(CELL) ?? [])
    .map((cell) =>
      cell.replace(/\s+/g, ' ').trim().slice(0, MAX_CELL_CHARS).replace(JOINING_WORD, '').replace(EDGES, ''),
    )
    .map((cell) => (cell.includes('(') ? cell : cell.replace(/\)$/, '')))
    .filter((cell) => /\p{L}|@/u.test(cell));

/** The name in the cells beside an address, and the cells that were somebody else. */
function nameAmong(cells, isMailStyle) {
  const broken = cells.filter((cell) => BROKEN_ADDRESS.test(cell));
  const words = cells.filter((cell) => !broken.includes(cell));
  const isSplitName = words.length > 1 && !words[0].replace(SURNAME_PARTICLES, '').includes(' ');
  // Outlook writes "Okafor, Amara <…>"; a spreadsheet has the first and last names in two columns.
  if (isSplitName && (!isMailStyle || words.length === 2))
    return { name: words.slice(0, 2).join(isMailStyle ? ', ' : ' '), strays: broken };
  if (!isMailStyle) return { name: words[0], strays: broken };
  return { name: words.at(-1), strays: [...broken, ...words.slice(0, -1)] };
}

function addressesIn(line) {
  return [...line.matchAll(WORD)].flatMap(({ 0: word, index: start }) => {
    const address = word.includes('@') && word.replace(/[‘’]/g, "'").replace(/^'|'?[.!?]?$/g, '');
    if (!address || !email.isValidSync(address) || !addresses.parseOneAddress(address)) return [];
    // "<luis ferreira@example.com>" is a typing slip, and its second half may be somebody else's address.
    if (/<[\w.]+ $/.test(line.slice(Math.max(start - 64, 0), start))) return [];
    const end = start + word.length;
    const bracketed = BRACKETED_NAME.exec(line.slice(end))?.[0] ?? '';
    return [{ email: email.cast(address), start, end: end + bracketed.length, bracketed }];
  });
}

function readLine(line) {
  const found = addressesIn(line);
  const gaps = [...found, {}].map(({ start }, index) => cellsIn(line.slice(found[index - 1]?.end, start)));
  if (!found.length) return { people: [], unread: gaps[0].length ? [line.trim()] : [] };
  const isMailStyle = line.includes('<');
  const everyAddressHasTextAfter = gaps.slice(1).every((cells) => cells.length);
  const someAddressStartsNamedCell = found.some(({ end }) => NAME_AT_END_OF_CELL.test(line.slice(end)));
  const namesFollow =
    !isMailStyle && !gaps[0].length && (everyAddressHasTextAfter || someAddressStartsNamedCell);
  const spare = namesFollow ? gaps.shift() : gaps.pop();
  // The rest of one person's row is other columns; in a list of several it is somebody without an address.
  const isRow = found.length === 1 && !isMailStyle;
  const named = found.map(({ email, bracketed }, index) => ({
    email,
    ...nameAmong(gaps[index].length ? gaps[index] : cellsIn(bracketed), !isRow),
  }));
  return {
    people: named.map(({ email, name }) => ({ email, name: personName.isValidSync(name) ? name : null })),
    unread: [
      ...named.flatMap(({ strays }) => strays),
      ...spare.filter((cell) => !isRow || BROKEN_ADDRESS.test(cell)),
    ],
  };
}

/**
 * The people in a list typed by hand, or pasted from a mail app or a spreadsheet: `{ name, email }`, each once.
 * `unread` holds the parts with no usable address, and `problem` says why the list cannot be used at all.
 */
export function readInviteList(text) {
  const tooMany = `Invite up to ${MAX_INVITES_AT_ONCE} people at a time.`;
  if (text.length > MAX_LIST_CHARS || text.match(/@/g)?.length > MAX_ADDRESSES)
    return { people: [], unread: [], problem: `This list is too long. ${tooMany}` };
  const typed = text
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .split(/[\r\n\u2028]+/);
  const lines = withTablesAsPeople(typed).map((line) => readLine(withoutBullet(line)));
  const names = new Map();
  for (const { email, name } of lines.flatMap(({ people }) => people))
    names.set(email, names.get(email) ?? name);
  return {
    people: [...names].map(([email, name]) => ({ name, email })),
    unread: lines.flatMap(({ unread }) => unread),
    problem: names.size > MAX_INVITES_AT_ONCE ? `This list has ${names.size} people. ${tooMany}` : null,
  };
}
