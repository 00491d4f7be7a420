const ANSWERS = 'answers/';

/** What the device keeps of an attempt, so that it opens with no connection. No call rejects. */
export function createDeviceCopy({ store, prefix, update }) {
  const read = (name) => store.read(prefix + name).catch(() => null);
  const remove = (name) => store.remove(prefix + name).catch(() => {});

  // A copy with a hole in it would show old text as new, so the next start must ask the server.
  function distrust() {
    update({ hasLocalCopy: false });
    return remove('attempt');
  }

  const write = (name, value) => store.write(prefix + name, value).catch(distrust);

  async function namesUnder(folder) {
    const keys = await store.keysUnder(prefix + folder).catch(() => []);
    return keys.map((key) => key.slice(prefix.length));
  }

  const removeUnder = async (folder) => Promise.all((await namesUnder(folder)).map(remove));

  return {
    read,
    write,
    remove,
    distrust,
    readAnswers: async () => (await Promise.all((await namesUnder(ANSWERS)).map(read))).filter(Boolean),
    writeAnswer: (answer) => write(ANSWERS + answer.questionId, answer),
    removeAnswer: (questionId) => remove(ANSWERS + questionId),
    removeAnswers: () => removeUnder(ANSWERS),
    erase: () => removeUnder(''),
  };
}
