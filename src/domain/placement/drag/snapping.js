/**
 * Each snap function takes the point that the item's centre is dragged to and
 * returns {fields, trackIndex, snapKey, guide}, or null when it does not apply.
 * `fields` are placement fields, `snapKey` changes whenever the item snaps to
 * something new, and `guide` is a centre line {start, end} or null.
 */
import {
  getBounds,
  getDistanceToBoundary,
  isPointInPolygon,
} from 'domain/geometry/polygon';
import {getClosestPointOnSegment} from 'domain/geometry/segment';
import {
  addVectors,
  clampValue,
  getDistance,
  movePoint,
  subtractVectors,
} from 'domain/geometry/vector';
import {findNearestWall, getContainmentOffset} from '../containment';
import {
  createFrame,
  createPose,
  getBoundsCorners,
  toLocalPoint,
  toPlanPoint,
  toPlanPolygon,
} from '../frame';
import {getTrackPose} from '../tracks';

/** Positions that snap to nothing are multiples of this. */
const POSITION_STEP_MM = 10;
/** A wall attracts from this many times the snap distance. */
const WALL_REACH_FACTOR = 3;
/** An item sliding into a corner turns once its centre is this near the other wall. */
const TURN_DISTANCE_MM = 80;
const GUIDE_OVERHANG_MM = 120;
/** These have no use away from a wall, so they snap to one from any distance. */
const WALL_ONLY_CATEGORIES = {
  mirror: true,
  radiator: true,
  showerFitting: true,
  accessory: true,
};

function roundToStep(valueMm) {
  'worklet';
  return Math.round(valueMm / POSITION_STEP_MM) * POSITION_STEP_MM;
}

function getDetachedFields(root, pose, isMirrored) {
  'worklet';
  return {
    ...pose,
    isMirrored,
    mountingHeightMm: root.bottomMm,
    parentPlacementId: null,
  };
}

/** Returns the point, or the nearest point just inside the room when it is outside. */
export function clampToRoom(point, outline) {
  'worklet';
  if (isPointInPolygon(point, outline.vertices)) {
    return point;
  }
  const wall = findNearestWall(point, outline);
  return movePoint(
    getClosestPointOnSegment(point, wall.start, wall.end),
    wall.inwardNormal,
    1,
  );
}

/** Snaps a child to the nearest slot of a parent under the point. */
export function snapToSlot({slots}, point, snapDistanceMm) {
  'worklet';
  let best = {index: -1, distanceMm: Infinity};
  slots.forEach(({parentFootprint, centre}, index) => {
    const distanceMm = getDistance(point, centre);
    const isInReach =
      distanceMm < snapDistanceMm * WALL_REACH_FACTOR ||
      isPointInPolygon(point, parentFootprint) ||
      getDistanceToBoundary(point, parentFootprint) < snapDistanceMm;
    if (isInReach && distanceMm < best.distanceMm) {
      best = {index, distanceMm};
    }
  });
  return best.index < 0
    ? null
    : {
        fields: slots[best.index].fields,
        trackIndex: -1,
        snapKey: `slot ${best.index}`,
        guide: null,
      };
}

function findTrackIndex(
  {tracks, root},
  point,
  previousTrackIndex,
  snapDistanceMm,
) {
  'worklet';
  const reachMm = WALL_ONLY_CATEGORIES[root.category]
    ? Infinity
    : snapDistanceMm * WALL_REACH_FACTOR;
  let best = {index: -1, cost: Infinity};
  tracks.forEach((track, index) => {
    const {x, y} = toLocalPoint(track.frame, point);
    const distanceMm = Math.hypot(x - clampValue(x, 0, track.lengthMm), y);
    const gapMm = distanceMm - root.depthMm / 2;
    // The current track is preferred, so that an item can slide into a corner without turning.
    const cost =
      index === previousTrackIndex
        ? Math.min(distanceMm, 2 * Math.max(gapMm, 0) + TURN_DISTANCE_MM)
        : distanceMm;
    if (y >= 0 && gapMm < reachMm && cost < best.cost) {
      best = {index, cost};
    }
  });
  return best.index;
}

function findNearestOffset(spans, offsetMm, widthMm) {
  'worklet';
  let nearest = {offsetMm: Infinity, span: null};
  for (const span of spans) {
    const candidateMm = clampValue(offsetMm, span.min, span.max - widthMm);
    if (
      Math.abs(candidateMm - offsetMm) < Math.abs(nearest.offsetMm - offsetMm)
    ) {
      nearest = {offsetMm: candidateMm, span};
    }
  }
  return nearest;
}

