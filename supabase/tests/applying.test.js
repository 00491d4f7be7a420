import { publicClient } from '../../dev/localSupabase.js';
import { retryFor } from '../../dev/retryFor.js';
import { newRecruiter } from '../../dev/testing/accounts.js';
import { newAssessment } from '../../dev/testing/assessments.js';
import { must } from '../../dev/testing/calls.js';
import {
  answerInterview,
  applyTo,
  newApplicant,
  newApplication,
  requestInterview,
} from '../../dev/testing/candidates.js';
import { pool, sql } from '../../dev/testing/database.js';
import { startGuest } from '../../dev/testing/guests.js';
import { newJob } from '../../dev/testing/jobs.js';
import { advanceTo, sendAssessment } from '../../dev/testing/pipeline.js';
import { newSlot } from '../../dev/testing/slots.js';

const dashboardOf = ({ client }) => must(client.rpc('candidate_dashboard'));
const listOf = ({ client }, args) => must(client.rpc('own_applications', args));
const timelineOf = ({ client }, { id }) => must(client.rpc('application_timeline', { p_application_id: id }));

describe('applying', () => {
  let recruiter, candidate;
  beforeAll(async () => ([recruiter, candidate] = await Promise.all([newRecruiter(), newApplicant()])));

  test('five tries at once make one application, with the files and one history entry', async () => {
    const job = await newJob(recruiter);
    const tries = await Promise.allSettled(Array.from({ length: 5 }, () => applyTo(candidate, job.id)));
    expect(tries.flatMap(({ reason }) => reason?.message ?? [])).toEqual(Array(4).fill('Already applied'));
    expect(await timelineOf(candidate, tries.find(({ value }) => value).value)).toMatchObject({
      introVideoKey: candidate.introVideoKey,
      resumeKey: candidate.resumeKey,
      history: [{ stage: 'Pending' }],
    });
  });

  test('a job that is not open is refused, and a draft cannot even be read', async () => {
    const [draft, closed] = await Promise.all([newJob(recruiter, { status: 'draft' }), newJob(recruiter)]);
    await sql("update jobs set status = 'closed' where id = $1", [closed.id]);
    await expect(applyTo(candidate, closed.id)).rejects.toMatchObject({ code: 'job_not_open' });
    await expect(applyTo(candidate, draft.id)).rejects.toMatchObject({ status: 404 });
    expect(await must(candidate.client.from('jobs').select('id').eq('id', draft.id))).toEqual([]);
  });

  test('it takes a candidate with an intro video', async () => {
    const { id } = await newJob(recruiter);
    await expect(applyTo(await newApplicant({ video: false }), id)).rejects.toMatchObject({
      code: 'intro_required',
    });
    await expect(applyTo(recruiter, id)).rejects.toMatchObject({ code: 'wrong_role' });
    await expect(applyTo({ client: publicClient() }, id)).rejects.toMatchObject({ code: '42501' });
  });
});

