import Svg, {Rect} from 'react-native-svg';
import {DimensionLine} from 'drawings/common/DimensionLine';
import {colors} from 'theme';
import {OpeningElevation} from './OpeningElevation';
import {
  fitElevationViewport,
  toElevationPoint,
  toScreenRectangle,
} from './elevationViewport';

const PADDING_PX = 14;

function getMeasuredSpan(kind, opening, ceilingHeightMm) {
  if (kind === 'ceilingHeight') {
    return [0, ceilingHeightMm];
  }
  return kind === 'sill'
    ? [0, opening.sillMm]
    : [opening.sillMm, opening.sillMm + opening.heightMm];
}

/** Shows, on a wall seen straight on, what a 'ceilingHeight', 'height' or 'sill' field measures. */
export function HeightSketch({
  kind,
  wallLengthMm,
  ceilingHeightMm,
  opening,
  width,
  height,
}) {
  const viewport = fitElevationViewport(
    wallLengthMm,
    ceilingHeightMm,
    {width, height},
    PADDING_PX,
  );
  const [fromMm, toMm] = getMeasuredSpan(kind, opening, ceilingHeightMm);
  const offsetMm = opening
    ? opening.offsetMm + opening.widthMm / 2
    : wallLengthMm / 2;
  return (
    <Svg width={width} height={height}>
      <Rect
        {...toScreenRectangle(viewport, {
          minX: 0,
          minY: 0,
          maxX: wallLengthMm,
          maxY: ceilingHeightMm,
        })}
        fill={colors.background}
        stroke={colors.wall}
        strokeWidth={3}
      />
      {opening && <OpeningElevation opening={opening} viewport={viewport} />}
      <DimensionLine
        start={toElevationPoint(viewport, offsetMm, fromMm)}
        end={toElevationPoint(viewport, offsetMm, toMm)}
        label={toMm - fromMm}
        variant="selected"
      />
    </Svg>
  );
}
