import {fromByteArray} from 'base64-js';
import {resolveDesign} from 'domain/design';
import {findViewpointCameras} from 'scene/camera/viewpoints';
import {buildSceneDescription} from 'scene/description/buildSceneDescription';
import {renderStill} from 'scene/pathTracer/renderStill';
import {createBrowserGraphics} from '../fakes/createBrowserGraphics';
import {createFakeAppState} from '../fakes/deviceState';

/** Builds the scene of a design that arrived as JSON. `camera` overrides `viewIndex`. */
export function buildScene({
  design: records,
  lighting,
  hasProps,
  camera,
  viewIndex = 0,
}) {
  const design = resolveDesign(records);
  return {
    description: buildSceneDescription(design, {lighting, hasProps}),
    camera: camera ?? findViewpointCameras(design)[viewIndex].camera,
  };
}

/** Renders one still of a fixed size. `jpeg` is Base64. */
export async function traceDesign({
  widthPx,
  sampleCount,
  tileDurationMs = 30,
  ...sceneOptions
}) {
  const graphics = createBrowserGraphics({
    minWidthPx: widthPx,
    maxWidthPx: widthPx,
    minSampleCount: sampleCount,
    maxSampleCount: sampleCount,
    pictureIntervalMs: Infinity,
    tileDurationMs,
  });
  const scene = buildScene(sceneOptions);
  const startMs = performance.now();
  let firstPictureMs = null;
  const {uri, exposure} = await renderStill({
    ...scene,
    graphics,
    appState: createFakeAppState(),
    onPicture() {
      firstPictureMs ??= performance.now() - startMs;
    },
  });
  const durationMs = performance.now() - startMs;
  const bytes = await (await fetch(uri)).arrayBuffer();
  return {
    jpeg: fromByteArray(new Uint8Array(bytes)),
    exposure,
    firstPictureMs,
    durationMs,
  };
}
