import {Matrix4, ShapeUtils, Vector2, Vector3} from 'three';
import {
  getDistance,
  getMidpoint,
  rotateVector,
  subtractVectors,
} from 'domain/geometry/vector';
import {isPointInPolygon} from 'domain/geometry/polygon';
import {createBox} from '../geometry/box';
import {
  METRES_PER_MM,
  createGeometry,
  createPatch,
  transformPatch,
} from '../geometry/patch';
import {createModel} from '../models/modelCache';

const SKIRTING_HEIGHT_MM = 110;
const SKIRTING_DEPTH_MM = 15;
const TILE_TRIM_MM = 9;

const modelsByFace = new WeakMap();

function toSceneVector({x, y, z}) {
  return new Vector3(x, z, y);
}

/** Returns the matrix from a face's (x, y, distance in front) to the scene's axes, in millimetres. */
function getFaceMatrix({origin, xAxis, yAxis, normal}) {
  return new Matrix4()
    .makeBasis(...[xAxis, yAxis, normal].map(toSceneVector))
    .setPosition(toSceneVector(origin));
}

function createPolygonPatch({contour, holes}, getUv) {
  const toVectors = ring => ring.map(({x, y}) => new Vector2(x, y));
  const rings = [contour, ...holes].map(toVectors);
  const triangles = ShapeUtils.triangulateShape(rings[0], rings.slice(1));
  const points = rings.flat();
  const patch = createPatch();
  for (const point of points) {
    const uv = getUv(point);
    patch.positions.push(point.x, point.y, 0);
    patch.normals.push(0, 0, 1);
    patch.uvs.push(uv.x, uv.y);
  }
  patch.indices = triangles.flatMap(triangle =>
    ShapeUtils.isClockWise(triangle.map(index => points[index]))
      ? triangle.reverse()
      : triangle,
  );
  return patch;
}

function getEdges(polygons) {
  return polygons
    .flatMap(({contour, holes}) => [contour, ...holes])
    .flatMap(ring =>
      ring.map((start, index) => [start, ring[(index + 1) % ring.length]]),
    );
}

function getEdgeRange(edge, axis, margin) {
  return [
    Math.min(edge[0][axis], edge[1][axis]) - margin,
    Math.max(edge[0][axis], edge[1][axis]) + margin,
  ];
}

function createSkirting(face) {
  return getEdges(face.barePolygons)
    .filter(
      ([start, end]) =>
        Math.max(start.y, end.y) < 1 &&
        getDistance(start, end) > SKIRTING_DEPTH_MM,
    )
    .map(edge =>
      createBox(
        getEdgeRange(edge, 'x', 0),
        [-6, SKIRTING_HEIGHT_MM],
        [-6, SKIRTING_DEPTH_MM],
        {radius: 5, maxEdge: 200},
      ),
    );
}

/** Edging strips where tiles meet paint. */
function createTileTrim(face) {
  const isBare = point =>
    face.barePolygons.some(
      ({contour, holes}) =>
        isPointInPolygon(point, contour) &&
        !holes.some(hole => isPointInPolygon(point, hole)),
    );
  const bordersPaint = ([start, end]) => {
    const {x, y} = getMidpoint(start, end);
    return isBare({x: x + 2, y: y + 2}) || isBare({x: x - 2, y: y - 2});
  };
  return getEdges(face.regions.flatMap(region => region.polygons))
    .filter(bordersPaint)
    .map(edge =>
      createBox(
        getEdgeRange(edge, 'x', TILE_TRIM_MM / 2),
        getEdgeRange(edge, 'y', TILE_TRIM_MM / 2),
        [-4, TILE_TRIM_MM],
        {radius: 4, maxEdge: 400},
      ),
    );
}

function buildFaceModel(face) {
  const matrix = getFaceMatrix(face.frame);
  const placePatches = patches =>
    patches.map(patch => transformPatch(patch, matrix));
  const createPolygons = (polygons, getUv) =>
    createGeometry(
      placePatches(polygons.map(polygon => createPolygonPatch(polygon, getUv))),
    );
  const getDirection = (vector, angleDeg) => {
    const {x, y} = rotateVector(vector, angleDeg);
    return new Vector3(x, y, 0).transformDirection(matrix).toArray();
  };
  const {minX, minY, maxX, maxY} = face.bounds;
  const isUpright = face.frame.normal.z === 0;
  return {
    plane: {
      origin: new Vector3(minX, minY, 0)
        .applyMatrix4(matrix)
        .multiplyScalar(METRES_PER_MM),
      xAxis: toSceneVector(face.frame.xAxis),
      yAxis: toSceneVector(face.frame.yAxis),
      normal: toSceneVector(face.frame.normal),
      width: (maxX - minX) * METRES_PER_MM,
      height: (maxY - minY) * METRES_PER_MM,
    },
    tiledParts: face.regions.map(region => {
      const {origin, angleDeg} = region.pattern;
      return {
        region,
        geometry: createPolygons(region.polygons, point =>
          rotateVector(subtractVectors(point, origin), -angleDeg),
        ),
        axes: {
          uAxis: getDirection({x: 1, y: 0}, angleDeg),
          vAxis: getDirection({x: 0, y: 1}, angleDeg),
        },
      };
    }),
    bareGeometry:
      face.barePolygons.length > 0
        ? createPolygons(face.barePolygons, point => point)
        : null,
    mouldings: isUpright
      ? createModel({
          joinery: placePatches([
            ...createSkirting(face),
            ...createTileTrim(face),
          ]),
        })
      : [],
  };
}

/** Returns the cached scene geometry of a face from domain/tiling/surfaceLayout. */
export function getFaceModel(face) {
  if (!modelsByFace.has(face)) {
    modelsByFace.set(face, buildFaceModel(face));
  }
  return modelsByFace.get(face);
}
