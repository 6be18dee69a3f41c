import {memo} from 'react';
import {G, Path} from 'react-native-svg';
import {getBrightness, getTileAppearance} from 'domain/tiling/appearance';
import {isEmptyBounds} from 'domain/tiling/tileAreas';
import {colors} from 'theme';
import {PolygonClip} from './PolygonClip';
import {RegionPhoto} from './RegionPhoto';
import {RegionTexture} from './RegionTexture';
import {
  formatCellsPath,
  formatPolygonsPath,
  getPatternTransform,
  getToneIndex,
  intersectBounds,
  listDrawableTiles,
} from './tilePaths';

/** Below this difference in brightness from the tile, grout is drawn with a shadow line. */
const MIN_GROUT_CONTRAST = 0.14;
const MIN_TONE_VARIATION = 0.03;

function TileTones({tiles, jointMm, toneVariation}) {
  return [colors.surface, colors.black].map((fill, index) => (
    <Path
      key={fill}
      d={formatCellsPath(
        tiles.filter(tile => getToneIndex(tile) === index + 1),
        jointMm,
      )}
      fill={fill}
      fillOpacity={toneVariation * (index === 0 ? 0.3 : 0.55)}
    />
  ));
}

function TileJoints({tiles, region, tileColour, scale}) {
  const {jointMm, widthMm} = region.pattern;
  const minimumWidthMm = Math.min(1.3 / scale, widthMm * 0.06);
  const isFaint =
    Math.abs(getBrightness(region.groutColour) - getBrightness(tileColour)) <
    MIN_GROUT_CONTRAST;
  const line = {
    d: formatCellsPath(tiles, jointMm),
    fill: 'none',
    strokeWidth: Math.max(jointMm, minimumWidthMm),
  };
  return (
    <>
      <Path {...line} stroke={region.groutColour} />
      {isFaint && (
        <Path {...line} stroke={colors.outline} strokeOpacity={0.26} />
      )}
    </>
  );
}

/**
 * A region's tiles in face coordinates, in a bounded number of SVG nodes.
 * Only the tiles within `visibleBounds` are listed. `photoUri` is the file of the
 * product's photo, and `ySign` is -1 when y runs up the screen.
 */
export const RegionFill = memo(function RegionFillContent({
  region,
  scale,
  hasTexture = true,
  visibleBounds = region.bounds,
  photoUri,
  ySign = 1,
}) {
  const bounds = intersectBounds(region.bounds, visibleBounds);
  if (isEmptyBounds(bounds)) {
    return null;
  }
  const {pattern} = region;
  const {colour, textureId, toneVariation, sheen} = getTileAppearance(
    region.product,
  );
  const pathData = formatPolygonsPath(region.polygons);
  const tiles = listDrawableTiles(pattern, bounds, scale);
  // A glaze is nearly flat, and a grain would cross half of a herringbone's tiles.
  const isTextureShown =
    hasTexture &&
    textureId !== null &&
    sheen !== 'gloss' &&
    pattern.layout !== 'herringbone';
  return (
    <>
      <Path d={pathData} fill={colour} fillRule="evenodd" />
      <PolygonClip pathData={pathData}>
        <G transform={getPatternTransform(pattern)}>
          {photoUri && (
            <RegionPhoto
              region={region}
              tiles={tiles}
              bounds={bounds}
              uri={photoUri}
              ySign={ySign}
            />
          )}
          {isTextureShown && (
            <RegionTexture
              textureId={textureId}
              pattern={pattern}
              bounds={bounds}
            />
          )}
          {tiles.length > 0 && toneVariation >= MIN_TONE_VARIATION && (
            <TileTones
              tiles={tiles}
              jointMm={pattern.jointMm}
              toneVariation={toneVariation}
            />
          )}
          {tiles.length > 0 && (
            <TileJoints
              tiles={tiles}
              region={region}
              tileColour={colour}
              scale={scale}
            />
          )}
        </G>
      </PolygonClip>
    </>
  );
});
