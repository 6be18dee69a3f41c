import {loadStillsPage} from '../dev/stills/openStillsPage';
import {expect, test} from './support/fixtures';

const TOLERANCE = 0.02;
/** The scenes' white has an albedo of 0.9, under a coat that reflects 4%. */
const WHITE_REFLECTANCE = 0.04 + 0.96 * 0.9;

/** The form factor from a point to a parallel rectangle centred above it at a height of 1. */
function getRectangleFormFactor(halfWidth, halfDepth) {
  const getTerm = (a, b) =>
    (a / Math.hypot(1, a)) * Math.atan(b / Math.hypot(1, a));
  return (
    (2 / Math.PI) *
    (getTerm(halfWidth, halfDepth) + getTerm(halfDepth, halfWidth))
  );
}

async function measureRadiance(app, scene) {
  const callPage = await loadStillsPage(app.page, '');
  return callPage('measureRadiance', scene);
}

function expectRadiance(radiance, expectedRadiance) {
  expect(radiance).toBeGreaterThan(expectedRadiance * (1 - TOLERANCE));
  expect(radiance).toBeLessThan(expectedRadiance * (1 + TOLERANCE));
}

const WHITE_FURNACE = {sceneName: 'furnace', wallAlbedo: 0, radiance: 0.48};
// A black dielectric still reflects 4%.
const WHITE_FURNACE_RADIANCE = 0.48 / (1 - 0.04);

const SPHERES = {
  matt: {roughness: 1},
  glazed: {roughness: 0.1},
  'polished metal': {roughness: 0.15, metalness: 1},
};

for (const [name, sphere] of Object.entries(SPHERES)) {
  test(`a white ${name} sphere in a white furnace neither gains nor loses light`, async ({
    app,
  }) => {
    expectRadiance(
      await measureRadiance(app, {...WHITE_FURNACE, sphere}),
      WHITE_REFLECTANCE * WHITE_FURNACE_RADIANCE,
    );
  });
}

test('the bounces in a pale room sum to their geometric series', async ({
  app,
}) => {
  const reflectance = 0.75 + 0.04 * 0.25;
  const radiance = await measureRadiance(app, {
    sceneName: 'furnace',
    wallAlbedo: 0.75,
    radiance: 0.12,
  });
  expectRadiance(radiance, (0.12 * reflectance) / (1 - reflectance));
});

test('the irradiance under a rectangular light matches its form factor', async ({
  app,
}) => {
  const radiance = await measureRadiance(app, {
    sceneName: 'litFloor',
    halfWidth: 0.6,
    halfDepth: 0.3,
    radiance: 3,
  });
  expectRadiance(
    radiance,
    WHITE_REFLECTANCE * 3 * getRectangleFormFactor(0.6, 0.3),
  );
});

test('the irradiance under a disc with a narrow beam matches its integral', async ({
  app,
}) => {
  const light = {
    shape: 'disc',
    halfWidth: 0.5,
    halfDepth: 0.5,
    beamExponent: 2,
    radiance: 3,
  };
  const rimCosine = 1 / Math.hypot(1, 0.5);
  expectRadiance(
    await measureRadiance(app, {sceneName: 'litFloor', ...light}),
    (WHITE_REFLECTANCE * 3 * (1 - rimCosine ** 4)) / 2,
  );
});

test('light passes through a pane of glass', async ({app}) => {
  const scene = {
    sceneName: 'litFloor',
    halfWidth: 0.1,
    halfDepth: 0.1,
    radiance: 40,
    sheet: {kind: 'glass'},
  };
  expectRadiance(
    await measureRadiance(app, scene),
    0.88 * WHITE_REFLECTANCE * 40 * getRectangleFormFactor(0.1, 0.1),
  );
});
