export const windowStore = {
  read: async (key) => JSON.parse(sessionStorage.getItem(key)),
  write: async (key, value) => sessionStorage.setItem(key, JSON.stringify(value)),
  remove: async (key) => sessionStorage.removeItem(key),
};
