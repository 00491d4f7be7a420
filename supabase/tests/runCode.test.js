import { newRecruiter } from '../../dev/testing/accounts.js';
import { startFunction } from '../../dev/testing/functionProcess.js';

let server;
const run = async (code, options) =>
  (await server.call({ action: 'run', code, functionName: 'twice', calls: ['[1]', '[2]'] }, options))
    .outcomes;

beforeAll(async () => {
  server = await startFunction('run-code');
});
afterAll(() => server.stop());

test.each([
  'function twice(n) { console.log(n); return n * 2; }',
  'const twice = (n) => n * 2 // no closing line break',
  'export default function twice(n) { return n * 2; }',
  'const twice = (n) => n * 2;\nexport { twice };',
  'module.exports = { twice: (n) => n * 2 };',
  'async function twice(n) { return (await n) * 2; }',
])('it runs %j', async (code) => {
  expect(await run(code)).toEqual([{ returned: '2' }, { returned: '4' }]);
});

test.each([
  ['ran too long', 'for (;;) try { for (;;); } catch {}'],
  ['ran too long', '/(a+)+$/.test("a".repeat(60) + "b")'],
  ['used too much memory', 'const all = []; for (;;) all.push(new ArrayBuffer(1e6))'],
  ['stack overflow', 'twice(n)'],
  ['TypeError', 'null.length'],
])('one case ends with "%s" and the next still runs', async (fault, statement) => {
  expect(await run(`function twice(n) { if (n === 1) { ${statement} } return n * 2; }`)).toEqual([
    { fault: expect.stringContaining(fault) },
    { returned: '4' },
  ]);
});

test('a program sees nothing of the server, or of an earlier case', async () => {
  const code = `function twice() {
    const seen = ['Deno', 'fetch', 'process', 'require', 'earlier'].filter((name) => name in globalThis);
    globalThis.earlier = true;
    return seen;
  }`;
  expect(await run(code)).toEqual([{ returned: '[]' }, { returned: '[]' }]);
});

test('structuredClone returns a deep copy', async () => {
  const code = `function twice(n) {
    const original = { lists: new Map([['first', [n]]]) };
    original.self = original;
    const copy = structuredClone(original);
    copy.self.lists.get('first').push(n);
    return [original.lists.get('first'), copy.lists.get('first')];
  }`;
  expect(await run(code)).toEqual([{ returned: '[[1],[1,1]]' }, { returned: '[[2],[2,2]]' }]);
});

test('only the worker can run code', async () => {
  await expect(run('1', { account: await newRecruiter() })).rejects.toMatchObject({ status: 401 });
});
