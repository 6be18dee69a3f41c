import {act, screen} from '@testing-library/react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {
  measure,
  useAnimatedProps,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {PlanLayers} from 'drawings/plan/PlanLayers';
import {findPlainCalls} from '../../../../dev/testing/findPlainCalls';
import {getGenericProduct} from '../../../../dev/testing/placementSupport';
import {
  pressButton,
  renderPlanner,
  sendPanEvent,
  settleAnimations,
} from '../../../../dev/testing/renderPlanner';

jest.useFakeTimers({advanceTimers: true});

// The hooks are wrapped in spies, to collect the callbacks that run on the UI thread.
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return {
    __esModule: true,
    ...reanimated,
    useAnimatedProps: jest.fn(reanimated.useAnimatedProps),
    useAnimatedReaction: jest.fn(reanimated.useAnimatedReaction),
    useAnimatedStyle: jest.fn(reanimated.useAnimatedStyle),
  };
});

const SPEC = {
  items: [
    {shapeId: 'bathSingleEnded', wall: 0, offsetMm: 0},
    {shapeId: 'basinPedestal', wall: 2, offsetMm: 500},
  ],
};
const BASIN_CENTRE = {x: 1625, y: 1680};
const RIGHT_WALL = {x: 2200, y: 1200};
const BATH_CENTRE = {x: 850, y: 350};

async function dragBasinTo(planPoint) {
  await sendPanEvent('onBegin', BASIN_CENTRE);
  await sendPanEvent('onStart', BASIN_CENTRE);
  await sendPanEvent('onUpdate', planPoint);
}

async function dropBasinAt(planPoint) {
  await dragBasinTo(planPoint);
  await sendPanEvent('onEnd', planPoint);
  await settleAnimations();
}

function startPinch() {
  return act(async () =>
    getByGestureTestId('plan-pinch').handlers.onStart({focalX: 0, focalY: 0}),
  );
}

function getGestureHandlers(testId) {
  return Object.entries(getByGestureTestId(testId).handlers)
    .filter(([, handler]) => typeof handler === 'function')
    .map(([name, handler]) => [`${testId}.${name}`, handler]);
}

test('a drag dispatches nothing and does not re-render the plan', async () => {
  const {store} = await renderPlanner(SPEC);
  const stateBefore = store.getState();
  const planPropsBefore = screen.UNSAFE_getByType(PlanLayers).props;
  await dragBasinTo(RIGHT_WALL);
  expect(
    screen.getByTestId('drag-ghost', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
  expect(store.getState()).toBe(stateBefore);
  expect(screen.UNSAFE_getByType(PlanLayers).props).toBe(planPropsBefore);
});

test('a release moves the item in one undo step', async () => {
  const {getItem} = await renderPlanner(SPEC);
  await dropBasinAt(RIGHT_WALL);
  expect(getItem('basinPedestal').placement.rotation).toBe(90);
  await pressButton('Undo');
  expect(getItem('basinPedestal').centre).toEqual(BASIN_CENTRE);
});

test('a refused drop returns the item and names what is in the way', async () => {
  const {getItem, services} = await renderPlanner(SPEC);
  await dropBasinAt(BATH_CENTRE);
  expect(getItem('basinPedestal').centre).toEqual(BASIN_CENTRE);
  expect(
    screen.queryByTestId('drag-ghost', {includeHiddenElements: true}),
  ).toBeNull();
  expect(services.notifier.toasts.at(-1).text).toBe(
    'The basin can’t go there: the bath is in the way.',
  );
});

test('a pinch that starts on an item does not move it', async () => {
  const {getItem} = await renderPlanner(SPEC);
  await dragBasinTo(RIGHT_WALL);
  await startPinch();
  await sendPanEvent('onEnd', RIGHT_WALL);
  await settleAnimations();
  expect(getItem('basinPedestal').centre).toEqual(BASIN_CENTRE);
});

test('a pan that starts during a pinch does not move an item', async () => {
  const {getItem} = await renderPlanner(SPEC);
  await startPinch();
  await dropBasinAt(RIGHT_WALL);
  expect(getItem('basinPedestal').centre).toEqual(BASIN_CENTRE);
});

test('snapping to another wall plays a haptic tick', async () => {
  const {services} = await renderPlanner(SPEC);
  await dragBasinTo(BASIN_CENTRE);
  const playSelection = jest.spyOn(services.haptics, 'playSelection');
  await sendPanEvent('onUpdate', RIGHT_WALL);
  expect(playSelection).toHaveBeenCalledTimes(1);
});

test('a read-only account cannot drag an item', async () => {
  await renderPlanner(SPEC, {isReadOnly: true});
  await dragBasinTo(RIGHT_WALL);
  expect(
    screen.queryByTestId('drag-ghost', {includeHiddenElements: true}),
  ).toBeNull();
});

test('every function that a gesture can reach is a worklet', async () => {
  await renderPlanner(SPEC);
  const cardId = `card-${getGenericProduct('bathCompact').id}`;
  const handlers = [
    'plan-pan',
    'plan-pinch',
    'plan-tap',
    `${cardId}-lift`,
    `${cardId}-tap`,
  ].flatMap(getGestureHandlers);

  const {plainCalls, workletNames} = findPlainCalls(
    Object.fromEntries(handlers),
    [measure, scheduleOnRN],
  );

  expect(plainCalls).toEqual([]);
  expect(workletNames).toEqual(
    expect.arrayContaining([
      'createDragContext',
      'snapToTrack',
      'doConvexPolygonsOverlap',
      'zoomViewport',
    ]),
  );
});

test('every function that an animated style can reach is a worklet', async () => {
  await renderPlanner(SPEC);
  await dragBasinTo(RIGHT_WALL);
  const callbacks = [useAnimatedProps, useAnimatedReaction, useAnimatedStyle]
    .flatMap(hook => hook.mock.calls.flat())
    .filter(argument => typeof argument === 'function');

  const {plainCalls, workletNames} = findPlainCalls({...callbacks}, [
    scheduleOnRN,
  ]);

  expect(plainCalls).toEqual([]);
  expect(workletNames).toEqual(
    expect.arrayContaining(['getGhostStyle', 'getLineStyle', 'getPointStyle']),
  );
});

test('the worklet check reports a plain function', () => {
  const getZero = () => 0;
  function callPlainFunction() {
    'worklet';
    return getZero();
  }
  expect(findPlainCalls({callPlainFunction}).plainCalls).toEqual([
    'callPlainFunction > getZero',
  ]);
});
