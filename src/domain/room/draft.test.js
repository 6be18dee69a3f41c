import {
  isConvexPolygonInside,
  createRectangle,
  isPointInPolygon,
} from 'domain/geometry/polygon';
import {buildRoomDraft, getFieldErrors} from '../../../dev/testing/roomDrafts';
import {
  addWall,
  adjustLastWall,
  changeLayout,
  createDraftFromRoom,
  removeWall,
  setRoomFieldText,
} from './draft';
import {
  evaluateDraft,
  getConflictWallIds,
  getUnmeasuredWallIds,
} from './draftEvaluation';

const getLengths = ({walls}) => walls.map(wall => wall.lengthMm);

describe('a rectangle', () => {
  test('mirrors its two lengths', () => {
    const {roomProperties} = evaluateDraft(
      buildRoomDraft('rectangle', [2500, 1800]),
    );
    expect(getLengths(roomProperties)).toEqual([2500, 1800, 2500, 1800]);
  });

  test('is incomplete, with both side walls unmeasured, until wall B is entered', () => {
    const evaluation = evaluateDraft(buildRoomDraft('rectangle', [2500]));
    expect(evaluation.roomProperties).toBeNull();
    expect(getUnmeasuredWallIds(evaluation)).toEqual([
      evaluation.walls[1].id,
      evaluation.walls[3].id,
    ]);
  });

  test.each([
    ['299', ['outOfRange']],
    ['300', []],
    ['20000', []],
    ['20001', ['outOfRange']],
    ['2.4', ['notWholeNumber']],
    ['2,400', ['notWholeNumber']],
  ])('with the wall length %s has the errors %j', (text, expectedErrors) => {
    expect(getFieldErrors(buildRoomDraft('rectangle', [text, 1800]))).toEqual(
      expectedErrors,
    );
  });

  test.each([
    ['1799', ['outOfRange']],
    ['1800', []],
    ['4000', []],
    ['4001', ['outOfRange']],
  ])(
    'with the ceiling height %s has the errors %j',
    (ceilingText, expectedErrors) => {
      expect(
        getFieldErrors(
          buildRoomDraft('rectangle', [2500, 1800], {ceilingText}),
        ),
      ).toEqual(expectedErrors);
    },
  );

  test('records a reading as the source of a wall and of its mirror', () => {
    const draft = buildRoomDraft('rectangle', [2500, 1800]);
    const {walls} = evaluateDraft(
      setRoomFieldText(
        draft,
        {kind: 'wallLength', wallId: draft.walls[0].id},
        '2450',
        'rangefinder',
      ),
    );
    expect(walls.map(wall => wall.source)).toEqual([
      'rangefinder',
      'manual',
      'rangefinder',
      'manual',
    ]);
  });
});

describe('walls of 2400, 1900, 2412 and 1885', () => {
  const lengthsMm = [2400, 1900, 2412, 1885];
  const {outline, roomProperties} = evaluateDraft(
    buildRoomDraft('outOfSquare', lengthsMm, {diagonalText: '3075'}),
  );

  test('close with a diagonal of 3075, with their lengths unchanged', () => {
    expect(roomProperties).toMatchObject({closed: true, diagonalMm: 3075});
    expect(getLengths(outline)).toEqual(lengthsMm);
  });

  test('enclose 4.553 m²', () => {
    expect(outline.areaMm2 / 1e6).toBeCloseTo(4.553, 3);
  });

  test('meet at 90.54° between A and B', () => {
    expect(roomProperties.walls[0].angleDeg).toBeCloseTo(90.54);
  });

  test('refuse a diagonal as long as two walls together', () => {
    expect(
      getFieldErrors(
        buildRoomDraft('outOfSquare', lengthsMm, {diagonalText: '4297'}),
      ),
    ).toEqual(['outOfRange']);
  });
});

