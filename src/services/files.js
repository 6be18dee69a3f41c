import {File, Paths} from 'expo-file-system';

function getFile(path) {
  return new File(Paths.document, path);
}

/** Writes through a temporary file, so that an interrupted write leaves no partial file at `path`. */
async function writeAtomically(path, writeFile) {
  const temporaryFile = getFile(`${path}.partial`);
  temporaryFile.parentDirectory.create({intermediates: true, idempotent: true});
  await writeFile(temporaryFile);
  await temporaryFile.move(getFile(path), {overwrite: true});
}

/** Files by path relative to the documents directory, which moves when iOS updates the app. */
export const files = {
  getUri: path => getFile(path).uri,
  exists: path => getFile(path).exists,
  readBytes: path => getFile(path).bytes(),
  writeBytes: (path, bytes) => writeAtomically(path, file => file.write(bytes)),
  importFile: (sourceUri, path) =>
    writeAtomically(path, file =>
      new File(sourceUri).copy(file, {overwrite: true}),
    ),
  async remove(path) {
    const file = getFile(path);
    if (file.exists) {
      file.delete();
    }
  },
};
