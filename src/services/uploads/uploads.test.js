import NetInfo from '@react-native-community/netinfo';
import { waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { createUploadQueue } from '.';
import { recordedFile, standInForUploads } from '../../../dev/testing/uploadStandIn';
import { deviceStore } from '../../lib/deviceStore';
import { fileStore } from '../../lib/fileStore';

jest.mock('@supabase/supabase-js', () => ({ createClient: () => ({}) }));
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));

let server, stop;
beforeEach(async () => {
  await deviceStore.removeUnder('');
  server = standInForUploads('amara');
});
afterEach(() => stop());

function restart() {
  stop?.();
  const queue = createUploadQueue('amara', () => {});
  stop = queue.start();
  return queue;
}

async function queueIntro(queue, content = 'hello') {
  const take = recordedFile(content);
  const recording = await queue.keepTake({ ...take, durationSec: 5 });
  await queue.add({ kind: 'intro', recording });
  return { ...recording, cacheUri: take.uri };
}

const reconnect = () => NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true });
const acceptedCalls = () => server.accepted.map(({ name }) => name);
const until = (check) => waitFor(check, { timeout: 20_000 });
const untilFailed = (queue, place = 0) => until(() => expect(queue.getSnapshot()[place].error).toBeDefined());
const untilEmpty = (queue) => until(() => expect(queue.getSnapshot()).toEqual([]));

test('a recording leaves the cache, survives a restart, and goes on reconnect before its application', async () => {
  server.isReachable = false;
  const before = restart();
  const { name, cacheUri } = await queueIntro(before);
  await before.add({ kind: 'application', jobId: 'job' });
  expect(new File(cacheUri).exists).toBe(false);
  expect(await fileStore.uriOf(name)).toContain(Paths.document.uri);

  const after = restart();
  await untilFailed(after);
  server.isReachable = true;
  reconnect();
  await untilEmpty(after);
  expect([...server.files]).toEqual([[`amara/${name}`, { contentType: 'video/mp4', content: 'hello' }]]);
  expect(acceptedCalls()).toEqual(['save_intro_video', 'apply_to_job']);
  expect(await fileStore.uriOf(name)).toBeNull();
});

test('a refused recording is kept, and holds back its application until a retry', async () => {
  server.refusals.save_intro_video = 'wrong_role';
  const queue = restart();
  const { name } = await queueIntro(queue);
  await queue.add({ kind: 'application', jobId: 'job' });
  await untilFailed(queue, 1);
  expect(acceptedCalls()).toEqual([]);
  expect(await fileStore.uriOf(name)).not.toBeNull();

  server.refusals = { apply_to_job: 'already_applied' };
  await queue.retryRefused();
  expect([queue.getSnapshot(), acceptedCalls()]).toEqual([[], ['save_intro_video']]);
});

test('nothing is sent while another account is signed in', async () => {
  server.userId = 'luis';
  const queue = restart();
  await queueIntro(queue);
  await untilFailed(queue);
  expect([server.files.size, queue.getSnapshot()[0].isRefused]).toEqual([0, false]);
});

test('a newer intro replaces one that waits, and discarding all leaves nothing on the device', async () => {
  server.isReachable = false;
  const queue = restart();
  const recordings = [await queueIntro(queue, 'first'), await queueIntro(queue, 'second')];
  const held = await queue.keepTake(recordedFile('answer'));
  await queue.interviewLog.note('request', 0, { held });
  const areKept = () =>
    Promise.all([...recordings, held].map(({ name }) => fileStore.uriOf(name).then(Boolean)));
  expect(await areKept()).toEqual([false, true, true]);

  await queue.discardAll();
  expect(await areKept()).toEqual([false, false, false]);
  expect(await deviceStore.keysUnder('uploads/')).toEqual([]);
});
