import {createBox, getRange} from '../geometry/box';
import {createPane} from '../geometry/sheet';
import {createCylinder} from '../geometry/sweep';
import {mergeParts} from './parts';

/** The depth from the wall's inner face to the frame. */
export const REVEAL_DEPTH_MM = 90;
export const SILL_THICKNESS_MM = 22;
export const WINDOW_DEPTH_MM = REVEAL_DEPTH_MM + 30;

const GLASS_Z_MM = -REVEAL_DEPTH_MM - 18;
const SILL_OVERHANG_MM = 24;
const MAX_CASEMENT_WIDTH_MM = 680;
const PROFILE_OPTIONS = {radius: 4, maxEdge: 200};

function getFrameWidth({widthMm, heightMm}) {
  return Math.min(30, Math.min(widthMm, heightMm) / 10);
}

/** Returns the `{xRange, yRange, z}` of the glass, behind all of the glazing bars. */
export function getGlazing(opening) {
  const inset = getFrameWidth(opening) * 2;
  return {
    xRange: getRange(opening.widthMm - 2 * inset),
    yRange: [SILL_THICKNESS_MM + inset, opening.heightMm - inset],
    z: GLASS_Z_MM,
  };
}

function createSurround(
  [left, right],
  [bottom, top],
  width,
  zRange,
  options = PROFILE_OPTIONS,
) {
  const innerRange = [
    left + width - options.radius,
    right - width + options.radius,
  ];
  return [
    createBox([left, left + width], [bottom, top], zRange, options),
    createBox([right - width, right], [bottom, top], zRange, options),
    createBox(innerRange, [bottom, bottom + width], zRange, options),
    createBox(innerRange, [top - width, top], zRange, options),
  ];
}

function buildCasement(xRange, yRange, sashWidth, handleX) {
  const face = -REVEAL_DEPTH_MM + 10;
  const handleY = (yRange[0] + yRange[1]) / 2;
  return {
    joinery: createSurround(xRange, yRange, sashWidth, [GLASS_Z_MM - 8, face]),
    trim: [
      createBox(
        getRange(20, handleX),
        getRange(64, handleY),
        [face, face + 10],
        {radius: 4},
      ),
      createCylinder(
        [handleX, handleY, face],
        [handleX, handleY, face + 34],
        7,
      ),
      createCylinder(
        [handleX, handleY + 8, face + 30],
        [handleX, handleY - 105, face + 30],
        6.5,
        3,
      ),
    ],
  };
}

/** Plastered sides and head, just inside the opening, and the sill board. */
function buildReveal(width, height) {
  const [left, right] = getRange(width);
  const zRange = [-WINDOW_DEPTH_MM + 2, 1];
  return {
    joinery: [
      createBox([left - 6, left + 2], [0, height + 6], zRange, {radius: 1.5}),
      createBox([right - 2, right + 6], [0, height + 6], zRange, {radius: 1.5}),
      createBox([left - 4, right + 4], [height - 2, height + 6], zRange, {
        radius: 1.5,
      }),
      createBox(
        [left - 25, right + 25],
        [-4, SILL_THICKNESS_MM],
        [zRange[0], SILL_OVERHANG_MM],
        {radius: 6, maxEdge: 70},
      ),
    ],
  };
}

/** A frosted casement window. The origin is the middle of the opening's lower edge, on the wall's inner face. */
export function buildWindow(opening) {
  const {widthMm: width, heightMm: height} = opening;
  const frameWidth = getFrameWidth(opening);
  const sashWidth = frameWidth * 1.4;
  const [left, right] = getRange(width - 2 * frameWidth + 8);
  const yRange = [SILL_THICKNESS_MM + frameWidth - 4, height - frameWidth + 4];
  const count = Math.ceil(width / MAX_CASEMENT_WIDTH_MM);
  const pitch = (right - left) / count;
  const casements = Array.from({length: count}, (_, index) => {
    const xRange = [left + index * pitch, left + (index + 1) * pitch];
    return buildCasement(
      xRange,
      yRange,
      sashWidth,
      index % 2 === 0 ? xRange[1] - sashWidth / 2 : xRange[0] + sashWidth / 2,
    );
  });
  return mergeParts(buildReveal(width, height), ...casements, {
    joinery: createSurround(
      getRange(width),
      [SILL_THICKNESS_MM - 4, height],
      frameWidth + 4,
      [GLASS_Z_MM - 8, -REVEAL_DEPTH_MM],
    ),
    windowGlass: [
      createPane(getRange(width + 4), [0, height + 2], GLASS_Z_MM - 2),
    ],
  });
}
