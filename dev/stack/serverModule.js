import {existsSync} from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

export function hasServerPackages() {
  return existsSync(path.join(SERVER_DIRECTORY, 'node_modules'));
}

/** Loads the server's exports. It is an ES module with its own packages. */
export function loadServerModule() {
  return require(path.join(SERVER_DIRECTORY, 'src/index.js'));
}
