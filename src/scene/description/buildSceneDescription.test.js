import {Vector3} from 'three';
import {resolveDesign} from 'domain/design';
import {buildDemoDesign} from '../../../dev/demo/buildDemoDesign';
import {
  BACK,
  DOWN,
  EMPTY_ROOM,
  castRay,
  describeRoom,
  withProductFields,
} from '../../../dev/testing/sceneSupport';
import {buildSceneDescription} from './buildSceneDescription';
import {isSameDescription} from './isSameDescription';
import {findDownlightPoints} from './lights';

const L_ROOM = {
  wallLengthsMm: [3000, 1000, 2000, 2000, 1000, 3000],
  wallAnglesDeg: [90, 90, 270, 90, 90, 90],
};

describe('room', () => {
  test('is closed around its door and window', () => {
    const description = buildSceneDescription(buildDemoDesign('cloakroom'));
    const edgePoints = [0.25, 0.252, 0.5, 0.748, 0.75].flatMap(x =>
      [1.3, 1.302, 1.998, 2].map(y => [x, y, 0]),
    );
    const doorPoints = [0.118, 0.124, 0.5, 0.874, 0.88].flatMap(x =>
      [0.002, 0.006, 1.975, 1.981].map(y => [x, y, 1.66]),
    );
    const origin = [0.6, 1.4, 0.9];
    const misses = [...edgePoints, ...doorPoints].filter(
      point =>
        !castRay(
          description,
          origin,
          point.map((value, axis) => value - origin[axis]),
        ),
    );
    expect(misses).toEqual([]);
  });

  test('has a door at its offset from the left end of the wall', () => {
    const description = describeRoom({
      openings: [{type: 'door', wall: 0, offsetMm: 100}],
    });
    const getMaterialName = x =>
      castRay(description, [x, 1.5, 1], BACK).material.name;
    expect([0.02, 0.11, 0.85, 0.95].map(getMaterialName)).toEqual([
      'paint',
      'joinery',
      'joinery',
      'paint',
    ]);
  });

  test('leaves out an opening whose wall is missing', () => {
    const design = buildDemoDesign({
      ...EMPTY_ROOM,
      openings: [{type: 'window', wall: 0, offsetMm: 100}],
    });
    const {lights} = buildSceneDescription({
      ...design,
      openings: [{...design.openings[0], wallId: 'missing'}],
    });
    expect(lights.map(light => light.shape)).not.toContain('rectangle');
  });

  test('has skirting on an untiled wall only', () => {
    const description = describeRoom({
      tiles: [{shapeId: 'tileCarrara', walls: [0]}],
    });
    expect(castRay(description, [1, 0.05, 1], [0, 0, 1]).material.name).toBe(
      'joinery',
    );
    expect(castRay(description, [1, 0.05, 1], BACK).material.name).toMatch(
      /^tiles/,
    );
  });

  test('is painted in its paint colour', () => {
    const [red, , blue] = castRay(
      describeRoom({paintColour: '#0000FF'}),
      [1, 1.5, 1],
      BACK,
    ).material.colour;
    expect([red, blue]).toEqual([0.016, 0.9]);
  });
});

test.each(['family', 'enSuite', 'master', 'cloakroom'])(
  'every normal of %s has unit length',
  name => {
    const normal = new Vector3();
    const hasUnitNormals = ({geometry: {attributes}}) =>
      Array.from({length: attributes.normal.count}, (_, index) =>
        normal.fromBufferAttribute(attributes.normal, index).length(),
      ).every(length => Math.abs(length - 1) < 1e-3);
    expect(
      buildSceneDescription(buildDemoDesign(name)).meshes.every(hasUnitNormals),
    ).toBe(true);
  },
);

