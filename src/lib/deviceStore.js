import AsyncStorage from '@react-native-async-storage/async-storage';

/** JSON values kept on this device. Every call rejects when storage is full or blocked. */
export const deviceStore = {
  read: async (key) => JSON.parse(await AsyncStorage.getItem(key)),
  write: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
  remove: (key) => AsyncStorage.removeItem(key),
  keysUnder: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  removeUnder: async (prefix) => Promise.all((await deviceStore.keysUnder(prefix)).map(deviceStore.remove)),
};

/** Keys under this prefix are cleared when the account signs out. */
export const accountPrefix = (userId) => `account/${userId}/`;
