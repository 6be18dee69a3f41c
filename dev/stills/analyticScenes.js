import {BoxGeometry, Matrix4, PlaneGeometry, SphereGeometry} from 'three';

const AXES = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];
const LOOKING_DOWN = {
  position: [0, 0.5, 0.001],
  target: [0, 0, 0],
  verticalFovDeg: 1,
  shiftY: 0,
};

const scaleVector = (vector, factor) => vector.map(value => value * factor);

/** A matt dielectric reflects `albedo`, and its coat 4% of the rest. */
function buildMaterial({
  albedo = 0.9,
  kind = 'opaque',
  roughness = 1,
  metalness = 0,
}) {
  return {
    name: kind,
    kind,
    colour: [albedo, albedo, albedo],
    roughness,
    metalness,
    emission: [0, 0, 0],
    pattern: {},
  };
}

function buildLight({
  position,
  normal,
  halfU,
  halfV,
  radiance,
  shape = 'rectangle',
  beamExponent = 0,
}) {
  return {
    shape,
    position,
    normal,
    halfU,
    halfV,
    radiance: [radiance, radiance, radiance],
    beamExponent,
  };
}

function buildDescription(parts, lights) {
  return {
    meshes: parts.map(({geometry}, materialId) => ({
      geometry,
      matrix: new Matrix4(),
      materialId,
    })),
    materials: parts.map(buildMaterial),
    lights: lights.map(buildLight),
  };
}

const createLevelPlane = (size, height) =>
  new PlaneGeometry(size, size).rotateX(-Math.PI / 2).translate(0, height, 0);

/**
 * A cube of side 2 whose walls reflect `wallAlbedo` and all emit `radiance`,
 * with an optional sphere of the material `sphere` in the middle of the view.
 */
function buildFurnace({wallAlbedo, radiance, sphere}) {
  const lights = AXES.flatMap((axis, index) =>
    [1, -1].map(side => ({
      position: scaleVector(axis, -0.999 * side),
      normal: scaleVector(axis, side),
      halfU: AXES[(index + 1) % 3],
      halfV: AXES[(index + 2) % 3],
      radiance,
    })),
  );
  const walls = {
    geometry: new BoxGeometry(2.002, 2.002, 2.002),
    albedo: wallAlbedo,
  };
  const parts = sphere
    ? [walls, {...sphere, geometry: new SphereGeometry(0.2, 48, 24)}]
    : [walls];
  return {
    description: buildDescription(parts, lights),
    camera: {...LOOKING_DOWN, verticalFovDeg: 20},
  };
}

/** A white floor under one light at a height of 1, and optionally a sheet just below that light. */
function buildLitFloor({halfWidth, halfDepth, sheet, ...light}) {
  const floor = {geometry: createLevelPlane(4, 0)};
  const parts = sheet
    ? [floor, {...sheet, geometry: createLevelPlane(4, 0.99)}]
    : [floor];
  const lights = [
    {
      ...light,
      position: [0, 1, 0],
      normal: [0, -1, 0],
      halfU: [halfWidth, 0, 0],
      halfV: [0, 0, halfDepth],
    },
  ];
  return {description: buildDescription(parts, lights), camera: LOOKING_DOWN};
}

/** Scenes whose radiance at the centre of the view has a closed form. */
export const ANALYTIC_SCENES = {furnace: buildFurnace, litFloor: buildLitFloor};
