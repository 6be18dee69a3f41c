import {memo} from 'react';
import {G, Path} from 'react-native-svg';
import {doBoundsOverlap} from 'domain/geometry/polygon';
import {getPatternBounds} from 'domain/tiling/lattice';
import {getRegionPieces} from 'domain/tiling/pieces';
import {colors} from 'theme';
import {formatHatch} from '../symbols/paths';
import {PolygonClip} from './PolygonClip';
import {
  formatPolygonsPath,
  getPatternTransform,
  intersectBounds,
  isTileVisible,
} from './tilePaths';

const HATCH_SPACING_PX = {min: 6, max: 13};

export const CUT_FILL_OPACITY = 0.42;
export const CUT_HATCH_OPACITY = 0.45;

function getTileBounds({x, y, halfX, halfY}) {
  return {minX: x - halfX, minY: y - halfY, maxX: x + halfX, maxY: y + halfY};
}

/** Lightens and hatches a region's cut pieces within visibleBounds, in face coordinates. */
export const CutMarks = memo(function CutMarksGroup({
  region,
  scale,
  ySign,
  visibleBounds,
}) {
  const {pattern} = region;
  if (
    !isTileVisible(pattern, scale) ||
    !doBoundsOverlap(region.bounds, visibleBounds)
  ) {
    return null;
  }
  const bounds = getPatternBounds(
    pattern,
    intersectBounds(region.bounds, visibleBounds),
  );
  const pieces = getRegionPieces(region).cutPieces.filter(piece =>
    doBoundsOverlap(getTileBounds(piece.tile), bounds),
  );
  if (pieces.length === 0) {
    return null;
  }
  const pathData = formatPolygonsPath(pieces.map(piece => piece.polygon));
  // The hatch leans the same way on a wall, whose y axis is flipped.
  const hatchBounds =
    ySign > 0 ? bounds : {...bounds, minY: -bounds.maxY, maxY: -bounds.minY};
  const spacingPx =
    pattern.widthMm * scale > 3 * HATCH_SPACING_PX.max
      ? HATCH_SPACING_PX.max
      : HATCH_SPACING_PX.min;
  return (
    <G transform={getPatternTransform(pattern)}>
      <Path
        d={pathData}
        fill={colors.surface}
        fillOpacity={CUT_FILL_OPACITY}
        fillRule="evenodd"
      />
      <PolygonClip pathData={pathData}>
        <Path
          transform={`scale(1 ${ySign})`}
          d={formatHatch(hatchBounds, spacingPx / scale)}
          stroke={colors.outline}
          strokeOpacity={CUT_HATCH_OPACITY}
          strokeWidth={0.7 / scale}
        />
      </PolygonClip>
    </G>
  );
});
