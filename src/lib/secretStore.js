import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

// A value may be refused above 2 kB, and a character takes up to 4 bytes.
const PIECES = /.{1,500}/gsu;
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const read = (key) => getItemAsync(key, OPTIONS);
const removeAll = (keys) => Promise.all(keys.map((key) => deleteItemAsync(key, OPTIONS)));
const pieceKeysOf = async (key) => JSON.parse(await read(key)) ?? [];

let lastCall = Promise.resolve();
const inTurn =
  (call) =>
  (...args) =>
    (lastCall = lastCall.catch(() => {}).then(() => call(...args)));

/** The sign-in, in the keychain or keystore. The key itself holds the list of its pieces' keys. */
export const secretStore = {
  getItem: inTurn(async (key) => {
    const pieces = await Promise.all((await pieceKeysOf(key)).map(read));
    return pieces.length ? pieces.join('') : null;
  }),

  // New pieces go beside the old ones, so that a kill part-way leaves the old value whole.
  setItem: inTurn(async (key, value) => {
    const oldKeys = await pieceKeysOf(key);
    const side = oldKeys[0] === `${key}.a0` ? 'b' : 'a';
    const pieces = value.match(PIECES) ?? [];
    const keys = pieces.map((_, index) => `${key}.${side}${index}`);
    await Promise.all(pieces.map((piece, index) => setItemAsync(keys[index], piece, OPTIONS)));
    await setItemAsync(key, JSON.stringify(keys), OPTIONS);
    await removeAll(oldKeys);
  }),

  removeItem: inTurn(async (key) => removeAll([key, ...(await pieceKeysOf(key))])),
};
