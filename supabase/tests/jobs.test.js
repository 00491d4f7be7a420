import { randomUUID } from 'node:crypto';
import { publicClient } from '../../dev/localSupabase.js';
import { newCandidate, newRecruiter } from '../../dev/testing/accounts.js';
import { newAssessment } from '../../dev/testing/assessments.js';
import { invoke, must } from '../../dev/testing/calls.js';
import { applyTo, newApplicant } from '../../dev/testing/candidates.js';
import { newJob } from '../../dev/testing/jobs.js';

let recruiter, stranger, candidate;
beforeAll(async () => {
  [recruiter, stranger, candidate] = await Promise.all([newRecruiter(), newRecruiter(), newCandidate()]);
});

const change = ({ client }, { id }, columns) =>
  must(client.from('jobs').update(columns).eq('id', id).select());
const detailOf = (job, { client } = candidate) => must(client.rpc('job_detail', { p_job_id: job.id }));
const deleteDraft = ({ client }, job) => must(client.rpc('delete_draft_job', { p_id: job.id }));

test.each([
  [{ title: ' ab ' }, /3 to 120/],
  [{ title: 'x'.repeat(121) }, /3 to 120/],
  [{ salary_min: 90_000, salary_max: 40_000 }, /at least the minimum/],
  [{ salary_min: -1 }, /between 0 and/],
  [{ salary_max: 'NaN' }, /between 0 and/],
  [{ skills: [' ', null] }, /at least 1 skill/],
  [{ skills: Array.from({ length: 31 }, (_, index) => `Skill ${index}`) }, /at most 30 skills/],
  [{ skills: ['x'.repeat(61)] }, /at most 60/],
  [{ currency: 'euro' }, /three letters/],
  [{ description: 'x'.repeat(20_001) }, /20,000/],
])('a job that breaks rule %# is refused with the cause', (columns, cause) =>
  expect(newJob(recruiter, columns)).rejects.toThrow(cause),
);

test('a draft needs no skill until it is published, and cannot become a draft again', async () => {
  const job = await newJob(recruiter, { status: 'draft', skills: [] });
  await expect(change(recruiter, job, { status: 'open' })).rejects.toThrow(/at least 1 skill/);
  const [published] = await change(recruiter, job, { status: 'open', skills: [' SQL', 'sql', 'Excel '] });
  expect(published).toMatchObject({ skills: ['SQL', 'Excel'], published_at: expect.any(String) });
  await expect(change(recruiter, job, { status: 'draft' })).rejects.toThrow(/Close it instead/);
});

test('a save sent twice makes one job, and one with no status leaves it closed', async () => {
  const job = { id: randomUUID(), title: 'Welder', skills: ['Welding'] };
  const save = (columns, { client } = recruiter) =>
    must(client.from('jobs').upsert(columns).select().single());
  await Promise.all([save({ ...job, status: 'open' }), save({ ...job, status: 'open' })]);
  await change(recruiter, job, { status: 'closed' });
  expect(await save({ ...job, title: 'Pipe Welder' })).toMatchObject({ id: job.id, status: 'closed' });
  await expect(save(job, stranger)).rejects.toMatchObject({ status: 403 });
});

test('only its recruiter reads or changes a job', async () => {
  const job = await newJob(recruiter);
  for (const other of [stranger, candidate]) {
    expect(await must(other.client.from('jobs').select().eq('id', job.id))).toEqual([]);
    expect(await change(other, job, { status: 'closed' })).toEqual([]);
  }
  await expect(newJob(candidate)).rejects.toMatchObject({ status: 403 });
  await expect(newJob(stranger, { recruiter_id: recruiter.id })).rejects.toMatchObject({ status: 403 });
  await expect(change(recruiter, job, { published_at: '2099-01-01' })).rejects.toMatchObject({ status: 403 });
  await expect(must(publicClient().from('jobs').select())).rejects.toMatchObject({ status: 401 });
});

test('a candidate reads a published job without its interview questions, and never a draft', async () => {
  const job = await newJob(recruiter, { status: 'draft' });
  await expect(detailOf(job)).rejects.toMatchObject({ status: 404 });
  await change(recruiter, job, { status: 'open' });
  const detail = await detailOf(job);
  expect(detail).toMatchObject({
    isOpen: true,
    employerName: 'Northwind Labs',
    description: job.description,
  });
  expect(Object.keys(detail).join()).not.toMatch(/question|recruiter/i);
  await change(recruiter, job, { status: 'closed' });
  expect(await detailOf(job)).toMatchObject({ isOpen: false });
  await expect(detailOf(job, { client: publicClient() })).rejects.toMatchObject({ status: 401 });
});

test('only an own draft with no assessment can be deleted', async () => {
  const statuses = ['draft', 'draft', 'open'];
  const [draft, assessed, open] = await Promise.all(statuses.map((status) => newJob(recruiter, { status })));
  await newAssessment(recruiter, { jobId: assessed.id });
  await expect(deleteDraft(stranger, draft)).rejects.toMatchObject({ status: 404 });
  await expect(deleteDraft(recruiter, open)).rejects.toMatchObject({ code: 'job_published' });
  await expect(deleteDraft(recruiter, assessed)).rejects.toMatchObject({ code: 'job_in_use' });
  await deleteDraft(recruiter, draft);
  const choices = (await must(recruiter.client.rpc('job_choices'))).map(({ id }) => id);
  expect(choices).toContain(assessed.id);
  expect(choices).not.toContain(draft.id);
});

test("the recruiter's list is paged and counts applicants", async () => {
  const [owner, applicant] = await Promise.all([newRecruiter(), newApplicant({ resume: false })]);
  const oldest = await newJob(owner);
  await Promise.all([...Array(20).fill('open'), 'draft'].map((status) => newJob(owner, { status })));
  const { id } = await applyTo(applicant, oldest.id);
  const pageAfter = (p_after) => must(owner.client.rpc('job_postings', { p_status: 'open', p_after }));
  const first = await pageAfter(null);
  expect(first).toMatchObject({ rows: { length: 20 }, counts: { open: 21, draft: 1 } });
  expect(await pageAfter(first.next)).toMatchObject({
    rows: [{ id: oldest.id, applicants: 1, newApplicants: 1 }],
    next: null,
  });
  expect(await detailOf(oldest, applicant)).toMatchObject({ applicationId: id });
  expect(await detailOf(oldest)).toMatchObject({ applicationId: null });
});

describe('the city at a position', () => {
  const cityAt = (latitude, longitude, client = candidate.client) =>
    invoke(client, 'places', { action: 'cityAt', latitude, longitude });

  test.each([
    ['Zürich', 47.39, 8.5],
    ['Berlin', 52.43, 13.26],
    ['Potsdam', 52.39, 13.06],
    ['New York', 40.65, -73.95],
    ['Oakland', 37.8, -122.25],
    ['Sydney', -33.87, 151.21],
  ])('is %s', async (city, latitude, longitude) => {
    expect(await cityAt(latitude, longitude)).toEqual({ city });
  });

  test('is refused at sea, off the globe and without a sign-in', async () => {
    await expect(cityAt(0, -30)).rejects.toMatchObject({ code: 'no_city' });
    await expect(cityAt(91, 0)).rejects.toMatchObject({ code: 'bad_input' });
    await expect(cityAt(47, 8, publicClient())).rejects.toMatchObject({ status: 401 });
  });
});
