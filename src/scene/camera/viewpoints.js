/** Suggests camera poses by scoring how each standing point would frame the items. */
import {
  clampValue,
  getDistance,
  getUnitVector,
  getMidpoint,
  getVectorAngle,
  movePoint,
} from 'domain/geometry/vector';
import {getOpeningSegment} from 'domain/room/openings';
import {
  createDepthLookup,
  findOccluders,
  getCrowding,
  getSightings,
  scoreFrame,
} from './framing';
import {
  MAX_LENS_SHIFT,
  STILL_ASPECT,
  WALK,
  getHalfTangent,
  getWalkCamera,
} from './poses';
import {findStandingPoints, getEntrancePose} from './walking';

const ROOM_VIEWPOINT = 'room';

/** `focusMm` is the height at the picture's centre. */
const SUBJECTS = {
  [ROOM_VIEWPOINT]: {
    categories: [],
    heightMm: 1350,
    focusMm: 940,
    fovsDeg: [64, 76, 88],
  },
  bath: {
    categories: ['bath'],
    heightMm: 1300,
    focusMm: 850,
    fovsDeg: [54, 64, 74, 84],
  },
  shower: {
    categories: ['showerTray'],
    heightMm: 1300,
    focusMm: 1050,
    fovsDeg: [58, 68, 78, 88],
  },
  basin: {
    categories: ['vanity', 'basin'],
    heightMm: 1300,
    focusMm: 950,
    fovsDeg: [52, 62, 72, 82],
  },
  wc: {
    categories: ['wc'],
    heightMm: 1050,
    focusMm: 480,
    fovsDeg: [52, 64, 76, 88],
  },
};

const WEIGHTS_BY_CATEGORY = {
  bath: 3,
  showerTray: 1.5,
  enclosure: 1.5,
  vanity: 2.5,
  basin: 1.5,
  wc: 1.8,
  mirror: 1.2,
  furniture: 1,
  showerFitting: 1,
  radiator: 0.6,
  window: 2,
};
const ROOM_TURNS_DEG = [-36, -24, -12, 0, 12, 24, 36];
const SUBJECT_TURNS_DEG = [-12, 0, 12];

/** An item this close to the subject, such as the mirror over a basin, belongs to it. */
const SUBJECT_REACH_MM = 450;
const CONTEXT_SHARE = 0.12;
const WIDE_LENS_PENALTY = 0.36;
const CROWDING_PENALTY = 0.7;
const ENTRANCE_HEADING_WEIGHT = 0.15;
const ORBIT_HEADING_WEIGHT = 1.5;
const OFF_CENTRE_PENALTY_PER_DEG = 0.004;
const PREFERRED_SUBJECT_DISTANCE_MM = 1900;

const posesByDesign = new WeakMap();

function findSubjectItem(items, viewpointId) {
  return SUBJECTS[viewpointId].categories
    .map(category => items.find(item => item.category === category))
    .find(Boolean);
}

/** Returns the ids of the viewpoints that `design` has a subject for. */
export function getViewpointIds({items}) {
  return Object.keys(SUBJECTS).filter(
    id => id === ROOM_VIEWPOINT || findSubjectItem(items, id),
  );
}

/** Describes each window with the fields of an item that framing reads. */
function getWindowItems({openings, outline}) {
  return openings.flatMap(opening => {
    const segment =
      opening.type === 'window' && getOpeningSegment(opening, outline);
    if (!segment) {
      return [];
    }
    const {start, end, wall} = segment;
    return {
      id: opening.id,
      category: 'window',
      centre: movePoint(getMidpoint(start, end), wall.inwardNormal, 10),
      footprint: [start, end],
      frame: {yAxis: wall.inwardNormal},
      heightMm: opening.heightMm,
      bottomMm: opening.sillMm,
      topMm: opening.sillMm + opening.heightMm,
    };
  });
}

