import {FIXTURE_SHAPES} from 'domain/catalogue/fixtureShapes';
import {OBSTACLE_SHAPE} from 'domain/catalogue/shapes';
import {SYMBOLS_BY_SHAPE_ID} from './shapeSymbols';

const VALID_PATH_PATTERN = /^M[MLHVCQAZahv\d\s.e-]+$/;

test.each([...FIXTURE_SHAPES, OBSTACLE_SHAPE])(
  '$id has valid paths in every view, at its own and at extreme sizes',
  shape => {
    const sizes = [
      {width: shape.widthMm, depth: shape.depthMm, height: shape.heightMm},
      {width: 1, depth: 1, height: 1},
      {width: 4000, depth: 10, height: 4000},
    ];
    for (const size of sizes) {
      for (const view of ['plan', 'front', 'side']) {
        const parts = SYMBOLS_BY_SHAPE_ID[shape.id][view](size);
        expect(parts.map(([, pathData]) => pathData).join('')).toMatch(
          VALID_PATH_PATTERN,
        );
      }
    }
  },
);
