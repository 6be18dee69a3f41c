import Svg, {Line, Polygon} from 'react-native-svg';
import {getBounds} from 'domain/geometry/polygon';
import {ROOM_LAYOUTS, deriveWallLengths} from 'domain/room/layouts';
import {traceWalls} from 'domain/room/outline';
import {
  fitViewport,
  formatPoints,
  toScreenPoints,
} from 'drawings/common/viewport';
import {colors} from 'theme';

const STROKE_WIDTH_PX = 6;

// These two layouts have no shape of their own, so their pictures are exaggerated examples.
const EXAMPLE_VERTICES = {
  outOfSquare: [
    {x: 0, y: 0},
    {x: 2400, y: 0},
    {x: 2620, y: 1950},
    {x: 120, y: 1740},
  ],
  custom: [
    {x: 0, y: 0},
    {x: 1900, y: 0},
    {x: 2700, y: 800},
    {x: 2700, y: 2100},
    {x: 800, y: 2100},
    {x: 800, y: 1500},
    {x: 0, y: 1500},
  ],
};

function getSampleVertices(layoutId) {
  const layout = ROOM_LAYOUTS[layoutId];
  const walls = deriveWallLengths(layout, layout.sampleLengthsMm).map(
    (lengthMm, index) => ({lengthMm, angleDeg: layout.angles[index]}),
  );
  return traceWalls(walls).slice(0, -1);
}

export function LayoutPicture({layoutId, width, height, isSelected}) {
  const vertices = EXAMPLE_VERTICES[layoutId] ?? getSampleVertices(layoutId);
  const points = toScreenPoints(
    fitViewport(getBounds(vertices), {width, height}, STROKE_WIDTH_PX),
    vertices,
  );
  const color = isSelected ? colors.selection : colors.wall;
  return (
    <Svg width={width} height={height}>
      <Polygon
        points={formatPoints(points)}
        fill={isSelected ? colors.selectionSurface : colors.background}
        stroke={color}
        strokeWidth={STROKE_WIDTH_PX}
      />
      {layoutId === 'outOfSquare' && (
        <Line
          x1={points[0].x}
          y1={points[0].y}
          x2={points[2].x}
          y2={points[2].y}
          stroke={color}
          strokeWidth={1.5}
          strokeDasharray="5 4"
        />
      )}
    </Svg>
  );
}
