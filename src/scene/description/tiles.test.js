import {Matrix3, Vector2} from 'three';
import {locateTile} from 'domain/tiling/lattice';
import {getSurfaceLayout} from 'domain/tiling/surfaceLayout';
import {buildDemoDesign} from '../../../dev/demo/buildDemoDesign';
import {
  BACK,
  EMPTY_ROOM,
  castRay,
  withProductFields,
} from '../../../dev/testing/sceneSupport';
import {buildSceneDescription} from './buildSceneDescription';

describe('tiles', () => {
  const photoFields = {
    textureUrl: '/images/0d3e0000-0000-4000-8000-000000000009',
    colour: null,
  };

  test.each(['straight', 'brickBond', 'herringbone'])(
    '%s coordinates find the same tile position as the tiling plan',
    layout => {
      const design = buildDemoDesign({
        ...EMPTY_ROOM,
        tiles: [
          {
            shapeId: 'tileNavyGlaze',
            walls: [1],
            layout,
            orientation: 'vertical',
          },
        ],
      });
      const {pattern} = getSurfaceLayout(design, design.room.walls[1].id)
        .faces[0].regions[0];
      const {uv} = castRay(
        buildSceneDescription(design),
        [1, 1.234, 0.567],
        [1, 0, 0],
      );
      const expected = locateTile(pattern, {x: 567, y: 1234});
      const actual = locateTile(
        {...pattern, origin: {x: 0, y: 0}, angleDeg: 0},
        {x: uv.x * 1000, y: uv.y * 1000},
      );
      const round = value =>
        JSON.stringify(value, (_, field) =>
          typeof field === 'number' ? Number(field.toFixed(1)) : field,
        );
      expect(round(actual)).toBe(round(expected));
    },
  );

  test('a photo spans exactly one tile', () => {
    const design = buildDemoDesign({
      ...EMPTY_ROOM,
      tiles: [{shapeId: 'tileCarrara', walls: [0]}],
    });
    const {productId} = design.tileAreas[0];
    const description = buildSceneDescription(
      withProductFields(design, productId, photoFields),
      {textureUris: {[productId]: 'file:///tile.jpg'}},
    );
    const {
      source,
      matrix: [a, b, c, d],
    } = castRay(description, [1, 1, 1], BACK).material.pattern.texture;
    expect(source).toEqual({uri: 'file:///tile.jpg'});
    expect(
      new Vector2(0.6, 0.3)
        .applyMatrix3(new Matrix3(a, c, 0, b, d, 0, 0, 0, 1))
        .toArray(),
    ).toEqual([expect.closeTo(1), expect.closeTo(1)]);
  });

  test('a missing photo is flat grey', () => {
    const design = buildDemoDesign({
      ...EMPTY_ROOM,
      tiles: [{shapeId: 'tileTerracotta', walls: [0]}],
    });
    const description = buildSceneDescription(
      withProductFields(design, design.tileAreas[0].productId, photoFields),
    );
    const {colour, pattern} = castRay(description, [1, 1, 1], BACK).material;
    expect(pattern).toMatchObject({texture: null, tiles: {toneVariation: 0}});
    expect(new Set(colour).size).toBe(1);
  });
});
