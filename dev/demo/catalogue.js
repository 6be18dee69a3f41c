import {buildGenericProducts} from 'domain/catalogue/genericProducts';
import shapeNames from 'localization/en/shapes';

const COST_RATIO = 0.68;

/** `[code, unitPrice]` by shape id, for each invented supplier. */
const PRICE_LISTS = {
  'Northgate Bathrooms': {
    bathSingleEnded: ['BT-1700', 329],
    bathDoubleEnded: ['BT-1800D', 415],
    bathFreestanding: ['BT-1700F', 890],
    bathCompact: ['BT-1500', 289],
    bathShower: ['BT-1700S', 379],
    traySquare: ['TR-9090', 139],
    trayCompact: ['TR-7676', 115],
    trayRectangular: ['TR-1280', 179],
    trayWalkIn: ['TR-1490', 229],
    trayQuadrant: ['TR-90Q', 145],
    enclosureSquare: ['EN-9090', 349],
    enclosureCompact: ['EN-7676', 299],
    enclosureRectangular: ['EN-1280', 459],
    enclosureQuadrant: ['EN-90Q', 329],
    walkInPanel: ['EN-900W', 245],
    bathScreen: ['EN-800B', 129],
    basinPedestal: ['BS-550P', 135],
    basinWallHung: ['BS-550', 109],
    basinCountertop: ['BS-430', 119],
    basinCloakroom: ['BS-400', 69],
    wcCloseCoupled: ['WC-700', 249],
    wcCompact: ['WC-600', 229],
    wcBackToWall: ['WC-520', 215],
    wcWallHung: ['WC-540', 310],
    vanityWallHung: ['VN-600', 385],
    vanityWallHungWide: ['VN-1000', 545],
    vanityWithBasin: ['VN-600B', 349],
    vanityCloakroom: ['VN-400', 179],
    vanityDouble: ['VN-1200', 795],
    tallCabinet: ['FN-350T', 295],
    baseCabinet: ['FN-400B', 175],
    wallCabinet: ['FN-400W', 135],
    wcUnit: ['FN-550', 159],
    wallShelf: ['FN-600S', 45],
  },
  'Aldwick Brassware': {
    mirrorRectangular: ['MR-6080', 119],
    mirrorRound: ['MR-600R', 99],
    mirrorCabinet: ['MR-600C', 219],
    towelRadiator: ['RD-1200', 149],
    towelRadiatorCompact: ['RD-800', 109],
    tapBasinMixer: ['TP-160', 79],
    tapTallMixer: ['TP-290', 109],
    tapWallMixer: ['TP-200W', 139],
    tapBathFiller: ['TP-220B', 125],
    showerRainSet: ['SH-300', 289],
    showerRiserRail: ['SH-950', 159],
    towelRail: ['AC-600', 39],
    toiletRollHolder: ['AC-160', 22],
    robeHook: ['AC-045', 12],
    showerBasket: ['AC-300', 35],
  },
  'Ferris Tile Works': {
    tileWhiteGloss: ['TL-WG63', 24],
    tileCarrara: ['TL-CR63', 54],
    tileCalacatta: ['TL-CL126', 78],
    tileLimestone: ['TL-LS66', 51.5],
    tileSlate: ['TL-SL63', 46],
    tileConcrete: ['TL-CN66', 39],
    tileTerrazzo: ['TL-TZ66', 58],
    tileOakPlank: ['TL-OK91', 42],
    tileMetroWhite: ['TL-MT21', 19],
    tileSageGloss: ['TL-SG63', 36],
    tileEmeraldGlaze: ['TL-EM37', 44],
    tileNavyGlaze: ['TL-NV37', 44],
    tileBlushZellige: ['TL-BZ11', 62],
    tileTerracotta: ['TL-TC22', 48],
  },
};

const PRICING_BY_SHAPE_ID = Object.fromEntries(
  Object.entries(PRICE_LISTS).flatMap(([supplier, entries]) =>
    Object.entries(entries).map(([shapeId, [code, unitPrice]]) => [
      shapeId,
      {
        supplier,
        code,
        unitPrice,
        costPrice: Math.round(unitPrice * COST_RATIO),
      },
    ]),
  ),
);

/** The account's generic products, each with a code, a supplier and a price. */
export function buildDemoProducts(userId) {
  return buildGenericProducts(userId, shapeNames).map(product => ({
    ...product,
    ...PRICING_BY_SHAPE_ID[product.shapeId],
  }));
}
