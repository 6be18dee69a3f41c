import finishes from './finishes';

const UNIT_PLURALS = {
  bag: 'bags',
  box: 'boxes',
  day: 'days',
  hour: 'hours',
  job: 'jobs',
};

const formatFinish = finishId => finishes[finishId] ?? finishId;

const formatSize = ({widthMm, depthMm, heightMm}) =>
  `${widthMm} × ${depthMm} × ${heightMm} mm`;

const formatUnit = (quantity, unit) =>
  quantity === 1 ? unit : (UNIT_PLURALS[unit] ?? unit);

function describeVariant({finish, specialSize, hand}) {
  return [
    hand && `${hand}-hand`,
    finish && formatFinish(finish).toLowerCase(),
    specialSize && `special size ${formatSize(specialSize)}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** A tile's name is followed by its size, unless the name has it already. */
function formatName({name, category, widthMm, heightMm}) {
  const needsSize = category === 'tile' && !/\d\s*[x×]\s*\d/i.test(name);
  return needsSize ? `${name} ${widthMm} × ${heightMm}` : name;
}

/** Suppliers name hands differently, so an order spells out what is meant. */
function formatOrderName(product, hand) {
  if (hand === null) {
    return formatName(product);
  }
  const feature = product.category === 'bath' ? 'shower end' : 'corner';
  return `${product.name}, ${hand}-hand (${feature} on the ${hand}, facing the long wall)`;
}

function describePart(name, variants) {
  if (variants.length === 1) {
    return [name, describeVariant(variants[0])].filter(Boolean).join(', ');
  }
  const details = variants.map(
    variant => `${variant.quantity} ${describeVariant(variant) || 'standard'}`,
  );
  return `${name} (${details.join('; ')})`;
}

export default {
  formatName,
  formatOrderName,
  formatFinish,
  formatSize,
  formatUnit,
  formatQuantity: (quantity, unit) =>
    `${quantity} ${formatUnit(quantity, unit)}`.trim(),
  describePart,
  title: 'Parts list',
  subtitle: 'Quantities come from the design and update as you work.',
  issuedSubtitle: 'Prices are those of the issued quote.',
  columns: {
    code: 'Code',
    description: 'Description',
    quantity: 'Quantity',
    unit: 'Unit',
    unitPrice: 'Unit price',
    lineTotal: 'Line total',
  },
  sortBy: column => `Sort by ${column.toLowerCase()}`,
  sortDirections: {ascending: 'Ascending', descending: 'Descending'},
  subtotal: count =>
    `Subtotal, ${count} ${count === 1 ? 'product' : 'products'}`,
  unpricedNotice: count =>
    count === 1
      ? '1 product has no price, so the subtotal leaves it out.'
      : `${count} products have no price, so the subtotal leaves them out.`,
  setPrices: 'Set prices in the quote',
  emptyTitle: 'No parts yet',
  emptyMessage:
    'Everything that you place or tile is listed here, with its quantity and price.',
  openPlan: 'Open the plan',
};
