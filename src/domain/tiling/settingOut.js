/** A tile area's pattern and its origin. axisOrigin.js defines axes and edges. */
import {doBoundsOverlap} from 'domain/geometry/polygon';
import {rotateVector, subtractVectors} from 'domain/geometry/vector';
import {findAxisOrigin, getCentre} from './axisOrigin';
import {getTileSize} from './tileProduct';

const ROW_SHIFTS = {half: 1 / 2, third: 1 / 3};

/** Returns an area's pattern without its origin. */
export function getPatternShape(area, product) {
  const {tileWidthMm, tileHeightMm} = getTileSize(product);
  const isVertical = area.orientation === 'vertical';
  const gridAngleDeg = isVertical ? 90 : 0;
  const herringboneAngleDeg = isVertical ? -45 : 45;
  return {
    layout: area.layout,
    angleDeg:
      area.layout === 'herringbone' ? herringboneAngleDeg : gridAngleDeg,
    lengthMm: Math.max(tileWidthMm, tileHeightMm),
    widthMm: Math.min(tileWidthMm, tileHeightMm),
    jointMm: area.jointMm,
    rowShift: area.layout === 'brickBond' ? ROW_SHIFTS[area.bondOffset] : 0,
  };
}

/** Returns the {x, y} axes of a straight or brick bond pattern. */
export function getGridAxes({angleDeg, lengthMm, widthMm, jointMm, rowShift}) {
  const longAxis = {sizeMm: lengthMm, jointMm, rowShift};
  const shortAxis = {sizeMm: widthMm, jointMm, rowShift: 0};
  return angleDeg === 0
    ? {x: longAxis, y: shortAxis}
    : {x: shortAxis, y: longAxis};
}

/** Wall areas with the same key share their course heights around the room. */
export function getCourseKey(shape) {
  return JSON.stringify(
    shape.layout === 'herringbone' ? shape : getGridAxes(shape).y,
  );
}

/** Areas of one wall with the same key share their vertical joints. */
export function getColumnKey(shape) {
  return JSON.stringify(
    shape.layout === 'herringbone' ? shape : getGridAxes(shape).x,
  );
}

/** Returns the index of the pattern's row that lies crossMm from its origin. */
export function getRowIndex({angleDeg, widthMm, jointMm}, crossMm) {
  // Turning the pattern by 90° numbers its rows from right to left.
  return Math.floor(
    (angleDeg === 0 ? crossMm : -crossMm) / (widthMm + jointMm),
  );
}

/** Returns the pattern point on which a herringbone's line of points runs. */
function getHerringboneSpinePoint({lengthMm, widthMm, jointMm}) {
  const offsetMm = (lengthMm + jointMm - (widthMm + jointMm) / 2) / 2;
  return {x: offsetMm, y: -offsetMm};
}

/**
 * Returns a pattern's origin, centred between edges {x, y}. With
 * ceilingHeightMm the y edges are heights on walls, and are set out as courses.
 */
export function findPatternOrigin(shape, edges, ceilingHeightMm = null) {
  const isWall = ceilingHeightMm !== null;
  if (shape.layout === 'herringbone') {
    const anchor = {
      x: getCentre(edges.x),
      y: isWall && shape.angleDeg > 0 ? 0 : getCentre(edges.y),
    };
    return subtractVectors(
      anchor,
      rotateVector(getHerringboneSpinePoint(shape), shape.angleDeg),
    );
  }
  const axes = getGridAxes(shape);
  const findOrigin = (name, axisEdges) =>
    findAxisOrigin(
      axes[name],
      axisEdges,
      name === 'y' ? ceilingHeightMm : null,
    );
  const [rowName, tileName] = shape.angleDeg === 0 ? ['y', 'x'] : ['x', 'y'];
  const rowOriginMm = findOrigin(rowName, edges[rowName]);
  const tileEdges = edges[tileName].map(edge =>
    edge.crossMm === undefined
      ? edge
      : {...edge, rowIndex: getRowIndex(shape, edge.crossMm - rowOriginMm)},
  );
  return {
    [rowName]: rowOriginMm,
    [tileName]: findOrigin(tileName, tileEdges),
  };
}

export function getBoundsEdges({minX, minY, maxX, maxY}) {
  const getEdges = (minimum, maximum) => [
    {positionMm: minimum, inward: 1},
    {positionMm: maximum, inward: -1},
  ];
  return {x: getEdges(minX, maxX), y: getEdges(minY, maxY)};
}

/**
 * Returns the edges {x, y} of `innerBounds` that lie inside `bounds`. Tiles meet
 * them from outside, and also from inside when `isTiled`.
 */
export function getInnerEdges(bounds, innerBounds, isTiled) {
  if (!doBoundsOverlap(bounds, innerBounds)) {
    return {x: [], y: []};
  }
  const {x, y} = getBoundsEdges(innerBounds);
  const selectEdges = (edges, minimum, maximum) =>
    edges
      .filter(({positionMm}) => positionMm > minimum && positionMm < maximum)
      .flatMap(({positionMm, inward}) =>
        (isTiled ? [inward, -inward] : [-inward]).map(side => ({
          positionMm,
          inward: side,
          isInner: true,
        })),
      );
  return {
    x: selectEdges(x, bounds.minX, bounds.maxX),
    y: selectEdges(y, bounds.minY, bounds.maxY),
  };
}

export function mergeEdges(edgeSets) {
  return {x: edgeSets.flatMap(({x}) => x), y: edgeSets.flatMap(({y}) => y)};
}
