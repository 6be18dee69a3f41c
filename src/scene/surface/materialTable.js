export const COLUMN_COUNT = 9;
export const NO_LAYER = -1;

/** In the order of the KIND_ constants of surfaceChunk.js. */
const KINDS = ['opaque', 'mirror', 'glass', 'emissive'];
const EMPTY_COLUMN = [0, 0, 0, 0];

function getTileColumns(tiles) {
  if (!tiles) {
    return [EMPTY_COLUMN, EMPTY_COLUMN, EMPTY_COLUMN, EMPTY_COLUMN];
  }
  return [
    [tiles.length, tiles.width, tiles.joint, tiles.rowShift],
    [...tiles.groutColour, tiles.toneVariation],
    [...tiles.uAxis, Number(tiles.isHerringbone)],
    [...tiles.vAxis, tiles.tilt],
  ];
}

function getRow(
  {kind, colour, emission, roughness, metalness, pattern},
  getLayer,
) {
  const {texture, relief, tiles, viewHeight = 0} = pattern;
  return [
    [...(kind === 'emissive' ? emission : colour), KINDS.indexOf(kind)],
    [
      roughness,
      metalness,
      texture ? getLayer(texture.source) : NO_LAYER,
      Number(texture?.isSeamless ?? false),
    ],
    relief
      ? [relief.slope, 1 / relief.wavelength, relief.mottle, 0]
      : [0, 0, 0, viewHeight],
    ...getTileColumns(tiles),
    texture?.matrix ?? EMPTY_COLUMN,
    [...(texture?.meanColour ?? colour), texture?.contrast ?? 1],
  ];
}

/**
 * Packs one row of COLUMN_COUNT RGBA texels for each material.
 *
 * @param {Function} getLayer Returns the layer of a texture source, or NO_LAYER
 *   while it is not loaded; the material then shows its flat colour.
 */
export function packMaterialTable(materials, getLayer) {
  return new Float32Array(
    materials.flatMap(material => getRow(material, getLayer).flat()),
  );
}
