const TILE_THICKNESS_MM = 9;

/** `colour` is the tile's mean sRGB colour; `sheen` is matt, satin, polished or gloss. */
function defineTile(id, [widthMm, heightMm], tilesPerBox, colour, sheen) {
  return {
    id,
    category: 'tile',
    widthMm,
    depthMm: TILE_THICKNESS_MM,
    heightMm,
    tilesPerBox,
    colour,
    sheen,
  };
}

/** The first tile is the default for tile products without a shape. */
export const TILE_SHAPES = [
  defineTile('tileWhiteGloss', [600, 300], 8, '#F1F0EC', 'gloss'),
  defineTile('tileCarrara', [600, 300], 8, '#E9E8E5', 'polished'),
  defineTile('tileCalacatta', [1200, 600], 2, '#F0EDE6', 'polished'),
  defineTile('tileLimestone', [600, 600], 3, '#DDD4C3', 'matt'),
  defineTile('tileSlate', [600, 300], 8, '#474C50', 'matt'),
  defineTile('tileConcrete', [600, 600], 3, '#B2B0AB', 'matt'),
  defineTile('tileTerrazzo', [600, 600], 3, '#E3DBD0', 'satin'),
  defineTile('tileOakPlank', [900, 150], 8, '#C49E72', 'matt'),
  defineTile('tileMetroWhite', [200, 100], 50, '#F4F3EF', 'gloss'),
  defineTile('tileSageGloss', [600, 300], 8, '#9DB3A0', 'gloss'),
  defineTile('tileEmeraldGlaze', [300, 75], 44, '#1F5A48', 'gloss'),
  defineTile('tileNavyGlaze', [300, 75], 44, '#27405E', 'gloss'),
  defineTile('tileBlushZellige', [100, 100], 100, '#DDB5A4', 'gloss'),
  defineTile('tileTerracotta', [200, 200], 25, '#B9704E', 'matt'),
];
