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

function describeVariant({finish, specialSize}) {
  return [
    finish && formatFinish(finish).toLowerCase(),
    specialSize && `special size ${formatSize(specialSize)}`,
  ]
    .filter(Boolean)
    .join(', ');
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
  formatFinish,
  formatSize,
  formatUnit,
  formatQuantity: (quantity, unit) =>
    `${quantity} ${formatUnit(quantity, unit)}`.trim(),
  describePart,
  noPrice: 'No price',
};
