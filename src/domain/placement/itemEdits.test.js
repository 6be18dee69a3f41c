import {
  addShapes,
  applyProposal,
  buildGenericDesign,
  getGenericProduct,
} from '../../../dev/testing/placementSupport';
import {deleteItem, resetItemSize, resizeItem, swapProduct} from './itemEdits';

const BATH = {shapeId: 'bathSingleEnded', wall: 0, offsetMm: 0};
const vanityDesign = addShapes(buildGenericDesign(), [
  'vanityWallHung',
  'basinCountertop',
  'tapTallMixer',
]);

describe('resizeItem', () => {
  function resizeFirstItem(itemSpecs, field, sizeMm) {
    const design = buildGenericDesign({items: itemSpecs});
    return resizeItem(design, design.items[0].id, field, sizeMm);
  }

  test('the walls clamp the width', () => {
    expect(
      resizeFirstItem([{...BATH, offsetMm: 300}], 'widthMm', 9000).items[0]
        .bounds,
    ).toMatchObject({minX: 0, maxX: 2400});
  });

  test('the ceiling clamps the height', () => {
    expect(resizeFirstItem([BATH], 'heightMm', 9000).items[0].topMm).toBe(2400);
  });

  test('an item in a right-hand corner stays in it', () => {
    expect(
      resizeFirstItem([{...BATH, offsetMm: 700}], 'widthMm', 1500).items[0]
        .bounds,
    ).toMatchObject({minX: 900, maxX: 2400});
  });

  test('a neighbour refuses the size', () => {
    const proposal = resizeFirstItem(
      [BATH, {shapeId: 'wcCloseCoupled', wall: 0, offsetMm: 1800}],
      'widthMm',
      1900,
    );
    expect(proposal.refusal.otherItem.category).toBe('wc');
  });

  test('the size of the product stores no override', () => {
    expect(
      resizeFirstItem([{...BATH, widthMm: 1650}], 'widthMm', 1700).items[0]
        .placement.widthMm,
    ).toBeNull();
  });

  test('shortening a bath that passes through a wall brings it inside', () => {
    const design = buildGenericDesign({
      wallLengthsMm: [1600, 1900, 1600, 1900],
      items: [BATH],
    });
    expect(
      resizeItem(design, design.items[0].id, 'widthMm', 1650).items[0].bounds,
    ).toMatchObject({minX: 0, maxX: 1600});
  });

  test('a centred basin stays centred on a wider vanity', () => {
    const [vanity, basin] = resizeItem(
      vanityDesign,
      vanityDesign.items[0].id,
      'widthMm',
      900,
    ).items;
    expect(basin.centre.x).toBe(vanity.centre.x);
  });
});

test('resetItemSize removes every override', () => {
  const design = buildGenericDesign({
    items: [{...BATH, widthMm: 1650, heightMm: 600}],
  });
  expect(
    resetItemSize(design, design.items[0].id).items[0].placement,
  ).toMatchObject({widthMm: null, heightMm: null});
});

test('deleting a parent deletes its descendants', () => {
  expect(
    applyProposal(
      vanityDesign,
      deleteItem(vanityDesign, vanityDesign.items[0].id),
    ).items,
  ).toEqual([]);
});

describe('swapProduct', () => {
  const [vanity] = vanityDesign.items;

  test('the new product keeps the centre line and the children', () => {
    const {items} = swapProduct(
      vanityDesign,
      vanity.id,
      getGenericProduct('vanityWallHungWide'),
    );
    expect(items.map(item => item.centre.x)).toEqual(
      Array(3).fill(vanity.centre.x),
    );
  });

  test('children that have no slot on the new product are deleted', () => {
    const {removedItems} = swapProduct(
      vanityDesign,
      vanity.id,
      getGenericProduct('vanityWithBasin'),
    );
    expect(removedItems.map(item => item.category)).toEqual(['basin', 'tap']);
  });

  test('a product that is too long for the room is refused', () => {
    const design = buildGenericDesign({
      wallLengthsMm: [1700, 1900, 1700, 1900],
      items: [BATH],
    });
    expect(
      swapProduct(
        design,
        design.items[0].id,
        getGenericProduct('bathDoubleEnded'),
      ).refusal.reason,
    ).toBe('wall');
  });
});
