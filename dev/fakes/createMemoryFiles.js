/** The files service over a Map. An imported file's content is its source URI. */
export function createMemoryFiles(bytesByPath = new Map()) {
  return {
    getUri: path => `file:///documents/${path}`,
    exists: path => bytesByPath.has(path),
    readBytes: async path => bytesByPath.get(path),
    async writeBytes(path, bytes) {
      bytesByPath.set(path, bytes);
    },
    async importFile(sourceUri, path) {
      bytesByPath.set(path, new TextEncoder().encode(sourceUri));
    },
    async remove(path) {
      bytesByPath.delete(path);
    },
  };
}
