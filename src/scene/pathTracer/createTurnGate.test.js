import {createFakeAppState} from '../../../dev/fakes/deviceState';
import {createTurnGate, RenderStoppedError} from './createTurnGate';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function requestTurnInBackground() {
  const appState = createFakeAppState();
  const controller = new AbortController();
  const gate = createTurnGate({appState, signal: controller.signal});
  const onTurn = jest.fn();
  appState.setIsActive(false);
  const turn = gate.waitForTurn();
  turn.then(onTurn, () => {});
  await jest.advanceTimersByTimeAsync(8000);
  return {appState, controller, turn, onTurn};
}

test('no turn is given in the background', async () => {
  const {onTurn} = await requestTurnInBackground();
  expect(onTurn).not.toHaveBeenCalled();
});

test('returning to the foreground gives the turn and reports the pause', async () => {
  const {appState, turn} = await requestTurnInBackground();
  appState.setIsActive(true);
  await expect(turn).resolves.toBe(8000);
});

test('aborting ends a paused render', async () => {
  const {controller, turn} = await requestTurnInBackground();
  controller.abort();
  await expect(turn).rejects.toThrow(RenderStoppedError);
});
