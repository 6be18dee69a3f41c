/**
 * Seamless albedo textures by tile shape id, painted by `npm run textures`. Each
 * covers a square of sizeMm, with its grain along x.
 */
export const TEXTURES = {
  tileWhiteGloss: {source: require('./tileWhiteGloss.jpg'), sizeMm: 1200},
  tileCarrara: {source: require('./tileCarrara.jpg'), sizeMm: 1200},
  tileCalacatta: {source: require('./tileCalacatta.jpg'), sizeMm: 1800},
  tileLimestone: {source: require('./tileLimestone.jpg'), sizeMm: 1200},
  tileSlate: {source: require('./tileSlate.jpg'), sizeMm: 1000},
  tileConcrete: {source: require('./tileConcrete.jpg'), sizeMm: 1200},
  tileTerrazzo: {source: require('./tileTerrazzo.jpg'), sizeMm: 900},
  tileOakPlank: {source: require('./tileOakPlank.jpg'), sizeMm: 1000},
  tileMetroWhite: {source: require('./tileMetroWhite.jpg'), sizeMm: 800},
  tileSageGloss: {source: require('./tileSageGloss.jpg'), sizeMm: 1200},
  tileEmeraldGlaze: {source: require('./tileEmeraldGlaze.jpg'), sizeMm: 800},
  tileNavyGlaze: {source: require('./tileNavyGlaze.jpg'), sizeMm: 800},
  tileBlushZellige: {source: require('./tileBlushZellige.jpg'), sizeMm: 600},
  tileTerracotta: {source: require('./tileTerracotta.jpg'), sizeMm: 800},
};
