const LOCALE = 'en-GB';
const PLURAL_UNITS = new Map([
  ['box', 'boxes'],
  ['bag', 'bags'],
  ['day', 'days'],
  ['hour', 'hours'],
  ['job', 'jobs'],
]);

const dateFormat = new Intl.DateTimeFormat(LOCALE, {
  dateStyle: 'long',
  timeZone: 'UTC',
});

/** Two decimals in every currency, as in the app. */
export function formatMoney(amount, currency) {
  return amount.toLocaleString(LOCALE, {
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
}

/** Formats the day `dayOffset` days after the date in `timestamp`, which has the tablet's UTC offset. */
export function formatDate(timestamp, dayOffset = 0) {
  const date = new Date(timestamp.slice(0, 'yyyy-mm-dd'.length));
  date.setUTCDate(date.getUTCDate() + dayOffset);
  return dateFormat.format(date);
}

export function formatQuantity({quantity, unit}) {
  return `${quantity} ${(quantity !== 1 && PLURAL_UNITS.get(unit)) || unit}`.trim();
}

export function formatQuoteNumber(quoteNumber) {
  return `Q-${String(quoteNumber).padStart(4, '0')}`;
}

/** @param {number} orderNumber The one-based position of the order in its snapshot. */
export function formatOrderNumber(quoteNumber, orderNumber) {
  return `${formatQuoteNumber(quoteNumber)}-${orderNumber}`;
}

export function formatSupplier({supplier}) {
  return supplier || 'No supplier';
}

export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}