/** Returns `{item, weight}` for each item that counts; the weights sum to 1. */
function weighItems(items, subject) {
  const entries = items
    .filter(item => WEIGHTS_BY_CATEGORY[item.category])
    .map(item => {
      const isSubject =
        !subject || getDistance(item.centre, subject.centre) < SUBJECT_REACH_MM;
      return {
        item,
        weight:
          (isSubject ? 1 : CONTEXT_SHARE) *
          WEIGHTS_BY_CATEGORY[item.category] *
          (item === subject ? 2 : 1),
      };
    });
  const total = entries.reduce((sum, entry) => sum + entry.weight, 0);
  return entries.map(({item, weight}) => ({item, weight: weight / total}));
}

/** `preference` is a `{headingDeg, weight}` that the view is drawn towards. */
function searchPose(design, viewpointId, preference) {
  const {heightMm, focusMm, fovsDeg} = SUBJECTS[viewpointId];
  const {outline} = design;
  const subject = findSubjectItem(design.items, viewpointId);
  const weightedItems = weighItems(
    [...design.items, ...getWindowItems(design)],
    subject,
  );
  const aim = subject?.centre ?? outline.interiorPoint;
  const diagonalMm = Math.hypot(
    outline.bounds.maxX - outline.bounds.minX,
    outline.bounds.maxY - outline.bounds.minY,
  );
  const occluders = findOccluders(design);
  let best = {score: -Infinity};

  for (const position of findStandingPoints(design)) {
    const sightings = getSightings(
      position,
      heightMm,
      weightedItems,
      occluders,
    );
    const getDepth = createDepthLookup(position, occluders);
    const aimDeg = getVectorAngle({
      x: aim.x - position.x,
      y: aim.y - position.y,
    });
    for (const turnDeg of subject ? SUBJECT_TURNS_DEG : ROOM_TURNS_DEG) {
      const headingDeg = aimDeg + turnDeg;
      const forward = getUnitVector(headingDeg);
      const depthMm = getDepth(headingDeg);
      const focusDistanceMm = subject
        ? getDistance(position, aim)
        : depthMm * 0.75;
      const distanceScore = subject
        ? -0.5 *
          Math.max(0, focusDistanceMm / PREFERRED_SUBJECT_DISTANCE_MM - 1)
        : (0.35 * depthMm) / diagonalMm;
      const headingScore =
        preference.weight * getUnitVector(headingDeg - preference.headingDeg).x;
      for (const verticalFovDeg of fovsDeg) {
        const halfTangent = getHalfTangent(verticalFovDeg);
        const tilt = clampValue(
          (focusMm - heightMm) / focusDistanceMm / halfTangent,
          -MAX_LENS_SHIFT,
          0,
        );
        const score =
          scoreFrame(sightings, forward, halfTangent, tilt) +
          distanceScore +
          headingScore -
          WIDE_LENS_PENALTY * halfTangent -
          CROWDING_PENALTY * getCrowding(getDepth, headingDeg, halfTangent) -
          (subject ? OFF_CENTRE_PENALTY_PER_DEG * Math.abs(turnDeg) : 0);
        if (score > best.score) {
          best = {
            score,
            pose: {
              mode: WALK,
              position,
              heightMm,
              headingDeg,
              tilt,
              verticalFovDeg,
            },
          };
        }
      }
    }
  }
  return best.pose;
}

/** Returns the walk pose, with upright verticals, that best frames a viewpoint of getViewpointIds. */
export function findViewpointPose(design, viewpointId) {
  if (!posesByDesign.has(design)) {
    posesByDesign.set(design, {});
  }
  const poses = posesByDesign.get(design);
  poses[viewpointId] ??= searchPose(design, viewpointId, {
    headingDeg: getEntrancePose(design).headingDeg,
    weight: viewpointId === ROOM_VIEWPOINT ? ENTRANCE_HEADING_WEIGHT : 0,
  });
  return poses[viewpointId];
}

/** Returns a good view from inside the room that looks roughly along `headingDeg`. */
export function findInteriorPose(design, headingDeg) {
  return searchPose(design, ROOM_VIEWPOINT, {
    headingDeg,
    weight: ORBIT_HEADING_WEIGHT,
  });
}

/** Returns `{id, camera}` for every viewpoint of `design`, framed for a still. */
export function findViewpointCameras(design) {
  return getViewpointIds(design).map(id => ({
    id,
    camera: {
      ...getWalkCamera(findViewpointPose(design, id)),
      aspect: STILL_ASPECT,
    },
  }));
}
