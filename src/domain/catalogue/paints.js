/** Wall paints, as sRGB colours. A room without a `paintColour` is chalk. */
export const PAINT_COLOURS = {
  chalk: '#F2EFE9',
  linen: '#E7DCCB',
  pebble: '#CDC9C2',
  blush: '#E6C9BE',
  mist: '#C5D3DA',
  sage: '#B4C0AA',
  clay: '#C08A6E',
  forest: '#46604F',
  ink: '#33465E',
  charcoal: '#4A4D50',
};
