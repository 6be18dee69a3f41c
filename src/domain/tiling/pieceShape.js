import {getBounds} from 'domain/geometry/polygon';
import {rotateVector} from 'domain/geometry/vector';
import {mapPolygon} from './clipping';
import {getTilePolygon} from './lattice';
import {getLocalPolygon} from './pieces';

const SQUARE_TOLERANCE_MM = 0.5;

function getCutKind({contour, holes}) {
  const isSquare = contour.every((start, index) => {
    const end = contour[(index + 1) % contour.length];
    return (
      Math.min(Math.abs(end.x - start.x), Math.abs(end.y - start.y)) <
      SQUARE_TOLERANCE_MM
    );
  });
  if (!isSquare) {
    return 'angled';
  }
  return contour.length > 4 || holes.length > 0 ? 'notched' : 'straight';
}

/**
 * Describes a cut piece for cutting: its polygon and its tile's, centred on the
 * tile and upright if the layout is; its overall size; and its `kind` of cut.
 */
export function describePiece(piece, pattern) {
  const angleDeg = pattern.layout === 'herringbone' ? 0 : pattern.angleDeg;
  const rotatePolygon = localPolygon =>
    mapPolygon(localPolygon, point => rotateVector(point, angleDeg));
  const polygon = rotatePolygon(getLocalPolygon(piece));
  const {minX, minY, maxX, maxY} = getBounds(polygon.contour);
  return {
    polygon,
    tilePolygon: rotatePolygon(
      getLocalPolygon({tile: piece.tile, polygon: getTilePolygon(piece.tile)}),
    ),
    widthMm: Math.round(maxX - minX),
    heightMm: Math.round(maxY - minY),
    kind: getCutKind(polygon),
  };
}
