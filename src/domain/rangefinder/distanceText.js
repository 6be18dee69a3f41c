import Big from 'big.js';

const DISTANCE_PATTERN = /^(?:(\d{1,6}) ?mm|(\d{1,3}(?:[.,]\d{1,4})?) ?m)$/i;

/** Parses a reading such as "2450mm", "2.450m" or "2,450m" to integer mm, or returns null. */
export function parseDistanceText(text) {
  // Devices pad their notifications with NUL bytes and line endings.
  const match = DISTANCE_PATTERN.exec(text.replaceAll('\0', ' ').trim());
  if (!match) {
    return null;
  }
  const [, millimetres, metres] = match;
  return millimetres
    ? Number(millimetres)
    : new Big(metres.replace(',', '.')).times(1000).round().toNumber();
}
