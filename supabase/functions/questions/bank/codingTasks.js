import { coding } from './kinds.js';

export const codingTasks = [
  coding(
    'unique(items)',
    'It returns the numbers and strings of an array without repeats, in the order in which they first appear.',
    [
      '[3, 1, 3, 2, 1] → [3, 1, 2]',
      '[] → []',
      '["b", "a", "b"] → ["b", "a"]',
      '[1, "1", 1] → [1, "1"]',
      '[0, 0, -4] → [0, -4]',
    ],
  ),
  coding(
    'chunk(items, size)',
    'It splits an array into arrays of the given size, which is at least 1. The last may be shorter.',
    [
      '[1, 2, 3, 4, 5], 2 → [[1, 2], [3, 4], [5]]',
      '[], 3 → []',
      '[1, 2], 5 → [[1, 2]]',
      '["a", "b"], 1 → [["a"], ["b"]]',
      '[1, 2, 3, 4], 2 → [[1, 2], [3, 4]]',
    ],
  ),
  coding(
    'median(numbers)',
    'It returns the middle value of an unsorted array, the mean of the middle two if the length is even, or null if it is empty.',
    ['[7, 1, 3] → 3', '[4, 1, 3, 2] → 2.5', '[] → null', '[100, 9, 20] → 20', '[-5, -1, -3, -3] → -3'],
  ),
  coding(
    'slugify(title)',
    'It returns the title in lower case, with each run of characters other than a–z and 0–9 replaced by one hyphen, and no hyphen at either end.',
    [
      '"Hello, World!" → "hello-world"',
      '"  Top 10   tips " → "top-10-tips"',
      '"a--b__c" → "a-b-c"',
      '"?!" → ""',
      '"Ready" → "ready"',
    ],
  ),
  coding(
    'firstUnmatched(text)',
    'It returns the index of the first closing bracket that does not match the latest open one, among (), [] and {}. If there is none, it returns the length of the text when a bracket is left open, or else -1.',
    ['"(a[b)]" → 4', '"{[()]}" → -1', '"(()" → 3', '")(" → 0', '"f(x) + g[0]}" → 11', '"" → -1'],
  ),
  coding(
    'mergeBookings(bookings)',
    'Each booking is [start, end], in any order. It joins those that overlap or touch, and returns the result sorted by start.',
    [
      '[[1, 3], [2, 5], [8, 9]] → [[1, 5], [8, 9]]',
      '[] → []',
      '[[10, 12], [2, 4]] → [[2, 4], [10, 12]]',
      '[[1, 2], [2, 3]] → [[1, 3]]',
      '[[1, 10], [2, 3], [4, 5]] → [[1, 10]]',
    ],
  ),
  coding(
    'totalsByCustomer(orders)',
    'Each order is { customer, amount }. It returns an object that gives the total amount for each customer.',
    [
      '[{"customer": "Ana", "amount": 5}, {"customer": "Ana", "amount": 7}] → {"Ana": 12}',
      '[] → {}',
      '[{"customer": "Bo", "amount": 3}, {"customer": "Cy", "amount": 4}] → {"Bo": 3, "Cy": 4}',
      '[{"customer": "Di", "amount": 9}, {"customer": "Di", "amount": -9}] → {"Di": 0}',
    ],
  ),
  coding(
    'compareVersions(a, b)',
    'Versions are whole numbers joined by dots, and a missing part counts as 0. It returns -1 if a is older than b, 1 if it is newer, and 0 if they are equal.',
    [
      '"1.2.0", "1.10.0" → -1',
      '"2.0", "1.9.9" → 1',
      '"1.0", "1.0.0" → 0',
      '"1.0.1", "1" → 1',
      '"3", "3.0.2" → -1',
      '"4.5", "4.5" → 0',
    ],
  ),
  coding(
    'formatDuration(seconds)',
    'It writes a whole number of seconds as m:ss, or as h:mm:ss from one hour up.',
    ['75 → "1:15"', '0 → "0:00"', '3599 → "59:59"', '3600 → "1:00:00"', '36065 → "10:01:05"'],
  ),
  coding(
    'pairWithSum(numbers, target)',
    'It returns the two different indexes, lower first, whose values add up to the target, or null. At most one such pair exists.',
    [
      '[2, 7, 11], 9 → [0, 1]',
      '[3, 2, 4], 6 → [1, 2]',
      '[5, 1, 5], 10 → [0, 2]',
      '[4], 8 → null',
      '[8, -3, 1, 3], 0 → [1, 3]',
    ],
  ),
  coding(
    'longestStreak(days)',
    'It takes whole day numbers in any order, perhaps repeated, and returns the length of the longest run of consecutive days.',
    ['[4, 1, 2, 9, 3] → 4', '[] → 0', '[7] → 1', '[1, 2, 2, 3] → 3', '[11, 9, 10, 8, 12, 1] → 5'],
  ),
  coding(
    'flattenKeys(settings)',
    'It turns nested objects into one object whose keys are paths joined by dots. Arrays and null are values, and are kept as they are.',
    [
      '{"a": {"b": 1}, "c": 2} → {"a.b": 1, "c": 2}',
      '{} → {}',
      '{"a": {"b": {"c": false}}} → {"a.b.c": false}',
      '{"a": {"list": [1, 2]}} → {"a.list": [1, 2]}',
      '{"a": {"b": null}} → {"a.b": null}',
    ],
  ),
  coding(
    'commonestWord(text)',
    'Words are runs of the letters a–z in either case. It returns the most frequent in lower case, the first in the alphabet on a tie, or null if there is none.',
    [
      '"The cat and the hat" → "the"',
      '"pear apple" → "apple"',
      '"Go, go, GO! Stop, stop." → "go"',
      '"123" → null',
      '"b a b a c" → "a"',
    ],
  ),
  coding(
    'splitBill(cents, people)',
    'It shares a whole number of cents among at least one person as evenly as possible, and returns the shares, largest first.',
    [
      '100, 3 → [34, 33, 33]',
      '90, 3 → [30, 30, 30]',
      '2, 4 → [1, 1, 0, 0]',
      '0, 2 → [0, 0]',
      '1003, 4 → [251, 251, 251, 250]',
    ],
  ),
  coding(
    'allowedRequests(times, limit, windowSec)',
    'Times are in rising order. A request is allowed if fewer than limit allowed requests came less than windowSec before it. It returns the allowed times.',
    [
      '[0, 1, 2, 10], 2, 10 → [0, 1, 10]',
      '[], 1, 5 → []',
      '[0, 4, 5, 9, 10], 1, 5 → [0, 5, 10]',
      '[8, 9, 10, 11, 18], 2, 10 → [8, 9, 18]',
      '[1, 2, 3, 4], 3, 60 → [1, 2, 3]',
    ],
  ),
];
