import { Directory, File, Paths } from 'expo-file-system';

// Unlike the cache, where recorders write, the system never empties the document folder.
const folder = () => new Directory(Paths.document, 'waiting');
const fileNamed = (name) => new File(folder(), name);

/** Files that must outlive a restart, by plain file name. */
export const fileStore = {
  /** Moves the file at `uri` in. Resolves to whether it will survive a restart. */
  async keep(name, uri) {
    folder().create({ idempotent: true });
    await new File(uri).move(fileNamed(name), { overwrite: true });
    return true;
  },

  /** The file's ArrayBuffer, or null if it is gone. */
  read: async (name) => (fileNamed(name).exists ? fileNamed(name).arrayBuffer() : null),

  /** An address that a player can open, or null if the file is gone. */
  uriOf: async (name) => (fileNamed(name).exists ? fileNamed(name).uri : null),

  async remove(name) {
    if (fileNamed(name).exists) fileNamed(name).delete();
  },
};
