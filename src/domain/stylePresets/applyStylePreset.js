import {applyChangesToDesign} from 'domain/design';
import {putRecord, removeRecord} from 'domain/recordChanges';
import {addTileArea} from 'domain/tiling/edits';
import {
  FLOOR,
  getAreaExtentFields,
  getWallBounds,
} from 'domain/tiling/tileAreas';
import {findWetSpans} from 'domain/tiling/wallItems';

/** Lists `{surfaceId, shapeId, ...tile area fields}`, from the lowest area to the highest. */
function listTileAreaSpecs(design, {floor, walls, wetWalls}) {
  const wallSpecs = design.outline.walls.flatMap(wall => {
    const wallBounds = getWallBounds(design, wall);
    const wetSpans = wetWalls ? findWetSpans(design, wall) : [];
    const wetSpecs = wetSpans.map(span => ({
      surfaceId: wall.id,
      ...wetWalls,
      ...getAreaExtentFields({...wallBounds, ...span}, wallBounds),
      stackIndex: 1,
    }));
    const isWhollyWet = wetSpecs.some(
      spec => spec.fromOffsetMm === null && spec.toOffsetMm === null,
    );
    return isWhollyWet
      ? wetSpecs
      : [{surfaceId: wall.id, ...walls}, ...wetSpecs];
  });
  return [{surfaceId: FLOOR, ...floor}, ...wallSpecs];
}

function listFinishChanges(design, finishes) {
  return design.items
    .filter(item => item.shape.finishGroup in finishes)
    .map(item =>
      putRecord('placement', {
        ...item.placement,
        finish: finishes[item.shape.finishGroup],
      }),
    );
}

/**
 * Returns the changes that replace the design's tiling and paint, and set its
 * furniture and metal finishes. No placement is added, removed or moved.
 *
 * @param {object} options.genericByShapeId From groupProductsByShape.
 */
export function applyStylePreset(
  design,
  preset,
  {genericByShapeId, defaultWastePct},
) {
  const removals = design.tileAreas.map(area =>
    removeRecord('tileArea', area.id),
  );
  const untiledDesign = applyChangesToDesign(design, removals);
  const additions = listTileAreaSpecs(design, preset).flatMap(
    ({surfaceId, shapeId, ...overrides}) =>
      addTileArea(untiledDesign, {
        surfaceId,
        product: genericByShapeId[shapeId],
        defaultWastePct,
        overrides,
      }),
  );
  return [
    ...removals,
    ...additions,
    ...listFinishChanges(design, preset.finishes),
    putRecord('room', {...design.room, paintColour: preset.paintColour}),
  ];
}
