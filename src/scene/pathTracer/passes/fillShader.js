/** Writes one value everywhere; with blending, fades a target towards it. */
export const FILL_SHADER = /* glsl */ `
uniform vec4 fillValue;
out vec4 colour;

void main() {
  colour = fillValue;
}
`;
