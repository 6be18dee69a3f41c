import {FIXTURE_SHAPES} from './fixtureShapes';
import {TILE_SHAPES} from './tileShapes';

/** Product categories, in display order. */
export const CATEGORIES = [
  'bath',
  'showerTray',
  'enclosure',
  'basin',
  'wc',
  'vanity',
  'furniture',
  'tile',
  'mirror',
  'radiator',
  'tap',
  'showerFitting',
  'accessory',
];

export const SHAPES = [...FIXTURE_SHAPES, ...TILE_SHAPES];

export const QUADRANT_SHAPE_IDS = ['trayQuadrant', 'enclosureQuadrant'];

/** The shape of a placement without a product, such as boxed-in pipes. */
export const OBSTACLE_SHAPE = {
  id: 'obstacle',
  category: 'obstacle',
  widthMm: 220,
  depthMm: 220,
  heightMm: 1200,
  finishGroup: null,
  mountingHeightMm: 0,
  parentCategories: [],
  hasBasin: false,
  isFreestanding: false,
};

const SHAPES_BY_ID = new Map(SHAPES.map(shape => [shape.id, shape]));

export function getShapeById(shapeId) {
  return SHAPES_BY_ID.get(shapeId) ?? null;
}

export function getCategoryShapes(category) {
  return SHAPES.filter(shape => shape.category === category);
}

/**
 * Returns the product's shape, or its category's default shape when `shapeId`
 * is unknown or belongs to another category.
 */
export function getShape(product) {
  const shape = getShapeById(product.shapeId);
  return shape?.category === product.category
    ? shape
    : getCategoryShapes(product.category)[0];
}
