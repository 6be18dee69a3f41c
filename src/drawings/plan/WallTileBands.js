import {Path} from 'react-native-svg';
import {getWallPoint} from 'domain/room/outline';
import {subtractSpans} from 'domain/placement/spans';
import {getTileAppearance} from 'domain/tiling/appearance';
import {getSurfaceAreas} from 'domain/tiling/tileAreas';
import {formatPolylinePath} from 'drawings/common/viewport';

const BAND_WIDTH_MM = 30;

function formatBandPath(wall, area, openings) {
  const areaSpan = {
    min: area.fromOffsetMm ?? 0,
    max: Math.min(area.toOffsetMm ?? wall.lengthMm, wall.lengthMm),
  };
  const openingSpans = openings
    .filter(opening => opening.wallId === wall.id)
    .map(({offsetMm, widthMm}) => ({min: offsetMm, max: offsetMm + widthMm}));
  return subtractSpans([areaSpan], openingSpans, 1)
    .map(({min, max}) =>
      formatPolylinePath(
        [min, max].map(offsetMm =>
          getWallPoint(wall, offsetMm, -BAND_WIDTH_MM / 2),
        ),
      ),
    )
    .join('');
}

/** Lines each tiled stretch of wall with its tile's colour, in mm. */
export function WallTileBands({design}) {
  return design.outline.walls.flatMap(wall =>
    getSurfaceAreas(design, wall.id).map(area => (
      <Path
        key={area.id}
        testID="wall-tile-band"
        d={formatBandPath(wall, area, design.openings)}
        stroke={getTileAppearance(design.productsById[area.productId]).colour}
        strokeWidth={BAND_WIDTH_MM}
        fill="none"
      />
    )),
  );
}
