import { createStore, del, get, set } from 'idb-keyval';

const database = createStore('foothold', 'waiting-files');
// Also held in memory, so that a file can still be sent when storage is full or blocked.
const held = new Map();

const inDatabase = async (call, ...args) => call(...args, database);

const readBlob = async (uri) => (await fetch(uri)).blob();

function hold(name, blob) {
  held.set(name, { blob, uri: URL.createObjectURL(blob) });
}

async function find(name) {
  const stored = !held.has(name) && (await inDatabase(get, name).catch(() => null));
  if (stored) hold(name, stored);
  return held.get(name);
}

export const fileStore = {
  async keep(name, uri) {
    const blob = await readBlob(uri);
    hold(name, blob);
    return inDatabase(set, name, blob).then(
      () => true,
      () => false,
    );
  },

  async copyFrom(name, uri) {
    await inDatabase(set, name, await readBlob(uri));
  },

  read: async (name) => (await find(name))?.blob.arrayBuffer() ?? null,

  uriOf: async (name) => (await find(name))?.uri ?? null,

  async remove(name) {
    if (held.has(name)) URL.revokeObjectURL(held.get(name).uri);
    held.delete(name);
    await inDatabase(del, name).catch(() => {});
  },
};
