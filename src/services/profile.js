import { randomId } from '../lib/crypto';
import { callSql, dataOf, supabase } from './client';
import { removeUnusedFile, uploadFile } from './files';

const profiles = () => supabase.from('candidate_profiles');

export const readProfile = (userId) => dataOf(profiles().select().eq('user_id', userId).single());

export const saveProfile = (userId, columns) =>
  dataOf(profiles().update(columns).eq('user_id', userId).select().single());

export async function saveResume(userId, { name, extension, mimeType, bytes }) {
  const key = `${userId}/${randomId()}.${extension}`;
  await uploadFile('resumes', key, bytes, mimeType);
  const { unusedKey } = await callSql('save_resume', { p_key: key, p_name: name });
  await removeUnusedFile('resumes', unusedKey);
}

export async function saveIntroVideo(key, durationSec) {
  const { unusedKey } = await callSql('save_intro_video', { p_key: key, p_duration_sec: durationSec });
  await removeUnusedFile('videos', unusedKey);
}
