import { heardWords, VERBATIM_PROMPT } from './heardWords.js';

test.each([
  '',
  ' ... ',
  ' [BLANK_AUDIO]\n',
  '(upbeat music) ♪',
  'you you',
  'Thank you. Thanks for watching!',
  VERBATIM_PROMPT,
])('%j is silence', (text) => {
  expect(heardWords({ text })).toBe('');
});

test('words are dropped only when the model doubts every part of the recording', () => {
  const [doubted, trusted] = [{ no_speech_prob: 0.9 }, { no_speech_prob: 0.1 }];
  expect(heardWords({ text: 'Subtitles by Jo', segments: [doubted, doubted] })).toBe('');
  expect(heardWords({ text: 'I run a ward.', segments: [trusted, doubted] })).toBe('I run a ward.');
});

test('notes on sounds are not words, and a closing thank-you is', () => {
  expect(heardWords({ text: ' I run a ward. [door slams]\n Thank you.' })).toBe('I run a ward. Thank you.');
});