describe("a candidate's own view", () => {
  test('holds no score, analysis or note, cannot be written, and is closed to other candidates', async () => {
    const [{ recruiter, candidate, application }, other] = await Promise.all([
      newApplication(),
      newApplicant(),
    ]);
    const request = await requestInterview(application.id);
    await answerInterview(candidate, request.id);
    await newSlot(recruiter, application.id, { notes: 'SECRET' });
    await sql("update applications set ai_fit_score = 87, ai_fit_reason = 'SECRET' where id = $1", [
      application.id,
    ]);
    await sql(`update video_responses set analysis = '{"reason": "SECRET"}' where owner_id = $1`, [
      candidate.id,
    ]);

    const seen = await Promise.all([
      dashboardOf(candidate),
      listOf(candidate),
      timelineOf(candidate, application),
      must(candidate.client.rpc('own_interview', { p_request_id: request.id })),
    ]);
    expect(seen[0].slots).toHaveLength(1);
    expect(JSON.stringify(seen)).not.toMatch(/SECRET|score|analysis|notes/i);
    for (const table of ['applications', 'application_history', 'video_responses', 'interview_requests']) {
      expect((await candidate.client.from(table).select()).status).toBe(403);
    }
    const hiring = candidate.client.from('applications').update({ stage: 'Hired' }).eq('id', application.id);
    expect((await hiring).status).toBe(403);

    await expect(timelineOf(other, application)).rejects.toMatchObject({ status: 404 });
    expect(await listOf(other)).toEqual({ rows: [], next: null });
    expect(await dashboardOf(other)).toEqual({ counts: {}, invitations: [], slots: [] });
  });

  test('pages through applications changed at the same moment with no repeat or gap', async () => {
    const { recruiter, candidate, application } = await newApplication();
    const more = await Promise.all(
      Array.from({ length: 21 }, async () => applyTo(candidate, (await newJob(recruiter)).id)),
    );
    await sql('update applications set stage_changed_at = now() where candidate_id = $1', [candidate.id]);
    await advanceTo(recruiter, application.id, 'Reviewed');

    const first = await listOf(candidate);
    const second = await listOf(candidate, { p_after: first.next });
    const idsOf = (rows) => rows.map(({ id }) => id);
    expect([first.rows.length, second.next]).toEqual([20, null]);
    expect(idsOf([...first.rows, ...second.rows])).toEqual([application.id, ...idsOf(more).sort().reverse()]);
    expect(idsOf((await listOf(candidate, { p_stage: 'Reviewed' })).rows)).toEqual([application.id]);
    expect((await dashboardOf(candidate)).counts).toEqual({ Pending: 21, Reviewed: 1 });
  });

  test('lists an invitation for as long as it can be answered', async () => {
    const { recruiter, candidate, job, application } = await newApplication();
    const states = async () =>
      (await dashboardOf(candidate)).invitations.map(({ kind, state }) => `${kind} ${state}`);
    const invite = async () =>
      sendAssessment(recruiter, application.id, (await newAssessment(recruiter, { jobId: job.id })).id);
    const { token } = await invite();
    await invite();
    await advanceTo(recruiter, application.id, 'Interviewing');
    expect(await states()).toEqual(['assessment waiting', 'assessment waiting', 'interview waiting']);

    const taker = await startGuest(token);
    await sql('update assessments set expires_at = now() where job_id = $1', [job.id]);
    expect(await states()).toEqual(['assessment started', 'interview waiting']);
    await taker.submit();
    await advanceTo(recruiter, application.id, 'Rejected');
    expect(await states()).toEqual([]);
  });

  test('keeps an application, but nothing of its job, once the recruiter leaves', async () => {
    const { recruiter, candidate, application } = await newApplication();
    await requestInterview(application.id);
    const jobless = { id: application.id, jobId: null, jobTitle: null, employerName: null };
    for (const leave of ['update users set deletion_requested_at = now()', 'delete from auth.users']) {
      await sql(`${leave} where id = $1`, [recruiter.id]);
      expect((await listOf(candidate)).rows).toMatchObject([jobless]);
      expect(await timelineOf(candidate, application)).toMatchObject({ ...jobless, invitations: [] });
    }
  });
});

test("a profile update does not deadlock with the deletion of the job's recruiter", async () => {
  const { recruiter, candidate } = await newApplication();
  const connection = await pool.connect();
  const expectBlockedQuery = async () =>
    expect(
      await sql('select from pg_stat_activity where $1 = any (pg_blocking_pids(pid))', [
        connection.processID,
      ]),
    ).not.toEqual([]);
  let profileUpdate;

  try {
    await connection.query('begin');
    // The cascade takes this lock before it updates the applications.
    await connection.query('select from jobs where recruiter_id = $1 for update', [recruiter.id]);
    profileUpdate = sql(
      "update candidate_profiles set headline = 'Nurse' where user_id = $1 returning headline",
      [candidate.id],
    ).catch((error) => error);
    await retryFor(20_000, expectBlockedQuery);
    await connection.query('delete from auth.users where id = $1', [recruiter.id]);
  } finally {
    await connection.query('commit');
    connection.release();
  }

  expect(await profileUpdate).toEqual([{ headline: 'Nurse' }]);
});
