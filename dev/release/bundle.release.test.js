import {DEV_ACCOUNTS} from '../accounts';
import {buildReleaseBundle, compileBytecode} from './buildReleaseBundle';
import {evaluateBundle} from './evaluateBundle';

const BUILD_TIMEOUT_MS = 900000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

describe.each(['ios', 'android'])('the %s release bundle', platform => {
  let bundle;

  beforeAll(async () => {
    bundle = await buildReleaseBundle(
      platform,
      'https://api.plumbline.invalid',
    );
  }, BUILD_TIMEOUT_MS);

  test(
    'compiles to Hermes bytecode',
    async () => {
      const bytecode = await compileBytecode(bundle.bundlePath);
      expect(bytecode.toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
    },
    BUILD_TIMEOUT_MS,
  );

  test('starts and registers the app', () => {
    expect(evaluateBundle(bundle.code)).toEqual({
      appKeys: expect.arrayContaining(['main']),
      errors: [],
    });
  });

  test('holds no module from dev/', () => {
    expect(bundle.sourcePaths).toContain('src/App.js');
    expect(
      bundle.sourcePaths.filter(sourcePath => sourcePath.startsWith('dev/')),
    ).toEqual([]);
  });

  test('holds no test login', () => {
    expect(bundle.code.includes(DEV_ACCOUNTS.demo.email)).toBe(false);
  });
});

test('a release build refuses an HTTP API address', async () => {
  await expect(
    buildReleaseBundle('ios', 'http://api.plumbline.invalid'),
  ).rejects.toThrow('must be an https:// address');
});
