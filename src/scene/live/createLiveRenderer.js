import {
  Matrix4,
  Mesh,
  PerspectiveCamera,
  Vector2,
  WebGLRenderTarget,
} from 'three';
import {getPoseNear} from '../camera/walking';
import {toScenePoint} from '../description/coordinates';
import {
  createSurfaceResources,
  getTextureAddresses,
} from '../surface/createSurfaceResources';
import {createRawMaterial} from '../surface/fullScreenPass';
import {createLightBaker} from './createLightBaker';
import {createProbe} from './createProbe';
import {findVisibleRanges} from './culling';
import {addCutFaces, getHiddenMask} from './cutaway';
import {createDrawList, drawList, setUniforms} from './drawing';
import {mergeMeshes} from './mergeMeshes';
import {findMirrorPlanes, findReflectionView} from './mirrors';
import {ROOM_SHADERS} from './shaders';

const PROBE_HEIGHT_MM = 1350;
const REFLECTION_SIZE = 1024;

/** The reflection has no multisampling, so it is drawn larger than it appears. */
const REFLECTION_SUPERSAMPLING = 1.5;
const MIN_NEAR = 0.04;

/** A plane that no point is near. */
const NO_PLANE = [0, 0, 0, 1];

function getMainView(
  {position, target, verticalFovDeg, shiftY},
  aspect,
  {design, description},
) {
  const camera = new PerspectiveCamera(verticalFovDeg, aspect);
  camera.position.fromArray(position);
  camera.lookAt(...target);
  const {bounds} = description;
  const distance = bounds.distanceToPoint(camera.position);
  camera.near = Math.max(MIN_NEAR, distance * 0.5);
  camera.far = distance + bounds.min.distanceTo(bounds.max) + 1;
  camera.setViewOffset(aspect, 1, 0, -shiftY / 2, aspect, 1);
  camera.updateMatrixWorld();
  return {
    viewProjection: new Matrix4().multiplyMatrices(
      camera.projectionMatrix,
      camera.matrixWorldInverse,
    ),
    eyePosition: camera.position,
    hiddenMask: getHiddenMask(camera.position, design),
  };
}

/**
 * Draws a scene description in real time. The first frame has plain shading;
 * each `refine` call then does a short step towards baked shadows and reflections.
 *
 * @param {{background: string, capColour: string, sideColour: string}} options.colours
 * @param {Function} options.onInvalidate Called when loaded textures leave more to refine.
 * @param {Function} [options.waitUntilDrawable] Resolves when GL calls are allowed.
 */
