import fc from 'fast-check';
import {getDistanceToBoundary, isPointInPolygon} from 'domain/geometry/polygon';
import {applyDesignEdit, undoDesignEdit} from 'store/design/actions';
import {selectCanUndo, selectDesign} from 'store/design/selectors';
import {createSignedInStore} from '../../../dev/testing/createSignedInStore';
import {
  CHAMFERED,
  L_SHAPE,
  OUT_OF_SQUARE,
  RECTANGLE,
  addShapes,
  applyProposal,
  buildGenericDesign,
  getGenericProduct,
  simulateDrag,
} from '../../../dev/testing/placementSupport';
import {FIXTURE_SHAPES} from '../catalogue/fixtureShapes';
import {addProduct, duplicateItem} from './addItem';
import {findDesignConflicts} from './conflicts';
import {getRootItem} from './family';
import {toPlanPoint} from './frame';
import {BACK, LEFT} from './gaps';
import {deleteItem, resizeItem, swapProduct} from './itemEdits';
import {createItem} from './items';
import {
  mirrorItem,
  setMountingHeight,
  setRotation,
  setWallDistance,
} from './moveEdits';

const SEED = 5;
// The tolerance of 1 mm, plus the rounding of a child's position.
const MAX_PENETRATION_MM = 3;
const SAMPLE_FRACTIONS = [0, 0.1, 0.3, 0.5, 0.7, 0.9, 1];
const SANITARY_CATEGORIES = ['bath', 'showerTray', 'wc', 'basin', 'vanity'];

const START_DESIGNS = [RECTANGLE, L_SHAPE, CHAMFERED, OUT_OF_SQUARE].map(spec =>
  addShapes(buildGenericDesign(spec), [
    'trayQuadrant',
    'enclosureQuadrant',
    'vanityWallHung',
    'basinCountertop',
    'tapTallMixer',
    'wcCloseCoupled',
  ]),
);

const pointArbitrary = fc.record({
  x: fc.integer({min: -300, max: 3300}),
  y: fc.integer({min: -300, max: 3300}),
});
const commandArbitrary = fc.record({
  type: fc.constantFrom(
    'drag',
    'drag',
    'drag',
    'dragNew',
    'add',
    'distance',
    'rotate',
    'resize',
    'raise',
    'mirror',
    'duplicate',
    'swap',
    'delete',
  ),
  itemIndex: fc.nat(20),
  shapeIndex: fc.nat(FIXTURE_SHAPES.length - 1),
  path: fc.array(pointArbitrary, {minLength: 1, maxLength: 3}),
  valueMm: fc.integer({min: 0, max: 2500}),
  option: fc.nat(11),
});
const scenarioArbitrary = fc.tuple(
  fc.nat(START_DESIGNS.length - 1),
  fc.array(commandArbitrary, {minLength: 10, maxLength: 30, size: 'max'}),
);

function runCommand(
  design,
  {type, itemIndex, shapeIndex, path, valueMm, option},
) {
  const item = design.items[itemIndex % design.items.length];
  const product = getGenericProduct(FIXTURE_SHAPES[shapeIndex].id);
  const similarShapes = FIXTURE_SHAPES.filter(
    shape => shape.category === item?.category,
  );
  const edits = {
    drag: () =>
      simulateDrag(design, getRootItem(design.items, item), path).proposal,
    dragNew: () =>
      simulateDrag(design, createItem(design, product), path).proposal,
    add: () => addProduct(design, product),
    distance: () =>
      setWallDistance(design, item.id, [LEFT, BACK][option % 2], valueMm),
    rotate: () => setRotation(design, item.id, (option % 4) * 90),
    resize: () =>
      resizeItem(
        design,
        item.id,
        ['widthMm', 'depthMm', 'heightMm'][option % 3],
        valueMm,
      ),
    raise: () => setMountingHeight(design, item.id, valueMm),
    mirror: () => mirrorItem(design, item.id),
    duplicate: () => duplicateItem(design, item.id),
    swap: () =>
      swapProduct(
        design,
        item.id,
        getGenericProduct(similarShapes[option % similarShapes.length].id),
      ),
    delete: () => deleteItem(design, item.id),
  };
  return edits[item ? type : 'add']();
}

