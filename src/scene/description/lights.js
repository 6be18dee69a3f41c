import {MathUtils, Vector3} from 'three';
import {getDistanceToBoundary, isPointInPolygon} from 'domain/geometry/polygon';
import {METRES_PER_MM} from '../geometry/patch';
import {LENS_DROP_MM, LENS_RADIUS_MM} from '../models/downlight';
import {getGlazing} from '../models/window';
import {toScenePoint} from './coordinates';

const DOWNLIGHT_PITCH_MM = 1350;
const DOWNLIGHT_CLEARANCE_MM = 200;
const MAX_DOWNLIGHT_COUNT = 8;
const MAX_WINDOW_LIGHT_COUNT = 4;
const BEAM_EXPONENT = 2;

/** Allows for the light that furniture, doors and glazing absorb. */
const CONTENTS_ABSORPTION = 0.06;

/** As a photographer would, the lights offset this much of the tint that the surfaces give the room. */
const WHITE_BALANCE_STRENGTH = 0.45;

/** The share of a window's light that passes its frame and reveal. */
const WINDOW_TRANSMISSION = 0.8;

/**
 * `level` is the mean irradiance of the room's surfaces divided by π, so a white
 * wall has about that radiance. `windowShare` is the windows' share of the flux.
 */
export const LIGHTING_PRESETS = {
  daylight: {
    level: 0.82,
    windowShare: 0.7,
    windowColour: [0.95, 1, 1.07],
    lampColour: [1.04, 0.99, 0.93],
    windowEmission: [2.3, 2.45, 2.7],
  },
  evening: {
    level: 0.72,
    windowShare: 0.02,
    windowColour: [0.45, 0.8, 2],
    lampColour: [1.11, 0.98, 0.83],
    windowEmission: [0.1, 0.15, 0.3],
  },
};

function getCellCentres(min, max, pitchMm) {
  const count = Math.max(1, Math.round((max - min) / pitchMm + 0.2));
  return Array.from(
    {length: count},
    (_, index) => min + ((index + 0.5) * (max - min)) / count,
  );
}

/** Returns the plan points of an even grid of downlights, clear of walls and of items that reach the ceiling. */
export function findDownlightPoints(
  {outline, items, room},
  pitchMm = DOWNLIGHT_PITCH_MM,
) {
  const {minX, minY, maxX, maxY} = outline.bounds;
  const tallItems = items.filter(
    item => item.topMm > room.ceilingHeightMm - DOWNLIGHT_CLEARANCE_MM,
  );
  const points = getCellCentres(minX, maxX, pitchMm)
    .flatMap(x => getCellCentres(minY, maxY, pitchMm).map(y => ({x, y})))
    .filter(
      point =>
        isPointInPolygon(point, outline.vertices) &&
        getDistanceToBoundary(point, outline.vertices) >=
          DOWNLIGHT_CLEARANCE_MM &&
        !tallItems.some(item => isPointInPolygon(point, item.footprint)),
    );
  if (points.length > MAX_DOWNLIGHT_COUNT) {
    return findDownlightPoints({outline, items, room}, pitchMm * 1.15);
  }
  return points.length > 0 ? points : [outline.interiorPoint];
}

export function getLightArea({shape, halfU, halfV}) {
  return (
    (shape === 'disc' ? Math.PI : 4) *
    Math.hypot(...halfU) *
    Math.hypot(...halfV)
  );
}

/** Returns the flux of `light` for a radiance of 1. */
function getUnitFlux(light) {
  return (getLightArea(light) * 2 * Math.PI) / (light.beamExponent + 2);
}

function createDownlightShape(point, ceilingHeightMm) {
  const radius = LENS_RADIUS_MM * METRES_PER_MM;
  return {
    shape: 'disc',
    position: toScenePoint(point, ceilingHeightMm - LENS_DROP_MM - 2).toArray(),
    normal: [0, -1, 0],
    halfU: [radius, 0, 0],
    halfV: [0, 0, radius],
    beamExponent: BEAM_EXPONENT,
  };
}

function createWindowShape({opening, matrix}) {
  const {xRange, yRange, z} = getGlazing(opening);
  const halfHeight = (yRange[1] - yRange[0]) / 2;
  return {
    shape: 'rectangle',
    position: new Vector3(0, yRange[0] + halfHeight, z)
      .multiplyScalar(METRES_PER_MM)
      .applyMatrix4(matrix)
      .toArray(),
    normal: new Vector3().setFromMatrixColumn(matrix, 2).toArray(),
    halfU: new Vector3()
      .setFromMatrixColumn(matrix, 0)
      .multiplyScalar(xRange[1] * METRES_PER_MM)
      .toArray(),
    halfV: [0, halfHeight * METRES_PER_MM, 0],
    beamExponent: 0,
  };
}

function distributeFlux(shapes, flux, colour) {
  const unitFlux = shapes.reduce((sum, shape) => sum + getUnitFlux(shape), 0);
  return shapes.map(shape => ({
    ...shape,
    radiance: colour.map(channel => (channel * flux) / unitFlux),
  }));
}

/**
 * Returns lights whose flux brings any room to the preset's level: in a closed
 * room the flux equals the mean irradiance times the absorbing area.
 *
 * @param {{area: number, colour: number[]}[]} surfaces The floor, walls and ceiling.
 * @returns {{lights: object[], ambientRadiance: number[]}} `ambientRadiance` is
 *   the mean radiance of the lit surfaces.
 */
export function createLighting({
  preset,
  windows,
  downlightPoints,
  ceilingHeightMm,
  surfaces,
}) {
  const area = surfaces.reduce((sum, surface) => sum + surface.area, 0);
  const albedo = [0, 1, 2].map(
    channel =>
      surfaces.reduce(
        (sum, surface) => sum + surface.area * surface.colour[channel],
        0,
      ) / area,
  );
  const absorptions = albedo.map(value => 1 - value + CONTENTS_ABSORPTION);
  const meanAbsorption = (absorptions[0] + absorptions[1] + absorptions[2]) / 3;
  const flux = preset.level * Math.PI * area * meanAbsorption;
  const balanceWhite = colour =>
    colour.map(
      (value, channel) =>
        value *
        (absorptions[channel] / meanAbsorption) ** WHITE_BALANCE_STRENGTH,
    );

  const windowShapes = windows
    .map(createWindowShape)
    .sort((a, b) => getLightArea(b) - getLightArea(a))
    .slice(0, MAX_WINDOW_LIGHT_COUNT);
  const windowArea = windowShapes.reduce(
    (sum, shape) => sum + getLightArea(shape),
    0,
  );
  // A window under 0.5 m² gives a smaller share, rather than an implausibly bright one.
  const windowShare =
    preset.windowShare * Math.min(1, Math.sqrt(windowArea / 0.5));
  const lampShapes = downlightPoints.map(point =>
    createDownlightShape(point, ceilingHeightMm),
  );
  const meanColour = preset.lampColour.map((value, channel) =>
    MathUtils.lerp(value, preset.windowColour[channel], windowShare),
  );
  return {
    lights: [
      ...distributeFlux(
        windowShapes,
        (flux * windowShare) / WINDOW_TRANSMISSION,
        balanceWhite(preset.windowColour),
      ),
      ...distributeFlux(
        lampShapes,
        flux * (1 - windowShare),
        balanceWhite(preset.lampColour),
      ),
    ],
    ambientRadiance: balanceWhite(meanColour).map(
      (value, channel) =>
        (value * albedo[channel] * preset.level * meanAbsorption) /
        absorptions[channel],
    ),
  };
}
