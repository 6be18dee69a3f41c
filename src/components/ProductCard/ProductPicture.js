import {Image, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {TEXTURES} from 'assets/textures';
import {getThumbnail} from 'assets/thumbnails';
import {getShape} from 'domain/catalogue/shapes';
import {getTextureImageId} from 'domain/imageFiles';
import {
  getBrightness,
  getTileAppearance,
  GROUT_COLOURS,
} from 'domain/tiling/appearance';
import {getTileSize, isSheetProduct} from 'domain/tiling/tileProduct';
import {useImageUri} from 'hooks/useImageUri';
import {styles} from './styles';

const MIN_SAMPLE_SIZE_MM = 600;
const SAMPLE_TILE_LENGTHS = 1.5;
const MAX_JOINT_COUNT = 60;
const PALE_TILE_BRIGHTNESS = 0.84;

/** A sample of a tiled wall, with a joint through its centre. */
function TileJoints({product, tileColour}) {
  const {tileWidthMm, tileHeightMm} = getTileSize(product);
  const sizeMm = Math.max(
    MIN_SAMPLE_SIZE_MM,
    tileWidthMm * SAMPLE_TILE_LENGTHS,
  );
  const listOffsets = pitchMm => {
    const count = Math.min(
      Math.floor(sizeMm / 2 / pitchMm),
      MAX_JOINT_COUNT / 2,
    );
    return Array.from(
      {length: 2 * count + 1},
      (_, index) => sizeMm / 2 + (index - count) * pitchMm,
    );
  };
  const jointColour =
    getBrightness(tileColour) > PALE_TILE_BRIGHTNESS
      ? GROUT_COLOURS.grey
      : GROUT_COLOURS.white;
  const path = [
    ...listOffsets(tileWidthMm).map(x => `M${x} 0v${sizeMm}`),
    ...listOffsets(tileHeightMm).map(y => `M0 ${y}h${sizeMm}`),
  ].join('');

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${sizeMm} ${sizeMm}`}
      preserveAspectRatio="xMidYMid slice"
      style={styles.pictureLayer}>
      <Path d={path} stroke={jointColour} strokeWidth={sizeMm / 130} />
    </Svg>
  );
}

function TileSample({product}) {
  const {colour, textureId} = getTileAppearance(product);
  return (
    <View style={[styles.pictureLayer, {backgroundColor: colour}]}>
      {textureId && (
        <Image
          source={TEXTURES[textureId].source}
          resizeMethod="resize"
          style={styles.pictureLayer}
        />
      )}
      {!isSheetProduct(product) && (
        <TileJoints product={product} tileColour={colour} />
      )}
    </View>
  );
}

function ShapeThumbnail({product}) {
  return (
    <>
      <Image
        source={getThumbnail(getShape(product).id)}
        resizeMode="contain"
        style={styles.pictureLayer}
      />
      {product.colour && (
        <View style={[styles.colourDot, {backgroundColor: product.colour}]} />
      )}
    </>
  );
}

/** Flat grey until the file is on the device. */
function Photo({uri}) {
  return (
    <View style={[styles.pictureLayer, styles.missingPhoto]}>
      {Boolean(uri) && (
        <Image
          source={{uri}}
          resizeMethod="resize"
          style={styles.pictureLayer}
        />
      )}
    </View>
  );
}

function StoredPhoto({product}) {
  return <Photo uri={useImageUri(getTextureImageId(product))} />;
}

function PictureContent({product, photoUri}) {
  if (photoUri) {
    return <Photo uri={photoUri} />;
  }
  if (product.textureUrl) {
    return <StoredPhoto product={product} />;
  }
  return product.category === 'tile' ? (
    <TileSample product={product} />
  ) : (
    <ShapeThumbnail product={product} />
  );
}

/**
 * The product's photo, its tile sample, or the thumbnail of its shape. `style`
 * sets the size. `photoUri` previews a photo that is not stored yet.
 */
export function ProductPicture({product, photoUri, style}) {
  return (
    <View aria-hidden style={[styles.picture, style]}>
      <PictureContent product={product} photoUri={photoUri} />
    </View>
  );
}
