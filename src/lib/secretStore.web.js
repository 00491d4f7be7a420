import AsyncStorage from '@react-native-async-storage/async-storage';

/** A browser has no keychain. Where its storage is blocked, nobody is signed in. */
export const secretStore = {
  getItem: (key) => AsyncStorage.getItem(key).catch(() => null),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
};
