/** An in-memory AsyncStorage. Set `isFailingWrites` or `isFailingReads` to make calls reject. */
export function createMemoryStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));

  const storage = {
    items,
    isFailingWrites: false,
    isFailingReads: false,

    async getItem(key) {
      if (storage.isFailingReads) throw new Error(`getItem failed for key ${key}`);
      return items.get(key) ?? null;
    },

    async setItem(key, text) {
      if (storage.isFailingWrites) throw new Error(`setItem failed for key ${key}`);
      items.set(key, text);
    },

    async removeItem(key) {
      items.delete(key);
    },

    getStoredData: (name) => JSON.parse(items.get(`roundcall.${name}`)).data,
  };
  return storage;
}
