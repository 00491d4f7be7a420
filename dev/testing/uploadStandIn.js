import { File, Paths } from 'expo-file-system';
import { supabase } from '../../src/services/client';

let takeCount = 0;

/** A file in the cache folder, as the phone's camera leaves one. */
export function recordedFile(content, extension = 'mp4') {
  const file = new File(Paths.cache, `take-${++takeCount}.${extension}`);
  file.create();
  file.write(content);
  return { uri: file.uri, extension };
}

/**
 * Stands in for Supabase under jest-expo, which has no network. Like the real one, it attaches only
 * files that have arrived. `refusals` maps an SQL function to the code that it refuses with.
 * The test mocks the SDK's createClient to return an empty object, which this fills.
 */
export function standInForUploads(userId) {
  const server = { userId, isReachable: true, refusals: {}, replies: {}, files: new Map(), accepted: [] };
  const unreachable = { error: new Error('Network request failed'), status: 0 };

  async function rpc(name, args) {
    if (!server.isReachable) return unreachable;
    const code = server.refusals[name] ?? (args.p_key && !server.files.has(args.p_key) && 'file_missing');
    if (code) return { error: { code: 'PT409', hint: code, message: code }, status: 409 };
    server.accepted.push({ name, ...args });
    return { data: server.replies[name] ?? {} };
  }

  async function upload(key, bytes, { contentType }) {
    if (!server.isReachable) return unreachable;
    server.files.set(key, { contentType, content: Buffer.from(bytes).toString() });
    return { data: {} };
  }

  const getSession = async () => ({ data: { session: { user: { id: server.userId } } } });
  Object.assign(supabase, { rpc, storage: { from: () => ({ upload }) }, auth: { getSession } });
  return server;
}
