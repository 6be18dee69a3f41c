import {buildPricedDesign} from '../../../dev/testing/pricingBuilders';
import {SHEET_FIELDS} from '../../../dev/testing/tilingBuilders';
import {estimateMaterials, findMaterialSuggestions} from './materials';

describe('estimateMaterials', () => {
  // Each surface is 10 m²: the wall 4000 × 2500, and the floor 4000 × 2500.
  function estimateQuantities(tile, productFields) {
    const design = buildPricedDesign(
      {
        wallLengthsMm: [4000, 2500, 4000, 2500],
        ceilingHeightMm: 2500,
        tiles: [tile],
      },
      {[tile.shapeId]: productFields},
    );
    return Object.fromEntries(
      estimateMaterials(design).map(({material, quantity}) => [
        material,
        quantity,
      ]),
    );
  }

  test('wall tiles up to 300 mm take 3 kg/m² of adhesive, in 20 kg bags', () => {
    expect(
      estimateQuantities({shapeId: 'tileEmeraldGlaze', walls: [0]}).adhesive,
    ).toBe(2);
  });

  test('larger wall tiles take 6 kg/m²', () => {
    expect(
      estimateQuantities({shapeId: 'tileSageGloss', walls: [0]}).adhesive,
    ).toBe(3);
  });

  test('small floor tiles take 6 kg/m²', () => {
    expect(
      estimateQuantities({shapeId: 'tileTerracotta', walls: null}).adhesive,
    ).toBe(3);
  });

  test('grout follows the tile size, thickness and joint', () => {
    // (200 + 100) ÷ (200 × 100) × 9 × 3 × 1.6 = 0.648 kg/m²
    expect(
      estimateQuantities({shapeId: 'tileMetroWhite', walls: [0], jointMm: 3})
        .grout,
    ).toBe(7);
  });

  test('a joint of 0 takes no grout', () => {
    expect(
      estimateQuantities({shapeId: 'tileSageGloss', walls: [0], jointMm: 0}),
    ).toEqual({adhesive: 3});
  });

  test('sheet flooring takes neither', () => {
    expect(
      estimateQuantities({shapeId: 'tileLimestone', walls: null}, SHEET_FIELDS),
    ).toEqual({});
  });
});

describe('findMaterialSuggestions', () => {
  const estimate = {material: 'adhesive', quantity: 5, unit: 'bag'};
  const findSuggestions = lineItems =>
    findMaterialSuggestions([estimate], lineItems, {adhesive: 'Adhesive'});

  test('suggests a material that the quote lacks', () => {
    expect(findSuggestions([])).toEqual([{...estimate, lineItem: null}]);
  });

  test('recognises a renamed line', () => {
    expect(
      findSuggestions([
        {description: 'Rapid-set ADHESIVE', quantity: 5, unit: 'bag'},
      ]),
    ).toEqual([]);
  });

  test('suggests increasing a line that no longer covers the tiles', () => {
    const lineItem = {description: 'Tile adhesive', quantity: 4, unit: 'bag'};
    expect(findSuggestions([lineItem])).toEqual([{...estimate, lineItem}]);
  });

  test('does not compare quantities in different units', () => {
    expect(
      findSuggestions([{description: 'Adhesive', quantity: 2, unit: 'tub'}]),
    ).toEqual([]);
  });
});
