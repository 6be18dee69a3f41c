import {execFile} from 'node:child_process';
import {fileURLToPath} from 'node:url';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a script of the server with only `environment` set. */
export function runScript(scriptArguments, environment = {}) {
  return new Promise(resolve => {
    execFile(
      process.execPath,
      scriptArguments,
      {cwd: SERVER_DIRECTORY, env: environment},
      (error, stdout, stderr) =>
        resolve({exitCode: error?.code ?? 0, stdout, stderr}),
    );
  });
}