test('four walls cannot meet when one is longer than the others together', () => {
  const draft = buildRoomDraft('outOfSquare', [9000, 1900, 2400, 1900], {
    diagonalText: '3075',
  });
  expect(evaluateDraft(draft).closure.status).toBe('impossible');
});

describe.each([
  ['lFrontRight', [3000, 1000, 2000, 2000], {x: 2000, y: 2000}],
  ['lFrontLeft', [3000, 3000, 1000, 2000], {x: 1000, y: 2000}],
  ['lBackRight', [1000, 2000, 2000, 1000], {x: 2000, y: 1000}],
  ['lBackLeft', [1000, 3000, 3000, 1000], {x: -1000, y: 1000}],
])(
  'the L-shape %s of 3000 × 3000 with arms 1000 wide',
  (layoutId, lengthsMm, cutOutCentre) => {
    const {outline, roomProperties} = evaluateDraft(
      buildRoomDraft(layoutId, lengthsMm),
    );

    test('encloses 5 m²', () => {
      expect(outline.areaMm2).toBe(5e6);
    });

    test('has its interior point inside', () => {
      expect(isPointInPolygon(outline.interiorPoint, outline.vertices)).toBe(
        true,
      );
    });

    test('does not contain an item in its cut-out', () => {
      expect(
        isConvexPolygonInside(
          createRectangle(cutOutCentre, 400, 400, 0),
          outline.vertices,
        ),
      ).toBe(false);
    });

    test('reopens in the same layout', () => {
      expect(createDraftFromRoom(roomProperties).layoutId).toBe(layoutId);
    });
  },
);

test('an L-shape limits wall C so that wall E is at least 300 long', () => {
  const {fields} = evaluateDraft(
    buildRoomDraft('lFrontRight', [3000, 1000, 2701, 2000]),
  );
  expect(fields[2]).toMatchObject({
    error: 'outOfRange',
    limits: {min: 300, max: 2700},
  });
});

describe('a custom room that misses closure by 50', () => {
  const draft = buildRoomDraft('custom', [2500, 1800, 2450, 1800]);

  test('is invalid, with its last wall in conflict', () => {
    const evaluation = evaluateDraft(draft);
    expect(evaluation.roomProperties).toBeNull();
    expect(getConflictWallIds(evaluation)).toEqual([draft.walls[3].id]);
  });

  test('is valid once adjusted', () => {
    expect(
      getLengths(evaluateDraft(adjustLastWall(draft)).roomProperties),
    ).toEqual([2500, 1800, 2450, 1801]);
  });

  test('reopens as the room that was saved', () => {
    const {roomProperties} = evaluateDraft(adjustLastWall(draft));
    expect(
      evaluateDraft(createDraftFromRoom(roomProperties)).roomProperties,
    ).toEqual(roomProperties);
  });
});

test('a custom room can have a cut-off corner', () => {
  const draft = buildRoomDraft('custom', [2000, 707, 1500, 2500, 2000], {
    angles: [135, 135],
  });
  expect(evaluateDraft(draft).outline.areaMm2 / 1e6).toBeCloseTo(4.875, 2);
});

test('adding and removing a wall leaves the others as they were', () => {
  const draft = buildRoomDraft('custom', [2500, 1800, 2500, 1800]);
  const extendedDraft = addWall(draft);
  expect(removeWall(extendedDraft, extendedDraft.walls[4].id)).toEqual(draft);
});

describe('changing the layout', () => {
  const draft = buildRoomDraft('lFrontRight', [3000, 1000, 2000, 2000]);

  test('and changing back loses nothing', () => {
    expect(
      changeLayout(changeLayout(draft, 'rectangle'), 'lFrontRight'),
    ).toEqual(draft);
  });

  test('to custom keeps the outline and the wall ids', () => {
    expect(evaluateDraft(changeLayout(draft, 'custom')).outline).toEqual(
      evaluateDraft(draft).outline,
    );
  });
});
