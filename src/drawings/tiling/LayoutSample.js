import {memo} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {listTiles} from 'domain/tiling/lattice';
import {getPatternShape} from 'domain/tiling/settingOut';
import {colors} from 'theme';
import {formatCellsPath, getPatternTransform} from './tilePaths';

const SAMPLE_BOUNDS = {minX: 0, minY: 0, maxX: 72, maxY: 40};
const SAMPLE_TILE = {tileWidthMm: 24, tileHeightMm: 10};

/** A picture of a layout, for choosing one. */
export const LayoutSample = memo(function LayoutSampleSvg({layout}) {
  const shape = getPatternShape(
    {layout, orientation: 'horizontal', bondOffset: 'half', jointMm: 0},
    SAMPLE_TILE,
  );
  const pattern = {...shape, origin: {x: 0, y: 0}};
  const {maxX: width, maxY: height} = SAMPLE_BOUNDS;
  return (
    <Svg width={width} height={height}>
      <Rect width={width} height={height} fill={colors.backgroundStrong} />
      <Path
        transform={getPatternTransform(pattern)}
        d={formatCellsPath(listTiles(pattern, SAMPLE_BOUNDS), 0)}
        fill="none"
        stroke={colors.outlineLight}
      />
      <Rect
        width={width}
        height={height}
        rx={4}
        fill="none"
        stroke={colors.surface}
        strokeWidth={3}
      />
    </Svg>
  );
});
