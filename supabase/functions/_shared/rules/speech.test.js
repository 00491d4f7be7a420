import fc from 'fast-check';
import { countFillers, splitAtFillers, withoutFillers, wordsPerMinute } from './speech.js';

test.each([
  ['Um, I was, UH, like... you know, Basically done, actually.', 6],
  ['You\n  know', 1],
  ['um um um', 3],
  ['The umbrella is likely in the museum, you knowingly said.', 0],
  ['Like-minded people are business-like. Uh-huh.', 0],
  ['Él vio el álbum y la umé', 0],
  ['Thank you. Know that', 0],
])('%j holds %i fillers', (transcript, count) => {
  expect(countFillers(transcript)).toBe(count);
});

test('splitting at fillers loses no character', () => {
  const pieces = fc.array(
    fc.oneof(fc.constantFrom('um', 'You know', ' ', ', ', '-'), fc.string({ unit: 'grapheme' })),
  );
  const joined = (transcript) =>
    splitAtFillers(transcript)
      .map(({ text }) => text)
      .join('');
  fc.assert(
    fc.property(pieces, (parts) => joined(parts.join('')) === parts.join('')),
    { seed: 8 },
  );
});

test('an answer is scored as if its fillers had not been said', () => {
  expect(withoutFillers('Um, I led uh the move, you know, to Leeds.')).toBe('I led the move, to Leeds.');
});

test.each([
  ['word '.repeat(150), 60, 150],
  ['word '.repeat(100), 45, 133],
  ['It’s well-known — 1,200 people... or so—really ?', 60, 7],
])('words per minute, case %#', (transcript, durationSec, wpm) => {
  expect(wordsPerMinute(transcript, durationSec)).toBe(wpm);
});
