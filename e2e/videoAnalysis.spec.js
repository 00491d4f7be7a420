import { newRecruiter } from '../dev/testing/accounts.js';
import { answerInterview, applyTo, giveIntro, newApplicant } from '../dev/testing/candidates.js';
import { sql } from '../dev/testing/database.js';
import { startFunction } from '../dev/testing/functionProcess.js';
import { newJob } from '../dev/testing/jobs.js';
import { MODEL_FAILURES, startModel } from '../dev/testing/modelEndpoint.js';
import { advanceTo } from '../dev/testing/pipeline.js';
import { SPOKEN_ANSWER, videoLasting, videoRow, withFailedVideo } from '../dev/testing/videos.js';
import { workUntil } from '../dev/testing/worker.js';
import { button, expect, test } from './support/fixtures.js';

const QUESTION = 'Describe a time you disagreed with a design.';
let model, server;

test.beforeAll(async () => {
  model = await startModel();
  server = await startFunction('analyse-video', model.transcriptionSecrets);
});
test.afterAll(() => Promise.all([server.stop(), model.stop()]));

async function newApplication(candidate) {
  const recruiter = await newRecruiter();
  const { id } = await applyTo(candidate, (await newJob(recruiter)).id);
  return { recruiter, id, videosPath: `/pool/${id}?tab=videos` };
}

const retryOn = (card, mediaKey, script) =>
  withFailedVideo(mediaKey, async (_, task) => {
    model.onTranscription(script);
    await expect(card).toContainText('Analysis unavailable, retry');
    await button(card, 'Retry').click();
    await expect(card).toContainText('Analysing');
    await task.runIn(server);
  });

const figure = (card, label) => card.getByText(label, { exact: true }).locator('..');

test('check 8: a 60 s answer of 150 words with 3 "um"s shows 150 WPM and 3 fillers', async ({ newPhone }) => {
  const candidate = await newApplicant({ resume: false });
  const { recruiter, id, videosPath } = await newApplication(candidate);
  const { interview } = await advanceTo(recruiter, id, 'Interviewing', { questions: [QUESTION] });
  // The phone's word for the length is wrong, so 150 can come only from the file.
  await answerInterview(candidate, interview.id, { bytes: await videoLasting(60), durationSec: 45 });
  const [answer] = await sql('select media_key from video_responses where request_id = $1', [interview.id]);
  await workUntil(async () => (await videoRow(answer.media_key)).analysis_status === 'failed');

  const page = await newPhone({ account: recruiter });
  await page.goto(videosPath);
  const card = page.getByRole('group', { name: `1. ${QUESTION}` });
  await expect(card).toContainText('This server has no speech model');
  await retryOn(card, answer.media_key, { json: { text: SPOKEN_ANSWER } });

  await expect(figure(card, 'WPM')).toHaveText('150WPM');
  await expect(figure(card, 'Fillers')).toHaveText('3Fillers');
  await expect(card.getByTestId('filler')).toHaveText(['Um', 'um', 'um']);
  await expect(card).toContainText('Transcribed by the model scripted-speech');
  await expect(card).toContainText('Scored by the built-in engine');
});

/** A file as the browser's own recorder writes it: a stream that states no length. */
async function recordWebm() {
  const stream = await navigator.mediaDevices.getUserMedia({ video: true, audio: true });
  const recorder = new MediaRecorder(stream, { mimeType: 'video/webm' });
  const parts = [];
  recorder.ondataavailable = ({ data }) => parts.push(data) === 3 && recorder.stop();
  recorder.start(500);
  await new Promise((resolve) => (recorder.onstop = resolve));
  return [...new Uint8Array(await new Blob(parts).arrayBuffer())];
}

test('a failed analysis shows its cause, and silence shows "No speech detected" with no score', async ({
  page,
  newPhone,
}) => {
  await page.goto('/');
  const bytes = Buffer.from(await page.evaluate(recordWebm));
  const candidate = await newApplicant({ resume: false, video: false });
  const mediaKey = await giveIntro(candidate, { bytes, type: 'video/webm', durationSec: 90 });
  const { recruiter, videosPath } = await newApplication(candidate);

  const phone = await newPhone({ account: recruiter });
  await phone.goto(videosPath);
  const card = phone.getByRole('group', { name: 'Intro video' });
  await retryOn(card, mediaKey, MODEL_FAILURES['a 429']);
  await expect(card).toContainText('The model is busy');
  await retryOn(card, mediaKey, { json: { text: '' } });

  await expect(card).toContainText('No speech detected');
  await expect(card).not.toContainText('Score of 100');
  expect(model.requests.at(-1).form.get('file').name).toBe('speech.webm');
  expect(Number((await videoRow(mediaKey)).duration_sec)).toBeLessThan(60);
});
