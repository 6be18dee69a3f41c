import {createTemporaryDatabase} from './temporaryDatabase.js';

export default async function setUpDatabase(project) {
  const {url, drop} = await createTemporaryDatabase();
  project.provide('databaseUrl', url);
  return drop;
}
