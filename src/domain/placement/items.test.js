import {
  CHAMFERED,
  buildGenericDesign,
} from '../../../dev/testing/placementSupport';
import {isSpecialSize} from './items';

function buildItem(itemSpec, roomSpec) {
  return buildGenericDesign({...roomSpec, items: [itemSpec]}).items[0];
}

test('an item on the right wall faces left', () => {
  const wc = buildItem({shapeId: 'wcCloseCoupled', wall: 1, offsetMm: 500});
  expect(wc.bounds).toEqual({minX: 1700, minY: 500, maxX: 2400, maxY: 900});
});

test('an item on a 45° wall takes the skew of that wall', () => {
  const vanity = buildItem(
    {shapeId: 'vanityWallHung', wall: 1, offsetMm: 400, rotation: 90},
    CHAMFERED,
  );
  expect(vanity.angleDeg).toBe(45);
});

test('an item whose wall is missing keeps its plain rotation', () => {
  const vanity = buildItem({
    shapeId: 'vanityWallHung',
    wall: 1,
    offsetMm: 400,
    wallId: 'deleted-wall',
  });
  expect(vanity.angleDeg).toBe(90);
});

test('a size override replaces the product size and marks a special size', () => {
  const bath = buildItem({
    shapeId: 'bathSingleEnded',
    wall: 0,
    offsetMm: 0,
    widthMm: 1650,
  });
  expect(bath.bounds.maxX).toBe(1650);
  expect(isSpecialSize(bath)).toBe(true);
});

test('a finish that the shape does not offer falls back to its default', () => {
  const bath = buildItem({
    shapeId: 'bathSingleEnded',
    wall: 0,
    offsetMm: 0,
    finish: 'walnut',
  });
  expect(bath.finish).toBe('white');
});
