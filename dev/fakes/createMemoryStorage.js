/** AsyncStorage's interface over a Map. */
export function createMemoryStorage(valuesByKey = new Map()) {
  return {
    getItem: async key => valuesByKey.get(key) ?? null,
    multiGet: async keys =>
      keys.map(key => [key, valuesByKey.get(key) ?? null]),
    getAllKeys: async () => [...valuesByKey.keys()],
    async setItem(key, value) {
      valuesByKey.set(key, value);
    },
    async removeItem(key) {
      valuesByKey.delete(key);
    },
  };
}
