import {findOpeningConflicts} from 'domain/room/openings';
import {findCollisions} from './collisions';

const conflictsByDesign = new WeakMap();

function findItemConflicts(design) {
  return design.items.flatMap(item =>
    findCollisions(item, design).map(({type, itemId}) => ({
      type,
      placementId: item.id,
      otherPlacementId: itemId ?? null,
    })),
  );
}

/**
 * Lists what is outlined red and blocks finalising. Conflicts arise from a room
 * edit, a changed product size or a merge, never from an accepted move.
 *
 * - {type: 'item' | 'wall' | 'ceiling', placementId, otherPlacementId}; an overlap is listed for both items.
 * - {type: 'opening', openingId, code}, with the codes of findOpeningConflicts.
 */
export function findDesignConflicts(design) {
  if (!conflictsByDesign.has(design)) {
    const openingConflicts = findOpeningConflicts(design).map(conflict => ({
      type: 'opening',
      ...conflict,
    }));
    conflictsByDesign.set(design, [
      ...findItemConflicts(design),
      ...openingConflicts,
    ]);
  }
  return conflictsByDesign.get(design);
}
