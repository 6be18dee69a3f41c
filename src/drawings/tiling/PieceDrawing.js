import Svg, {Path} from 'react-native-svg';
import {getBounds} from 'domain/geometry/polygon';
import {
  getDirection,
  getDistance,
  getPerpendicular,
  movePoint,
} from 'domain/geometry/vector';
import {getRings, mapPolygon} from 'domain/tiling/clipping';
import {colors} from 'theme';
import {DimensionLines} from '../common/DimensionLine';
import {fitViewport, toScreenPoint} from '../common/viewport';
import {formatPolygonsPath} from './tilePaths';

const PADDING_PX = 32;
const DIMENSION_GAP_PX = 13;

/** A cut piece from describePiece within its dashed tile, with the length of every side. */
export function PieceDrawing({description, ySign, width, height}) {
  const viewport = fitViewport(
    getBounds(description.tilePolygon.contour),
    {width, height},
    PADDING_PX,
  );
  const toScreen = polygon =>
    mapPolygon(polygon, ({x, y}) => toScreenPoint(viewport, {x, y: y * ySign}));
  const piece = toScreen(description.polygon);
  const dimensions = getRings([piece])
    .flatMap(ring =>
      ring.map((point, index) => [point, ring[(index + 1) % ring.length]]),
    )
    // Flipping y reverses the winding; restoring it puts every dimension outside the piece.
    .map(ends => (ySign < 0 ? ends.reverse() : ends))
    .map(([from, to]) => {
      const inward = getPerpendicular(getDirection(from, to));
      const [start, end] = [from, to].map(point =>
        movePoint(point, inward, -DIMENSION_GAP_PX),
      );
      return {
        start,
        end,
        label: Math.round(getDistance(from, to) / viewport.scale),
      };
    })
    .filter(({label}) => label > 0);
  return (
    <Svg width={width} height={height}>
      <Path
        d={formatPolygonsPath([toScreen(description.tilePolygon)])}
        fill="none"
        stroke={colors.border}
        strokeDasharray="4 3"
      />
      <Path
        d={formatPolygonsPath([piece])}
        fill={colors.selectionSurface}
        fillRule="evenodd"
        stroke={colors.selection}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <DimensionLines dimensions={dimensions} />
    </Svg>
  );
}
