import { randomUUID } from 'node:crypto';
import { publicClient } from '../../dev/localSupabase.js';
import { newRecruiter } from '../../dev/testing/accounts.js';
import { addSharedLinkStarts, newAssessment } from '../../dev/testing/assessments.js';
import { invoke } from '../../dev/testing/calls.js';
import { sql } from '../../dev/testing/database.js';
import { newKey } from '../../dev/testing/guests.js';
import { workUntil } from '../../dev/testing/worker.js';

const taskFor = async (input) => (await sql('select * from private.tasks where input = $1', [input]))[0];

test('the worker refuses a call without its secret', async () => {
  await expect(invoke(publicClient(), 'worker', { action: 'tick' })).rejects.toMatchObject({ status: 401 });
});

test('a task that succeeds leaves the queue', async () => {
  const input = { action: 'tick', mark: randomUUID() };
  await sql(`select private.enqueue_task('worker', $1, null, null, now() + interval '1 hour')`, [input]);
  expect(await taskFor(input)).toMatchObject({ tries: 0 });
  await sql('update private.tasks set run_after = now() where input = $1', [input]);
  await workUntil(async () => !(await taskFor(input)));
});

test('a task whose function was killed on its last try is given up', async () => {
  const input = { action: 'none', mark: randomUUID() };
  await sql(`
    drop schema if exists task_test cascade;
    create schema task_test;
    create table task_test.given_up (input jsonb);
    create function task_test.note(input jsonb) returns void language sql security definer
      as 'insert into task_test.given_up values (input)';
    grant usage on schema task_test to service_role;
    grant execute on function task_test.note to service_role`);
  await sql(
    `insert into private.tasks (function_name, input, on_give_up, tries, lease)
     values ('worker', $1, 'task_test.note', 3, gen_random_uuid())`,
    [input],
  );
  await workUntil(async () => !(await taskFor(input)));
  expect(await sql('select input from task_test.given_up')).toEqual([{ input }]);
  await sql('drop schema task_test cascade');
});

test('a failed task is tried again', async () => {
  const input = { action: 'none', mark: randomUUID() };
  await sql(`select private.enqueue_task('worker', $1)`, [input]);
  await workUntil(async () => (await taskFor(input)).tries >= 2);
  expect(await sql('delete from private.tasks where input = $1 returning id', [input])).toHaveLength(1);
});

test('a rate-limited call does not count as a try', async () => {
  const assessment = await newAssessment(await newRecruiter());
  await addSharedLinkStarts(assessment, 1000);
  const input = {
    action: 'start',
    token: assessment.token,
    key: newKey(),
    name: 'Ada',
    email: 'ada@example.test',
  };
  const [{ now: enqueuedAt }] = await sql(`select now(), private.enqueue_task('guest', $1)`, [input]);

  const postponedTask = await workUntil(async () => {
    const task = await taskFor(input);
    return task.run_after > enqueuedAt && !task.lease && task;
  });

  await sql('delete from private.tasks where input = $1', [input]);
  expect(postponedTask.tries).toBe(0);
});
