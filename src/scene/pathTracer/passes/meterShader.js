/** The meter stores log2 of the illumination, from -METER_STOPS to METER_STOPS. */
export const METER_STOPS = 4;
export const METER_SIZE = {width: 32, height: 24};

/** Reads the illumination on a coarse grid into red. No surface reads 0. */
export const METER_SHADER = /* glsl */ `
uniform sampler2D denoisedIllumination;

out vec4 reading;

void main() {
  vec2 scale = vec2(textureSize(denoisedIllumination, 0)) / vec2(${METER_SIZE.width}, ${METER_SIZE.height});
  ivec2 texel = ivec2(gl_FragCoord.xy * scale);
  float stops = log2(getLuminance(texelFetch(denoisedIllumination, texel, 0).rgb) + 1e-6);
  reading = vec4(stops / ${METER_STOPS * 2}.0 + 0.5, 0.0, 0.0, 1.0);
}
`;
