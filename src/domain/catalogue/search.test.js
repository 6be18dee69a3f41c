import {buildSearchIndex, normalizeSearchText, searchProducts} from './search';

function buildEntry(name, fields) {
  return {
    name,
    code: '',
    supplier: '',
    category: 'bath',
    clientModifiedAt: 1,
    widthMm: 1700,
    depthMm: 700,
    heightMm: 510,
    ...fields,
  };
}

function findNames(products, filter) {
  return searchProducts(buildSearchIndex(products), filter).map(
    ({name}) => name,
  );
}

test.each([
  ['Café', 'cafe'],
  ['Cafe\u0301', 'cafe'],
  ['GRÖßE', 'grosse'],
  ['Fjørd', 'fjord'],
  ['600 × 300', '600 x 300'],
  ['non\u00a0breaking', 'non breaking'],
])('normalizes %j to %j', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});

describe('searchProducts', () => {
  const vanity = buildEntry('Wall-hung vanity Café oak', {
    code: 'VN-1200',
    supplier: 'Müller',
    category: 'vanity',
    widthMm: 1200,
    depthMm: 460,
  });
  const bath = buildEntry('Steel bath', {code: 'BT-1700'});

  test.each([
    ['a name without its accent or case', 'CAFE'],
    ['words in any order', 'oak vanity'],
    ['a hyphenated word typed with a space', 'wall hung'],
    ['a code', 'vn-1200'],
    ['a code without its hyphen', 'VN1200'],
    ['a supplier', 'muller'],
    ['a size', '1200×460'],
  ])('finds a product by %s', (_title, query) => {
    expect(findNames([vanity, bath], {query})).toEqual([vanity.name]);
  });

  test('requires every word of the query', () => {
    expect(findNames([vanity, bath], {query: 'steel oak'})).toEqual([]);
  });

  test('treats regular expression syntax as text', () => {
    expect(findNames([vanity, bath], {query: '.*('})).toEqual([]);
  });

  test('does not match the index of a product', () => {
    const products = ['A', 'B', 'C'].map(name => buildEntry(name));
    expect(findNames(products, {query: '2'})).toEqual([]);
  });

  test('returns only the given categories', () => {
    expect(findNames([vanity, bath], {categories: ['bath']})).toEqual([
      bath.name,
    ]);
  });

  test('ranks an exact code first', () => {
    const products = [
      buildEntry('A', {code: 'BT-170-L'}),
      buildEntry('B', {code: 'BT-170'}),
    ];
    expect(findNames(products, {query: 'bt-170'})).toEqual(['B', 'A']);
  });

  test('lists own products by name before the generic shapes', () => {
    const products = [
      buildEntry('Generic', {clientModifiedAt: 0}),
      buildEntry('zenith'),
      buildEntry('Étoile'),
    ];
    expect(findNames(products)).toEqual(['Étoile', 'zenith', 'Generic']);
  });
});
