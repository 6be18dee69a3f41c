import {movePoint} from 'domain/geometry/vector';
import {findWidestGap} from 'domain/room/openings';
import {WALL_THICKNESS_MM, getWallPoint} from 'domain/room/outline';
import {toScreenPoint} from 'drawings/common/viewport';
import {getVariant} from 'drawings/common/variants';
import {WALL_BADGE_RADIUS_PX, WallBadge} from './WallBadge';

const INSET_PX = WALL_BADGE_RADIUS_PX + 6;

/** Each wall's letter, inside the room unless isOutside, and clear of the doors. */
export function WallBadges({
  outline,
  openings,
  viewport,
  selectedWallId = null,
  conflictWallIds = [],
  isOutside = false,
}) {
  const doors = openings.filter(
    opening => opening.swing === (isOutside ? 'outwards' : 'inwards'),
  );
  return outline.walls.map(wall => {
    const {fromMm, toMm} = findWidestGap(wall, doors);
    const isGapWide = (toMm - fromMm) * viewport.scale > 2 * INSET_PX;
    const offsetMm = isGapWide ? (fromMm + toMm) / 2 : wall.lengthMm / 2;
    const facePoint = toScreenPoint(
      viewport,
      getWallPoint(wall, offsetMm, isOutside ? -WALL_THICKNESS_MM : 0),
    );
    const centre = movePoint(
      facePoint,
      wall.inwardNormal,
      isOutside ? -INSET_PX : INSET_PX,
    );
    return (
      <WallBadge
        key={wall.id}
        centre={centre}
        label={wall.label}
        variant={getVariant(wall.id, selectedWallId, conflictWallIds)}
      />
    );
  });
}
