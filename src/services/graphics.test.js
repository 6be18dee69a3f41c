import {File} from 'expo-file-system';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {createGraphics} from './graphics';

jest.mock('expo-file-system', () => ({File: jest.fn()}));
jest.mock('expo-gl', () => ({
  GLView: {
    createContextAsync: async () => ({contextId: 1}),
    destroyContextAsync: async () => true,
    takeSnapshotAsync: async () => ({uri: 'file:///cache/still.jpeg'}),
  },
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const SIZE = {width: 4, height: 3};
const graphics = createGraphics();

/** A context on which every call does nothing. */
const stubContext = new Proxy({}, {get: () => () => {}});

test('the screen stays on from the creation of a context until its destruction', async () => {
  const gl = await graphics.createContext();
  const [tag] = activateKeepAwakeAsync.mock.lastCall;
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await graphics.destroyContext(gl);
  expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
});

test('a snapshot resolves to its file', async () => {
  File.mockReturnValue({exists: true});
  await expect(graphics.saveSnapshot(stubContext, SIZE)).resolves.toBe(
    'file:///cache/still.jpeg',
  );
});

test('a snapshot whose file was not written rejects', async () => {
  File.mockReturnValue({exists: false});
  await expect(graphics.saveSnapshot(stubContext, SIZE)).rejects.toThrow(
    'was not written',
  );
});
