const METADATA_KEY = 'recordingCheckpoint';
// A live recording updates its checkpoint several times within this period.
const STALE_AFTER_MS = 3000;

/** Keeps a durable copy of the spoken answer in progress, and restores it after a kill or reload. */
export function createRecordingCheckpoint({ key, files, timers, copy, state, addRecording }) {
  const fileName = `${key}.checkpoint`;
  let pendingWrite = Promise.resolve();

  async function writeCheckpoint(questionId, { uri, durationSec, mimeType }) {
    await files.copyFrom(fileName, uri);
    await copy.write(METADATA_KEY, { questionId, durationSec, mimeType });
  }

  /** Ignores errors: a failed checkpoint must not stop the recording. */
  function saveCheckpoint(questionId, partialTake) {
    pendingWrite = pendingWrite.then(() => writeCheckpoint(questionId, partialTake)).catch(() => {});
  }

  async function deleteCheckpoint() {
    await pendingWrite;
    await copy.remove(METADATA_KEY);
    await files.remove(fileName);
  }

  /** Must run before a takeover, so that the server keeps the take apart if another device has written since. */
  async function restoreCheckpoint() {
    const metadata = await copy.read(METADATA_KEY);
    if (!metadata || !state().attempt) return;
    const { questionId, ...take } = metadata;
    try {
      const uri = await files.uriOf(fileName);
      if (uri) await addRecording(questionId, { ...take, uri, wasInterrupted: true });
      await deleteCheckpoint();
    } catch {
      // A storage error must not block the attempt. The checkpoint stays for the next launch.
    }
  }

  /** Restores the checkpoint unless another tab, which shares this storage, is still updating it. */
  async function restoreStaleCheckpoint() {
    const initialMetadata = await copy.read(METADATA_KEY);
    if (!initialMetadata) return;
    await new Promise((resolve) => timers.setTimeout(resolve, STALE_AFTER_MS));
    const currentMetadata = await copy.read(METADATA_KEY);
    if (currentMetadata?.durationSec === initialMetadata.durationSec) await restoreCheckpoint();
  }

  return { saveCheckpoint, deleteCheckpoint, restoreCheckpoint, restoreStaleCheckpoint };
}
