import {
  createPointSection,
  createLoft,
  createPlate,
  createSection,
  insetSection,
} from '../geometry/loft';
import {UP, createCylinder} from '../geometry/sweep';
import {createFlange} from './fittings';
import {mergeParts} from './parts';

/** The seat, the lid and the gaps below them. */
const SEAT_HEIGHT_MM = 40;
const CLOSE_COUPLED_SEAT_TOP_MM = 440;

function getPanOutline(width, depth) {
  const nose = [width / 2, Math.min(width * 0.64, depth * 0.6)];
  return createSection(width, depth, [nose, nose, 8, 8]);
}

function buildSeat(panOutline, rimHeight, back) {
  const [nose] = panOutline.radius;
  const outline = {...panOutline, back, radius: [nose, nose, 36, 36]};
  const createHinge = x =>
    createCylinder(
      [x - 22, rimHeight + 17, back - 4],
      [x + 22, rimHeight + 17, back - 4],
      13,
    );
  return {
    finish: [
      createPlate(insetSection(outline, 2), rimHeight + 4, rimHeight + 18, 4),
      createPlate(outline, rimHeight + 21, rimHeight + SEAT_HEIGHT_MM, 14),
    ],
    recess: [
      createLoft([
        insetSection(outline, 12, {y: rimHeight}),
        insetSection(outline, 12, {y: rimHeight + 22}),
      ]),
    ],
    trim: [createHinge(-78), createHinge(78)],
  };
}

/** A pan with a closed seat. `getLowerSections` shapes it below the rim. */
function buildPan({width, depth}, seatTop, seatBack, getLowerSections) {
  const rimHeight = seatTop - SEAT_HEIGHT_MM;
  const outline = getPanOutline(width, depth);
  const body = createLoft([
    ...getLowerSections(outline, rimHeight),
    insetSection(outline, 3, {back: 0, y: rimHeight, fillet: 8}),
    createPointSection([0, rimHeight, depth / 2]),
  ]);
  return mergeParts({finish: [body]}, buildSeat(outline, rimHeight, seatBack));
}

function getFloorStandingSections(outline, rimHeight) {
  const foot = insetSection(outline, outline.right * 0.27, {
    back: 0,
    front: outline.front - 150,
  });
  return [
    foot,
    insetSection(outline, 4, {back: 0, y: rimHeight * 0.62, fillet: 240}),
  ];
}

function getWallHungSections(outline, rimHeight) {
  return [
    createPointSection([0, 0, outline.front * 0.2]),
    insetSection(outline, outline.right * 0.28, {
      back: 0,
      front: outline.front * 0.68,
      fillet: 70,
    }),
    insetSection(outline, 4, {back: 0, y: rimHeight * 0.62, fillet: 170}),
  ];
}

export function buildWallHungWc(size) {
  return buildPan(size, size.height, 85, getWallHungSections);
}

export function buildBackToWallWc(size) {
  return buildPan(size, size.height, 75, getFloorStandingSections);
}

export function buildCloseCoupledWc({width, depth, height}) {
  const seatTop = Math.min(CLOSE_COUPLED_SEAT_TOP_MM, height * 0.6);
  const cisternDepth = depth * 0.26;
  const outline = createSection(width - 4, cisternDepth, [45, 45, 8, 8]);
  const lidBottom = height - 32;
  const cistern = createLoft([
    insetSection(outline, 22, {back: 0, y: seatTop - SEAT_HEIGHT_MM}),
    insetSection(outline, 12, {
      back: 0,
      y: seatTop - SEAT_HEIGHT_MM + 3,
      fillet: 12,
    }),
    {...outline, y: lidBottom - 2, fillet: 2},
    insetSection(outline, 8, {y: lidBottom - 2}),
    insetSection(outline, 8, {y: lidBottom}),
  ]);
  const buttonPosition = [0, height - 4, cisternDepth / 2];
  return mergeParts(
    buildPan(
      {width: width - 24, depth},
      seatTop,
      cisternDepth + 42,
      getFloorStandingSections,
    ),
    {
      finish: [
        cistern,
        createPlate(
          insetSection(outline, -2, {back: 0}),
          lidBottom,
          height - 4,
          10,
        ),
      ],
      trim: [
        createFlange(buttonPosition, UP, 27, 2.5),
        createFlange(buttonPosition, UP, 21, 4),
      ],
    },
  );
}
