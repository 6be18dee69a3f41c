import {Image} from 'react-native-svg';
import {TEXTURES} from 'assets/textures';
import {getPatternBounds} from 'domain/tiling/lattice';

const MAX_IMAGE_COUNT = 20;
// Adjoining images overlap by this much, which hides their antialiased edges.
const OVERLAP_MM = 4;

/**
 * Repeats a seamless texture at true scale, in pattern coordinates, over bounds.
 * A surface that would need many images keeps its flat colour.
 */
export function RegionTexture({textureId, pattern, bounds}) {
  const {source, sizeMm} = TEXTURES[textureId];
  const range = getPatternBounds(pattern, bounds);
  const [firstColumn, firstRow] = [range.minX, range.minY].map(value =>
    Math.floor(value / sizeMm),
  );
  const columnCount = Math.ceil(range.maxX / sizeMm) - firstColumn;
  const imageCount = columnCount * (Math.ceil(range.maxY / sizeMm) - firstRow);
  if (imageCount > MAX_IMAGE_COUNT) {
    return null;
  }
  return Array.from({length: imageCount}, (_, index) => (
    <Image
      key={`${textureId}:${index}`}
      href={source}
      x={(firstColumn + (index % columnCount)) * sizeMm}
      y={(firstRow + Math.floor(index / columnCount)) * sizeMm}
      width={sizeMm + OVERLAP_MM}
      height={sizeMm + OVERLAP_MM}
    />
  ));
}
