/**
 * An edit returns {changes, items} when it is accepted, and {refusal} when it is not.
 * `items` are the changed items, the edited one first. A refusal is
 * {reason, item, otherItem, attemptedItems}, where reason is 'item', 'wall',
 * 'ceiling', 'noSpace', 'needsParent' or 'noTapProduct'.
 */
import {isPointInPolygon} from 'domain/geometry/polygon';
import {putRecord} from 'domain/recordChanges';
import {findCollisions} from './collisions';
import {findItem} from './items';

export function createRefusal(reason, item, details) {
  return {
    refusal: {reason, item, otherItem: null, attemptedItems: [], ...details},
  };
}

/** Returns a design whose `items` include `nextItems`. Its `placements` are not updated. */
export function withItems(design, nextItems) {
  const unchangedItems = design.items.filter(
    item => !findItem(nextItems, item.id),
  );
  return {...design, items: [...unchangedItems, ...nextItems]};
}

/** An item that the room has become too small for can still be moved about in it. */
function isExistingMisfit(collision, item, design) {
  const previousItem = findItem(design.items, item.id);
  return (
    collision.type !== 'item' &&
    previousItem !== null &&
    findCollisions(previousItem, design).some(
      ({type}) => type === collision.type,
    ) &&
    isPointInPolygon(item.centre, design.outline.vertices)
  );
}

/** Accepts `nextItems`, which replace or join the design's items, unless one of them collides. */
export function proposeItems(design, nextItems) {
  const nextDesign = withItems(design, nextItems);
  for (const item of nextItems) {
    const collision = findCollisions(item, nextDesign).find(
      candidate => !isExistingMisfit(candidate, item, design),
    );
    if (collision) {
      return createRefusal(collision.type, item, {
        otherItem: findItem(nextDesign.items, collision.itemId),
        attemptedItems: nextItems,
      });
    }
  }
  return {
    changes: nextItems.map(item => putRecord('placement', item.placement)),
    items: nextItems,
  };
}
