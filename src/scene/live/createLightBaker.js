import {
  BackSide,
  DepthTexture,
  DoubleSide,
  LessEqualCompare,
  LinearFilter,
  Mesh,
  NoBlending,
  Points,
  RedFormat,
  WebGLRenderTarget,
} from 'three';
import {
  createFullScreenPass,
  createRawMaterial,
} from '../surface/fullScreenPass';
import {createDrawList, drawList, setUniforms} from './drawing';
import {
  AMBIENT_VIEW_COUNT,
  ATLAS_VIEWS_PER_SIDE,
  MAX_LIGHT_SAMPLE_COUNT,
  VIEW_SIZE,
  getAmbientDirections,
  getLightSampleUniforms,
} from './lightViews';
import {LIGHTMAP_WIDTH} from './lightmapLayout';
import {BLUR_SHADER, DEPTH_SHADERS, GATHER_SHADERS} from './shaders';

const ATLAS_SIZE = ATLAS_VIEWS_PER_SIDE * VIEW_SIZE;
const VIEWS_PER_STEP = 8;

function createDepthTarget(size) {
  const depthTexture = new DepthTexture(size, size);
  depthTexture.setValues({
    compareFunction: LessEqualCompare,
    minFilter: LinearFilter,
    magFilter: LinearFilter,
  });
  return new WebGLRenderTarget(size, size, {format: RedFormat, depthTexture});
}

/** Computes the diffuse lighting of a room into the `lightmap` uniform. */
export function createLightBaker(renderer, uniforms) {
  const atlas = createDepthTarget(ATLAS_SIZE);
  const gathered = new WebGLRenderTarget(1, 1, {depthBuffer: false});
  const lightmap = new WebGLRenderTarget(1, 1, {depthBuffer: false});
  // A plane casts from its back only, so that it never shadows itself.
  const planeDepth = createRawMaterial({
    ...DEPTH_SHADERS,
    uniforms,
    side: BackSide,
    colorWrite: false,
  });
  const solidDepth = createRawMaterial({
    ...DEPTH_SHADERS,
    uniforms,
    side: DoubleSide,
    colorWrite: false,
  });
  const gatherMaterial = createRawMaterial({
    ...GATHER_SHADERS,
    uniforms,
    depthTest: false,
    blending: NoBlending,
  });
  const blurPass = createFullScreenPass(BLUR_SHADER, uniforms);
  let lists = null;

  function clearTarget(target) {
    renderer.setRenderTarget(target);
    renderer.clear();
  }

  function drawView(viewIndex, list) {
    setUniforms(uniforms, {viewIndex});
    atlas.viewport.set(
      (viewIndex % ATLAS_VIEWS_PER_SIDE) * VIEW_SIZE,
      Math.floor(viewIndex / ATLAS_VIEWS_PER_SIDE) * VIEW_SIZE,
      VIEW_SIZE,
      VIEW_SIZE,
    );
    renderer.setRenderTarget(atlas);
    drawList(renderer, list);
  }

  setUniforms(uniforms, {
    viewIndex: 0,
    ambientDirections: getAmbientDirections(),
    gathered: gathered.texture,
    depthAtlas: atlas.depthTexture,
  });

  return {
    setRoom(
      {lights, bounds},
      {geometries, lightmapSize: {height, chartRowCount}},
    ) {
      gathered.setSize(LIGHTMAP_WIDTH, height);
      lightmap.setSize(LIGHTMAP_WIDTH, height);
      const centre = bounds.min.clone().lerp(bounds.max, 0.5);
      setUniforms(uniforms, {
        ...getLightSampleUniforms(lights),
        hasLightmap: false,
        lightmap: null,
        roomSphere: [...centre.toArray(), centre.distanceTo(bounds.max) * 1.02],
        lightmapSize: [LIGHTMAP_WIDTH, height],
        chartRowCount,
      });
      const createContents = () => [
        new Mesh(geometries.contents, solidDepth),
        new Mesh(geometries.obstaclePlanes, planeDepth),
      ];
      lists = {
        ambient: createDrawList(createContents()),
        direct: createDrawList([
          ...createContents(),
          new Mesh(geometries.joinery, solidDepth),
          new Mesh(geometries.roomPlanes, planeDepth),
        ]),
        receivers: createDrawList([
          new Mesh(geometries.charts, gatherMaterial),
          new Points(geometries.vertices, gatherMaterial),
        ]),
      };
    },

    /** Draws the depth views, yielding between batches. */
    *drawShadows() {
      clearTarget(atlas);
      const views = [
        ...Array.from({length: uniforms.lightSampleCount.value}, (_, index) => [
          index,
          lists.direct,
        ]),
        ...Array.from({length: AMBIENT_VIEW_COUNT}, (_, index) => [
          MAX_LIGHT_SAMPLE_COUNT + index,
          lists.ambient,
        ]),
      ];
      for (let first = 0; first < views.length; first += VIEWS_PER_STEP) {
        views
          .slice(first, first + VIEWS_PER_STEP)
          .forEach(view => drawView(...view));
        yield;
      }
    },

    /** Updates the lightmap from the lights, the depth views and, once it exists, the probe. */
    gather() {
      clearTarget(gathered);
      drawList(renderer, lists.receivers);
      renderer.setRenderTarget(lightmap);
      blurPass.draw(renderer);
      setUniforms(uniforms, {hasLightmap: true, lightmap: lightmap.texture});
    },

    /** Frees the atlas's 33 MB until the next drawShadows. */
    releaseShadows: () => atlas.dispose(),

    dispose() {
      [
        atlas,
        gathered,
        lightmap,
        planeDepth,
        solidDepth,
        gatherMaterial,
        blurPass,
      ].forEach(resource => resource.dispose());
    },
  };
}
