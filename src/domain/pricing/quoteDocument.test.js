import strings from 'localization/en';
import {
  buildPricedDesign,
  buildTwoBasinSpec,
  findProduct,
} from '../../../dev/testing/pricingBuilders';
import {buildProductLineItem, createLineItem} from './lineItems';
import {buildPartLines} from './partLines';
import {buildQuoteDocument} from './quoteDocument';

const SETTINGS = {currency: 'GBP', quoteTerms: '', quoteValidityDays: 30};
const FITTING = createLineItem({
  description: 'Fitting',
  quantity: 2.5,
  unit: 'day',
  unitPrice: 250,
});

function buildDocument(design, additionalLineItems = []) {
  return buildQuoteDocument(
    {
      partLines: buildPartLines(design),
      quote: {discountPct: 0, taxRate: 20, additionalLineItems},
      productsById: design.productsById,
      settings: SETTINGS,
    },
    strings.parts,
  );
}

function buildLineItemFor(design, shapeId) {
  return buildProductLineItem([], findProduct(design, shapeId));
}

describe('customer lines', () => {
  test('additional lines add to the subtotal', () => {
    const design = buildPricedDesign(buildTwoBasinSpec(), {
      basinPedestal: {unitPrice: 100},
    });
    expect(buildDocument(design, [FITTING])).toMatchObject({
      subtotal: 825,
      total: 990,
    });
  });

  test('an unpriced line adds nothing to the subtotal', () => {
    const design = buildPricedDesign(buildTwoBasinSpec(), {
      basinPedestal: {unitPrice: null},
    });
    expect(buildDocument(design, [FITTING]).subtotal).toBe(625);
  });

  test('a description names finishes and special sizes', () => {
    const design = buildPricedDesign(
      buildTwoBasinSpec({finish: 'anthracite', widthMm: 600}),
      {basinPedestal: {name: 'Basin'}},
    );
    expect(buildDocument(design).lines[0].description).toBe(
      'Basin (1 standard; 1 anthracite, special size 600 × 440 × 850 mm)',
    );
  });

  test.each([
    ['Limestone', 'Limestone 600 × 600'],
    ['Limestone 60x60', 'Limestone 60x60'],
  ])('the tile %j is described as %j', (name, expectedDescription) => {
    const design = buildPricedDesign(
      {tiles: [{shapeId: 'tileLimestone', walls: null}]},
      {tileLimestone: {name}},
    );
    expect(buildDocument(design).lines[0].description).toBe(
      expectedDescription,
    );
  });

  test('a catalogue line takes the current price of its product', () => {
    const design = buildPricedDesign({}, {robeHook: {unitPrice: 15}});
    const lineItem = {...buildLineItemFor(design, 'robeHook'), unitPrice: 12};
    expect(buildDocument(design, [lineItem]).subtotal).toBe(15);
  });
});

describe('orders', () => {
  test('a product is split by finish and special size', () => {
    const design = buildPricedDesign(
      buildTwoBasinSpec({finish: 'anthracite', widthMm: 600}),
    );
    expect(buildDocument(design).orders[0].lines).toMatchObject([
      {quantity: 1, finish: null, specialSize: null},
      {quantity: 1, finish: 'Anthracite', specialSize: '600 × 440 × 850 mm'},
    ]);
  });

  test('left- and right-handed baths are ordered on separate lines', () => {
    const design = buildPricedDesign({
      items: [
        {shapeId: 'bathShower', wall: 0, offsetMm: 0},
        {shapeId: 'bathShower', wall: 2, offsetMm: 0, isMirrored: true},
      ],
    });
    expect(
      buildDocument(design).orders[0].lines.map(line => line.description),
    ).toEqual([
      'Shower bath, left-hand (shower end on the left, facing the long wall)',
      'Shower bath, right-hand (shower end on the right, facing the long wall)',
    ]);
  });

  test('a catalogue line is ordered, and free text is not', () => {
    const design = buildPricedDesign({});
    const {orders} = buildDocument(design, [
      FITTING,
      buildLineItemFor(design, 'robeHook'),
    ]);
    expect(orders).toMatchObject([
      {supplier: 'Aldwick Brassware', subtotal: 12, lines: [{code: 'AC-045'}]},
    ]);
  });

  test('a product that is both drawn and added is ordered on one line', () => {
    const design = buildPricedDesign(buildTwoBasinSpec());
    const {orders} = buildDocument(design, [
      buildLineItemFor(design, 'basinPedestal'),
    ]);
    expect(orders[0].lines).toMatchObject([{quantity: 3}]);
  });

  test('suppliers that differ only in letter case share an order', () => {
    const design = buildPricedDesign(buildTwoBasinSpec(), {
      robeHook: {supplier: 'NORTHGATE bathrooms'},
    });
    expect(
      buildDocument(design, [buildLineItemFor(design, 'robeHook')]).orders,
    ).toHaveLength(1);
  });

  test('products without a supplier come last', () => {
    const design = buildPricedDesign(buildTwoBasinSpec(), {
      basinPedestal: {supplier: ''},
    });
    const {orders} = buildDocument(design, [
      buildLineItemFor(design, 'robeHook'),
    ]);
    expect(orders.map(order => order.supplier)).toEqual([
      'Aldwick Brassware',
      '',
    ]);
  });

  test('an order with a missing cost has no cost subtotal', () => {
    const design = buildPricedDesign(buildTwoBasinSpec(), {
      wallShelf: {costPrice: null},
    });
    expect(
      buildDocument(design, [buildLineItemFor(design, 'wallShelf')]).orders[0]
        .costSubtotal,
    ).toBeNull();
  });
});
