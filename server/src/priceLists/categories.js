import {toWords} from './cells.js';

/** In order of precedence: a "bath tap" is a tap, and a "toilet roll holder" an accessory. */
const CATEGORY_PATTERNS = [
  [
    'accessory',
    /\b(accessor(y|ies)|holders?|hooks?|baskets?|brush|dispensers?|wastes?|traps?|adhesives?|grout|sealants?|trims?|flush plates?|cisterns?|(wc|toilet) (seat|frame)s?|bath panels?|towel rings?|grab (rail|bar)s?)\b/,
  ],
  [
    'showerFitting',
    /\b(shower (fitting|head|valve|set|kit|mixer|column|hose|arm)s?|riser rails?|handsets?|(rain|electric|thermostatic|mixer) showers?)\b/,
  ],
  ['tap', /\b(taps?(?! holes?)|mixers?|fillers?|faucets?|spouts?)\b/],
  ['radiator', /\b(radiators?|heating|heated|towel warmers?|ladder)\b/],
  ['radiator', /^(?=.*\btowel rail).*\d{3}(mm)? ?x ?\d{3}/],
  ['accessory', /\btowel (rail|bar)s?\b/],
  ['mirror', /\bmirror(s|ed)?\b/],
  ['showerTray', /\btrays?\b/],
  [
    'enclosure',
    /\b(enclosures?|encl?|screens?|cubicles?|(shower|sliding|pivot|bi ?fold) doors?|(walk in|wet ?room|side) panels?)\b/,
  ],
  ['vanity', /\b(vanit(y|ies)|(basin|sink) (unit|cabinet)s?|washstands?)\b/],
  [
    'furniture',
    /\b(furniture|cabinets?|cupboards?|storage|shel(f|ves)|(wc|toilet|tall|base) units?)\b/,
  ],
  ['wc', /\b(wcs?|w c|toilets?|pans?|bidets?)\b/],
  ['basin', /\b((wash ?)?basins?|sinks?)\b/],
  ['bath', /\b(baths?|bathtubs?)\b/],
  ['tile', /\b(tiles?|mosaics?|flooring|wall panels?)\b/],
  ['showerFitting', /\bshowers?\b/],
];

function matchCategory(text) {
  // What follows "with" or "for" is another product, as in "Vanity with basin".
  const [subject] = toWords(text).split(/ (?:with|for|inc|including|c w) /);
  return (
    CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(subject))?.[0] ?? null
  );
}

/** @returns {string[]} The categories that a label such as "Basins & Toilets" names. */
export function getLabelCategories(label) {
  return label
    .split(/[&/,+]|\band\b/i)
    .map(matchCategory)
    .filter(Boolean);
}

/** @returns {string | null} The category from the row's label, tile columns, name or section. */
export function inferCategory(
  {label, name, sectionLabel, hasTileColumns},
  categoriesByLabel,
) {
  if (Object.hasOwn(categoriesByLabel, label)) {
    return categoriesByLabel[label];
  }
  const labelCategories = getLabelCategories(label);
  if (labelCategories.length === 1) {
    return labelCategories[0];
  }
  const nameCategory = matchCategory(name);
  // A tile can be called "Bath stone", and a tile list also holds adhesive.
  if (hasTileColumns && nameCategory !== 'accessory') {
    return 'tile';
  }
  return (
    nameCategory ??
    labelCategories[0] ??
    getLabelCategories(sectionLabel)[0] ??
    null
  );
}

/**
 * Returns a function that picks a product's generic shape: the one of its category
 * that shares the most words with its name, or else the category's first.
 */
export function createShapeChooser(shapes) {
  const candidates = shapes.map(shape => ({
    shape,
    words: toWords(shape.name).split(' '),
  }));
  return (category, name) => {
    const nameWords = new Set(toWords(name).split(' '));
    let best = {shape: null, sharedWordCount: -1};
    for (const {shape, words} of candidates.filter(
      candidate => candidate.shape.category === category,
    )) {
      const sharedWordCount = words.filter(word => nameWords.has(word)).length;
      if (sharedWordCount > best.sharedWordCount) {
        best = {shape, sharedWordCount};
      }
    }
    return best.shape;
  };
}
