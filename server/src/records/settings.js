import {loadVersions, readVersion} from './storage.js';

export async function getSettings(database, userId) {
  const getVersion = await loadVersions(database, userId, [userId]);
  return readVersion(database, getVersion('userSettings', userId));
}
