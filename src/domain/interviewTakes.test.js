import { questionState, replacesHeld, takesLeft, thinkingSecLeft } from './interviewTakes';

test.each([
  ['none yet', 0, 0, 2],
  ['one take', 1, 1, 1],
  ['a take and its retake', 2, 2, 0],
  ['one interruption, which is free', 1, 0, 2],
  ['an interruption and a take', 2, 1, 1],
  ['two interruptions', 2, 0, 1],
  ['three interruptions', 3, 0, 0],
  ['takes on two phones at once', 4, 4, 0],
])('takes left after %s', (_, started, finished, left) => {
  expect(takesLeft({ started, finished })).toBe(left);
});

test.each([
  ['unseen', { shownAt: null, started: 0 }, 30],
  ['seen 12 s ago', { shownAt: 88_000, started: 0 }, 18],
  ['seen before a long break', { shownAt: 1, started: 0 }, 0],
  ['already recorded once', { shownAt: 99_000, started: 1 }, 0],
  ['seen before the clock was put back', { shownAt: 500_000, started: 0 }, 0],
])('thinking time for a question that is %s', (_, question, seconds) => {
  expect(thinkingSecLeft(question, 100_000)).toBe(seconds);
});

test('a new phone takes over the server’s counts, and one that was offline keeps its own', () => {
  const onNewPhone = questionState({ wasShown: true, started: 0, finished: 0 });
  expect(thinkingSecLeft(onNewPhone, Date.now())).toBe(0);
  expect(takesLeft(questionState({ started: 2, finished: 2 }, { started: 1, finished: 1 }))).toBe(0);
  expect(takesLeft(questionState({ started: 0, finished: 0 }, { started: 2, finished: 2 }))).toBe(0);
});

test('only a whole take replaces a whole one', () => {
  const [whole, cut] = [{ wasCut: false }, { wasCut: true }];
  expect(replacesHeld(cut, whole)).toBe(false);
  expect([replacesHeld(cut, null), replacesHeld(cut, cut), replacesHeld(whole, whole)]).toEqual([
    true,
    true,
    true,
  ]);
});
