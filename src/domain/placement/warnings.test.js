import {applyChangesToDesign} from 'domain/design';
import {
  addShapes,
  applyProposal,
  buildGenericDesign,
  getGenericProduct,
} from '../../../dev/testing/placementSupport';
import {addSuitableTap, findRemedy} from './remedies';
import {findDesignWarnings, findLayoutWarnings} from './warnings';

const DOOR = {type: 'door', wall: 2, offsetMm: 738};
const WINDOW = {type: 'window', wall: 0, offsetMm: 600};
const WC = {shapeId: 'wcCloseCoupled', wall: 0, offsetMm: 1000};

const WARNING_CASES = [
  [
    'doorHitsItem',
    'a door swings into a WC',
    {openings: [DOOR], items: [{...WC, wall: 1, offsetMm: 1200, gapMm: 100}]},
  ],
  [
    'coversDoor',
    'a radiator hangs across a door',
    {
      openings: [DOOR],
      items: [{shapeId: 'towelRadiator', wall: 2, offsetMm: 600}],
    },
  ],
  [
    'coversWindow',
    'a mirror hangs across a window',
    {
      openings: [WINDOW],
      items: [{shapeId: 'mirrorRound', wall: 0, offsetMm: 400}],
    },
  ],
  [
    'clearanceBlocked',
    'a WC is hard against a side wall',
    {items: [{...WC, offsetMm: 0}]},
  ],
  [
    'clearanceBlocked',
    'a cabinet stands in front of a WC',
    {
      items: [
        WC,
        {shapeId: 'baseCabinet', wall: 0, offsetMm: 1000, gapMm: 900},
      ],
    },
  ],
];

describe.each(WARNING_CASES)('%s when %s', (type, _title, spec) => {
  const design = buildGenericDesign(spec);

  test('is reported', () => {
    expect(findLayoutWarnings(design).map(warning => warning.type)).toEqual([
      type,
    ]);
  });

  test('is resolved by its remedy', () => {
    const {changes} = findRemedy(design, findLayoutWarnings(design)[0]);
    expect(findLayoutWarnings(applyChangesToDesign(design, changes))).toEqual(
      [],
    );
  });
});

test.each([
  [
    'a bath is below a window',
    {
      openings: [WINDOW],
      items: [{shapeId: 'bathSingleEnded', wall: 0, offsetMm: 0}],
    },
  ],
  [
    'a vanity in a corner has room to one side',
    {items: [{shapeId: 'vanityWithBasin', wall: 0, offsetMm: 0}]},
  ],
  [
    'two clearance zones overlap',
    {items: [WC, {shapeId: 'basinPedestal', wall: 2, offsetMm: 925}]},
  ],
  [
    'a tray can be entered from its open side',
    {
      wallLengthsMm: [2400, 1000, 2400, 1000],
      items: [{shapeId: 'traySquare', wall: 0, offsetMm: 0}],
    },
  ],
])('there is no warning when %s', (_title, spec) => {
  expect(findLayoutWarnings(buildGenericDesign(spec))).toEqual([]);
});

describe('noTap', () => {
  const design = addShapes(buildGenericDesign(), [
    'vanityWallHung',
    'basinCountertop',
  ]);
  const basin = design.items[1];

  test('is reported for the basin, not for the vanity under it', () => {
    expect(findDesignWarnings(design)).toEqual([
      {type: 'noTap', placementId: basin.id},
    ]);
  });

  test('is resolved by adding a suitable tap', () => {
    expect(
      findDesignWarnings(
        applyProposal(design, addSuitableTap(design, basin.id)),
      ),
    ).toEqual([]);
  });

  test('is not resolved with a deleted product', () => {
    const deletedTap = {
      ...getGenericProduct('tapTallMixer'),
      id: 'deleted-tap',
      unitPrice: 1,
      isDeleted: true,
    };
    const productsById = {...design.productsById, [deletedTap.id]: deletedTap};
    expect(
      addSuitableTap({...design, productsById}, basin.id).items[0].product,
    ).toBe(getGenericProduct('tapTallMixer'));
  });

  test('is not reported when a tap is quoted without being drawn', () => {
    expect(findDesignWarnings(design, 1)).toEqual([]);
  });
});
