import {getVariant} from 'drawings/common/variants';
import {WallBadge} from './WallBadge';
import {layOutBadges} from './badgeLayout';

/** Each wall's letter, inside the room unless isOutside. */
export function WallBadges({
  outline,
  openings,
  viewport,
  selectedWallId = null,
  conflictWallIds = [],
  isOutside = false,
}) {
  return layOutBadges({
    outline,
    openings,
    viewport,
    selectedWallId,
    isOutside,
  }).map(({wall, centre}) => (
    <WallBadge
      key={wall.id}
      centre={centre}
      label={wall.label}
      variant={getVariant(wall.id, selectedWallId, conflictWallIds)}
    />
  ));
}
