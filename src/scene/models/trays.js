import {getQuadrantRadius} from 'domain/placement/items';
import {createBox, getRange} from '../geometry/box';
import {
  createCircleSection,
  createLoft,
  createSection,
  insetSection,
} from '../geometry/loft';
import {buildWaste} from './fittings';
import {mergeParts} from './parts';

const RIM_MM = 50;
const WASTE_RADIUS_MM = 56;

function createTrayBody(outline, height, wellRadius, wastePosition) {
  const floorHeight = wastePosition[1] + 4;
  const well = insetSection(outline, RIM_MM, {
    y: height,
    radius: wellRadius,
    fillet: 10,
  });
  return createLoft([
    outline,
    {...outline, y: height, fillet: 6},
    well,
    insetSection(well, 22, {y: floorHeight, fillet: 18}),
    createCircleSection(wastePosition, 10),
  ]);
}

function getWasteHeight(height) {
  return height - Math.min(26, height * 0.65);
}

function buildTrayWithRoundWaste({width, depth, height}, frontRadius) {
  const wastePosition = [-width / 2 + 190, getWasteHeight(height), 190];
  const outline = createSection(width, depth, [frontRadius, 6, 6, 6]);
  const wellRadius = [Math.max(45, frontRadius - RIM_MM), 45, 45, 45];
  return mergeParts(
    {finish: [createTrayBody(outline, height, wellRadius, wastePosition)]},
    buildWaste(
      [wastePosition[0], wastePosition[1] + 1, wastePosition[2]],
      WASTE_RADIUS_MM,
    ),
  );
}

export function buildTray(size) {
  return buildTrayWithRoundWaste(size, 6);
}

export function buildQuadrantTray(size) {
  return buildTrayWithRoundWaste(
    size,
    getQuadrantRadius({widthMm: size.width, depthMm: size.depth}),
  );
}

/** A tray with a linear drain across its left end. */
export function buildWalkInTray({width, depth, height}) {
  const drainX = -width / 2 + 150;
  const drainY = getWasteHeight(height);
  const drainLength = depth * 0.62;
  return {
    finish: [
      createTrayBody(createSection(width, depth, 6), height, 30, [
        drainX,
        drainY,
        depth / 2,
      ]),
    ],
    recess: [
      createBox(
        getRange(72, drainX),
        [drainY - 2, drainY + 4.5],
        getRange(drainLength + 12, depth / 2),
      ),
    ],
    trim: [
      createBox(
        getRange(60, drainX),
        [drainY, drainY + 7],
        getRange(drainLength, depth / 2),
      ),
    ],
  };
}
