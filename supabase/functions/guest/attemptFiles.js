import { dataOf, service } from '../_shared/supabase.js';

/** Stores a file. A repeat of the call finds it there and writes the same again. */
export const storeFile = (bucket, key, bytes, contentType) =>
  dataOf(service.storage.from(bucket).upload(key, bytes, { contentType, upsert: true }));

export async function removeFiles(bucket, keys) {
  if (keys.length) await dataOf(service.storage.from(bucket).remove(keys));
}