/** Calls `checkDesign` after each accepted command of every generated scenario. */
function checkScenarios(checkDesign) {
  fc.assert(
    fc.property(scenarioArbitrary, ([designIndex, commands]) => {
      commands.reduce((design, command) => {
        const proposal = runCommand(design, command);
        const nextDesign = proposal.refusal
          ? design
          : applyProposal(design, proposal);
        checkDesign(nextDesign);
        return nextDesign;
      }, START_DESIGNS[designIndex]);
    }),
    {seed: SEED, numRuns: 60},
  );
}

/** Point sampling is independent of the separating-axis test that the edits use. */
function sampleFootprint({frame, widthMm, depthMm, footprint}) {
  const gridPoints = SAMPLE_FRACTIONS.flatMap(u =>
    SAMPLE_FRACTIONS.map(v =>
      toPlanPoint(frame, {x: u * widthMm, y: v * depthMm}),
    ),
  );
  return [
    ...footprint,
    ...gridPoints.filter(point => isPointInPolygon(point, footprint)),
  ];
}

function isDeeperThanTolerance(point, polygon) {
  return getDistanceToBoundary(point, polygon) > MAX_PENETRATION_MM;
}

test('no sequence of accepted edits leaves an item outside the room', () => {
  checkScenarios(({items, outline: {vertices}}) => {
    const outsidePoints = items
      .flatMap(sampleFootprint)
      .filter(
        point =>
          !isPointInPolygon(point, vertices) &&
          isDeeperThanTolerance(point, vertices),
      );
    expect(outsidePoints).toEqual([]);
  });
});

test('no sequence of accepted edits leaves unrelated sanitaryware overlapping', () => {
  checkScenarios(({items}) => {
    const fixtures = items.filter(item =>
      SANITARY_CATEGORIES.includes(item.category),
    );
    const sharedPoints = fixtures.flatMap(item => {
      const others = fixtures.filter(
        other => getRootItem(items, other) !== getRootItem(items, item),
      );
      return sampleFootprint(item).filter(point =>
        others.some(
          ({footprint}) =>
            isPointInPolygon(point, footprint) &&
            isDeeperThanTolerance(point, footprint),
        ),
      );
    });
    expect(sharedPoints).toEqual([]);
  });
});

test('no sequence of accepted edits leaves a conflict', () => {
  checkScenarios(design => expect(findDesignConflicts(design)).toEqual([]));
});

test('a drag is shown as blocked exactly when its drop is refused', () => {
  fc.assert(
    fc.property(
      fc.nat(START_DESIGNS.length - 1),
      commandArbitrary,
      (designIndex, {itemIndex, shapeIndex, path, option}) => {
        const design = START_DESIGNS[designIndex];
        const existingRoot = getRootItem(
          design.items,
          design.items[itemIndex % design.items.length],
        );
        const root =
          option % 2 === 0
            ? existingRoot
            : createItem(
                design,
                getGenericProduct(FIXTURE_SHAPES[shapeIndex].id),
              );
        const {step, proposal} = simulateDrag(design, root, path);
        expect(step.isBlocked).toBe(Boolean(proposal.refusal));
      },
    ),
    {seed: SEED, numRuns: 1500},
  );
});

test.each(fc.sample(scenarioArbitrary, {seed: SEED, numRuns: 8}))(
  'undoing every edit restores the start (scenario %#)',
  async (designIndex, commands) => {
    const {projectId} = START_DESIGNS[designIndex];
    const {store} = await createSignedInStore({
      designs: [START_DESIGNS[designIndex]],
    });
    const getDesign = () => selectDesign(store.getState(), projectId);
    const getPlacements = () =>
      Object.fromEntries(
        getDesign().placements.map(
          ({clientModifiedAt, deviceId, ...fields}) => [fields.id, fields],
        ),
      );
    const expectedPlacements = getPlacements();

    for (const command of commands) {
      store.dispatch(
        applyDesignEdit({
          projectId,
          changes: runCommand(getDesign(), command).changes ?? [],
        }),
      );
    }
    expect(getPlacements()).not.toEqual(expectedPlacements);
    while (selectCanUndo(store.getState(), projectId)) {
      store.dispatch(undoDesignEdit(projectId));
    }

    expect(getPlacements()).toEqual(expectedPlacements);
  },
);
