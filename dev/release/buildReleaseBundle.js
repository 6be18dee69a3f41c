import {execFile} from 'node:child_process';
import {mkdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import {ROOT_DIRECTORY} from '../stack/serverModule';

const runFile = promisify(execFile);

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'output/release');
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

const HERMESC_BY_PLATFORM = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Bundles index.js with the command that the Xcode and Gradle release builds run. */
export async function buildReleaseBundle(platform, apiUrl) {
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const options = {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
  };
  await runFile(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export:embed',
      ...Object.entries(options).flatMap(([name, value]) => [
        `--${name}`,
        value,
      ]),
    ],
    {
      cwd: ROOT_DIRECTORY,
      env: {
        ...process.env,
        NODE_ENV: 'production',
        JEST_WORKER_ID: undefined,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: apiUrl,
      },
    },
  );
  const {sources} = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  return {
    bundlePath,
    code: await readFile(bundlePath, 'utf8'),
    sourcePaths: sources.map(source =>
      source.replace(ROOT_DIRECTORY, '').replace(/^\//, ''),
    ),
  };
}

/** Compiles a bundle with hermesc, and resolves to the bytecode. */
export async function compileBytecode(bundlePath) {
  const compilerDirectory = path.dirname(
    require.resolve('hermes-compiler/package.json', {
      paths: [path.dirname(require.resolve('react-native/package.json'))],
    }),
  );
  const bytecodePath = `${bundlePath}.hbc`;
  await runFile(
    path.join(
      compilerDirectory,
      'hermesc',
      HERMESC_BY_PLATFORM[process.platform],
    ),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    {maxBuffer: MAX_OUTPUT_BYTES},
  );
  return readFile(bytecodePath);
}
