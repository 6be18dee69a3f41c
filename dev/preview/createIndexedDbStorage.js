import {createStore, del, get, getMany, keys, set} from 'idb-keyval';

/** AsyncStorage's interface over IndexedDB; localStorage holds only about 5 MB. */
export function createIndexedDbStorage() {
  const store = createStore('plumbline-storage', 'values');
  return {
    getItem: async key => (await get(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: key => del(key, store),
    getAllKeys: () => keys(store),
    async multiGet(requestedKeys) {
      const values = await getMany(requestedKeys, store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
  };
}
