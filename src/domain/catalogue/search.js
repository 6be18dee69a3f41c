import {CATEGORIES} from './shapes';

const NON_ASCII_PATTERN = /[^ -~]/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const TERM_SEPARATOR_PATTERN = /[\s,-]+/;

// Starts with the characters that Unicode normalisation does not decompose, and
// caches the rest, because String.normalize is slow.
const baseCharacters = new Map(
  Object.entries({
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    '×': 'x',
    '’': "'",
    '–': '-',
  }),
);

function getBaseCharacter(character) {
  if (!baseCharacters.has(character)) {
    baseCharacters.set(
      character,
      character.normalize('NFKD').replace(COMBINING_MARK_PATTERN, ''),
    );
  }
  return baseCharacters.get(character);
}

/** Converts text to lower case without accents, for comparison. */
export function normalizeSearchText(text) {
  return text.toLowerCase().replace(NON_ASCII_PATTERN, getBaseCharacter);
}

// Products are immutable, so an edit re-indexes only the edited product.
const entriesByProduct = new WeakMap();

function getIndexEntry(product) {
  let entry = entriesByProduct.get(product);
  if (!entry) {
    const {name, code, supplier, category, widthMm, depthMm, heightMm} =
      product;
    const size = `${widthMm}x${category === 'tile' ? heightMm : depthMm}`;
    // The name comes first, so `text` is also the sort key. Without hyphens,
    // "BT1700" and "BT-1700" both find BT-1700.
    const text = normalizeSearchText(
      `${name} |${code}| ${supplier} ${category} ${size}`,
    ).replaceAll('-', '');
    entry = {product, text};
    entriesByProduct.set(product, entry);
  }
  return entry;
}

function compareEntries(first, second) {
  if (first.text === second.text) {
    return 0;
  }
  return first.text < second.text ? -1 : 1;
}

/** The user's own products by name, then the unedited generic shapes. */
function buildSortedEntries(products) {
  const ownEntries = [];
  const genericEntries = [];
  for (const product of products) {
    const entries =
      product.clientModifiedAt === 0 ? genericEntries : ownEntries;
    entries.push(getIndexEntry(product));
  }
  return ownEntries.sort(compareEntries).concat(genericEntries);
}

/**
 * Builds the index that `searchProducts` reads. A category is indexed when it
 * is first searched, so a screen that shows one category pays for that one only.
 */
export function buildSearchIndex(products) {
  const groups = new Map(
    CATEGORIES.map(category => [category, {products: [], entries: null}]),
  );
  for (const product of products) {
    groups.get(product.category).products.push(product);
  }
  return {
    getEntries(category) {
      const group = groups.get(category);
      group.entries ??= buildSortedEntries(group.products);
      return group.entries;
    },
  };
}

/**
 * Returns the products whose name, code, supplier, category or size contain
 * every word of `query`. A product whose code equals the query comes first.
 *
 * @param {ReturnType<typeof buildSearchIndex>} index
 * @param {{query?: string, categories?: string[]}} [filter]
 */
export function searchProducts(
  index,
  {query = '', categories = CATEGORIES} = {},
) {
  const terms = normalizeSearchText(query)
    .split(TERM_SEPARATOR_PATTERN)
    .filter(Boolean);
  let entries = [].concat(...categories.map(index.getEntries));
  if (terms.length === 0) {
    return entries.map(entry => entry.product);
  }
  for (const term of terms) {
    entries = entries.filter(entry => entry.text.includes(term));
  }
  const delimitedCode = `|${terms.join('')}|`;
  const codeMatches = [];
  const otherMatches = [];
  for (const {product, text} of entries) {
    (text.includes(delimitedCode) ? codeMatches : otherMatches).push(product);
  }
  return codeMatches.concat(otherMatches);
}