describe('items', () => {
  test('an item on the right wall faces into the room', () => {
    const description = describeRoom({
      items: [{shapeId: 'vanityWallHung', wall: 1, offsetMm: 500}],
    });
    expect(
      castRay(
        description,
        [0, 0.55, 0.8].map(value => value + 0.05),
        [1, 0, 0],
      ).point.x,
    ).toBeCloseTo(2.4 - 0.444, 3);
  });

  test('wastes take the finish of the taps', () => {
    const items = [
      {shapeId: 'basinWallHung', wall: 0, offsetMm: 0},
      {
        shapeId: 'tapBasinMixer',
        wall: 0,
        offsetMm: 250,
        finish: 'brushedBrass',
      },
    ];
    expect(
      describeRoom({items}).materials.map(material => material.name),
    ).not.toContain('chrome');
  });

  test.each([
    [null, 0.9],
    ['anthracite', 0.06],
  ])(
    'a red product with finish %s has a red albedo of %f',
    (finish, expectedRed) => {
      const design = buildDemoDesign({
        ...EMPTY_ROOM,
        items: [{shapeId: 'bathCompact', wall: 0, offsetMm: 0, finish}],
      });
      const description = buildSceneDescription(
        withProductFields(design, design.items[0].product.id, {
          colour: '#FF0000',
        }),
      );
      expect(
        castRay(description, [0.6, 1, 0.03], DOWN).material.colour[0],
      ).toBeCloseTo(expectedRed, 2);
    },
  );
});

describe('props', () => {
  const bath = {shapeId: 'bathSingleEnded', wall: 0, offsetMm: 0};

  test.each([
    [true, 'towel'],
    [false, 'screed'],
  ])(
    'with hasProps %s the floor beside a bath is %s',
    (hasProps, expectedName) => {
      expect(
        castRay(describeRoom({items: [bath]}, {hasProps}), [0.85, 1, 1], DOWN)
          .material.name,
      ).toBe(expectedName);
    },
  );

  test('no mat is laid where the floor is too narrow', () => {
    const description = describeRoom({
      wallLengthsMm: [2400, 1000, 2400, 1000],
      items: [bath],
    });
    expect(castRay(description, [0.85, 1, 0.85], DOWN).material.name).toBe(
      'screed',
    );
  });
});

describe('isSameDescription', () => {
  const design = buildDemoDesign('cloakroom');
  const isSameAfter = fields =>
    isSameDescription(
      buildSceneDescription(design),
      buildSceneDescription(resolveDesign({...design, ...fields})),
    );

  test('ignores new stamps', () => {
    expect(
      isSameAfter({
        room: {...structuredClone(design.room), serverCommittedAt: 5},
      }),
    ).toBe(true);
  });

  test('detects a moved item', () => {
    expect(
      isSameAfter({
        placements: design.placements.map(placement => ({
          ...placement,
          xMm: placement.xMm + 1,
        })),
      }),
    ).toBe(false);
  });

  test('detects shifted tiles', () => {
    expect(
      isSameAfter({
        tileAreas: design.tileAreas.map(area => ({...area, shiftXMm: 20})),
      }),
    ).toBe(false);
  });
});

describe('lights', () => {
  const openings = [{type: 'window', wall: 0, offsetMm: 600}];
  const getWindowLight = lighting =>
    describeRoom({openings}, {lighting}).lights.find(
      light => light.shape === 'rectangle',
    );

  test('a window shines into the room', () => {
    expect(getWindowLight('daylight').normal).toEqual([
      expect.closeTo(0),
      0,
      1,
    ]);
  });

  test('a window is far dimmer in the evening', () => {
    expect(getWindowLight('evening').radiance[1]).toBeLessThan(
      getWindowLight('daylight').radiance[1] / 20,
    );
  });

  test('no downlight is in the cut-out of an L-shaped room', () => {
    expect(
      findDownlightPoints(buildDemoDesign(L_ROOM)).filter(
        ({x, y}) => x > 1000 && y > 1000,
      ),
    ).toEqual([]);
  });

  test.each([300, 20000])(
    'a room %i square has between 1 and 8 downlights',
    lengthMm => {
      const {length} = findDownlightPoints(
        buildDemoDesign({wallLengthsMm: Array(4).fill(lengthMm)}),
      );
      expect(length).toBeGreaterThanOrEqual(1);
      expect(length).toBeLessThanOrEqual(8);
    },
  );
});
