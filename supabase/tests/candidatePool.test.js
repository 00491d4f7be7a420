import { addBulkApplicants } from '../../bench/support/bulkApplicants.js';
import { publicClient } from '../../dev/localSupabase.js';
import { newRecruiter } from '../../dev/testing/accounts.js';
import { must } from '../../dev/testing/calls.js';
import { applyTo, fillProfile } from '../../dev/testing/candidates.js';
import { sql } from '../../dev/testing/database.js';
import { newJob } from '../../dev/testing/jobs.js';
import {
  applicantFor,
  moveStage,
  rankPool,
  readApplicant,
  readDashboard,
  readPool,
} from '../../dev/testing/pipeline.js';
import { newSlot } from '../../dev/testing/slots.js';

const ZOE = "Zoë O'Brien-Díaz";
const LUIS = 'Luis Ferreira';
const MEI = '田中 芽衣';

let recruiter, frontend, support, zoe, luis;

beforeAll(async () => {
  recruiter = await newRecruiter();
  frontend = await newJob(recruiter);
  support = await newJob(recruiter, { title: 'Support Lead' });
  zoe = await applicantFor(frontend, {
    name: ZOE,
    profile: { skills: ['C++', 'Node.js'], experience_years: 8 },
  });
  luis = await applicantFor(frontend, {
    name: LUIS,
    profile: { skills: ['React', 'CSS'], experience_years: 3 },
  });
  await applicantFor(support, {
    name: MEI,
    profile: { skills: ['React', 'Kubernetes'], experience_years: 2.5 },
  });
  await moveStage(recruiter, luis.applicationId, 'Reviewed');
});

const namesFor = async (filters) => (await readPool(recruiter, filters)).rows.map((row) => row.name);

test.each([
  [{}, [MEI, LUIS, ZOE]],
  [{ search: '  FERR  luis ' }, [LUIS]],
  [{ search: 'zoe diaz' }, [ZOE]],
  [{ search: 'O’Brien' }, [ZOE]],
  [{ search: 'brien' }, [ZOE]],
  [{ search: '田中' }, [MEI]],
  [{ search: 'c++' }, [ZOE]],
  [{ search: 'node.js' }, [ZOE]],
  [{ search: 'react, css' }, [LUIS]],
  [{ search: 'k8s', searchedSkill: 'Kubernetes' }, [MEI]],
  [{ search: '%' }, []],
  [{ search: `') or true --\\ & !:*` }, []],
  [{ skills: ['REACT'] }, [MEI, LUIS]],
  [{ skills: ['react', ' css'] }, [LUIS]],
  [{ skills: [`{"a',b}`] }, []],
  [{ minYears: 3 }, [LUIS, ZOE]],
  [{ stage: 'Pending' }, [MEI, ZOE]],
  [{ stage: 'Pending', skills: ['React'], minYears: 2 }, [MEI]],
])('the pool for %j', async (filters, names) => {
  expect(await namesFor(filters)).toEqual(names);
});

test('the pool can be held to one job, and refuses an overlong search', async () => {
  expect(await namesFor({ jobId: support.id })).toEqual([MEI]);
  await expect(namesFor({ search: 'x'.repeat(121) })).rejects.toThrow('at most 120');
});

test("nobody else reads a recruiter's pool or dashboard", async () => {
  const stranger = await newRecruiter();
  expect(await readPool(stranger, { jobId: frontend.id })).toEqual({ rows: [], next: null });
  expect(await readDashboard(stranger)).toEqual({
    stages: {},
    today: [],
    open_jobs: [],
    jobs: {},
    has_assessments: false,
  });
  for (const read of [readPool, readDashboard]) {
    await expect(read(zoe)).rejects.toMatchObject({ status: 403 });
    await expect(read({ client: publicClient() })).rejects.toMatchObject({ status: 401 });
  }
});

