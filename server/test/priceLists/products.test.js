import {describe, expect, test} from 'vitest';
import {previewContent, previewRow} from '../support/priceLists.js';

const previewPricedRow = (cells, options) =>
  previewRow({Price: '10', ...cells}, {tilePriceUnit: 'm²', ...options});
const readProduct = async (cells, options) =>
  (await previewPricedRow(cells, options)).added[0];
const getSize = ({widthMm, depthMm, heightMm}) => [widthMm, depthMm, heightMm];

describe('sizes', () => {
  test.each([
    [{Size: '1700 x 750 x 400'}, [1700, 750, 400]],
    [{Size: '170 × 75 cm'}, [1700, 750, 510]],
    [{Size: '1.7m x 0.75m'}, [1700, 750, 510]],
    [{Size: 'H400 x W1700 x D750'}, [1700, 750, 400]],
    [{'Size (H x W x D)': '400x1700x750'}, [1700, 750, 400]],
    [{'Width (cm)': '170', 'Depth (cm)': '75,5'}, [1700, 755, 510]],
    [{'Width (in)': '60'}, [1524, 700, 510]],
    [{Width: '1,700', Depth: '750', Height: 'n/a'}, [1700, 750, 510]],
    [{Length: '1700', Width: '750', Height: '400'}, [1700, 750, 400]],
    [{Name: 'Basin', Length: '420', Width: '550'}, [550, 420, 850]],
    [{Length: '1700', Width: '750', Depth: '400'}, [1700, 750, 400]],
    [
      {Length: '1700', Width: '750', Depth: '400', Height: '550'},
      [1700, 750, 550],
    ],
    [{Name: 'Basin', Length: '', Width: '500', Depth: '420'}, [500, 420, 850]],
    [
      {Name: 'Slate tile', Length: '600', Width: '200', Depth: '8'},
      [600, 8, 200],
    ],
    [{Width: '1650-1700'}, [1700, 700, 510]],
    [{Name: 'Bath 1600x750mm'}, [1600, 750, 510]],
    [{Name: 'Towel radiator', Size: '1600 x 600'}, [600, 100, 1600]],
    [{Name: 'Slate tile', Size: '300x600x10'}, [300, 10, 600]],
    [{Name: 'Slate tile', Length: '600', Width: '200'}, [600, 9, 200]],
    [
      {Name: 'Slate tile', Width: '600', Height: '200', Thickness: '8'},
      [600, 8, 200],
    ],
  ])('%j is %j', async (cells, expectedSize) => {
    expect(getSize(await readProduct(cells))).toEqual(expectedSize);
  });

  test('a dimension from the generic shape is noted', async () => {
    expect((await readProduct({Width: '1600'})).notes).toEqual(['defaultSize']);
  });

  test('a size that can be centimetres is asked about', async () => {
    expect(
      (await previewPricedRow({Name: 'Slate tile', Size: '60x60'})).questions,
    ).toEqual([{option: 'lengthUnit', rowNumber: 2, value: '60x60'}]);
  });

  test('lengthUnit answers that question', async () => {
    expect(
      (
        await readProduct(
          {Name: 'Slate tile', Size: '60x60'},
          {lengthUnit: 'cm'},
        )
      ).widthMm,
    ).toBe(600);
  });

  test('a small product is in millimetres when the other rows are', async () => {
    const {added} = await previewContent(
      'Code,Name,Size,Price\nA1,Bath,1700x700,10\nA2,Robe hook,45x55,10',
    );
    expect(added[1].widthMm).toBe(45);
  });

  test('lengthUnit does not rescale a row that can only be millimetres', async () => {
    const {added} = await previewContent(
      'Code,Name,Size,Price per m2\nA1,Slate,600x300,10\nA2,Oak,60x60,10',
      {lengthUnit: 'cm'},
    );
    expect(added.map(product => product.widthMm)).toEqual([600, 600]);
  });

  test.each(['25000', '-700', '17OO'])(
    'the width "%s" is invalid',
    async Width => {
      expect((await previewPricedRow({Width})).skipped).toMatchObject([
        {reason: 'invalidSize', value: Width},
      ]);
    },
  );
});

describe('categories', () => {
  test.each([
    ['Bath filler tap', 'tap'],
    ['Basin 550, 1 tap hole', 'basin'],
    ['Bath screen', 'enclosure'],
    ['Shower bath', 'bath'],
    ['Shower tray with waste', 'showerTray'],
    ['Thermostatic shower mixer', 'showerFitting'],
    ['Vanity with basin', 'vanity'],
    ['Mirror cabinet', 'mirror'],
    ['Heated towel rail', 'radiator'],
    ['Towel rail 1200x500', 'radiator'],
    ['Towel rail 600', 'accessory'],
    ['Toilet roll holder', 'accessory'],
    ['WC unit', 'furniture'],
    ['Tile adhesive', 'accessory'],
  ])('the name "%s" gives %s', async (Name, expectedCategory) => {
    expect((await readProduct({Name})).category).toBe(expectedCategory);
  });

  test('the category column outranks the name', async () => {
    expect(
      (await readProduct({Name: 'Bath stone', Category: 'Wall tiles'}))
        .category,
    ).toBe('tile');
  });

  test('the name decides within a mixed group', async () => {
    expect(
      (
        await readProduct({
          Name: 'Rimless toilet',
          Category: 'Basins & Toilets',
        })
      ).category,
    ).toBe('wc');
  });

  test('a section row gives the category of the rows below it', async () => {
    expect(
      (await previewContent('Code,Name,Price\nBASINS\nA1,Aria,10')).added[0]
        .category,
    ).toBe('basin');
  });

  test('an unknown label is listed, and its products are accessories', async () => {
    expect(
      await previewPricedRow({Name: 'Aria', Category: 'Brassware'}),
    ).toMatchObject({
      added: [{category: 'accessory'}],
      noteCounts: {defaultCategory: 1},
      unknownCategories: [{label: 'Brassware', rowCount: 1}],
    });
  });

  test('categoriesByLabel assigns an unknown label', async () => {
    expect(
      (
        await readProduct(
          {Name: 'Aria', Category: 'Brassware'},
          {categoriesByLabel: {Brassware: 'tap'}},
        )
      ).category,
    ).toBe('tap');
  });

  test.each([
    ['Aria countertop basin', 'basinCountertop'],
    ['Aria basin', 'basinPedestal'],
  ])('"%s" takes the shape %s', async (Name, expectedShapeId) => {
    expect((await readProduct({Name})).shapeId).toBe(expectedShapeId);
  });
});
