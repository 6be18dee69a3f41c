/** Edits that put items at the best free position. Each returns a proposal; see proposals.js. */
import {createId} from 'domain/ids';
import {findAnchors, getBackCentre} from './anchors';
import {getChildren, getFamily, updateFamily} from './family';
import {createItem, findItem, updateItem} from './items';
import {proposeFamily} from './moveEdits';
import {listFloorPositions, rankWallPositions} from './positionSearch';
import {createRefusal, proposeItems} from './proposals';
import {attachItem, canAttach} from './slots';

/** Ready-made obstacles. A height of null reaches the ceiling. */
export const OBSTACLE_PRESETS = [
  {id: 'pipeBox', widthMm: 220, depthMm: 220, heightMm: null},
  {id: 'lowBoxing', widthMm: 1000, depthMm: 150, heightMm: 200},
  {id: 'cisternBoxing', widthMm: 900, depthMm: 200, heightMm: 1100},
  {id: 'halfHeightWall', widthMm: 100, depthMm: 800, heightMm: 1100},
  {id: 'partitionWall', widthMm: 100, depthMm: 900, heightMm: null},
];

export function createObstacle(design, {widthMm, depthMm, heightMm}) {
  return createItem(design, null, {
    widthMm,
    depthMm,
    heightMm: heightMm ?? design.room.ceilingHeightMm,
  });
}

function needsParent(item) {
  return item.category === 'tap' || item.shape.id === 'bathScreen';
}

/** Lists the item in every slot: on parents that lack its kind first, and on the preferred parent before others. */
function listSlotPositions(design, item, preferredParentId) {
  const getRank = parent =>
    2 *
      getChildren(design.items, parent).filter(
        child => child.category === item.category,
      ).length +
    Number(parent.id !== preferredParentId);
  return design.items
    .filter(parent => canAttach(item, parent))
    .sort((a, b) => getRank(a) - getRank(b))
    .flatMap(parent => attachItem(item, parent, design));
}

function findAcceptedProposal(positions, propose) {
  for (const position of positions) {
    const proposal = propose(position);
    if (!proposal.refusal) {
      return proposal;
    }
  }
  return null;
}

/** Adds `family`, whose members are not yet in the design. */
function addFamily(design, family, {preferredParentId, anchors}) {
  const [root] = family;
  const propose = position =>
    proposeItems(design, updateFamily(family, root, position, design.outline));
  const slotPositions = listSlotPositions(design, root, preferredParentId);
  const slotProposal = findAcceptedProposal(slotPositions, propose);
  if (slotProposal) {
    return slotProposal;
  }
  // Where a parent is available, what blocks its slot is the most useful answer.
  const slotRefusal =
    slotPositions.length > 0 ? propose(slotPositions[0]) : null;
  const isSlotTaken =
    slotRefusal?.refusal.otherItem?.category === root.category;
  if (slotRefusal && !isSlotTaken) {
    return slotRefusal;
  }
  if (needsParent(root)) {
    return createRefusal('needsParent', root);
  }
  return (
    findAcceptedProposal(rankWallPositions(design, root, anchors), propose) ??
    findAcceptedProposal(listFloorPositions(design, root), propose) ??
    createRefusal(
      root.topMm > design.room.ceilingHeightMm ? 'ceiling' : 'noSpace',
      root,
    )
  );
}

/**
 * Adds a new item from createItem or createObstacle: on a parent if one is free,
 * otherwise against a wall, otherwise on the open floor.
 */
export function addItem(design, item, preferredParentId = null) {
  return addFamily(design, [item], {
    preferredParentId,
    anchors: findAnchors(design, item),
  });
}

export function addProduct(design, product, preferredParentId = null) {
  return addItem(design, createItem(design, product), preferredParentId);
}

export function canDetach(item) {
  return item.parentId !== null && !needsParent(item);
}

/** Takes a child off its parent, and moves it with its descendants to the nearest free position. */
export function detachItem(design, itemId) {
  const item = findItem(design.items, itemId);
  const detachedItem = updateItem(
    item,
    {parentPlacementId: null, mountingHeightMm: item.shape.mountingHeightMm},
    design.outline,
  );
  return (
    findAcceptedProposal(
      rankWallPositions(design, detachedItem, [getBackCentre(item)]),
      position => proposeFamily(design, item, position),
    ) ?? createRefusal('noSpace', item)
  );
}

/** Adds a copy of the item and its descendants, as near to it as possible. */
export function duplicateItem(design, itemId) {
  const item = findItem(design.items, itemId);
  const family = getFamily(design.items, item);
  const copyIds = new Map(family.map(member => [member.id, createId()]));
  const copies = family.map(member =>
    updateItem(
      member,
      {
        id: copyIds.get(member.id),
        parentPlacementId: copyIds.get(member.parentId) ?? null,
      },
      design.outline,
    ),
  );
  const anchors = findAnchors(design, copies[0]);
  return addFamily(design, copies, {
    preferredParentId: item.parentId,
    anchors: anchors.length > 0 ? anchors : [getBackCentre(item)],
  });
}
