import {getShape, getShapeById, SHAPES} from 'domain/catalogue/shapes';
import {getGenericProductId} from 'domain/ids';
import {FIXTURES} from './fixtures';

const MAX_OWN_OPTION_COUNT = 3;
const OPTION_RANK_COST = 6;
const GENERIC_COST = 40;
const COMPACT_COST = 250;
/** A product below this fraction of its shape's footprint area counts as a smaller one. */
const COMPACT_AREA_RATIO = 0.9;

/**
 * Indexes a catalogue by shape id. A generic product that the user has priced
 * counts as their own.
 *
 * @returns {{genericByShapeId: object, ownByShapeId: object}}
 */
export function groupProductsByShape(products, userId) {
  const shapeIdsByGenericId = new Map(
    SHAPES.map(shape => [getGenericProductId(userId, shape.id), shape.id]),
  );
  const genericByShapeId = {};
  const ownByShapeId = Object.fromEntries(SHAPES.map(shape => [shape.id, []]));
  for (const product of products) {
    const genericShapeId = shapeIdsByGenericId.get(product.id);
    if (genericShapeId) {
      genericByShapeId[genericShapeId] = product;
    }
    if (!genericShapeId || product.unitPrice !== null) {
      ownByShapeId[getShape(product).id].push(product);
    }
  }
  return {genericByShapeId, ownByShapeId};
}

function getFootprintArea({widthMm, depthMm}) {
  return widthMm * depthMm;
}

/** Returns the product nearest to `size`; ties go to the lower price, then the lower id. */
function findNearestProduct(products, size) {
  const getSizeError = product =>
    Math.abs(product.widthMm - size.widthMm) +
    Math.abs(product.depthMm - size.depthMm);
  const getPrice = product => product.unitPrice ?? Number.MAX_VALUE;
  const compare = (a, b) =>
    getSizeError(a) - getSizeError(b) ||
    getPrice(a) - getPrice(b) ||
    (a.id < b.id ? -1 : 1);
  return products.reduce(
    (best, product) =>
      best === null || compare(product, best) < 0 ? product : best,
    null,
  );
}

/** Returns an own product of the first of `shapeIds` that has one passing `isSuitable`, or else the generic one. */
export function chooseProduct(catalogue, shapeIds, isSuitable = () => true) {
  const ownProducts = shapeIds.map(shapeId =>
    findNearestProduct(
      catalogue.ownByShapeId[shapeId].filter(isSuitable),
      getShapeById(shapeId),
    ),
  );
  return ownProducts.find(Boolean) ?? catalogue.genericByShapeId[shapeIds[0]];
}

function listOptions(ownProducts, genericProducts, baseCost) {
  const hasOwnEquivalent = generic =>
    ownProducts.some(
      own => own.widthMm <= generic.widthMm && own.depthMm <= generic.depthMm,
    );
  const genericCost = ownProducts.length > 0 ? GENERIC_COST : 0;
  return [
    ...ownProducts.slice(0, MAX_OWN_OPTION_COUNT).map((product, rank) => ({
      product,
      cost: baseCost + rank * OPTION_RANK_COST,
    })),
    ...genericProducts
      .filter(generic => !hasOwnEquivalent(generic))
      .map((product, rank) => ({
        product,
        cost: baseCost + genericCost + rank * OPTION_RANK_COST,
      })),
  ];
}

/** Lists the products that the search tries for a fixture, as `{product, cost, isCompact}`. */
export function listProductOptions(catalogue, fixtureId) {
  const {standardShapeIds, compactShapeIds} = FIXTURES[fixtureId];
  const {ownByShapeId, genericByShapeId} = catalogue;
  const isReduced = product =>
    getFootprintArea(product) <
    COMPACT_AREA_RATIO * getFootprintArea(getShape(product));
  const listGenerics = shapeIds =>
    shapeIds.map(shapeId => genericByShapeId[shapeId]);

  const standardProducts = standardShapeIds.map(shapeId =>
    findNearestProduct(
      ownByShapeId[shapeId].filter(product => !isReduced(product)),
      getShapeById(shapeId),
    ),
  );
  const compactProduct = findNearestProduct(
    [
      ...compactShapeIds.flatMap(shapeId => ownByShapeId[shapeId]),
      ...standardShapeIds.flatMap(shapeId =>
        ownByShapeId[shapeId].filter(isReduced),
      ),
    ],
    getShapeById(compactShapeIds[0]),
  );
  return [
    ...listOptions(
      standardProducts.filter(Boolean),
      listGenerics(standardShapeIds),
      0,
    ).map(option => ({...option, isCompact: false})),
    ...listOptions(
      [compactProduct].filter(Boolean),
      listGenerics(compactShapeIds),
      COMPACT_COST,
    ).map(option => ({...option, isCompact: true})),
  ];
}