test("the dashboard counts each stage and job, and lists the interviews of the viewer's day", async () => {
  const day = `${new Date().getFullYear() + 1}-01-15`;
  const slot = await newSlot(recruiter, luis.applicationId, { startsAt: `${day}T23:30:00Z` });
  const dashboardIn = (offset) => readDashboard(recruiter, `${day}T00:00${offset}`, `${day}T24:00${offset}`);

  expect(await dashboardIn('-05:00')).toMatchObject({
    stages: { Pending: 2, Reviewed: 1 },
    open_jobs: [
      { id: support.id, applicants: 1, pending: 1 },
      { id: frontend.id, applicants: 2, pending: 1 },
    ],
    today: [{ id: slot.id }],
  });
  expect((await dashboardIn('+01:00')).today).toEqual([]);
});

test('the pool follows a change of name or profile, a deletion request, its cancelling and the purge', async () => {
  const person = await applicantFor(support, { name: 'Sam Early' });
  const setDeletion = (moment) =>
    sql('update users set deletion_requested_at = $2 where id = $1', [person.id, moment]);
  const found = async () => [
    await namesFor({ search: 'later', skills: ['Zendesk'], minYears: 20 }),
    (await readDashboard(recruiter)).stages.Pending,
  ];
  await must(person.client.from('users').update({ name: 'Sam Later' }).eq('id', person.id));
  await fillProfile(person, { skills: ['Zendesk'], experience_years: 20 });
  expect(await found()).toEqual([['Sam Later'], 3]);

  await setDeletion(new Date());
  expect(await found()).toEqual([[], 2]);
  await expect(readApplicant(recruiter, person.applicationId)).rejects.toMatchObject({ status: 404 });
  await expect(moveStage(recruiter, person.applicationId, 'Reviewed')).rejects.toMatchObject({ status: 404 });

  await setDeletion(null);
  expect(await found()).toEqual([['Sam Later'], 3]);

  await sql('delete from auth.users where id = $1', [person.id]);
  expect(await found()).toEqual([[], 2]);
});

test("a recruiter's purge leaves the application and none of the pool", async () => {
  const leaver = await newRecruiter();
  const { applicationId } = await applicantFor(await newJob(leaver));
  await sql('delete from auth.users where id = $1', [leaver.id]);
  expect(await sql('select job_id from applications where id = $1', [applicationId])).toEqual([
    { job_id: null },
  ]);
  expect(await sql('select from private.pool_entries where recruiter_id = $1', [leaver.id])).toEqual([]);
});

test('applying, profile changes and opposite moves at once leave the pool and its counts right', async () => {
  const busy = await newRecruiter();
  const [first, second] = await Promise.all([newJob(busy), newJob(busy)]);
  const people = await Promise.all([1, 2, 3, 4].map(() => applicantFor(first)));
  await Promise.all(people.slice(0, 2).map((person) => moveStage(busy, person.applicationId, 'Reviewed')));

  await Promise.all(
    people.flatMap((person, place) => [
      moveStage(busy, person.applicationId, place < 2 ? 'Pending' : 'Reviewed'),
      fillProfile(person, { skills: ['Zendesk'] }),
      applyTo(person, second.id),
    ]),
  );

  expect((await readDashboard(busy)).stages).toEqual({ Pending: 6, Reviewed: 2 });
  expect((await readPool(busy, { skills: ['Zendesk'] })).rows).toHaveLength(8);
});

test('past 1,000 applicants, counts are right and pages hold each person once, by date or by fit', async () => {
  const count = 1030;
  const busy = await newRecruiter();
  const { jobs, remove } = await addBulkApplicants(busy, { count, resumeLines: 3 });
  async function everyRow(filters, after) {
    const { rows, next } = await readPool(busy, filters, after);
    return next ? [...rows, ...(await everyRow(filters, next))] : rows;
  }
  try {
    const jobId = jobs[0].id;
    await rankPool(busy, { jobId });
    const [newest, ranked] = await Promise.all([everyRow({}), everyRow({ jobId, ranked: true })]);
    const scores = ranked.map((row) => row.fit_score);

    expect((await readDashboard(busy)).open_jobs).toMatchObject([{ applicants: count }]);
    for (const rows of [newest, ranked]) {
      expect([rows.length, new Set(rows.map((row) => row.id)).size]).toEqual([count, count]);
    }
    expect(scores).not.toContain(null);
    expect(scores).toEqual(scores.toSorted((a, b) => b - a));
  } finally {
    await remove();
  }
});
