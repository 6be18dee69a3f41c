import {buildRoomDraft} from '../../../dev/testing/roomDrafts';
import {putOpeningDraft} from './draft';
import {evaluateDraft} from './draftEvaluation';
import {createOpeningDraft, moveOpeningDraft} from './draftOpenings';

const ROOM_DRAFT = buildRoomDraft('rectangle', [2400, 1900]);

function addOpening(draft, type, texts = {}, properties = {}) {
  const openingDraft = createOpeningDraft(type, evaluateDraft(draft));
  return putOpeningDraft(draft, {
    ...openingDraft,
    ...properties,
    texts: {...openingDraft.texts, ...texts},
  });
}

const getLastConflict = draft =>
  evaluateDraft(draft).openingEntries.at(-1).conflict;

test('a new door is a standard UK door near a corner of the front wall', () => {
  expect(evaluateDraft(addOpening(ROOM_DRAFT, 'door')).openings).toMatchObject([
    {
      wallId: 'wall2',
      offsetMm: 100,
      widthMm: 762,
      heightMm: 1981,
      sillMm: 0,
      swing: 'inwards',
    },
  ]);
});

test('a new window is centred on the back wall', () => {
  expect(
    evaluateDraft(addOpening(ROOM_DRAFT, 'window')).openings,
  ).toMatchObject([
    {wallId: 'wall0', offsetMm: 750, widthMm: 900, sillMm: 1100},
  ]);
});

test('a new door fits under a low ceiling', () => {
  expect(
    getLastConflict(addOpening({...ROOM_DRAFT, ceilingText: '1900'}, 'door')),
  ).toBeNull();
});

test('a second window does not overlap the first', () => {
  expect(
    getLastConflict(addOpening(addOpening(ROOM_DRAFT, 'window'), 'window')),
  ).toBeNull();
});

test('a door may end exactly at the corner', () => {
  expect(
    getLastConflict(addOpening(ROOM_DRAFT, 'door', {offset: '1638'})),
  ).toBeNull();
});

test.each([
  ['door', {offset: '1639'}, {code: 'beyondWall', excessMm: 1}],
  ['window', {sill: '1600'}, {code: 'aboveCeiling', excessMm: 100}],
])('a %s with %j makes the draft invalid', (type, texts, expectedConflict) => {
  const draft = addOpening(ROOM_DRAFT, type, texts);
  expect(getLastConflict(draft)).toMatchObject(expectedConflict);
  expect(evaluateDraft(draft).roomProperties).toBeNull();
});

describe('on the wall of a door', () => {
  const draft = addOpening(ROOM_DRAFT, 'door');

  test('a window may not overlap it', () => {
    expect(
      getLastConflict(
        addOpening(draft, 'window', {offset: '800'}, {wallId: 'wall2'}),
      ).code,
    ).toBe('overlapsOpening');
  });

  test('a window may be above it', () => {
    expect(
      getLastConflict(
        addOpening(
          draft,
          'window',
          {offset: '100', sill: '2050', height: '300'},
          {wallId: 'wall2'},
        ),
      ),
    ).toBeNull();
  });

  test('a window that is moved there takes a free position', () => {
    const evaluation = evaluateDraft(addOpening(draft, 'window'));
    const movedDraft = moveOpeningDraft(
      evaluation.openingEntries[1],
      evaluation.outline.walls[2],
      evaluation,
    );
    expect(movedDraft).toMatchObject({
      wallId: 'wall2',
      texts: {offset: '1181'},
    });
  });
});
