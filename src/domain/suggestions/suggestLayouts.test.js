import {applyChangesToDesign} from 'domain/design';
import {getDistance} from 'domain/geometry/vector';
import {createId} from 'domain/ids';
import {findDesignConflicts} from 'domain/placement/conflicts';
import {findDesignWarnings} from 'domain/placement/warnings';
import {buildDemoDesign, DEMO_USER_ID} from '../../../dev/demo/buildDemoDesign';
import {buildDemoProducts} from '../../../dev/demo/catalogue';
import {generateRoomRequest} from '../../../dev/testing/generateRoomRequest';
import {groupProductsByShape} from './productChoice';
import {suggestLayouts} from './suggestLayouts';

const demoProducts = buildDemoProducts(DEMO_USER_ID);
const unpricedProducts = demoProducts.map(product => ({
  ...product,
  unitPrice: null,
}));

function buildRectangle(widthMm, depthMm, fields) {
  return buildDemoDesign({
    wallLengthsMm: [widthMm, depthMm, widthMm, depthMm],
    openings: [{type: 'door', wall: 2, offsetMm: 100, swing: 'outwards'}],
    ...fields,
  });
}

function requestLayouts(design, fixtureIds, products = demoProducts) {
  return suggestLayouts(design, {
    fixtureIds,
    catalogue: groupProductsByShape(products, DEMO_USER_ID),
  });
}

const findFixture = (layout, fixtureId) =>
  layout.fixtures.find(fixture => fixture.fixtureId === fixtureId).item;
const listPositions = ({layouts}) =>
  layouts.map(layout => layout.fixtures.map(({item}) => item.centre));

function listCategories(design, layout) {
  return applyChangesToDesign(design, layout.changes)
    .items.map(item => item.category)
    .sort();
}

test.each(Array.from({length: 30}, (_, index) => index + 1000))(
  'layouts for seed %i have no conflict or warning',
  seed => {
    const {design, fixtureIds} = generateRoomRequest(seed);
    const {layouts, compactResult} = requestLayouts(design, fixtureIds);
    const faults = [...layouts, ...(compactResult?.layouts ?? [])]
      .map(layout => applyChangesToDesign(design, layout.changes))
      .flatMap(furnished => [
        ...findDesignConflicts(furnished),
        ...findDesignWarnings(furnished),
      ]);
    expect(faults).toEqual([]);
  },
);

test('a family bathroom gets three layouts', () => {
  expect(
    requestLayouts(buildRectangle(2800, 2400), ['bath', 'wc', 'vanity'])
      .layouts,
  ).toHaveLength(3);
});

test('the same request gives the same positions', () => {
  const design = buildRectangle(2800, 2400);
  const fixtureIds = ['shower', 'wc', 'basin', 'storage'];
  expect(listPositions(requestLayouts(design, fixtureIds))).toEqual(
    listPositions(requestLayouts(design, fixtureIds)),
  );
});

test.each([
  ['bath', ['bath', 'tap']],
  ['shower', ['enclosure', 'showerFitting', 'showerTray']],
  ['basin', ['basin', 'mirror', 'tap']],
  ['vanity', ['mirror', 'tap', 'vanity']],
])('a %s comes complete, as %j', (fixtureId, expectedCategories) => {
  const design = buildRectangle(2800, 2400);
  expect(
    listCategories(design, requestLayouts(design, [fixtureId]).layouts[0]),
  ).toEqual(expectedCategories);
});

test('the WC goes near the soil pipe', () => {
  const design = buildRectangle(3000, 2600);
  const designWithPipe = {
    ...design,
    room: {...design.room, soilPipe: {xMm: 0, yMm: 1800}},
  };
  const wc = findFixture(
    requestLayouts(designWithPipe, ['bath', 'wc', 'basin']).layouts[0],
    'wc',
  );
  expect(getDistance(wc.centre, {x: 0, y: 1800})).toBeLessThan(500);
});

test('a placed fixture is neither moved nor suggested again', () => {
  const design = buildRectangle(2800, 2400, {
    items: [{shapeId: 'bathSingleEnded', wall: 0, offsetMm: 0}],
  });
  const [layout] = requestLayouts(design, ['bath', 'wc']).layouts;
  expect(
    layout.changes.map(
      change => design.productsById[change.record.productId].category,
    ),
  ).toEqual(['wc']);
});

test("the user's own product is preferred to a generic one", () => {
  const ownWc = {
    ...demoProducts.find(product => product.shapeId === 'wcWallHung'),
    id: createId(),
  };
  const [layout] = requestLayouts(
    buildRectangle(2000, 2000),
    ['wc'],
    [...unpricedProducts, ownWc],
  ).layouts;
  expect(findFixture(layout, 'wc').product).toBe(ownWc);
});

test('a generic product stands in for an own one that is too large', () => {
  const ownBath = {
    ...demoProducts.find(product => product.shapeId === 'bathSingleEnded'),
    id: createId(),
    widthMm: 1900,
  };
  const [layout] = requestLayouts(
    buildRectangle(1750, 1800),
    ['bath'],
    [...unpricedProducts, ownBath],
  ).layouts;
  expect(findFixture(layout, 'bath').widthMm).toBe(1700);
});

test('a bath that is too long is named', () => {
  expect(
    requestLayouts(buildRectangle(1600, 1600), ['bath']).omittedFixtureIds,
  ).toEqual(['bath']);
});

test('a bath that is too long is offered in a smaller size', () => {
  const {compactResult} = requestLayouts(buildRectangle(1600, 1600), ['bath']);
  expect(findFixture(compactResult.layouts[0], 'bath').widthMm).toBe(1500);
});

test('a shower goes over the bath when there is no room for both', () => {
  const design = buildRectangle(1700, 2100);
  const {compactResult} = requestLayouts(design, [
    'bath',
    'shower',
    'wc',
    'basin',
  ]);
  expect(findFixture(compactResult.layouts[0], 'shower').category).toBe(
    'showerFitting',
  );
});
