import {CATEGORIES} from './shapes';

const NON_ASCII_PATTERN = /[\u0080-\uffff]/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const TERM_SEPARATOR_PATTERN = /[\s,-]+/;
const KEY_SEPARATOR = '\0';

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

/** The name comes first, so the key sorts by name. `index` follows the last space. */
function formatSortKey(product, index) {
  const {name, code, supplier, category, widthMm, depthMm, heightMm} = product;
  const secondSizeMm = category === 'tile' ? heightMm : depthMm;
  return `${name} |${code}| ${supplier} ${category} ${widthMm}x${secondSizeMm} ${index}`;
}

/**
 * Returns {product, text} in name order. The keys are normalised as one string
 * and sorted without a comparator, so that both steps run in native code.
 */
function buildSortedEntries(products) {
  if (products.length === 0) {
    return [];
  }
  // Without hyphens, "BT1700" and "BT-1700" both find BT-1700.
  const keys = normalizeSearchText(
    products.map(formatSortKey).join(KEY_SEPARATOR),
  )
    .replaceAll('-', '')
    .split(KEY_SEPARATOR);
  return keys.sort().map(key => {
    const textLength = key.lastIndexOf(' ');
    return {
      product: products[Number(key.slice(textLength))],
      text: key.slice(0, textLength),
    };
  });
}

/**
 * Builds the index that `searchProducts` reads: each category's own products by
 * name, then its unedited generic shapes. A category is indexed when it is first
 * searched.
 */
export function buildSearchIndex(products) {
  const groups = new Map(
    CATEGORIES.map(category => [
      category,
      {ownProducts: [], genericProducts: [], entries: null},
    ]),
  );
  for (const product of products) {
    const group = groups.get(product.category);
    (product.clientModifiedAt === 0
      ? group.genericProducts
      : group.ownProducts
    ).push(product);
  }
  return {
    getEntries(category) {
      const group = groups.get(category);
      group.entries ??= buildSortedEntries(group.ownProducts).concat(
        // Indexed one by one, so that they keep the order of their shapes.
        ...group.genericProducts.map(product => buildSortedEntries([product])),
      );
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
