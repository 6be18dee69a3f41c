const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
const formatTiles = count => formatCount(count, 'tile');
const formatBoxes = count => formatCount(count, 'box', 'boxes');
const formatArea = (areaMm2, decimalCount = 2) =>
  `${(areaMm2 / 1e6).toFixed(decimalCount)} m²`;

const PRICE_UNITS = {box: 'a box', each: 'each', 'm²': 'a m²'};

export default {
  formatTiles,
  formatBoxes,
  formatArea,
  formatSurface: wall => (wall ? `Wall ${wall.label}` : 'Floor'),
  formatTileSize: ({tileWidthMm, tileHeightMm}) =>
    `${tileWidthMm} × ${tileHeightMm}`,
  formatRepeats: (count, periodMm) =>
    `${count} × ${Number(periodMm.toFixed(1))}`,
  formatUnitPrice: (price, unit) => `${price} ${PRICE_UNITS[unit]}`,

  drawingLabel: surfaceName => `Tiling plan, ${surfaceName}`,
  whole: 'Whole',
  cut: 'Cut',
  start: 'Start',
  faces: {side: 'Side', top: 'Top', underside: 'Under'},
  boxing: 'Boxing',
  share: 'Share tiling plan',
  zoomIn: 'Zoom in',
  zoomToFit: 'Zoom to fit',
  pieceHint: 'Tap a cut tile to see its size.',
  edges: {
    minX: 'Left edge',
    maxX: 'Right edge',
    minY: 'Bottom edge',
    maxY: 'Top edge',
  },
  cutKinds: {
    straight: 'Straight cut',
    angled: 'Angled cut',
    notched: 'Notched cut',
  },
  formatPieceSize: ({widthMm, heightMm}) => `${widthMm} × ${heightMm} mm`,

  emptyMessage: 'Not tiled yet. Tap a tile to lay it.',
  emptyReadOnlyMessage: 'Not tiled.',
  allTiles: 'All tiles',
  chooseTile: 'Choose a tile',
  changeTile: name => `Change tile, ${name}`,
  chooseLook: 'Choose a look',
  formatAreaName: index => `Area ${index + 1}`,
  addArea: 'Add another area',
  removeArea: 'Remove these tiles',
  hiddenArea:
    'This area is hidden by another area or an opening, so nothing is ordered for it.',

  layout: 'Layout',
  layouts: {
    straight: 'Straight',
    brickBond: 'Brick bond',
    herringbone: 'Herringbone',
  },
  height: 'Height',
  heightPresets: {splashback: 'Splashback', half: 'Half', full: 'Full'},
  extentFields: {
    minY: 'Start height',
    maxY: 'End height',
    minX: 'Start from left',
    maxX: 'End from left',
  },
  extentOrderErrors: {
    minY: endMm => `Start below the end height, ${endMm} mm.`,
    maxY: startMm => `End above the start height, ${startMm} mm.`,
    minX: endMm => `Start before the end, ${endMm} mm.`,
    maxX: startMm => `End after the start, ${startMm} mm.`,
  },
  joint: 'Joint',
  waste: 'Waste',
  grout: 'Grout',
  groutColours: {
    white: 'White',
    ivory: 'Ivory',
    grey: 'Grey',
    charcoal: 'Charcoal',
  },
  direction: 'Direction',
  wallOrientations: {horizontal: 'Lying', vertical: 'Upright'},
  floorOrientations: {horizontal: 'Left to right', vertical: 'Front to back'},
  herringboneOrientations: {horizontal: 'Points up', vertical: 'Points across'},
  bondOffset: 'Offset',
  bondOffsets: {half: 'Half', third: 'Third'},
  settingOut: 'Setting out',
  settingOutNote:
    'Set out to keep edge cuts large. Move the start if the room needs it.',
  shiftX: 'Move right',
  wallShiftY: 'Move up',
  floorShiftY: 'Move forward',
  useOnEveryWall: 'Use on every wall',
  usedOnEveryWall: name => `${name} is on every wall.`,
  wetWallsTitle: 'Full height',
  wetWallsSubtitle: 'around the shower and bath',
  tiledWetWalls: 'Tiled to the ceiling around the shower and bath.',

  thisSurface: wall => (wall ? 'This wall' : 'This floor'),
  wholeRoom: name => `${name}, whole room`,
  inRoom: 'In room',
  perBox: count => `${count} per box`,
  toOrder: 'To order',
  cost: 'Cost',
  netArea: 'Net area',
  tiles: 'With waste',
  quantities: 'Tile quantities',
  showQuantities: 'Quantities and working',
  showWorking: 'Show working',
  hideWorking: 'Hide working',
  formatConsumption: (
    {wholeCount, cutCount, consumedTileCount},
    orderedTileCount,
  ) =>
    `${wholeCount} whole and ${formatCount(cutCount, 'cut piece')} use ${formatTiles(consumedTileCount)} of the ${orderedTileCount} ordered.`,
  formatShortfall: (
    {wholeCount, cutCount, consumedTileCount},
    orderedTileCount,
  ) =>
    `${wholeCount} whole and ${formatCount(cutCount, 'cut piece')} need ${formatTiles(consumedTileCount)}, but the order has ${orderedTileCount}.`,
  raiseWaste: wastePct => `Raise waste to ${wastePct}%`,
  formatTileCountWorking: (
    {area, netAreaMm2, tileCount},
    {tileWidthMm, tileHeightMm},
  ) =>
    `${formatArea(netAreaMm2, 3)} ÷ (${tileWidthMm + area.jointMm} × ${tileHeightMm + area.jointMm} mm) + ${area.wastePct}% = ${formatTiles(tileCount)}`,
  formatGrossAreaWorking: ({area, netAreaMm2}) =>
    `${formatArea(netAreaMm2, 3)} + ${area.wastePct}%`,
  formatBoxWorking: ({tileCount, boxCount, product}) =>
    `${formatTiles(tileCount)} ÷ ${product.tilesPerBox} = ${formatBoxes(boxCount)}`,
  formatCostWorking: (quantity, unitPrice, total) =>
    `${quantity} × ${unitPrice} = ${total}`,
  boxes: 'Boxes',
  workingNote:
    'Net area leaves out doors and windows and includes boxing. Tile sizes include one joint. Counts are rounded up.',

  tilingPlan: 'Tiling plan',
  sheetTitle: surfaceName => `Tiling plan: ${surfaceName}`,
  formatAreaSpecification: (layoutName, jointMm) =>
    `${layoutName} · ${jointMm} mm joint`,
  formatStart: (xMm, yMm, wall) =>
    wall
      ? `Start ${xMm} from the left, ${yMm} up`
      : `Start ${xMm} from the left, ${yMm} from the back`,
  formatPieceCounts: ({wholeCount, cutCount}) =>
    `${wholeCount} whole, ${cutCount} cut`,
};
