import {
  CubeCamera,
  LinearMipmapLinearFilter,
  Matrix4,
  WebGLCoordinateSystem,
  WebGLCubeRenderTarget,
} from 'three';
import {setUniforms} from './drawing';

const PROBE_SIZE = 192;

/** A cube map of the room, for reflections and reflected light. */
export function createProbe(renderer, uniforms) {
  // Each capture reflects the previous one, so two targets alternate.
  const targets = [0, 1].map(
    () =>
      new WebGLCubeRenderTarget(PROBE_SIZE, {
        generateMipmaps: true,
        minFilter: LinearMipmapLinearFilter,
      }),
  );
  const cubeCamera = new CubeCamera(0.05, 60, targets[0]);
  cubeCamera.coordinateSystem = WebGLCoordinateSystem;
  cubeCamera.updateCoordinateSystem();

  return {
    setRoom({bounds, ambientRadiance}, position) {
      cubeCamera.position.copy(position);
      cubeCamera.updateMatrixWorld();
      setUniforms(uniforms, {
        hasProbe: false,
        probe: null,
        probePosition: position,
        roomMin: bounds.min,
        roomMax: bounds.max,
        ambientRadiance,
      });
    },

    /** `drawRoom` draws into the bound target from the view that it is given. */
    capture(drawRoom) {
      const [target] = targets.reverse();
      renderer.initRenderTarget(target);
      cubeCamera.children.forEach((camera, face) => {
        target.texture.generateMipmaps =
          face === cubeCamera.children.length - 1;
        renderer.setRenderTarget(target, face);
        drawRoom({
          viewProjection: new Matrix4().multiplyMatrices(
            camera.projectionMatrix,
            camera.matrixWorldInverse,
          ),
          eyePosition: cubeCamera.position,
          isProbePass: true,
        });
      });
      setUniforms(uniforms, {hasProbe: true, probe: target.texture});
    },

    dispose() {
      targets.forEach(target => target.dispose());
    },
  };
}
