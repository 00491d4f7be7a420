import { publicClient } from '../../dev/localSupabase.js';
import { newRecruiter } from '../../dev/testing/accounts.js';
import { newAssessment, newInvite } from '../../dev/testing/assessments.js';
import { must } from '../../dev/testing/calls.js';
import { answerInterview, answerQuestion } from '../../dev/testing/candidates.js';
import { sql } from '../../dev/testing/database.js';
import { moveDeadline, openLink, startGuest } from '../../dev/testing/guests.js';
import { newJob } from '../../dev/testing/jobs.js';
import {
  advanceTo,
  applicantFor,
  moveStage,
  readApplicant,
  readDashboard,
  sendAssessment,
  stageOf,
} from '../../dev/testing/pipeline.js';
import { newSlot } from '../../dev/testing/slots.js';
import { STAGES } from '../functions/_shared/rules/stages.js';

const DAY_MS = 24 * 3_600_000;

let recruiter, job, assessmentId, candidate, id;

beforeAll(async () => {
  recruiter = await newRecruiter();
  job = await newJob(recruiter);
  assessmentId = (await newAssessment(recruiter, { jobId: job.id })).id;
});

async function addApplicant() {
  candidate = await applicantFor(job);
  id = candidate.applicationId;
}

const rowsOf = (table) => sql(`select * from ${table} where application_id = $1`, [id]);
const historyOf = async () => (await readApplicant(recruiter, id)).history.map((entry) => entry.stage);

describe('the 36 pairs of stages', () => {
  const ALLOWED = {
    Pending: ['Reviewed', 'Rejected'],
    Reviewed: ['Pending', 'Interviewing', 'Rejected'],
    Interviewing: ['Reviewed', 'Assessment', 'Rejected'],
    Assessment: ['Interviewing', 'Hired', 'Rejected'],
    Hired: ['Assessment', 'Rejected'],
    Rejected: ['Reviewed'],
  };
  beforeAll(addApplicant);

  test.each(STAGES.flatMap((from) => STAGES.map((to) => [from, to])))('%s to %s', async (from, to) => {
    await sql('update applications set stage = $2 where id = $1', [id, from]);
    await sql('delete from application_history where application_id = $1', [id]);
    await sql(`insert into application_history (application_id, stage) values ($1, 'Reviewed'), ($1, $2)`, [
      id,
      from,
    ]);

    const refusal = await moveStage(recruiter, id, to, { assessmentId }).then(
      () => null,
      (error) => error.code,
    );

    expect([refusal, await stageOf(id), await historyOf()]).toEqual(
      ALLOWED[from].includes(to)
        ? [null, to, ['Reviewed', from, to]]
        : ['move_not_allowed', from, ['Reviewed', from]],
    );
  });
});

