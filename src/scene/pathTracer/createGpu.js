import {
  BufferGeometry,
  Camera,
  ConstantAlphaFactor,
  CustomBlending,
  Float32BufferAttribute,
  GLSL3,
  Mesh,
  NoBlending,
  OneFactor,
  OneMinusConstantAlphaFactor,
  RawShaderMaterial,
  WebGLRenderer,
} from 'three';
import {COMMON_CHUNK} from './chunks/common';
import {BYTE_FORMAT, createTarget} from './dataTextures';

const FULL_SCREEN_VERTEX_SHADER = /* glsl */ `
in vec3 position;

void main() {
  gl_Position = vec4(position, 1.0);
}
`;

export const REPLACE = {blending: NoBlending};
export const ADD = {
  blending: CustomBlending,
  blendSrc: OneFactor,
  blendDst: OneFactor,
};
/** Mixes the output into the target by the material's `blendAlpha`. */
export const MIX = {
  blending: CustomBlending,
  blendSrc: ConstantAlphaFactor,
  blendDst: OneMinusConstantAlphaFactor,
};

function createRenderer(gl) {
  // A headless context has no canvas, and the renderer only subscribes to it.
  const canvas = {
    width: 1,
    height: 1,
    addEventListener() {},
    removeEventListener() {},
  };
  const renderer = new WebGLRenderer({canvas, context: gl});
  renderer.autoClear = false;
  renderer.setClearColor(0, 0);
  renderer.debug.onShaderError = (_, program, vertexShader, fragmentShader) => {
    const logs = [
      gl.getProgramInfoLog(program),
      gl.getShaderInfoLog(vertexShader),
      gl.getShaderInfoLog(fragmentShader),
    ];
    throw new Error(`A path tracer program failed to link: ${logs.join('\n')}`);
  };
  return renderer;
}

/**
 * Runs shader passes on a headless context. All passes share one set of
 * uniforms. Destroying the context releases everything.
 */
export function createGpu(gl) {
  const renderer = createRenderer(gl);
  const camera = new Camera();
  const uniforms = {};
  const triangle = new BufferGeometry().setAttribute(
    'position',
    new Float32BufferAttribute([-1, -1, 0, 3, -1, 0, -1, 3, 0], 3),
  );

  function setUniforms(values) {
    for (const [name, value] of Object.entries(values)) {
      uniforms[name] ??= {};
      uniforms[name].value = value;
    }
  }

  function createMaterial(
    fragmentShader,
    blending,
    vertexShader = FULL_SCREEN_VERTEX_SHADER,
  ) {
    return new RawShaderMaterial({
      ...blending,
      glslVersion: GLSL3,
      vertexShader: COMMON_CHUNK + vertexShader,
      fragmentShader: COMMON_CHUNK + fragmentShader,
      uniforms,
      depthTest: false,
      depthWrite: false,
    });
  }

  function bindTarget(target, tile) {
    target.scissorTest = Boolean(tile);
    if (tile) {
      target.scissor.set(tile.x, tile.y, tile.width, tile.height);
    }
    renderer.setRenderTarget(target);
  }

  function clear(target) {
    bindTarget(target);
    renderer.clear(true, false, false);
  }

  /** GPU memory starts uninitialised on a device, so targets start cleared. */
  function allocateTarget(size, format, count) {
    const target = createTarget(size, format, count);
    clear(target);
    const status = gl.checkFramebufferStatus(gl.FRAMEBUFFER);
    if (status !== gl.FRAMEBUFFER_COMPLETE) {
      throw new Error(
        `A ${size.width} × ${size.height} target has framebuffer status ${status}`,
      );
    }
    return target;
  }

  /** The RGBA bytes of a BYTE_FORMAT target. Blocks until the GPU is idle. */
  function readBytes(target) {
    const {width, height} = target;
    const bytes = new Uint8Array(width * height * 4);
    bindTarget(target);
    gl.readPixels(0, 0, width, height, gl.RGBA, gl.UNSIGNED_BYTE, bytes);
    return bytes;
  }

  const fenceTarget = allocateTarget({width: 1, height: 1}, BYTE_FORMAT);

  return {
    gl,
    renderer,
    uniforms,
    setUniforms,
    createMaterial,
    createPass: (fragmentShader, blending = REPLACE) =>
      new Mesh(triangle, createMaterial(fragmentShader, blending)),
    allocateTarget,
    bindTarget,
    clear,
    readBytes,
    draw(pass, target, tile) {
      pass.frustumCulled = false;
      bindTarget(target, tile);
      renderer.render(pass, camera);
    },
    /** expo-gl has no fences and its finish() does not block; a read does. */
    waitUntilIdle() {
      clear(fenceTarget);
      readBytes(fenceTarget);
    },
  };
}
