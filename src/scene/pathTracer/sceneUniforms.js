import {MathUtils, Matrix3, Matrix4, Vector3} from 'three';
import {MAX_LIGHT_COUNT, VECTORS_PER_LIGHT} from './chunks/lights';
import {createArrayTexture} from './dataTextures';

const UP = new Vector3(0, 1, 0);

const getLength = vector => Math.hypot(...vector);

export function getLightUniforms({lights}) {
  const values = new Float32Array(MAX_LIGHT_COUNT * VECTORS_PER_LIGHT * 4);
  lights.forEach((light, index) => {
    const isDisc = light.shape === 'disc';
    const area =
      (isDisc ? Math.PI : 4) * getLength(light.halfU) * getLength(light.halfV);
    const vectors = [
      [...light.position, area],
      [...light.normal, light.beamExponent],
      [...light.radiance, Number(isDisc)],
      [...light.halfU, 0],
      [...light.halfV, 0],
    ];
    values.set(vectors.flat(), index * VECTORS_PER_LIGHT * 4);
  });
  return {lights: values, lightCount: lights.length};
}

export function getGeometryUniforms(geometry) {
  return {
    bvhNodes: createArrayTexture(geometry.nodes),
    quadCorners: createArrayTexture(geometry.quads),
    vertexAttributes: createArrayTexture(geometry.vertices),
    nodeCount: geometry.nodeCount,
    sceneOrigin: geometry.bounds.min,
    gridScale: geometry.gridScale,
  };
}

/** `shiftY` is a lens shift in half-heights of the image. */
export function getCameraUniforms(
  {position, target, verticalFovDeg, shiftY},
  aspect,
) {
  const origin = new Vector3(...position);
  const [right, up, back] = [new Vector3(), new Vector3(), new Vector3()];
  new Matrix4()
    .lookAt(origin, new Vector3(...target), UP)
    .extractBasis(right, up, back);
  const halfHeight = Math.tan(MathUtils.degToRad(verticalFovDeg) / 2);
  right.multiplyScalar(halfHeight * aspect);
  up.multiplyScalar(halfHeight);
  const centre = back.negate().addScaledVector(up, shiftY);
  return {
    cameraOrigin: origin,
    cameraBasis: new Matrix3().fromArray([...right, ...up, ...centre]),
    viewHeight: 2 * halfHeight,
  };
}
