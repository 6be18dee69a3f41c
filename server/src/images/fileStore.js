import {mkdir, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';

// Both ids are validated UUIDs, so the path cannot leave imageDirectory.
export function getImagePath(imageDirectory, {userId, id}) {
  return path.join(imageDirectory, userId, `${id}.jpg`);
}

export async function writeImageFile(imageDirectory, imageFile, content) {
  const imagePath = getImagePath(imageDirectory, imageFile);
  await mkdir(path.dirname(imagePath), {recursive: true});
  await writeFile(imagePath, content, {flush: true});
}

export function removeImageFile(imageDirectory, imageFile) {
  return rm(getImagePath(imageDirectory, imageFile), {force: true});
}

export function removeAccountFiles(imageDirectory, userId) {
  return rm(path.join(imageDirectory, userId), {recursive: true, force: true});
}
