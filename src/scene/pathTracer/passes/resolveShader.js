import {ShaderChunk} from 'three';

/** Filters the reflections, adds them to the diffuse image and tone-maps it. */
export const RESOLVE_SHADER = /* glsl */ `
${ShaderChunk.tonemapping_pars_fragment}
${ShaderChunk.colorspace_pars_fragment}
uniform sampler2D diffuseImage;
uniform sampler2D specularImage;
uniform float shadingSampleCount;

out vec4 colour;

// Rougher reflections are blurred already, so they take a wider filter.
vec3 filterReflection(ivec2 pixel, float roughness) {
  ivec2 lastPixel = textureSize(specularImage, 0) - 1;
  vec4 centre = texelFetch(specularImage, pixel, 0);
  float centreLuminance = getLuminance(centre.rgb);
  float radius = clamp(roughness * 8.0, 0.4, 2.5);
  float tolerance = (0.3 + 8.0 * roughness) * inversesqrt(shadingSampleCount);
  vec4 sum = vec4(0.0);
  for (int y = -2; y <= 2; y++) {
    for (int x = -2; x <= 2; x++) {
      vec4 tap = texelFetch(specularImage, clamp(pixel + ivec2(x, y), ivec2(0), lastPixel), 0);
      float luminance = getLuminance(tap.rgb);
      float contrast = abs(luminance - centreLuminance) / (luminance + centreLuminance + 0.02);
      float weight = exp(
        -float(x * x + y * y) / (2.0 * radius * radius) - 8.0 * abs(tap.a - centre.a) - contrast / tolerance
      );
      sum += vec4(tap.rgb, 1.0) * weight;
    }
  }
  return sum.rgb / sum.a;
}

void main() {
  ivec2 pixel = ivec2(gl_FragCoord.xy);
  vec4 diffuse = texelFetch(diffuseImage, pixel, 0);
  vec3 radiance = diffuse.rgb + filterReflection(pixel, diffuse.a);
  // Dithering hides the bands that 8 bits leave on a plain wall.
  float dither = fract(52.9829189 * fract(dot(gl_FragCoord.xy, vec2(0.06711056, 0.00583715)))) - 0.5;
  colour = vec4(sRGBTransferOETF(vec4(NeutralToneMapping(radiance), 1.0)).rgb + dither / 255.0, 1.0);
}
`;
