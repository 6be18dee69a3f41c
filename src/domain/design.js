import {resolveItem} from './placement/items';
import {getRoomOutline} from './room/outline';

/**
 * Adds the derived geometry (`outline` and `items`) to a project's design
 * records. Drawings, the 3D scene and pricing all read the result.
 */
export function resolveDesign({
  projectId,
  room,
  openings,
  placements,
  tileAreas,
  productsById,
}) {
  const outline = getRoomOutline(room);
  const items = placements.map(placement =>
    resolveItem(placement, productsById[placement.productId] ?? null, outline),
  );
  return {
    projectId,
    room,
    openings,
    placements,
    tileAreas,
    productsById,
    outline,
    items,
  };
}

function applyChangesToRecords(records, changes, type) {
  const matchingChanges = changes.filter(change => change.type === type);
  if (matchingChanges.length === 0) {
    return records;
  }
  const recordsById = new Map(records.map(record => [record.id, record]));
  for (const {id, record} of matchingChanges) {
    if (record) {
      recordsById.set(id, record);
    } else {
      recordsById.delete(id);
    }
  }
  return [...recordsById.values()];
}

function applyChangesToProducts(productsById, changes) {
  const entries = changes
    .filter(change => change.type === 'product')
    .map(change => [change.id, change.record]);
  return entries.length === 0
    ? productsById
    : {...productsById, ...Object.fromEntries(entries)};
}

/** Returns the design that `changes` would produce, without storing it. */
export function applyChangesToDesign(design, changes) {
  return resolveDesign({
    projectId: design.projectId,
    room: applyChangesToRecords([design.room], changes, 'room')[0],
    openings: applyChangesToRecords(design.openings, changes, 'opening'),
    placements: applyChangesToRecords(design.placements, changes, 'placement'),
    tileAreas: applyChangesToRecords(design.tileAreas, changes, 'tileArea'),
    productsById: applyChangesToProducts(design.productsById, changes),
  });
}
