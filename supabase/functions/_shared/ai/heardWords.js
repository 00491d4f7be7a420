/** Whisper leaves hesitations out unless the text that it is primed with has some. */
export const VERBATIM_PROMPT = 'Um, let me think, uh, it was, like, you know, basically fine, actually.';

const NO_SPEECH_FROM_PROBABILITY = 0.6;
const SOUND_NOTES =
  /\[[^\][]*\]|\*[^*]*\*|\([^()]*(music|silence|noise|laugh|cough|sigh|inaudible)[^()]*\)|♪/gi;

const lettersOf = (text) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

// Given silence, Whisper repeats its prompt or the closing lines of the videos that it learnt from.
const MADE_UP = new RegExp(
  [VERBATIM_PROMPT, 'thanks for watching', 'thank you for watching', 'thank you', 'you', 'bye']
    .map(lettersOf)
    .join('|'),
  'g',
);

const isAllSilence = (segments) =>
  Array.isArray(segments) &&
  segments.length > 0 &&
  segments.every((segment) => segment?.no_speech_prob > NO_SPEECH_FROM_PROBABILITY);

/** What was really said, from an endpoint's reply: no notes on sounds, and '' for silence. */
export function heardWords({ text, segments }) {
  const words = text.replace(SOUND_NOTES, ' ').replace(/\s+/g, ' ').trim();
  return isAllSilence(segments) || !lettersOf(words).replace(MADE_UP, '') ? '' : words;
}
