/** A path-traced picture of each style preset; `npm run looks` regenerates them. */
export const STYLE_PRESET_PICTURES = {
  spa: require('./spa.jpg'),
  hotel: require('./hotel.jpg'),
  townhouse: require('./townhouse.jpg'),
  botanical: require('./botanical.jpg'),
  loft: require('./loft.jpg'),
  riad: require('./riad.jpg'),
};
