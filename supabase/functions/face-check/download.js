import { dataOf, service } from '../_shared/supabase.js';

export const download = (bucket, key) => dataOf(service.storage.from(bucket).download(key));
