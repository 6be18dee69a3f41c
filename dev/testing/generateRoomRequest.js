import {findOpeningConflicts} from 'domain/room/openings';
import {getUsualFixtureIds} from 'domain/suggestions/fixtures';
import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';
import {buildDemoDesign} from '../demo/buildDemoDesign';

const DOOR_WIDTH_MM = 762;
const MIN_L_SHAPE_SIDE_MM = 2000;

function generateWalls(drawInteger) {
  const widthMm = drawInteger(120, 400) * 10;
  const depthMm = drawInteger(90, 350) * 10;
  if (
    Math.min(widthMm, depthMm) < MIN_L_SHAPE_SIDE_MM ||
    drawInteger(0, 1) === 0
  ) {
    return {wallLengthsMm: [widthMm, depthMm, widthMm, depthMm]};
  }
  const cutWidthMm = drawInteger(400, widthMm / 2);
  const cutDepthMm = drawInteger(400, depthMm / 2);
  return {
    shape: 'L',
    wallLengthsMm: [
      widthMm,
      depthMm - cutDepthMm,
      cutWidthMm,
      cutDepthMm,
      widthMm - cutWidthMm,
      depthMm,
    ],
    wallAnglesDeg: [90, 90, 270, 90, 90, 90],
  };
}

function generateOpening(drawInteger, wallLengthsMm, fields) {
  const walls = wallLengthsMm
    .map((_, index) => index)
    .filter(index => wallLengthsMm[index] >= fields.widthMm + 100);
  const wall = walls[drawInteger(0, walls.length - 1)];
  return {
    ...fields,
    wall,
    offsetMm: drawInteger(50, wallLengthsMm[wall] - fields.widthMm - 50),
  };
}

/** A rectangle or L-shape from 1.2 × 0.9 m to 4 × 3.5 m, with a door, usually a window, and a request that suits its area. */
export function generateRoomRequest(seed) {
  const generator = xoroshiro128plus(seed);
  generator.jump();
  const drawInteger = (min, max) => uniformInt(generator, min, Math.floor(max));
  const walls = generateWalls(drawInteger);
  const door = generateOpening(drawInteger, walls.wallLengthsMm, {
    type: 'door',
    widthMm: DOOR_WIDTH_MM,
    hingeSide: ['left', 'right'][drawInteger(0, 1)],
    swing: ['inwards', 'inwards', 'outwards'][drawInteger(0, 2)],
  });
  const window = generateOpening(drawInteger, walls.wallLengthsMm, {
    type: 'window',
    widthMm: drawInteger(5, 10) * 100,
  });
  const designWithWindow = buildDemoDesign({
    ...walls,
    openings: [door, window],
  });
  const hasWindow =
    drawInteger(0, 4) > 0 &&
    findOpeningConflicts(designWithWindow).length === 0;
  const design = hasWindow
    ? designWithWindow
    : buildDemoDesign({...walls, openings: [door]});
  const requestedAreaMm2 =
    (design.outline.areaMm2 * drawInteger(80, 130)) / 100;
  return {design, fixtureIds: getUsualFixtureIds(requestedAreaMm2)};
}
