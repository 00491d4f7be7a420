import { isKnownCity } from '../cities.js';
import { placesIn } from '../places.js';
import { valuesLabelled } from './postingSections.js';

const PLACE_LABEL =
  /^((job|work|office|primary|position) )?(locations?|duty station|place of work|based( in| at)?|city|campus|work ?site|standort)$/i;
const LONGEST_VALUE_CHARS = 200;
const PLACE_NAME = '\\p{Lu}\\p{Ll}+(?:[ -]\\p{Lu}\\p{Ll}+){0,2}';
const BASED_IN = new RegExp(
  `\\b(?:(?:[Bb]ased|[Ll]ocated|[Oo]ffices?|[Oo]n-?site|[Hh]ybrid) in (?:central |downtown |our )?(${PLACE_NAME})|our (${PLACE_NAME}) (?:office|clinic|store|site|branch|warehouse))`,
  'u',
);
const WAY_OF_WORKING =
  /\([^)]{0,80}\)|\b(fully |100% )?(remote|hybrid|on-?site|in[- ](office|person))\b( working)?/gi;
const REMOTE =
  /\b(fully|100%|entirely) remote|\bremote[- ](first|friendly|role|position|job|opportunity|work(ing)?|ok|eligible|within|in|from)\b|\b(work(ing)?|performed|done) (remotely|from (home|anywhere))|\b(is|be|or) remote\b(?! [a-z]+(s|ing)\b)|\bhome[- ]based\b(?! (care|program|service|support|therapy|learning|business))|(^|[:(|,/·\t–-] ?)remote\s*($|[:)|,./·(\t–-])/i;
const NOT_FULLY = /\b(no|not|cannot|isn['’]t|hybrid|occasional(ly)?|partial(ly)?|partly|some|days?)\b/i;
const TIME_LIMIT =
  /\b((mon|tues|wednes|thurs|fri)days|(on|every) \w{3,6}day(?! ?(to|through|[-–]))|(once|twice) a (week|month)|up to \S+ (weeks?|months?)|(weeks?|months?) (a|per|each|every|of the) year)\b/i;
const FULLY_REMOTE = /(fully|100%) remote/i;
const HYBRID_JOB = /(?<!\bor )\bhybrid (work(ing)?|role|position|schedule)\b/i;
const PLACE_OF_FOUNDING = /\b(founded|established|started|launched) (in \d{4} )?in $/i;

const REMOTE_LABEL =
  /^(remote( work)?( eligible| eligibility| option)?|work(place)? (type|arrangement|model|mode))\??$/i;
const BESIDE_WAY_OF_WORKING = new RegExp(
  `^(?!Full|Part|Remote|Permanent)(${PLACE_NAME})(?: [·|•] |\\t)(?:Hybrid|On-?site)`,
  'mu',
);

export const mentionsRemoteWork = (text) => REMOTE.test(text);

function offersRemoteWork(sentence, isHybrid) {
  if (FULLY_REMOTE.test(sentence)) return !/\bnot\b/i.test(sentence);
  if (isHybrid) return false;
  return mentionsRemoteWork(sentence) && !NOT_FULLY.test(sentence) && !TIME_LIMIT.test(sentence);
}

export function isRemote(lines) {
  const answer = valuesLabelled(lines, REMOTE_LABEL).find((value) =>
    /^(yes|no|(fully )?remote|hybrid|on-?site)$/i.test(value),
  );
  if (answer) return /yes|remote/i.test(answer);
  const sentences = lines.flatMap(({ text }) => text.split(/[.;] /));
  const isHybrid = sentences.some((sentence) => HYBRID_JOB.test(sentence));
  return sentences.some((sentence) => offersRemoteWork(sentence, isHybrid));
}

/** Returns a city that fills a line or a cell, as in "Berlin · Full-time", or undefined. */
const findStandaloneCity = (lines) =>
  lines
    .filter(({ section }) => section !== 'aside')
    .flatMap(({ text }) => text.split(/\t| [·|•–—-] /))
    .map((cell) => cell.replace(WAY_OF_WORKING, '').trim())
    .find(isKnownCity);

/** Returns the job's location in `lines`, or an empty string. */
export function findLocation(lines) {
  const text = lines.map((line) => line.text).join('\n');
  const places = placesIn(text)
    .filter(({ index }) => !PLACE_OF_FOUNDING.test(text.slice(Math.max(0, index - 30), index)))
    .map(([place]) => place);
  const labelled = valuesLabelled(lines, PLACE_LABEL)
    .map((value) => value.slice(0, LONGEST_VALUE_CHARS))
    .map(
      (value) =>
        placesIn(value)[0]?.[0] ??
        value.replace(WAY_OF_WORKING, '').replace(/^(\P{L}|or\b|in\b)+|(\P{L}|\bor)+$/gu, ''),
    )
    .find((value) => /^\p{Lu}.*\p{Ll}/u.test(value) && value.length <= 60);
  const town =
    labelled ??
    BESIDE_WAY_OF_WORKING.exec(text)?.[1] ??
    findStandaloneCity(lines) ??
    BASED_IN.exec(text)?.slice(1).find(Boolean);
  return town ? (places.find((place) => place.startsWith(`${town},`)) ?? town) : (places[0] ?? '');
}
