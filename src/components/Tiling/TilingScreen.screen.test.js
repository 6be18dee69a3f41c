import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {scheduleOnRN} from 'react-native-worklets';
import {putRecord} from 'domain/recordChanges';
import {ROUTES} from 'navigation/routes';
import {applyDesignEdit, undoDesignEdit} from 'store/design/actions';
import {selectDesign} from 'store/design/selectors';
import {createSignedInStore} from '../../../dev/testing/createSignedInStore';
import {findPlainCalls} from '../../../dev/testing/findPlainCalls';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {buildTiledDesign} from '../../../dev/testing/tilingBuilders';
import {TilingScreen} from './TilingScreen';

const TILED_WALL = {
  wallLengthsMm: [2000, 1800, 2000, 1800],
  tiles: [{walls: [0], orientation: 'vertical'}],
};

async function renderTiling(spec, storeOptions) {
  const design = buildTiledDesign(spec);
  const {projectId} = design;
  const {store, services} = await createSignedInStore({
    designs: [design],
    ...storeOptions,
  });
  const {getCurrentRoute} = renderScreen(TilingScreen, {
    routeName: ROUTES.TILING,
    params: {projectId},
    store,
    services,
  });
  return {
    design,
    store,
    services,
    getCurrentRoute,
    getAreas: () => selectDesign(store.getState(), projectId).tileAreas,
    undo: () => act(() => store.dispatch(undoDesignEdit(projectId))),
  };
}

function pressButton(name, role = 'button') {
  return userEvent.press(screen.getByRole(role, {name}));
}

async function typeInto(label, text) {
  await userEvent.clear(screen.getByLabelText(label));
  await userEvent.type(screen.getByLabelText(label), text);
}

test('tapping a tile lays it on a bare wall', async () => {
  const {getAreas} = await renderTiling({});
  await pressButton(/^Slate/);
  expect(getAreas()).toMatchObject([{fromHeightMm: 0, toHeightMm: 2400}]);
});

test('the summary shows area, tiles and boxes', async () => {
  await renderTiling(TILED_WALL);
  expect(screen.getByRole('button', {name: /This wall/})).toHaveTextContent(
    /4\.80 m².*30 tiles.*4 boxes/,
  );
});

test('undoing a door restores the tile count', async () => {
  const {design, store, undo} = await renderTiling(TILED_WALL);
  const [door] = buildTiledDesign({
    openings: [{type: 'door', wall: 0, offsetMm: 100}],
  }).openings;
  const changes = [
    putRecord('opening', {...door, wallId: design.room.walls[0].id}),
  ];
  act(() =>
    store.dispatch(applyDesignEdit({projectId: design.projectId, changes})),
  );
  expect(screen.getByText('21 tiles')).toBeOnTheScreen();
  undo();
  expect(screen.getByText('30 tiles')).toBeOnTheScreen();
});

test('the working is shown on request', async () => {
  await renderTiling(TILED_WALL);
  await pressButton(/This wall/);
  await pressButton('Show working');
  expect(
    screen.getByText('4.800 m² ÷ (600 × 300 mm) + 10% = 30 tiles'),
  ).toBeOnTheScreen();
});

test('an end below the start is explained beside the field', async () => {
  await renderTiling({tiles: [{walls: [0], fromHeightMm: 900}]});
  await typeInto('End height', '600');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'End above the start height, 900 mm.',
  );
});

test('a height above the ceiling leaves the area as it was', async () => {
  const {getAreas} = await renderTiling(TILED_WALL);
  await typeInto('End height', '3000');
  expect(getAreas()[0].toHeightMm).toBe(2400);
});

test('a typed height is one undo step', async () => {
  const {getAreas, undo} = await renderTiling(TILED_WALL);
  await typeInto('End height', '1500');
  expect(getAreas()[0].toHeightMm).toBe(1500);
  undo();
  expect(getAreas()[0].toHeightMm).toBe(2400);
});

