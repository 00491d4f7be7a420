import { fold } from '../fold.js';
import { wordKeys } from './skillWords.js';
import { allSpellings } from './vocabulary.js';

// Words in another script make no key, so text that has them must not be matched by the rest alone.
const OTHER_SCRIPT = /[\u0370-\u1dff\u2e80-\ud7ff]/;

let bySolidKey;

function entryFor(text) {
  bySolidKey ??= new Map(allSpellings().map((spelling) => [spelling.keys.join(''), spelling]));
  return OTHER_SCRIPT.test(text) ? undefined : bySolidKey.get(wordKeys(text).join(''));
}

/** The vocabulary's name for any spelling of a skill. An unknown skill stays as typed. */
export const canonicalSkill = (text) => entryFor(text)?.name ?? text.replace(/\s+/g, ' ').trim();

export const skillKey = (text) => fold(canonicalSkill(text));

export const skillField = (text) => entryFor(text)?.field ?? null;

/** Whether `skill` is something held, such as a licence, and not something practised. */
export const isCredential = (skill) =>
  /\b(licen[cs]e|certificate|certification|card|clearance|permit)$/i.test(skill);

export function uniqueSkills(names) {
  const byKey = new Map();
  for (const name of names.map(canonicalSkill)) {
    if (name && !byKey.has(fold(name))) byKey.set(fold(name), name);
  }
  return [...byKey.values()];
}

/** 0 for the very spelling, then the start of a name, of an alias and of a later word; -1 for no match. */
function closeness({ keys, text, name }, typedKey) {
  const solid = keys.join('');
  if (solid === typedKey) return 0;
  if (solid.startsWith(typedKey)) return text === name ? 1 : 2;
  return solid.includes(typedKey) && keys.some((_, from) => keys.slice(from).join('').startsWith(typedKey))
    ? 3
    : -1;
}

export function suggestSkills(typed, { except = [], limit = 6 } = {}) {
  const typedKey = wordKeys(typed).join('');
  if (!typedKey) return [];
  const taken = new Set(except.map(canonicalSkill));
  const names = allSpellings()
    .map((spelling) => ({ name: spelling.name, distance: closeness(spelling, typedKey) }))
    .filter(({ name, distance }) => distance >= 0 && !taken.has(name))
    .sort((a, b) => a.distance - b.distance)
    .map(({ name }) => name);
  return [...new Set(names)].slice(0, limit);
}
