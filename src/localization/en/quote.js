import {format} from 'date-fns/format';

const formatDate = date => format(date, 'd MMMM yyyy');

const PRICE_UNITS = {each: 'each', 'm²': 'per m²', box: 'per box'};

export default {
  customerQuote: 'Customer quote',
  orderList: 'Order list',
  designLines: 'From the design',
  additionalLines: 'Labour and materials',
  lineTotal: 'Total',
  noDesignLines:
    'Products and tiles appear here as you add them to the design.',
  setPrice: 'Set price',
  editLineHint: 'Edits or removes this line',
  addLine: 'Add a line',
  addProduct: 'From the catalogue',
  addProductTitle: 'Add a product that isn’t drawn',
  lineLimit: count => `A quote takes ${count} extra lines at most.`,

  materials: {
    names: {adhesive: 'Adhesive', grout: 'Grout'},
    descriptions: {adhesive: 'Tile adhesive, 20 kg', grout: 'Grout'},
    add: (name, quantity) => `${name}, ${quantity}`,
    increase: (name, quantity) => `${name} now needs ${quantity}`,
  },

  lineForm: {
    addTitle: 'Add a line',
    editTitle: 'Edit line',
    description: 'Description',
    descriptionRequired: 'Say what this line is for.',
    quantity: 'Quantity',
    unit: 'Unit',
    unitPrice: 'Unit price',
    lineTotal: 'Line total',
    add: 'Add to quote',
    remove: 'Remove',
    catalogueHint:
      'The name and unit follow the catalogue, and a new price is saved to it.',
    presets: [
      {description: 'Fitting', unit: 'day'},
      {description: 'Strip-out', unit: 'day'},
      {description: 'Tiling', unit: 'm²'},
      {description: 'Electrical work', unit: 'hour'},
      {description: 'Waste disposal', unit: 'job'},
    ],
  },

  priceForm: {
    formatLabel: ({unit, category}) =>
      `Price ${category === 'tile' && unit === 'each' ? 'per tile' : PRICE_UNITS[unit]}, before tax`,
    hint: 'Saved to your catalogue, for this quote and the next ones.',
    save: 'Save price',
  },

  orders: {
    noSupplier: 'No supplier',
    subtotal: 'Subtotal',
    costSubtotal: 'Cost subtotal',
    showCosts: 'Show cost prices',
    unitCost: 'Unit cost',
    noCost: 'No cost',
    incompleteCost: 'Some costs missing',
    specialSize: size => `Special size ${size}`,
    emptyTitle: 'Nothing to order yet',
    emptyMessage:
      'Products and tiles are grouped by supplier here as you add them.',
  },

  summary: {
    title: 'Summary',
    discount: 'Discount',
    tax: 'Tax',
    subtotal: 'Subtotal',
    total: 'Total',
    formatSheetTitle: total => `Total ${total}`,
    formatDeduction: amount => `−${amount}`,
    markQuoted: 'Mark as quoted',
    finalise: 'Ready for desktop printing',
    reopen: 'Return to draft',
    reopenTitle: 'Return this quote to draft?',
    reopenMessage:
      'It gives up its date and quoted prices, and follows the catalogue again.',
    quoted: (issuedAt, validUntil) =>
      `Quoted on ${formatDate(issuedAt)}. Valid until ${formatDate(validUntil)}.`,
    finalised: finalisedAt =>
      `Finalised on ${formatDate(finalisedAt)}. Editing it returns it to draft.`,
    pricesChanged: total =>
      `This quote keeps its prices. At today’s it would come to ${total}.`,
    useCurrentPrices: 'Requote at today’s prices',
    desktopNotice: address =>
      `Quotes and orders are printed from your desktop computer, at ${address}`,
    desktopReady: address =>
      `To print, sign in on your desktop computer at ${address}`,
    desktopPending: address =>
      `Once this quote has uploaded, print from your desktop computer at ${address}`,
  },

  checks: {
    title: 'Before you order',
    allClear: 'Everything fits and is priced.',
    review: count =>
      `${count} ${count === 1 ? 'thing' : 'things'} to check before you order.`,
    reviewAction: 'Review',
    conflicts: {
      item: (name, otherName) => `${name} overlaps ${otherName}.`,
      wall: name => `${name} passes through a wall.`,
      ceiling: name => `${name} passes through the ceiling.`,
      opening: type => `A ${type} doesn’t fit its wall.`,
    },
    fixOnPlan: 'Move it on the plan',
    fixRoom: 'Edit the room',
    unpriced: description => `${description} has no price.`,
    shortfall: ({product, consumedTileCount, orderedTileCount}) =>
      `${product.name}: the layout uses ${consumedTileCount} tiles, but the order has ${orderedTileCount}.`,
    raiseWaste: wastePct => `Raise the waste to ${wastePct}%`,
    blocked: 'Fix what doesn’t fit, then finalise.',
    totalWithTiles: total => `With the extra tiles, the total is ${total}.`,
    addTilesAndFinalise: 'Add the tiles and finalise',
    finalise: 'Finalise',
    finaliseAsItIs: 'Finalise as it is',
    finaliseUnpriced: 'Finalise without these prices',
  },
};
