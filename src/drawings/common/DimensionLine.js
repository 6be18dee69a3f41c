import {G, Path} from 'react-native-svg';
import {
  getDirection,
  getDistance,
  getMidpoint,
  getPerpendicular,
  movePoint,
} from 'domain/geometry/vector';
import {DrawingLabel} from './DrawingLabel';
import {getLabelAngle, getLabelWidth, layOutDimensions} from './labelLayout';
import {VARIANT_COLORS} from './variants';
import {formatPolylinePath} from './viewport';

const TICK_HALF_LENGTH_PX = 5;

function formatDimensionPath(start, end, gapPx) {
  const direction = getDirection(start, end);
  const normal = getPerpendicular(direction);
  const midpoint = getMidpoint(start, end);
  const ticks = [start, end].map(point => [
    movePoint(point, normal, -TICK_HALF_LENGTH_PX),
    movePoint(point, normal, TICK_HALF_LENGTH_PX),
  ]);
  return [
    ...ticks,
    [start, movePoint(midpoint, direction, -gapPx / 2)],
    [movePoint(midpoint, direction, gapPx / 2), end],
  ]
    .map(formatPolylinePath)
    .join('');
}

/**
 * A dimension between two px points. labelCentre comes from layOutDimensions
 * where several labels could collide; it defaults to the line's own best position.
 */
export function DimensionLine({
  start,
  end,
  label,
  variant = 'default',
  labelCentre = layOutDimensions([{start, end, label}])[0].labelCentre,
}) {
  const isLabelInline =
    labelCentre !== null &&
    getDistance(labelCentre, getMidpoint(start, end)) < 1;
  const gapPx =
    isLabelInline && variant === 'default' ? getLabelWidth(label) : 0;
  return (
    <G>
      <Path
        d={formatDimensionPath(start, end, gapPx)}
        stroke={VARIANT_COLORS[variant]}
        strokeWidth={variant === 'default' ? 1 : 1.5}
        fill="none"
      />
      {labelCentre && (
        <DrawingLabel
          x={labelCentre.x}
          y={labelCentre.y}
          text={label}
          variant={variant}
          angleDeg={variant === 'default' ? getLabelAngle(start, end) : 0}
        />
      )}
    </G>
  );
}

/** Draws dimensions {start, end, label, variant?} whose labels never overlap. */
export function DimensionLines({dimensions}) {
  return layOutDimensions(dimensions).map((dimension, index) => (
    <DimensionLine key={index} {...dimension} />
  ));
}