/** Corners and neighbours win over centre lines. */
function findNearestStop(stops, offsetMm, snapDistanceMm) {
  'worklet';
  let nearest = {stop: null, cost: snapDistanceMm};
  for (const stop of stops) {
    const cost =
      Math.abs(stop.offsetMm - offsetMm) * (stop.isCentred ? 1.5 : 1);
    if (cost < nearest.cost) {
      nearest = {stop, cost};
    }
  }
  return nearest.stop;
}

/** A tray in a corner turns its closed sides to the walls. */
function getCornerMirroring(item, span, offsetMm, isMirrored) {
  'worklet';
  const isAtLeft = offsetMm - span.min < 1;
  const isAtRight = span.max - item.widthMm - offsetMm < 1;
  const isHanded =
    item.category === 'showerTray' || item.category === 'enclosure';
  return isHanded && isAtLeft !== isAtRight ? isAtRight : isMirrored;
}

/** Snaps the item's back to the nearest wall, and along it to corners, neighbours and centre lines. */
export function snapToTrack(context, point, previous, snapDistanceMm) {
  'worklet';
  const {root, tracks} = context;
  const trackIndex = findTrackIndex(
    context,
    point,
    previous.trackIndex,
    snapDistanceMm,
  );
  if (trackIndex < 0) {
    return null;
  }
  const track = tracks[trackIndex];
  const draggedOffsetMm = roundToStep(
    toLocalPoint(track.frame, point).x - root.widthMm / 2,
  );
  const nearest = findNearestOffset(track.spans, draggedOffsetMm, root.widthMm);
  const stop = findNearestStop(track.stops, nearest.offsetMm, snapDistanceMm);
  const offsetMm = stop === null ? nearest.offsetMm : stop.offsetMm;
  const centreX = offsetMm + root.widthMm / 2;
  return {
    fields: getDetachedFields(
      root,
      getTrackPose(track, offsetMm),
      getCornerMirroring(
        root,
        nearest.span,
        offsetMm,
        previous.fields.isMirrored,
      ),
    ),
    trackIndex,
    snapKey: `track ${trackIndex} ${stop === null ? '' : stop.offsetMm}`,
    guide:
      stop !== null && stop.isCentred
        ? {
            start: toPlanPoint(track.frame, {
              x: centreX,
              y: -GUIDE_OVERHANG_MM,
            }),
            end: toPlanPoint(track.frame, {
              x: centreX,
              y: root.depthMm + GUIDE_OVERHANG_MM,
            }),
          }
        : null,
  };
}

/** Returns the shift along one axis that aligns the span [min, max] with a grid line. */
function snapSpan(min, max, {edges, centres}, snapDistanceMm) {
  'worklet';
  const shifts = [
    ...edges.map(edge => edge - min),
    ...edges.map(edge => edge - max),
    ...centres.map(centre => centre - (min + max) / 2),
  ];
  const shiftMm = shifts.reduce(
    (nearest, shift) => (Math.abs(shift) < Math.abs(nearest) ? shift : nearest),
    Infinity,
  );
  return Math.abs(shiftMm) < snapDistanceMm
    ? {shiftMm, key: Math.round(min + shiftMm)}
    : {shiftMm: roundToStep(min) - min, key: ''};
}

/** Keeps the item's rotation, aligns it with walls and neighbours, and pushes it inside the room. */
export function snapFreely(
  {root, familyBounds, gridLines, outline},
  point,
  previous,
  snapDistanceMm,
) {
  'worklet';
  const {rotation, isMirrored} = previous.fields;
  const centreOffset = toPlanPoint(createFrame({x: 0, y: 0}, rotation), {
    x: root.widthMm / 2,
    y: root.depthMm / 2,
  });
  const getPolygon = origin =>
    toPlanPolygon(
      createFrame(origin, rotation),
      getBoundsCorners(familyBounds),
    );

  const draggedOrigin = subtractVectors(point, centreOffset);
  const bounds = getBounds(getPolygon(draggedOrigin));
  const x = snapSpan(bounds.minX, bounds.maxX, gridLines.x, snapDistanceMm);
  const y = snapSpan(bounds.minY, bounds.maxY, gridLines.y, snapDistanceMm);
  const snappedOrigin = addVectors(draggedOrigin, {x: x.shiftMm, y: y.shiftMm});
  const origin = addVectors(
    snappedOrigin,
    getContainmentOffset(getPolygon(snappedOrigin), outline),
  );
  return {
    fields: getDetachedFields(
      root,
      createPose(origin, rotation, null),
      isMirrored,
    ),
    trackIndex: -1,
    snapKey: x.key === '' && y.key === '' ? '' : `free ${x.key} ${y.key}`,
    guide: null,
  };
}
