const TEXTURE_URL_PREFIX = '/images/';

/** The file of a render image or texture, relative to the documents directory. */
export function getImagePath(imageId) {
  return `images/${imageId}.jpg`;
}

export function getTextureUrl(imageId) {
  return TEXTURE_URL_PREFIX + imageId;
}

/** Returns null for a product without a photo. */
export function getTextureImageId(product) {
  return product.textureUrl?.slice(TEXTURE_URL_PREFIX.length) ?? null;
}
