import {findItem} from 'domain/placement/items';
import strings from 'localization/en';

function getItemName(design, placementId) {
  return (
    findItem(design.items, placementId)?.product?.name ??
    strings.categories.obstacle
  );
}

/** Words one entry of findDesignConflicts. */
export function describeConflict(
  design,
  {type, placementId, otherPlacementId, openingId},
) {
  const {conflicts} = strings.quote.checks;
  if (type === 'opening') {
    return conflicts.opening(
      design.openings.find(({id}) => id === openingId).type,
    );
  }
  return conflicts[type](
    getItemName(design, placementId),
    getItemName(design, otherPlacementId),
  );
}
