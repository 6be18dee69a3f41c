import {TILE_SHAPES} from 'domain/catalogue/tileShapes';
import {TEXTURES} from '.';

test('every generic tile has a texture', () => {
  expect(Object.keys(TEXTURES)).toEqual(TILE_SHAPES.map(shape => shape.id));
});
