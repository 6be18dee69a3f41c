const THUMBNAILS = {};

/** Returns the image source for `shapeId`, or null for a shape without a model, such as a tile. */
export function getThumbnail(shapeId) {
  return THUMBNAILS[shapeId] ?? null;
}
