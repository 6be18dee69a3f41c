import {Matrix4} from 'three';
import {createBox, getRange} from '../geometry/box';
import {
  createPointSection,
  createLoft,
  createSection,
  insetSection,
} from '../geometry/loft';
import {createPane} from '../geometry/sheet';
import {transformParts} from './parts';

const FRAME_WIDTH_MM = 10;
const GLASS_RECESS_MM = 6;

/** Turns a loft that was built face up, so that it hangs face forward. */
function getUprightMatrix(height) {
  return new Matrix4().makeRotationX(Math.PI / 2).setPosition(0, height, 0);
}

function buildFramedMirror({width, depth, height}, radius) {
  const outline = createSection(width, height, radius);
  const glassDepth = depth - GLASS_RECESS_MM;
  const glassOutline = insetSection(outline, FRAME_WIDTH_MM, {y: glassDepth});
  const frame = createLoft(
    [
      outline,
      {...outline, y: depth, fillet: 2},
      {...glassOutline, y: depth, fillet: 2},
      {...glassOutline, y: glassDepth - 1},
    ],
    400,
  );
  const glass = createLoft(
    [glassOutline, createPointSection([0, glassDepth, height / 2])],
    400,
  );
  return transformParts(
    {finish: [frame], mirror: [glass]},
    getUprightMatrix(height),
  );
}

export function buildRectangularMirror(size) {
  return buildFramedMirror(size, 45);
}

export function buildRoundMirror(size) {
  return buildFramedMirror(size, Math.max(size.width, size.height));
}

export function buildMirrorCabinet({width, depth, height}) {
  const doorRanges =
    width > 450
      ? [
          [-width / 2, -1.5],
          [1.5, width / 2],
        ]
      : [getRange(width)];
  return {
    finish: [
      createBox(getRange(width - 4), [4, height - 2], [0, depth - 20]),
      ...doorRanges.map(xRange =>
        createBox(xRange, [0, height], [depth - 18, depth - 1], {
          radius: 1,
          maxEdge: 400,
        }),
      ),
    ],
    mirror: doorRanges.map(([left, right]) =>
      createPane([left + 2, right - 2], [2, height - 2], depth),
    ),
  };
}
