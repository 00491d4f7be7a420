const METADATA_KEY = 'recordingCheckpoint';

/** A durable copy of the spoken answer in progress, from which it is restored after a kill or reload. */
export function createRecordingCheckpoint({ key, files, copy }) {
  const fileName = `${key}.checkpoint`;
  let pendingWrite = Promise.resolve();

  async function writeCheckpoint(questionId, { uri, durationSec, mimeType }) {
    await files.copyFrom(fileName, uri);
    await copy.write(METADATA_KEY, { questionId, durationSec, mimeType });
  }

  return {
    /** Never rejects: a failed checkpoint must not stop the recording. */
    saveCheckpoint(questionId, partialTake) {
      pendingWrite = pendingWrite.then(() => writeCheckpoint(questionId, partialTake)).catch(() => {});
    },

    /** Resolves to `{ questionId, uri, durationSec, mimeType }`, or to null if there is no checkpoint. */
    async readCheckpoint() {
      const metadata = await copy.read(METADATA_KEY);
      const uri = metadata && (await files.uriOf(fileName));
      return uri ? { ...metadata, uri } : null;
    },

    async deleteCheckpoint() {
      await pendingWrite;
      await copy.remove(METADATA_KEY);
      await files.remove(fileName);
    },
  };
}
