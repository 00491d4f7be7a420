import { withoutAccents } from '../fold.js';
import { areListedTogether, readsAsSkill } from './ordinaryWords.js';
import { placedWords } from './skillWords.js';
import { allSpellings, DOUBT } from './vocabulary.js';

const ADDRESS = /\w@\w|:\/\/|www\.|\.(com|org|io|dev)\//;
const WITHIN_A_NAME = /^( ?[-–/] ?| |[.'’])?$/;

let phrases;

/** Maps each spelling's words to it, and each run of words that only begins a spelling to null. */
function phraseIndex() {
  const index = new Map();
  for (const spelling of allSpellings()) {
    const { keys, doubt, text } = spelling;
    for (let count = 1; count < keys.length; count += 1) {
      const opening = keys.slice(0, count).join(' ');
      if (!index.has(opening)) index.set(opening, null);
    }
    const takesPlural = doubt === DOUBT.none && (keys.length > 1 || /^[A-Z]{3,}$/.test(text));
    for (const variant of [keys.join(''), ...(takesPlural ? [`${keys.join(' ')}s`] : [])]) {
      if (!index.get(variant)) index.set(variant, spelling);
    }
    index.set(keys.join(' '), spelling);
  }
  return index;
}

function longestMention(line, words, first) {
  let phrase = words[first].key;
  let mention = null;
  for (let last = first; phrases.has(phrase); last += 1) {
    const spelling = phrases.get(phrase);
    if (spelling) mention = { spelling, last, start: words[first].start, end: words[last].end };
    const next = words[last + 1];
    if (!next || !WITHIN_A_NAME.test(line.slice(words[last].end, next.start))) break;
    phrase += ` ${next.key}`;
  }
  return mention;
}

function mentionsIn(line) {
  const words = placedWords(line);
  const mentions = [];
  for (let first = 0; first < words.length; first += 1) {
    const mention = longestMention(line, words, first);
    if (!mention) continue;
    mentions.push({ ...mention, isSkill: readsAsSkill(mention, line) });
    first = mention.last;
  }
  return mentions;
}

// In "Go, Rust and Python" the one certain skill vouches for its neighbour, and that one for the next.
function vouchAlong(mentions, line) {
  mentions.forEach((mention, place) => {
    const neighbour = mentions[place - 1];
    mention.isSkill ||= Boolean(neighbour?.isSkill) && areListedTogether(mention, neighbour, line);
  });
}

/** Where one accent-free line names skills, each `{ name, start, end }`. */
export function skillMentionsOn(line) {
  phrases ??= phraseIndex();
  const mentions = mentionsIn(line);
  vouchAlong(mentions, line);
  vouchAlong([...mentions].reverse(), line);
  return mentions
    .filter(({ isSkill }) => isSkill)
    .map(({ spelling, start, end }) => ({ name: spelling.name, start, end }));
}

/** The vocabulary's skills that a text mentions, each once, in order of first mention. */
export function findSkills(text) {
  const lines = withoutAccents(text.replace(/[™®]/g, ''))
    .replace(/\S+/g, (word) => (ADDRESS.test(word) ? '@' : word))
    .split('\n');
  return [...new Set(lines.flatMap(skillMentionsOn).map(({ name }) => name))];
}
