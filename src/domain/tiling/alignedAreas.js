import {getColumnKey, getCourseKey, getPatternShape} from './settingOut';
import {FLOOR, getSurfaceAreas, getSurfaceIds} from './tileAreas';

/** Returns the other wall areas that share the area's courses, and those that share its vertical joints. */
export function findAlignedAreas(design, area, product) {
  const shape = getPatternShape(area, product);
  const others = getSurfaceIds(design)
    .filter(surfaceId => surfaceId !== FLOOR && area.surface !== FLOOR)
    .flatMap(surfaceId => getSurfaceAreas(design, surfaceId))
    .filter(other => other.id !== area.id);
  const hasSameKey = (other, getKey) =>
    getKey(getPatternShape(other, design.productsById[other.productId])) ===
    getKey(shape);
  return {
    courseAreas: others.filter(other => hasSameKey(other, getCourseKey)),
    columnAreas: others.filter(
      other =>
        other.surface === area.surface && hasSameKey(other, getColumnKey),
    ),
  };
}

/** Gives the area the shifts of the areas that it has to line up with. */
export function adoptShifts(
  design,
  area,
  product = design.productsById[area.productId],
) {
  const {courseAreas, columnAreas} = findAlignedAreas(design, area, product);
  return {
    ...area,
    shiftXMm: (columnAreas[0] ?? area).shiftXMm,
    shiftYMm: (courseAreas[0] ?? area).shiftYMm,
  };
}
