import {Image} from 'react-native-svg';
import {getTileAppearance} from 'domain/tiling/appearance';
import {getPatternBounds} from 'domain/tiling/lattice';
import {getTileSize} from 'domain/tiling/tileProduct';

const MAX_IMAGE_COUNT = 80;

/**
 * The user's photo on each of `tiles`, in pattern coordinates. When the tiles
 * are too many, one copy covers `bounds` to lend them its colour.
 */
export function RegionPhoto({
  region: {product, pattern},
  tiles,
  bounds,
  uri,
  ySign,
}) {
  const imageProps = {href: {uri}, preserveAspectRatio: 'none'};
  if (tiles.length === 0 || tiles.length > MAX_IMAGE_COUNT) {
    const {minX, minY, maxX, maxY} = getPatternBounds(pattern, bounds);
    return (
      <Image
        {...imageProps}
        x={minX}
        y={minY}
        width={maxX - minX}
        height={maxY - minY}
      />
    );
  }
  const {tileWidthMm: width, tileHeightMm: height} = getTileSize(product);
  const {isPhotoRotated} = getTileAppearance(product);
  return tiles.map(({x, y, isRotated}, index) => (
    <Image
      key={index}
      {...imageProps}
      transform={`translate(${x} ${y}) rotate(${isRotated === isPhotoRotated ? 0 : -90}) scale(1 ${ySign})`}
      x={-width / 2}
      y={-height / 2}
      width={width}
      height={height}
    />
  ));
}
