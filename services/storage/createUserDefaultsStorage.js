/**
 * Adapts React Native's `Settings` (NSUserDefaults) to the storage interface. On tvOS AsyncStorage
 * writes to the Caches directory, which the system may purge; NSUserDefaults is durable.
 */
export function createUserDefaultsStorage(settings) {
  return {
    getItem: async (key) => settings.get(key) ?? null,
    setItem: async (key, text) => settings.set({ [key]: text }),
  };
}
