import { codingTasks } from './codingTasks.js';

const rising = (a, b) => a - b;
const isPlainObject = (value) => value?.constructor.name === 'Object';

const solutions = {
  unique: (items) => [...new Set(items)],
  chunk: (items, size) =>
    items.length ? [items.slice(0, size), ...solutions.chunk(items.slice(size), size)] : [],
  median(numbers) {
    const sorted = numbers.toSorted(rising);
    const middle = (sorted.length - 1) / 2;
    return sorted.length ? (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2 : null;
  },
  slugify: (title) => (title.toLowerCase().match(/[a-z0-9]+/g) ?? []).join('-'),
  firstUnmatched(text) {
    const awaited = [];
    for (const [index, mark] of [...text].entries()) {
      if ('([{'.includes(mark)) awaited.push(')]}'['([{'.indexOf(mark)]);
      if (')]}'.includes(mark) && awaited.pop() !== mark) return index;
    }
    return awaited.length ? text.length : -1;
  },
  mergeBookings(bookings) {
    const merged = [];
    for (const [start, end] of bookings.toSorted(([a], [b]) => a - b)) {
      const last = merged.at(-1);
      if (last && start <= last[1]) last[1] = Math.max(last[1], end);
      else merged.push([start, end]);
    }
    return merged;
  },
  totalsByCustomer: (orders) =>
    orders.reduce(
      (totals, { customer, amount }) => ({ ...totals, [customer]: (totals[customer] ?? 0) + amount }),
      {},
    ),
  compareVersions(a, b) {
    const [left, right] = [a.split('.'), b.split('.')];
    const gaps = [...left, ...right].map((_, place) => (left[place] ?? 0) - (right[place] ?? 0));
    return Math.sign(gaps.find(Boolean) ?? 0);
  },
  formatDuration: (seconds) =>
    new Date(seconds * 1000)
      .toISOString()
      .slice(11, 19)
      .replace(/^(00:)?0?/, ''),
  pairWithSum(numbers, target) {
    const pairs = numbers.map((number, index) => [index, numbers.indexOf(target - number, index + 1)]);
    return pairs.find(([, partner]) => partner >= 0) ?? null;
  },
  longestStreak(days) {
    const runFrom = (day) => (days.includes(day) ? 1 + runFrom(day + 1) : 0);
    return Math.max(0, ...days.map(runFrom));
  },
  flattenKeys: (settings, path = '') =>
    Object.assign(
      {},
      ...Object.entries(settings).map(([key, value]) =>
        isPlainObject(value) ? solutions.flattenKeys(value, `${path}${key}.`) : { [path + key]: value },
      ),
    ),
  commonestWord(text) {
    const words = text.toLowerCase().match(/[a-z]+/g) ?? [];
    const uses = (word) => words.filter((other) => other === word).length;
    return words.toSorted((a, b) => uses(b) - uses(a) || a.localeCompare(b))[0] ?? null;
  },
  splitBill: (cents, people) =>
    Array.from({ length: people }, (_, place) => Math.floor(cents / people) + Number(place < cents % people)),
  allowedRequests: (times, limit, windowSec) =>
    times.reduce(
      (allowed, time) =>
        allowed.filter((earlier) => time - earlier < windowSec).length < limit ? [...allowed, time] : allowed,
      [],
    ),
};

describe.each(codingTasks)('$functionName', ({ functionName, testCases }) => {
  test('a reference solution passes every case', () => {
    const results = testCases.map(({ args }) => solutions[functionName](...JSON.parse(args)));
    expect(results).toEqual(testCases.map(({ expected }) => JSON.parse(expected)));
  });

  test('returning one fixed value passes fewer than half', () => {
    for (const { expected } of testCases) {
      expect(testCases.filter((other) => other.expected === expected).length).toBeLessThan(
        testCases.length / 2,
      );
    }
  });
});
