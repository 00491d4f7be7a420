/** "1 answer", "1,200 answers" */
export const countOf = (count, one, many = `${one}s`) =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;

const LEADING_HONORIFICS = /^((dr|prof|mr|mrs|ms|mx|miss|rev)\.?\s+)+/i;
// "Obi, Ada", but not "Ada Obi, Jr" or "Ada Obi, RN".
const SURNAME_FIRST = /^([^,]+), (?!(?:Jr|Sr|Esq)$)(\p{Lu}\p{Ll}+(?:[ -]\p{Lu}\p{Ll}*\.?)*)$/u;

function splitName(name) {
  return name.trim().replace(LEADING_HONORIFICS, '').replace(SURNAME_FIRST, '$2 $1').split(/\s+/);
}

/** "Mei" for "Dr. Mei Tanaka". */
export const getFirstName = (name) => splitName(name)[0];

/** "AO" for Ada Obi, "OF" for Oak & Field. */
export function getInitials(name) {
  const letters = splitName(name).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}

/** "React +2" for three items, and undefined for none. */
export const summariseList = ([first, ...others]) => (others.length ? `${first} +${others.length}` : first);
