import {applyChangesToDesign} from 'domain/design';
import {getWallElevation} from 'domain/elevation/wallElevation';
import {findDesignConflicts} from 'domain/placement/conflicts';
import {getSurfaceLayout} from 'domain/tiling/surfaceLayout';
import {buildDemoDesign} from '../../../dev/demo/buildDemoDesign';
import {
  createDraftFromRoom,
  removeOpeningDraft,
  setRoomFieldText,
} from './draft';
import {evaluateDraft} from './draftEvaluation';
import {getOpeningSegment} from './openings';
import {buildRoomChanges} from './roomEdit';

const buildDesign = spec =>
  buildDemoDesign({wallLengthsMm: [2400, 1900, 2400, 1900], ...spec});

function editRoom(design, editDraft) {
  const evaluation = evaluateDraft(
    editDraft(createDraftFromRoom(design.room)),
    design.openings,
  );
  return applyChangesToDesign(
    design,
    buildRoomChanges({projectId: design.projectId, design, evaluation}),
  );
}

function setWallALength(design, lengthMm) {
  return editRoom(design, draft =>
    setRoomFieldText(
      draft,
      {kind: 'wallLength', wallId: draft.walls[0].id},
      String(lengthMm),
    ),
  );
}

test('saving an unedited room changes nothing', () => {
  const design = buildDemoDesign('family');
  const {room, openings, placements, tileAreas} = design;
  expect(editRoom(design, draft => draft)).toMatchObject({
    room,
    openings,
    placements,
    tileAreas,
  });
});

describe('a door at offset 100 whose wall grows to 3000', () => {
  const design = setWallALength(
    buildDesign({
      openings: [{type: 'door', wall: 2, offsetMm: 100}],
      tiles: [{shapeId: 'tileSageGloss', walls: [2]}],
    }),
    3000,
  );
  const wall = design.outline.walls[2];

  test('is 100 from the same corner on the plan', () => {
    expect(getOpeningSegment(design.openings[0], design.outline).start).toEqual(
      {x: 2900, y: 1900},
    );
  });

  test('is 100 from the same corner on the elevation', () => {
    expect(getWallElevation(design, wall).chains.surfaceOffsets).toEqual([
      0, 100, 862, 3000,
    ]);
  });

  test('is 100 from the same corner in the surface that tiling and 3D use', () => {
    const [region] = getSurfaceLayout(design, wall.id).faces[0].regions;
    expect(region.polygons[0].contour).toContainEqual({x: 100, y: 1981});
  });
});

test('an item follows its wall', () => {
  const design = setWallALength(
    buildDesign({items: [{shapeId: 'wcWallHung', wall: 1, offsetMm: 900}]}),
    3000,
  );
  expect(design.items[0].bounds.maxX).toBe(3000);
});

test('a 1700 bath is kept, as a conflict, when its wall shrinks to 1600', () => {
  const design = setWallALength(
    buildDesign({items: [{shapeId: 'bathSingleEnded', wall: 0, offsetMm: 0}]}),
    1600,
  );
  expect(findDesignConflicts(design)).toMatchObject([
    {type: 'wall', placementId: design.items[0].id},
  ]);
});

test('a saved window is kept, as a conflict, when its wall no longer holds it', () => {
  const design = setWallALength(
    buildDesign({openings: [{type: 'window', wall: 0, offsetMm: 1400}]}),
    1600,
  );
  expect(findDesignConflicts(design)).toMatchObject([
    {type: 'opening', code: 'beyondWall'},
  ]);
});

test('removing one opening keeps the other', () => {
  const design = buildDemoDesign('family');
  const [door, window] = design.openings;
  expect(
    editRoom(design, draft => removeOpeningDraft(draft, door.id)).openings,
  ).toEqual([window]);
});