test('half height on every wall takes two taps', async () => {
  const {getAreas} = await renderTiling(TILED_WALL);
  await pressButton('Half', 'radio');
  await pressButton('Use on every wall');
  expect(getAreas().map(area => area.toHeightMm)).toEqual([
    1200, 1200, 1200, 1200,
  ]);
});

test('one tap tiles to the ceiling around the bath', async () => {
  const {getAreas} = await renderTiling({
    items: [{shapeId: 'bathSingleEnded', wall: 0, offsetMm: 0}],
    tiles: [{walls: [0], toHeightMm: 1200}],
  });
  await pressButton('Full height around the shower and bath');
  expect(getAreas().filter(area => area.toHeightMm === 2400)).toHaveLength(2);
});

test('the remedy for a short order raises the waste', async () => {
  await renderTiling({
    wallLengthsMm: [2200, 2200, 2200, 2200],
    tile: {tileWidthMm: 600, tileHeightMm: 600, tilesPerBox: 3},
    tiles: [{walls: null}],
  });
  await pressButton('Floor');
  await pressButton('Raise waste to 12%');
  expect(screen.getByText('6 boxes')).toBeOnTheScreen();
});

test('tapping a cut tile shows its size', async () => {
  await renderTiling(TILED_WALL);
  act(() =>
    fireGestureHandler(getByGestureTestId('tilingTap'), [{x: 220, y: 200}]),
  );
  expect(screen.getByText('250 × 600 mm')).toBeOnTheScreen();
});

test('a 25 mm mosaic on a 20 m wall draws few SVG nodes at every zoom', async () => {
  await renderTiling({
    wallLengthsMm: [20000, 2000, 20000, 2000],
    tile: {tileWidthMm: 25, tileHeightMm: 25},
    tiles: [{walls: [0], jointMm: 2}],
  });
  for (let step = 0; step < 6; step++) {
    await pressButton('Zoom in');
    const drawing = screen.getByLabelText('Tiling plan, Wall A');
    expect(
      drawing.findAll(node => typeof node.type === 'string').length,
    ).toBeLessThan(100);
  }
});

test('every function that a pinch, pan or edge drag can reach is a worklet', async () => {
  await renderTiling(TILED_WALL);
  const handlers = ['zoomPinch', 'zoomPan', 'tileAreaEdge.maxY']
    .flatMap(testId => Object.values(getByGestureTestId(testId).handlers))
    .filter(handler => typeof handler === 'function');
  const {plainCalls, workletNames} = findPlainCalls({...handlers}, [
    scheduleOnRN,
  ]);
  expect(plainCalls).toEqual([]);
  expect(workletNames).toEqual(
    expect.arrayContaining(['snapEdge', 'zoomViewport']),
  );
});

test('a surface is shared as an image', async () => {
  const {services} = await renderTiling(TILED_WALL);
  const shareImage = jest.spyOn(services.share, 'shareImage');
  await pressButton('Share tiling plan');
  fireEvent(
    screen.getByTestId('exportSheet', {includeHiddenElements: true}),
    'layout',
  );
  await waitFor(() =>
    expect(shareImage).toHaveBeenCalledWith(
      expect.objectContaining({title: 'Tiling plan: Wall A'}),
    ),
  );
});

test('"Choose a look" opens the looks', async () => {
  const {getCurrentRoute} = await renderTiling({});
  await pressButton('Choose a look');
  expect(getCurrentRoute().name).toBe(ROUTES.LOOKS);
});

test('a read-only project offers no edits', async () => {
  await renderTiling(TILED_WALL, {isReadOnly: true});
  expect(screen.getByRole('radio', {name: 'Herringbone'})).toBeDisabled();
  expect(screen.queryByLabelText('Top edge')).toBeNull();
  expect(screen.queryByRole('button', {name: 'Use on every wall'})).toBeNull();
});