export function createLiveRenderer(
  renderer,
  {colours, onInvalidate, waitUntilDrawable},
) {
  renderer.autoClear = false;
  const uniforms = {materialTable: {}, surfaceTextures: {}, surfaceNoise: {}};
  const baker = createLightBaker(renderer, uniforms);
  const probe = createProbe(renderer, uniforms);
  const reflectionTarget = new WebGLRenderTarget(
    REFLECTION_SIZE,
    REFLECTION_SIZE,
  );
  const opaqueMaterial = createRawMaterial({...ROOM_SHADERS, uniforms});
  const glassMaterial = createRawMaterial({
    ...ROOM_SHADERS,
    uniforms,
    transparent: true,
    depthWrite: false,
  });
  let room = null;
  let surfaces = null;
  let pendingSteps = [];

  function drawRoom(view) {
    const defaults = {
      isProbePass: false,
      reflection: null,
      reflectionPlane: NO_PLANE,
      reflectionMatrix: view.viewProjection,
    };
    const surfaceValues = Object.entries(surfaces.uniforms).map(
      ([name, {value}]) => [name, value],
    );
    setUniforms(uniforms, {
      ...defaults,
      ...Object.fromEntries(surfaceValues),
      ...view,
    });
    for (const [name, parts] of Object.entries(room.parts)) {
      const geometry = room.geometries[name];
      geometry.clearGroups();
      findVisibleRanges(parts, view).forEach(({start, count}) =>
        geometry.addGroup(start, count),
      );
    }
    renderer.setClearColor(colours.background);
    renderer.clear();
    drawList(renderer, room.list);
  }

  /** Returns the uniforms with which the main view samples the reflection. */
  function drawReflection(mainView, screenSize) {
    // The first frames leave the reflection out, to appear sooner.
    const view =
      uniforms.hasLightmap.value && findReflectionView(room.mirrors, mainView);
    if (!view) {
      return {};
    }
    const size = view.screenShare
      .multiply(screenSize)
      .multiplyScalar(REFLECTION_SUPERSAMPLING)
      .ceil()
      .clampScalar(1, REFLECTION_SIZE);
    reflectionTarget.viewport.set(0, 0, size.x, size.y);
    renderer.setRenderTarget(reflectionTarget);
    drawRoom({
      viewProjection: view.viewProjection,
      eyePosition: view.eyePosition,
    });
    const {x, y} = size.divideScalar(2 * REFLECTION_SIZE);
    return {
      reflection: reflectionTarget.texture,
      reflectionPlane: [...view.plane.normal.toArray(), view.plane.constant],
      reflectionMatrix: new Matrix4()
        .makeScale(x, y, 1)
        .setPosition(x, y, 0)
        .multiply(view.viewProjection),
    };
  }

  /** Yields true after a step that changes the picture. */
  function* bakeLighting() {
    yield* baker.drawShadows();
    baker.gather();
    yield;
    probe.capture(drawRoom);
    yield;
    baker.gather();
    baker.releaseShadows();
    yield;
    probe.capture(drawRoom);
    yield true;
  }

  function* showTextures() {
    yield true;
  }

  function updateSurfaces(description) {
    const addresses = getTextureAddresses(description.materials).join();
    if (surfaces?.addresses === addresses) {
      surfaces.setMaterials(description.materials);
      return;
    }
    surfaces?.dispose();
    const resources = {
      ...createSurfaceResources(renderer, description, waitUntilDrawable),
      addresses,
    };
    surfaces = resources;
    resources.loaded.then(() => {
      if (surfaces === resources) {
        pendingSteps.unshift(showTextures());
        onInvalidate();
      }
    });
  }

  function disposeRoom() {
    Object.values(room?.geometries ?? {}).forEach(geometry =>
      geometry.dispose(),
    );
  }

  /** Does one step. Returns true when the picture should be drawn again. */
  function refine() {
    const step = pendingSteps[0]?.next();
    if (step?.done) {
      pendingSteps.shift();
    }
    return step?.value === true;
  }

  return {
    setRoom(design, roomDescription) {
      const isFirstRoom = room === null;
      const description = addCutFaces(roomDescription, design, colours);
      const merged = mergeMeshes(description, design.outline);
      const {geometries, parts} = merged;
      disposeRoom();
      room = {
        design,
        description,
        geometries,
        mirrors: findMirrorPlanes(description, design.outline),
        parts,
        // With a list of materials, three draws only a geometry's groups.
        list: createDrawList([
          new Mesh(geometries.opaque, [opaqueMaterial]),
          new Mesh(geometries.glass, [glassMaterial]),
        ]),
      };
      updateSurfaces(description);
      const {position} = getPoseNear(design.outline.interiorPoint, design);
      probe.setRoom(description, toScenePoint(position, PROBE_HEIGHT_MM));
      baker.setRoom(description, merged);
      pendingSteps = [bakeLighting()];
      // A later change bakes at once, so that the shadows do not blink.
      while (!isFirstRoom && pendingSteps.length > 0) {
        refine();
      }
    },

    refine,

    isRefined: () => pendingSteps.length === 0,

    draw(camera) {
      const screenSize = renderer.getDrawingBufferSize(new Vector2());
      const mainView = getMainView(camera, screenSize.x / screenSize.y, room);
      const reflectionUniforms = drawReflection(mainView, screenSize);
      renderer.setRenderTarget(null);
      drawRoom({...mainView, ...reflectionUniforms});
    },

    dispose() {
      disposeRoom();
      [
        surfaces,
        baker,
        probe,
        reflectionTarget,
        opaqueMaterial,
        glassMaterial,
      ].forEach(resource => resource?.dispose());
      surfaces = null;
    },
  };
}
