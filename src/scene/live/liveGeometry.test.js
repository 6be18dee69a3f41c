import {Matrix4, PerspectiveCamera, Vector3} from 'three';
import {buildDemoDesign} from '../../../dev/demo/buildDemoDesign';
import {
  CEILING,
  buildSceneDescription,
} from '../description/buildSceneDescription';
import {findVisibleRanges} from './culling';
import {getCutawayBit, getHiddenMask} from './cutaway';
import {MAX_LIGHT_SAMPLE_COUNT, getLightSampleUniforms} from './lightViews';
import {CHART_PADDING, LIGHTMAP_WIDTH, layOutCharts} from './lightmapLayout';
import {mergeMeshes} from './mergeMeshes';
import {findMirrorPlanes, findReflectionView} from './mirrors';

const design = buildDemoDesign('master');
const description = buildSceneDescription(design);

function findHiddenLabels(position) {
  const mask = getHiddenMask(new Vector3(...position), design);
  return [...design.outline.walls, {id: CEILING, label: CEILING}]
    .filter(({id}) => getCutawayBit(id, design.outline) & mask)
    .map(wall => wall.label);
}

function createView(position, target) {
  const camera = new PerspectiveCamera(60, 1);
  camera.position.fromArray(position);
  camera.lookAt(...target);
  camera.updateMatrixWorld();
  return {
    viewProjection: new Matrix4().multiplyMatrices(
      camera.projectionMatrix,
      camera.matrixWorldInverse,
    ),
    eyePosition: camera.position,
    hiddenMask: 0,
  };
}

describe('cutaway', () => {
  test('hides the ceiling and the two near walls from a corner', () => {
    expect(findHiddenLabels([8, 4, 8])).toEqual(['B', 'C', CEILING]);
  });

  test('hides only the ceiling from above', () => {
    expect(findHiddenLabels([1, 9, 1])).toEqual([CEILING]);
  });

  test('hides nothing from inside', () => {
    expect(findHiddenLabels([1, 1.6, 1])).toEqual([]);
  });
});

describe('mirror', () => {
  const mirrors = findMirrorPlanes(description, design.outline);
  const centre = mirrors[0].corners.reduce(
    (sum, corner) => sum.addScaledVector(corner, 0.25),
    new Vector3(),
  );
  const facingView = createView([centre.x, centre.y, 2], centre.toArray());

  test('shows the eye at its centre when looked at squarely', () => {
    const {x, y} = facingView.eyePosition
      .clone()
      .applyMatrix4(findReflectionView(mirrors, facingView).viewProjection);
    expect([x, y]).toEqual([expect.closeTo(0), expect.closeTo(0)]);
  });

  test('clips what is behind it', () => {
    expect(
      centre
        .clone()
        .setZ(0)
        .applyMatrix4(findReflectionView(mirrors, facingView).viewProjection).z,
    ).toBeLessThan(-1);
  });

  test('is not drawn when it is off screen', () => {
    expect(
      findReflectionView(mirrors, createView([1, 1.5, 1], [1, 1.5, 3])),
    ).toBeNull();
  });
});

describe('culling', () => {
  const {parts} = mergeMeshes(description, design.outline);
  const countTriangles = view =>
    findVisibleRanges(parts.opaque, view).reduce(
      (sum, range) => sum + range.count / 3,
      0,
    );
  const wholeView = createView([8, 4, 8], [1.7, 1, 1.4]);

  test('draws a room that is wholly in view with one call', () => {
    expect(findVisibleRanges(parts.opaque, wholeView)).toHaveLength(1);
  });

  test('leaves out the items behind the camera', () => {
    expect(
      countTriangles(createView([1.7, 1.4, 1.4], [1.7, 1.4, 3])),
    ).toBeLessThan(countTriangles(wholeView) / 2);
  });

  test('leaves out a hidden wall', () => {
    const hiddenMask = getCutawayBit(
      design.outline.walls[1].id,
      design.outline,
    );
    expect(countTriangles({...wholeView, hiddenMask})).toBeLessThan(
      countTriangles(wholeView),
    );
  });

  test('keeps a furnished room within 100,000 triangles, with its reflection', () => {
    const reflectionView = findReflectionView(
      findMirrorPlanes(description, design.outline),
      wholeView,
    );
    expect(
      countTriangles(wholeView) + countTriangles(reflectionView),
    ).toBeLessThan(100000);
  });
});

test('padded charts neither overlap nor leave the lightmap', () => {
  const planes = [
    [20, 4],
    [3, 2.4],
    [3, 2.4],
    [0.2, 2.4],
    [3, 20],
  ].map(([width, height]) => ({width, height}));
  const charts = [...layOutCharts(planes).charts.values()];
  const isBefore = (a, b) =>
    a.x + a.width + 2 * CHART_PADDING <= b.x ||
    a.y + a.height + 2 * CHART_PADDING <= b.y;
  expect(
    charts.every((a, index) =>
      charts.slice(index + 1).every(b => isBefore(a, b) || isBefore(b, a)),
    ),
  ).toBe(true);
  expect(
    Math.max(...charts.map(chart => chart.x + chart.width + CHART_PADDING)),
  ).toBeLessThanOrEqual(LIGHTMAP_WIDTH);
});

test('a large room with many windows fits the light samples', () => {
  const openings = [0, 1, 2].flatMap(wall =>
    [500, 2500].map(offsetMm => ({type: 'window', wall, offsetMm})),
  );
  const {lights} = buildSceneDescription(
    buildDemoDesign({wallLengthsMm: [6000, 3000, 6000, 3000], openings}),
  );
  expect(getLightSampleUniforms(lights).lightSampleCount).toBeLessThanOrEqual(
    MAX_LIGHT_SAMPLE_COUNT,
  );
});
