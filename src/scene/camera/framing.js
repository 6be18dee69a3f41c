/** Rates how well a picture from a standing point would show the items. */
import {getDistanceToBoundary} from 'domain/geometry/polygon';
import {
  findSegmentIntersection,
  getRayDistanceToSegment,
} from 'domain/geometry/segment';
import {
  clampValue,
  getDirection,
  getDotProduct,
  getUnitVector,
} from 'domain/geometry/vector';
import {STILL_ASPECT} from './poses';

const FRAME_MARGIN = 0.96;
const NEAR_ITEM_MM = 900;

/** Only an item above this height hides what is behind it. */
const OCCLUDER_HEIGHT_MM = 1000;

/** How much of a view an occluder of each category lets through. */
const TRANSMISSION_BY_CATEGORY = {obstacle: 0, furniture: 0, enclosure: 0.55};

/** A wall or tall item nearer than this crowds the picture. */
const CROWDING_DISTANCE_MM = 1200;
const SECTOR_DEG = 10;

function getEdges(polygon) {
  return polygon.map((start, index) => [
    start,
    polygon[(index + 1) % polygon.length],
  ]);
}

/** Returns `{item, edges, transmission}` for the walls (with a null item) and each tall item. */
export function findOccluders({outline, items}) {
  return [
    {item: null, edges: getEdges(outline.vertices), transmission: 0},
    ...items
      .filter(
        item =>
          item.category in TRANSMISSION_BY_CATEGORY &&
          item.topMm > OCCLUDER_HEIGHT_MM &&
          item.heightMm > OCCLUDER_HEIGHT_MM / 2,
      )
      .map(item => ({
        item,
        edges: getEdges(item.footprint),
        transmission: TRANSMISSION_BY_CATEGORY[item.category],
      })),
  ];
}

function getVisibility(item, position, occluders) {
  const isInTheWay = ({item: occluder, edges}) =>
    occluder !== item &&
    occluder?.parentId !== item.id &&
    edges.some(edge =>
      findSegmentIntersection(position, item.centre, edge[0], edge[1]),
    );
  return occluders
    .filter(isInTheWay)
    .reduce((visibility, {transmission}) => visibility * transmission, 1);
}

/** Rates the side from which `position` sees an item: best at about 30° off its front. */
function getFacingScore(item, position) {
  const cosine = getDotProduct(
    getDirection(item.centre, position),
    item.frame.yAxis,
  );
  return clampValue(1 - 0.75 * Math.abs(cosine - 0.84) ** 1.3, 0.1, 1);
}

/** A cropped item spoils the picture more the nearer and the taller it is. */
function getCroppingPenalty(item, position) {
  const nearness = Math.max(
    0,
    1 - getDistanceToBoundary(position, item.footprint) / NEAR_ITEM_MM,
  );
  return nearness * (item.heightMm > OCCLUDER_HEIGHT_MM ? 0.4 : 0.1);
}

/** Returns each item's corners relative to the eye, with its value from there. */
export function getSightings(position, eyeHeightMm, weightedItems, occluders) {
  return weightedItems.map(({item, weight}) => ({
    value:
      weight *
      getFacingScore(item, position) *
      getVisibility(item, position, occluders),
    croppingPenalty: getCroppingPenalty(item, position),
    corners: item.footprint.map(({x, y}) => ({
      x: x - position.x,
      y: y - position.y,
    })),
    rises: [item.bottomMm - eyeHeightMm, item.topMm - eyeHeightMm],
  }));
}

/** Returns a memoised function from a heading to the distance of the nearest occluder. */
export function createDepthLookup(position, occluders) {
  const edges = occluders.flatMap(occluder => occluder.edges);
  const depthsBySector = new Map();
  return headingDeg => {
    const sector = Math.round(headingDeg / SECTOR_DEG);
    if (!depthsBySector.has(sector)) {
      const direction = getUnitVector(sector * SECTOR_DEG);
      const depthMm = edges.reduce(
        (nearest, edge) =>
          Math.min(
            nearest,
            getRayDistanceToSegment(position, direction, edge[0], edge[1]) ??
              Infinity,
          ),
        Infinity,
      );
      depthsBySector.set(sector, depthMm);
    }
    return depthsBySector.get(sector);
  };
}

/** Returns how much of the picture's width near walls and tall items fill, from 0 to 1. */
export function getCrowding(getDepth, headingDeg, halfTangent) {
  const shares = [-1, -0.6, 0, 0.6, 1];
  return shares.reduce((sum, share) => {
    const turnDeg =
      (Math.atan(share * halfTangent * STILL_ASPECT) * 180) / Math.PI;
    return (
      sum +
      Math.max(0, 1 - getDepth(headingDeg + turnDeg) / CROWDING_DISTANCE_MM) /
        shares.length
    );
  }, 0);
}

/** Sums the sightings' values by how much of each is in the frame. A cropped item near the lens counts against it. */
export function scoreFrame(sightings, forward, halfTangent, tilt) {
  const maxSideways = halfTangent * STILL_ASPECT * FRAME_MARGIN;
  const lowest = (tilt - FRAME_MARGIN) * halfTangent;
  const highest = (tilt + FRAME_MARGIN) * halfTangent;
  let score = 0;
  for (let index = 0; index < sightings.length; index++) {
    const {value, croppingPenalty, corners, rises} = sightings[index];
    let framedCount = 0;
    let isInView = false;
    for (let corner = 0; corner < corners.length; corner++) {
      const {x, y} = corners[corner];
      const depth = x * forward.x + y * forward.y;
      if (Math.abs(y * forward.x - x * forward.y) < depth * maxSideways) {
        isInView = true;
        framedCount +=
          Number(rises[0] > depth * lowest) +
          Number(rises[1] > depth * lowest && rises[1] < depth * highest);
      }
    }
    const share = framedCount / (2 * corners.length);
    score +=
      value * share ** 2.2 - (isInView && share < 0.75 ? croppingPenalty : 0);
  }
  return score;
}
