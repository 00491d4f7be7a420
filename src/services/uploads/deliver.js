import { noConnection } from '../../domain/errors';
import { videoTypeOf } from '../../domain/recordings';
import { fileStore } from '../../lib/fileStore';
import { supabase } from '../client';
import { uploadFile } from '../files';
import { applyToJob } from '../ownApplications';
import { countTakes, saveInterviewAnswer, submitInterview } from '../ownInterviews';
import { saveIntroVideo } from '../profile';

const unless = (isHarmless) => (error) => {
  if (!isHarmless(error)) throw error;
};

// Asking first spares the megabytes when the file has already arrived, or is no longer wanted.
async function attachRecording(userId, { name }, attach) {
  const key = `${userId}/${name}`;
  try {
    await attach(key);
  } catch (error) {
    const bytes = error.code === 'file_missing' && (await fileStore.read(name));
    if (!bytes) throw error;
    await uploadFile('videos', key, bytes, videoTypeOf(name));
    await attach(key);
  }
}

const SENDERS = {
  intro: ({ recording }, userId) =>
    attachRecording(userId, recording, (key) => saveIntroVideo(key, recording.durationSec)),
  application: ({ jobId }) => applyToJob(jobId).catch(unless(({ code }) => code === 'already_applied')),
  takes: (takes) => countTakes(takes).catch(unless(({ status }) => status === 404 || status === 409)),
  answer: (answer, userId) =>
    attachRecording(userId, answer.recording, (key) => saveInterviewAnswer(key, answer)),
  submission: submitInterview,
};

/** Sends one of `userId`'s uploads. It is safe to repeat, and waits while anyone else, or nobody, is signed in. */
export async function deliver(userId, upload) {
  const { data } = await supabase.auth.getSession();
  if (data.session?.user.id !== userId) throw noConnection();
  await SENDERS[upload.kind](upload, userId);
}