describe('a move', () => {
  beforeEach(addApplicant);

  test('back from Rejected returns to the stage before it, whichever that was', async () => {
    for (const stage of STAGES.slice(0, -1)) {
      await advanceTo(recruiter, id, stage, { assessmentId });
      await moveStage(recruiter, id, 'Rejected');
      expect((await readApplicant(recruiter, id)).moves).toEqual([stage]);
      await moveStage(recruiter, id, stage, { assessmentId });
    }
  });

  test('of several made at once, one goes through', async () => {
    await advanceTo(recruiter, id, 'Reviewed');
    const outcomes = await Promise.allSettled(
      ['Interviewing', 'Rejected', 'Interviewing', 'Pending'].map((to) =>
        moveStage(recruiter, id, to, { from: 'Reviewed' }),
      ),
    );
    const stage = await stageOf(id);
    expect(outcomes.flatMap(({ value }) => value?.stage ?? [])).toEqual([stage]);
    expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(Array(3).fill('stale_stage'));
    expect(await historyOf()).toEqual(['Pending', 'Reviewed', stage]);
    expect(await rowsOf('interview_requests')).toHaveLength(stage === 'Interviewing' ? 1 : 0);
  });

  test('that fails after the stage and history are written leaves nothing behind', async () => {
    await advanceTo(recruiter, id, 'Interviewing');
    const closed = await newAssessment(recruiter, { jobId: job.id });
    await sql('update assessments set expires_at = now() where id = $1', [closed.id]);
    const everything = () =>
      Promise.all([
        readApplicant(recruiter, id).then(({ intro_video, ...rest }) => rest),
        readDashboard(recruiter),
      ]);
    const before = await everything();

    await expect(moveStage(recruiter, id, 'Assessment', { assessmentId: closed.id })).rejects.toMatchObject({
      code: 'assessment_closed',
    });
    await expect(moveStage(recruiter, id, 'Assessment')).rejects.toMatchObject({
      code: 'assessment_required',
    });

    expect(await everything()).toEqual(before);
  });

  test('to Interviewing asks for an interview, due in 7 days', async () => {
    const { interview } = await advanceTo(recruiter, id, 'Interviewing');
    expect((Date.parse(interview.due_at) - Date.now()) / DAY_MS).toBeCloseTo(7, 1);
    expect(await rowsOf('interview_requests')).toMatchObject([{ id: interview.id, status: 'requested' }]);
  });

  test("remembers the questions for the job's next applicant", async () => {
    await advanceTo(recruiter, id, 'Interviewing', { questions: ['  Why us, {"really"}?  '] });
    await addApplicant();
    const { interview } = await advanceTo(recruiter, id, 'Interviewing');
    expect(interview.questions).toEqual(['Why us, {"really"}?']);
  });

  test('back and forward again reuses the request, and keeps its questions once it is begun', async () => {
    const askAgain = async (questions) => {
      await moveStage(recruiter, id, 'Reviewed');
      return (await moveStage(recruiter, id, 'Interviewing', { interview: { questions } })).interview;
    };
    const { interview } = await advanceTo(recruiter, id, 'Interviewing');
    expect(await askAgain(['One?', 'Two?'])).toMatchObject({ id: interview.id, questions: ['One?', 'Two?'] });
    await answerQuestion(candidate, interview.id, 0);
    expect(await askAgain(['Three?'])).toMatchObject({ id: interview.id, questions: ['One?', 'Two?'] });
  });

  test('back and forward again reuses the invite, and asks for no second interview', async () => {
    const { interview, invite } = await advanceTo(recruiter, id, 'Assessment', {
      assessmentId,
      questions: ['Why?'],
    });
    await answerInterview(candidate, interview.id);
    expect((await moveStage(recruiter, id, 'Interviewing')).interview).toBeNull();
    expect((await moveStage(recruiter, id, 'Assessment', { assessmentId })).invite).toEqual(invite);
  });

  test('to Rejected cancels the open request, invite and slot', async () => {
    const { invite } = await advanceTo(recruiter, id, 'Assessment', { assessmentId });
    await newSlot(recruiter, id);
    await moveStage(recruiter, id, 'Rejected');

    expect(await readApplicant(recruiter, id)).toMatchObject({
      interviews: [{ cancelled_at: expect.any(String) }],
      assessments: [{ status: 'expired' }],
      slots: [{ status: 'cancelled' }],
    });
    await expect(startGuest(invite.token)).rejects.toMatchObject({ code: 'link_revoked' });
    await expect(sendAssessment(recruiter, id, assessmentId)).rejects.toMatchObject({ code: 'rejected' });
  });

  test('to Hired withdraws open invitations and keeps the slot', async () => {
    await advanceTo(recruiter, id, 'Assessment', { assessmentId });
    await newSlot(recruiter, id);

    await moveStage(recruiter, id, 'Hired');

    expect(await readApplicant(recruiter, id)).toMatchObject({
      interviews: [{ cancelled_at: expect.any(String) }],
      assessments: [{ status: 'expired' }],
      slots: [{ status: 'scheduled' }],
    });
  });

  test('with bad input is refused by its cause', async () => {
    await advanceTo(recruiter, id, 'Reviewed');
    const refusals = [
      [{ questions: [] }, /at least one/],
      [{ questions: [' \n'] }, /Write the question/],
      [{ questions: ['a\0b'] }, /cannot be saved/],
      [{ questions: ['x'.repeat(501)] }, /at most 500/],
      [{ questions: Array(11).fill('Why?') }, /at most 10/],
      [{ dueAt: '2020-01-01T00:00:00Z' }, /in the future/],
      [{ dueAt: '2999-13-45T00:00:00Z' }, /not a date/],
      [{ dueAt: 'soon' }, /not a date/],
    ];
    for (const [interview, cause] of refusals) {
      await expect(moveStage(recruiter, id, 'Interviewing', { interview })).rejects.toThrow(cause);
    }
    expect(await stageOf(id)).toBe('Reviewed');
  });

  test("is for the application's own recruiter alone", async () => {
    const stranger = await newRecruiter();
    const refused = [
      [stranger, 404],
      [candidate, 403],
      [{ client: publicClient() }, 401],
    ];
    const direct = {
      p_recruiter_id: recruiter.id,
      p_application_id: id,
      p_from: 'Pending',
      p_to: 'Reviewed',
      p_due_at: new Date(),
    };
    for (const [caller, status] of refused) {
      await expect(moveStage(caller, id, 'Reviewed')).rejects.toMatchObject({ status });
      await expect(sendAssessment(caller, id, assessmentId)).rejects.toMatchObject({ status });
      await expect(readApplicant(caller, id)).rejects.toMatchObject({ status });
      await expect(must(caller.client.rpc('move_stage', direct))).rejects.toMatchObject({ code: '42501' });
    }
    const strangersOwn = await newAssessment(stranger);
    await expect(sendAssessment(recruiter, id, strangersOwn.id)).rejects.toMatchObject({ status: 404 });
    expect(await historyOf()).toEqual(['Pending']);
  });
});

describe('sending an assessment', () => {
  beforeEach(addApplicant);

  test('keeps the stage, and makes one invite however often it is sent', async () => {
    await Promise.all([1, 2, 3].map(() => sendAssessment(recruiter, id, assessmentId)));
    expect(await rowsOf('assessment_invites')).toMatchObject([
      { candidate_id: candidate.id, status: 'sent' },
    ]);
    expect(await historyOf()).toEqual(['Pending']);
  });

  test('that is verified includes the face check, and its result reaches the recruiter', async () => {
    const verified = await newAssessment(recruiter, { jobId: job.id, mode: 'verified' });
    const { token } = await sendAssessment(recruiter, id, verified.id);
    expect(await openLink(token)).toMatchObject({ isVerified: true, isShared: false, name: candidate.name });
    const taker = await startGuest(token, { identity: 'declined' });
    await taker.answer('choice', '1');
    await moveDeadline(taker.attemptId, -60);

    expect((await readApplicant(recruiter, id)).assessments).toMatchObject([
      { status: 'submitted', attempt_id: taker.attemptId, identity_check: 'review', score: 2, max_score: 15 },
    ]);
  });
});

test("sending an assessment reuses the personal invite to the applicant's address", async () => {
  await addApplicant();
  const invite = await newInvite(recruiter, { id: assessmentId }, { email: candidate.email });

  await sendAssessment(recruiter, id, assessmentId);

  expect(await rowsOf('assessment_invites')).toMatchObject([{ id: invite.id }]);
});
