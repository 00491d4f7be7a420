import fc from 'fast-check';
import { newRecruiter } from '../../dev/testing/accounts.js';
import { newAssessment } from '../../dev/testing/assessments.js';
import { sql } from '../../dev/testing/database.js';
import { callGuest, moveDeadline, newKey, startGuest } from '../../dev/testing/guests.js';
import { createManualNetwork, createSimulatedPhone, settle } from '../../dev/testing/simulatedPhone.js';

const RUNS = Number(process.env.PROPERTY_RUNS ?? 20);
const SEED = Number(process.env.PROPERTY_SEED ?? 20270107);
const QUESTION_IDS = ['a', 'b', 'c'];

const step = (weight, name, ...values) => ({ weight, arbitrary: fc.tuple(fc.constant(name), ...values) });
const place = fc.nat(5);
const steps = fc.array(
  fc.oneof(
    step(24, 'edit', fc.constantFrom(...QUESTION_IDS)),
    step(30, 'carry', place, fc.constant('arrives')),
    step(10, 'carry', place, fc.constantFrom('lost', 'times out')),
    step(3, 'carryAll'),
    step(10, 'wait', fc.constantFrom(300, 2000, 15_000)),
    step(6, 'turnPage'),
    step(6, 'reconnect'),
    step(4, 'kill'),
    step(3, 'kill', fc.nat(6)),
    step(1, 'submit'),
    step(1, 'passDeadline'),
  ),
  { maxLength: 80, size: 'max' },
);

// Killed while drafts move to a new writer number, and again after one more edit. Few random runs get here.
const KILLED_MID_TAKEOVER = [['kill'], ['edit', 'a'], ['kill', 2], ['carryAll'], ['edit', 'a'], ['kill']];

// Each edit's text is the next whole number, so a larger one is always newer.
const readServer = async (attemptId) =>
  (
    await sql(
      `select to_jsonb(submitted_at) as "submittedAt",
         (select coalesce(jsonb_object_agg(question_id, value::integer), '{}')
          from attempt_answers where attempt_id = $1) as counted,
         (select coalesce(jsonb_object_agg(question_id, value::integer order by value::integer), '{}')
          from late_answers where attempt_id = $1) as apart
       from assessment_attempts where id = $1`,
      [attemptId],
    )
  )[0];

/** Plays the steps, mends the network, and returns what was typed and what the server held after each call. */
async function play(token, script) {
  const key = newKey();
  const { attemptId, name } = await startGuest(token, { key });
  const story = { attemptId, typed: {}, calls: [], hasRunOut: false };
  const network = createManualNetwork(async (input) => {
    const reply = await callGuest(input).catch((error) => {
      story.refusal = error;
      throw error;
    });
    story.calls.push({ input, reply, held: await readServer(attemptId) });
    return reply;
  });
  const phone = createSimulatedPhone({ token, key, network });
  let edits = 0;

  const moves = {
    ...network,
    ...phone,
    edit(questionId) {
      const { attempt, receipt, isSubmitting, isTimeUp } = phone.autosave().getSnapshot();
      if (!attempt || receipt || isSubmitting || isTimeUp) return;
      const text = (edits += 1);
      phone
        .autosave()
        .edit(questionId, String(text))
        .then(() => (story.typed[questionId] = text));
    },
    turnPage: () => phone.autosave().turnTo(0),
    reconnect: () => void phone.autosave().reconnect(),
    submit: () => void (phone.autosave().getSnapshot().attempt && phone.autosave().submit()),
    passDeadline: () => !story.hasRunOut && moveDeadline(attemptId, -6).then(() => (story.hasRunOut = true)),
  };
  async function make([move, ...values]) {
    await moves[move](...values);
    await settle();
    if (phone.isKilled()) await phone.launch().then(() => void phone.autosave().resume());
  }

  await phone.launch();
  await Promise.all([phone.autosave().start({ name }), network.carryAll()]);
  const mending = [['kill', Infinity], ['carryAll'], ['wait', 15_000], ['carryAll']];
  for (const move of [...script, ...mending]) await make(move);
  return { ...story, onPhone: phone.autosave().getSnapshot() };
}

function expectCallKeptItsWord({ input, reply, held }, before) {
  (reply.results ?? []).forEach(({ questionId, outcome }, index) => {
    const kept = outcome === 'saved' ? held.counted : held.apart;
    expect(kept[questionId]).toBeGreaterThanOrEqual(Number(input.answers[index].value));
  });
  for (const [questionId, older] of Object.entries(before.counted)) {
    expect(held.counted[questionId]).toBeGreaterThanOrEqual(older);
  }
  if (reply.receipt) expect(reply.receipt.submittedAt).toBe(held.submittedAt);
  if (before.submittedAt)
    expect([held.submittedAt, held.counted]).toEqual([before.submittedAt, before.counted]);
}

async function expectNothingLost({ attemptId, typed, calls, hasRunOut, refusal, onPhone }) {
  expect(refusal).toBeUndefined();
  calls.forEach((call, index) => expectCallKeptItsWord(call, calls[Math.max(index - 1, 0)].held));
  expect(onPhone).toMatchObject({ unsent: [], isSubmitting: false });
  expect(onPhone.isWriter || onPhone.receipt).toBeTruthy();

  const { held } = calls.at(-1);
  for (const [questionId, text] of Object.entries(typed)) {
    const isLateWithCause = hasRunOut && held.apart[questionId] === text;
    if (!isLateWithCause) expect(held.counted[questionId]).toBe(text);
  }

  await moveDeadline(attemptId, -6);
  const sweeps = await Promise.all(
    [1, 2].map(() => sql('select close_overdue_attempts(null, $1) as closed', [attemptId])),
  );
  expect(sweeps[0][0].closed + sweeps[1][0].closed).toBeLessThanOrEqual(held.submittedAt ? 0 : 1);
  expect(await readServer(attemptId)).toEqual({
    ...held,
    submittedAt: held.submittedAt ?? expect.any(String),
  });
}

test(
  'nothing acknowledged is lost, nothing older replaces something newer, and an attempt closes once',
  async () => {
    const questions = QUESTION_IDS.map((id) => ({ id, type: 'written', prompt: 'Count.', points: 1 }));
    const { token } = await newAssessment(await newRecruiter(), { questions });
    await fc.assert(
      fc.asyncProperty(steps, async (script) => {
        const story = await play(token, script);
        await expectNothingLost(story);
        // Frees the link's allowance of starts, for long runs.
        await sql(
          'delete from assessment_invites where id = (select invite_id from assessment_attempts where id = $1)',
          [story.attemptId],
        );
      }),
      { numRuns: RUNS, seed: SEED, examples: [[KILLED_MID_TAKEOVER]] },
    );
  },
  60_000 + RUNS * 3000,
);
