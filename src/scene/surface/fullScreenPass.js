import {
  BufferAttribute,
  BufferGeometry,
  Camera,
  GLSL3,
  Mesh,
  RawShaderMaterial,
} from 'three';

const PRECISION = 'precision highp float;\nprecision highp int;\n';

/** A GLSL ES 3.00 material with none of three's own shader code. */
export function createRawMaterial({vertexShader, fragmentShader, ...options}) {
  return new RawShaderMaterial({
    glslVersion: GLSL3,
    vertexShader: PRECISION + vertexShader,
    fragmentShader: PRECISION + fragmentShader,
    ...options,
  });
}

/** Returns `{draw(renderer), dispose()}` for a fragment shader that receives `screenUv`. */
export function createFullScreenPass(fragmentShader, uniforms) {
  const geometry = new BufferGeometry().setAttribute(
    'position',
    new BufferAttribute(new Float32Array([0, 0, 0, 2, 0, 0, 0, 2, 0]), 3),
  );
  const material = createRawMaterial({
    vertexShader: /* glsl */ `
      in vec3 position;
      out vec2 screenUv;
      void main() {
        screenUv = position.xy;
        gl_Position = vec4(position.xy * 2.0 - 1.0, 0.0, 1.0);
      }`,
    fragmentShader,
    uniforms,
    depthTest: false,
  });
  const mesh = new Mesh(geometry, material);
  mesh.frustumCulled = false;
  const camera = new Camera();
  return {
    draw: renderer => renderer.render(mesh, camera),
    dispose() {
      geometry.dispose();
      material.dispose();
    },
  };
}
