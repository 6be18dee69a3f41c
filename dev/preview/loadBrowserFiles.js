import {createStore, del, entries, get, set} from 'idb-keyval';

/** The files service over IndexedDB. Object URLs are created up front, because `getUri` is synchronous. */
export async function loadBrowserFiles() {
  const store = createStore('plumbline-files', 'blobs');
  const storedEntries = await entries(store);
  const urisByPath = new Map(
    storedEntries.map(([path, blob]) => [path, URL.createObjectURL(blob)]),
  );

  async function writeBlob(path, blob) {
    await set(path, blob, store);
    urisByPath.set(path, URL.createObjectURL(blob));
  }

  return {
    getUri: path => urisByPath.get(path),
    exists: path => urisByPath.has(path),
    readBytes: async path =>
      new Uint8Array(await (await get(path, store)).arrayBuffer()),
    writeBytes: (path, bytes) =>
      writeBlob(path, new Blob([bytes], {type: 'image/jpeg'})),
    importFile: async (sourceUri, path) =>
      writeBlob(path, await (await fetch(sourceUri)).blob()),
    async remove(path) {
      urisByPath.delete(path);
      await del(path, store);
    },
  };
}
