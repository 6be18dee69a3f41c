import {buildGenericProducts} from 'domain/catalogue/genericProducts';
import {applyChangesToDesign} from 'domain/design';
import {addProduct} from 'domain/placement/addItem';
import {
  createDragContext,
  createDragScene,
} from 'domain/placement/drag/dragContext';
import {
  calculateDragStep,
  createInitialStep,
} from 'domain/placement/drag/dragStep';
import {dropItem} from 'domain/placement/moveEdits';
import strings from 'localization/en';
import {DEMO_USER_ID} from '../demo/buildDemoDesign';
import {buildDesignFromSpec} from '../demo/buildDesignFromSpec';

export const GENERIC_PRODUCTS = buildGenericProducts(
  DEMO_USER_ID,
  strings.shapes,
);
export const SNAP_DISTANCE_MM = 50;

export const RECTANGLE = {wallLengthsMm: [2400, 1900, 2400, 1900]};
export const L_SHAPE = {
  wallLengthsMm: [3000, 1000, 2000, 2000, 1000, 3000],
  wallAnglesDeg: [90, 90, 270, 90, 90, 90],
};
/** A 3000 mm square whose back right corner is cut off by wall B, at 45°. */
export const CHAMFERED = {
  wallLengthsMm: [2000, 1414, 2000, 3000, 3000],
  wallAnglesDeg: [135, 135, 90, 90, 90],
};
export const OUT_OF_SQUARE = {
  wallLengthsMm: [2400, 1900, 2412, 1885],
  wallAnglesDeg: [92, 88.5, 91, 88.5],
};

/** Builds a design of generic products; `spec` is in the notation of buildDesignFromSpec. */
export function buildGenericDesign(spec) {
  return buildDesignFromSpec({...RECTANGLE, ...spec}, GENERIC_PRODUCTS);
}

export function getGenericProduct(shapeId) {
  return GENERIC_PRODUCTS.find(product => product.shapeId === shapeId);
}

export function findItemByShape(design, shapeId) {
  return design.items.find(item => item.shape.id === shapeId);
}

/** Returns the design after an accepted proposal, and throws for a refused one. */
export function applyProposal(design, proposal) {
  if (proposal.refusal) {
    throw new Error(
      `proposal was refused with reason ${proposal.refusal.reason}`,
    );
  }
  return applyChangesToDesign(design, proposal.changes);
}

/** Drags the centre of `root` through `points`, and returns the last step and the drop's proposal. */
export function simulateDrag(design, root, points) {
  const context = createDragContext(createDragScene(design), root);
  const step = points.reduce(
    (previous, point) =>
      calculateDragStep(context, point, previous, SNAP_DISTANCE_MM),
    createInitialStep(context),
  );
  return {step, proposal: dropItem(design, root, step.fields)};
}

/** Adds a generic product of each shape at its best free position. */
export function addShapes(design, shapeIds) {
  return shapeIds.reduce(
    (current, shapeId) =>
      applyProposal(current, addProduct(current, getGenericProduct(shapeId))),
    design,
  );
}
