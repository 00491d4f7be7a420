import { dataOf, supabase } from './client';

const LINK_LIFE_SEC = 600;
const ALREADY_THERE = '409';

/** A short-lived address for a private file. `download` names the file that it is saved as. */
export async function signedUrlOf(bucket, key, { download } = {}) {
  const signing = supabase.storage.from(bucket).createSignedUrl(key, LINK_LIFE_SEC, { download });
  return (await dataOf(signing)).signedUrl;
}

/** A key is never used for two files, so one that is already there counts as uploaded. */
export async function uploadFile(bucket, key, bytes, contentType) {
  const reply = await supabase.storage.from(bucket).upload(key, bytes, { contentType });
  if (String(reply.error?.statusCode) !== ALREADY_THERE) await dataOf(reply);
}

/** Tidies up after a replacement. A file that this misses goes when the account is purged. */
export const removeUnusedFile = (bucket, key) => key && supabase.storage.from(bucket).remove([key]);
