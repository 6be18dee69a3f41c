/**
 * Boolean operations on polygons with holes: {contour, holes}. A contour has a
 * positive signed area and a hole a negative one.
 */
import {ClipType, Clipper64, FillRule, PolyTree64} from 'clipper2-ts';
import {getSignedArea} from 'domain/geometry/polygon';

// Clipper works on integers.
const UNITS_PER_MM = 100;

export function createPolygon(points) {
  return {
    contour: getSignedArea(points) < 0 ? [...points].reverse() : points,
    holes: [],
  };
}

export function createBoundsPolygon({minX, minY, maxX, maxY}) {
  const contour = [
    {x: minX, y: minY},
    {x: maxX, y: minY},
    {x: maxX, y: maxY},
    {x: minX, y: maxY},
  ];
  return {contour, holes: []};
}

/** Returns every contour and hole of the polygons. */
export function getRings(polygons) {
  return polygons.flatMap(({contour, holes}) => [contour, ...holes]);
}

export function mapPolygon({contour, holes}, mapPoint) {
  return {
    contour: contour.map(mapPoint),
    holes: holes.map(hole => hole.map(mapPoint)),
  };
}

export function calculatePolygonsArea(polygons) {
  return getRings(polygons).reduce((sum, ring) => sum + getSignedArea(ring), 0);
}

function toPaths(polygons) {
  return getRings(polygons).map(ring =>
    ring.map(({x, y}) => ({
      x: Math.round(x * UNITS_PER_MM),
      y: Math.round(y * UNITS_PER_MM),
    })),
  );
}

function toRing(node) {
  return node.poly.map(({x, y}) => ({
    x: x / UNITS_PER_MM,
    y: y / UNITS_PER_MM,
  }));
}

function getChildNodes(node) {
  return Array.from({length: node.count}, (_, index) => node.child(index));
}

function collectPolygons(parentNode) {
  return getChildNodes(parentNode).flatMap(contourNode => {
    const holeNodes = getChildNodes(contourNode);
    return [
      {contour: toRing(contourNode), holes: holeNodes.map(toRing)},
      ...holeNodes.flatMap(collectPolygons),
    ];
  });
}

function clipPolygons(clipType, subjects, clips) {
  const clipper = new Clipper64();
  clipper.preserveCollinear = false;
  clipper.addSubject(toPaths(subjects));
  clipper.addClip(toPaths(clips));
  const tree = new PolyTree64();
  clipper.execute(clipType, FillRule.NonZero, tree);
  return collectPolygons(tree);
}

export function intersectPolygons(subjects, clips) {
  return clipPolygons(ClipType.Intersection, subjects, clips);
}

export function subtractPolygons(subjects, clips) {
  return clips.length === 0
    ? subjects
    : clipPolygons(ClipType.Difference, subjects, clips);
}

export function unitePolygons(subjects, clips) {
  return clipPolygons(ClipType.Union, subjects, clips);
}
