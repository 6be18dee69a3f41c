import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {PlanCanvas} from 'components/Planner/canvas/PlanCanvas';
import {PlannerScreen} from 'components/Planner/PlannerScreen';
import {toScreenPoint} from 'drawings/common/viewport';
import {ROUTES} from 'navigation/routes';
import {selectDesign} from 'store/design/selectors';
import {buildDemoDesign} from '../demo/buildDemoDesign';
import {createSignedInStore} from './createSignedInStore';
import {RECTANGLE, findItemByShape} from './placementSupport';
import {renderScreen} from './renderScreen';

const CANVAS_SIZE = {width: 750, height: 560};
// Longer than any of the Planner's animations.
const SETTLE_DURATION_MS = 1000;

/** Runs scheduled worklets and animations to their end. It needs Jest's fake timers. */
export function settleAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
}

export async function pressButton(name, role = 'button') {
  await userEvent.press(screen.getByRole(role, {name}));
  await settleAnimations();
}

export function getPlanViewport() {
  return screen.UNSAFE_getByType(PlanCanvas).props.viewport;
}

export function resizeCanvas({width, height}) {
  fireEvent(screen.getByTestId('plan-canvas'), 'layout', {
    nativeEvent: {layout: {x: 0, y: 0, width, height}},
  });
  return settleAnimations();
}

/** Calls a handler of the canvas's pan gesture with a point of the plan, in mm. */
export function sendPanEvent(handlerName, planPoint) {
  const point = toScreenPoint(getPlanViewport(), planPoint);
  return act(() => {
    getByGestureTestId('plan-pan').handlers[handlerName](point, true);
    return jest.advanceTimersByTimeAsync(50);
  });
}

/** Opens the Planner on a 2400 × 1900 room with `spec`'s contents. `selectedShapeId` starts selected. */
export async function renderPlanner(
  spec,
  {selectedShapeId, isReadOnly, windowSize} = {},
) {
  const design = buildDemoDesign({...RECTANGLE, ...spec});
  const {projectId} = design;
  const {store, services} = await createSignedInStore({
    designs: [design],
    isReadOnly,
  });
  const placementId =
    selectedShapeId && findItemByShape(design, selectedShapeId).id;
  const {getCurrentRoute} = renderScreen(PlannerScreen, {
    routeName: ROUTES.PLANNER,
    params: {projectId, placementId},
    store,
    services,
    windowSize,
  });
  await resizeCanvas(CANVAS_SIZE);
  const getDesign = () => selectDesign(store.getState(), projectId);
  return {
    store,
    services,
    getCurrentRoute,
    getDesign,
    getItem: shapeId => findItemByShape(getDesign(), shapeId),
  };
}
