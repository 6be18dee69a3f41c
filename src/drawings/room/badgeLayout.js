import {getDistance, movePoint} from 'domain/geometry/vector';
import {findWidestGap} from 'domain/room/openings';
import {WALL_THICKNESS_MM, getWallPoint} from 'domain/room/outline';
import {toScreenPoint} from 'drawings/common/viewport';

export const WALL_BADGE_RADIUS_PX = 13;

const INSET_PX = WALL_BADGE_RADIUS_PX + 6;

/** Returns the px point beside the wall, on one side of it, that is clear of the doors swinging to that side. */
function getBadgeCentre(wall, openings, viewport, isOutside) {
  const doors = openings.filter(
    ({swing}) => swing === (isOutside ? 'outwards' : 'inwards'),
  );
  const {fromMm, toMm} = findWidestGap(wall, doors);
  const isGapWide = (toMm - fromMm) * viewport.scale > 2 * INSET_PX;
  const offsetMm = isGapWide ? (fromMm + toMm) / 2 : wall.lengthMm / 2;
  const facePoint = toScreenPoint(
    viewport,
    getWallPoint(wall, offsetMm, isOutside ? -WALL_THICKNESS_MM : 0),
  );
  return movePoint(
    facePoint,
    wall.inwardNormal,
    isOutside ? -INSET_PX : INSET_PX,
  );
}

/**
 * Returns {wall, centre} for each badge, in px, with none overlapping. A badge that
 * does not fit is omitted, except the selected wall's. Outside badges, which have
 * no dimensions to share the drawing with, can move inside instead.
 */
export function layOutBadges({
  outline,
  openings,
  viewport,
  selectedWallId,
  isOutside,
}) {
  const walls = [...outline.walls].sort(
    (a, b) => (b.id === selectedWallId) - (a.id === selectedWallId),
  );
  const badges = [];
  const isFree = centre =>
    badges.every(
      badge => getDistance(badge.centre, centre) >= 2 * WALL_BADGE_RADIUS_PX,
    );
  for (const wall of walls) {
    const centre = (isOutside ? [true, false] : [false])
      .map(side => getBadgeCentre(wall, openings, viewport, side))
      .find(isFree);
    if (centre) {
      badges.push({wall, centre});
    }
  }
  return badges;
}
