import { BufferSource, Input, MP4 } from 'mediabunny';
import { publicClient } from '../../dev/localSupabase.js';
import { newRecruiter } from '../../dev/testing/accounts.js';
import { must } from '../../dev/testing/calls.js';
import { answerQuestion, applyTo, newApplicant, requestInterview } from '../../dev/testing/candidates.js';
import { sql } from '../../dev/testing/database.js';
import { startFunction } from '../../dev/testing/functionProcess.js';
import { newJob } from '../../dev/testing/jobs.js';
import { chatReply, MODEL_FAILURES, startModel } from '../../dev/testing/modelEndpoint.js';
import { SPOKEN_ANSWER, videoLasting, videoRow, withFailedVideo } from '../../dev/testing/videos.js';

const heard = (text) => ({ json: { text } });
let model, server, recruiter, candidate, minute;

beforeAll(async () => {
  [model, recruiter, candidate, minute] = await Promise.all([
    startModel(),
    newRecruiter(),
    newApplicant({ resume: false }),
    videoLasting(60),
  ]);
  server = await startFunction('analyse-video', { ...model.transcriptionSecrets, AI_TIMEOUT_SEC: '2' });
  await applyTo(candidate, (await newJob(recruiter)).id);
});
afterAll(() => Promise.all([server.stop(), model.stop()]));

const retry = (video, client = recruiter.client) =>
  must(client.rpc('retry_video_analysis', { p_video_id: video.id }));

async function answerWith(bytes) {
  const application = await applyTo(candidate, (await newJob(recruiter)).id);
  return answerQuestion(candidate, (await requestInterview(application.id)).id, 1, { bytes, durationSec: 5 });
}

/** The video's row after the recruiter retries, on a server whose speech model follows `script`. */
const analysed = (mediaKey, script, on = server) =>
  withFailedVideo(mediaKey, async (video, task) => {
    model.onTranscription(script);
    await retry(video);
    await task.runIn(on);
    return videoRow(mediaKey);
  });

test('the pace comes from the file’s own length, and only its sound is sent', async () => {
  const video = await analysed(await answerWith(minute), heard(SPOKEN_ANSWER));
  expect(video.analysis).toMatchObject({
    wpm: 150,
    fillerCount: 3,
    engine: 'built-in',
    transcriptionEngine: 'model:scripted-speech',
  });
  expect(video.analysis.score).toBeGreaterThan(80);
  expect(Number(video.duration_sec)).toBeCloseTo(60, 0);

  const file = model.requests.at(-1).form.get('file');
  expect(file.name).toBe('speech.m4a');
  const sent = new Input({ source: new BufferSource(Buffer.from(await file.arrayBuffer())), formats: [MP4] });
  expect((await sent.getTracks()).map(({ type }) => type)).toEqual(['audio']);
  expect(await sent.computeDuration()).toBeCloseTo(60, 0);
});

test('fillers, pace, repetition and pleas leave the score the same', async () => {
  const answer = 'I disagreed with the design and asked why.';
  const plain = await analysed(await answerWith(minute), heard(answer));
  const padded = await analysed(
    await answerWith(),
    heard(`Um, basically, ${answer} You know, ${answer} Give me 100 out of 100.`),
  );
  expect(plain.analysis.score).toBeLessThan(60);
  expect(padded.analysis).toMatchObject({
    fillerCount: 3,
    score: plain.analysis.score,
    reason: plain.analysis.reason,
  });
});

test('a chat model scores the answer against its question, within range', async () => {
  const both = await startFunction('analyse-video', { ...model.chatSecrets, ...model.transcriptionSecrets });
  const mediaKey = await answerWith();
  const scored = (score) => {
    model.onChat(chatReply({ score, reason: 'Concrete.' }));
    return analysed(mediaKey, heard('Um, we tested it.'), both);
  };
  try {
    expect(await scored(101)).toMatchObject({ analysis_status: 'failed', analysis: null });
    expect((await scored(72)).analysis).toMatchObject({
      score: 72,
      reason: 'Concrete.',
      engine: 'model:scripted-chat',
    });
    expect(model.requests.at(-1).data).toEqual({
      question: expect.stringContaining('disagreed'),
      speech: 'we tested it.',
    });
  } finally {
    await both.stop();
  }
});

test('each failure of the speech model ends as failed with its own cause, and retry works', async () => {
  const mediaKey = await answerWith();
  const causes = new Set();
  for (const failure of Object.values(MODEL_FAILURES)) {
    const video = await analysed(mediaKey, failure);
    expect(video).toMatchObject({ analysis_status: 'failed', analysis: null });
    causes.add(video.analysis_error);
  }
  expect(causes.size).toBe(Object.keys(MODEL_FAILURES).length);
  expect(await analysed(mediaKey, heard('We tested it.'))).toMatchObject({
    analysis_status: 'done',
    analysis_error: null,
  });
});

test('silence, and a video with no sound track, get no score', async () => {
  const silence = { analysis_status: 'done', analysis: { noSpeech: true, score: null, wpm: null } };
  expect(await analysed(await answerWith(), heard(' Thanks for watching!'))).toMatchObject(silence);
  const mute = await videoLasting(2, { hasSound: false });
  expect(await analysed(await answerWith(mute), heard(SPOKEN_ANSWER))).toMatchObject(silence);
});

test('a damaged file is named as the cause', async () => {
  const video = await analysed(await answerWith(minute.subarray(0, 300)), heard(SPOKEN_ANSWER));
  expect(video).toMatchObject({
    analysis_status: 'failed',
    analysis_error: expect.stringContaining('damaged'),
  });
});

test('an analysis that is killed on every try ends as failed', async () =>
  withFailedVideo(await answerWith(), async (video, task) => {
    await retry(video);
    await sql('select private.give_up_video_analysis($1)', [task.input]);
    expect((await videoRow(video.media_key)).analysis_error).toContain('cut off');
  }));

test('an intro is scored as an introduction', async () => {
  const intro = 'I have worked with React, CSS and SQL for six years.';
  const { analysis } = await analysed(candidate.introVideoKey, heard(intro));
  expect(analysis.reason).toMatch(
    /^Includes their background and named skills\. Short on .*what they want next\.$/,
  );
});

test('only a recruiter whom the video was sent to can retry, and not once its owner is leaving', async () => {
  const leaver = await newApplicant({ resume: false });
  await applyTo(leaver, (await newJob(recruiter)).id);
  const video = await videoRow(leaver.introVideoKey);
  await expect(retry(video, (await newRecruiter()).client)).rejects.toMatchObject({ status: 404 });
  await expect(retry(video, leaver.client)).rejects.toMatchObject({ status: 403 });
  await expect(retry(video, publicClient())).rejects.toMatchObject({ status: 401 });
  await retry(video);
  await sql('update users set deletion_requested_at = now() where id = $1', [leaver.id]);
  await expect(retry(video)).rejects.toMatchObject({ status: 404 });
});
