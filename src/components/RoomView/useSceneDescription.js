import {useMemo} from 'react';
import {getTextureImageId} from 'domain/imageFiles';
import {useImageUris} from 'hooks/useImageUri';
import {buildSceneDescription} from 'scene/description/buildSceneDescription';

function findPhotoProducts({placements, tileAreas, productsById}) {
  return [...placements, ...tileAreas]
    .map(({productId}) => productsById[productId])
    .filter(product => product?.textureUrl);
}

/** Returns the design's scene description, rebuilt when a texture photo arrives on the device. */
export function useSceneDescription(design, {lighting, hasProps}) {
  const photoProducts = useMemo(() => findPhotoProducts(design), [design]);
  const imageUris = useImageUris(photoProducts.map(getTextureImageId));
  return useMemo(() => {
    const textureUris = Object.fromEntries(
      photoProducts.map(product => [
        product.id,
        imageUris[getTextureImageId(product)],
      ]),
    );
    return buildSceneDescription(design, {lighting, hasProps, textureUris});
  }, [design, lighting, hasProps, photoProducts, imageUris]);
}
