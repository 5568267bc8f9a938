// tvOS warns at 512 KB and terminates the app at 1 MB. The rest is left for the system's own keys.
const MAX_BYTE_COUNT = 480_000;

// A binary property list stores a string as ASCII if it can, and otherwise as UTF-16.
function getByteCount(text) {
  return /[\u0080-\uffff]/.test(text) ? text.length * 2 : text.length;
}

/**
 * Adapts React Native's `Settings` (NSUserDefaults) to the storage interface. On tvOS AsyncStorage
 * writes to the Caches directory, which the system may purge; NSUserDefaults is durable.
 * `initialKeys` are the keys that it held at launch, which `Settings` cannot list.
 */
export function createUserDefaultsStorage(settings, initialKeys) {
  const byteCounts = new Map(
    initialKeys
      .filter((key) => key.startsWith("roundcall."))
      .map((key) => [key, getByteCount(settings.get(key))]),
  );

  return {
    getAllKeys: async () => [...byteCounts.keys()],
    getItem: async (key) => settings.get(key) ?? null,

    // `Settings.set` reports no failure, so a write that would grow past the limit is refused here.
    async setItem(key, text) {
      const byteCount = getByteCount(text);
      const addedCount = byteCount - (byteCounts.get(key) ?? 0);
      const totalCount = [...byteCounts.values()].reduce((sum, count) => sum + count, addedCount);
      if (addedCount > 0 && totalCount > MAX_BYTE_COUNT) {
        throw new RangeError(`${key} needs ${totalCount} bytes of a quota of ${MAX_BYTE_COUNT}`);
      }
      settings.set({ [key]: text });
      byteCounts.set(key, byteCount);
    },

    async removeItem(key) {
      settings.set({ [key]: null });
      byteCounts.delete(key);
    },
  };
}
