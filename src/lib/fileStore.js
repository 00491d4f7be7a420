import { Directory, File, Paths } from 'expo-file-system';

// Unlike the cache, where recorders write, the system never empties the document directory.
const getDirectory = () => new Directory(Paths.document, 'waiting');
const getFile = (name) => new File(getDirectory(), name);

/** Files that must outlive a restart, by plain file name. */
export const fileStore = {
  /** Moves the file at `uri` in. Resolves to whether it will survive a restart. */
  async keep(name, uri) {
    getDirectory().create({ idempotent: true });
    await new File(uri).move(getFile(name), { overwrite: true });
    return true;
  },

  /** Copies the file at `uri`, which may still be open for writing. */
  async copyFrom(name, uri) {
    // A kill during the copy must leave the previous version intact.
    const temporaryFile = new File(Paths.cache, name);
    await new File(uri).copy(temporaryFile, { overwrite: true });
    await fileStore.keep(name, temporaryFile.uri);
  },

  /** The file's ArrayBuffer, or null if it is gone. */
  read: async (name) => (getFile(name).exists ? getFile(name).arrayBuffer() : null),

  /** An address that a player can open, or null if the file is gone. */
  uriOf: async (name) => (getFile(name).exists ? getFile(name).uri : null),

  async remove(name) {
    if (getFile(name).exists) getFile(name).delete();
  },
};
