import {G, Polygon} from 'react-native-svg';
import {getBounds, getVertexMean} from 'domain/geometry/polygon';
import {createBoundsPolygon} from 'domain/tiling/clipping';
import {findItemsAgainstWall} from 'domain/tiling/wallItems';
import strings from 'localization/en';
import {colors} from 'theme';
import {DrawingLabel} from '../common/DrawingLabel';
import {LABEL_HEIGHT_PX, getLabelWidth} from '../common/labelLayout';
import {formatPoints} from '../common/viewport';
import {toSheetScreenPoint} from './tilingSheet';

const OUTLINED_CATEGORIES = [
  'bath',
  'showerTray',
  'basin',
  'wc',
  'vanity',
  'furniture',
];

function listFixtures({design, wall}) {
  const fixtures = wall
    ? findItemsAgainstWall(design, wall).map(({item, bounds}) => ({
        item,
        points: createBoundsPolygon(bounds).contour,
      }))
    : design.items
        .filter(item => item.bottomMm === 0)
        .map(item => ({item, points: item.footprint}));
  return fixtures.filter(({item}) =>
    OUTLINED_CATEGORIES.includes(item.category),
  );
}

/** Dashed outlines of the fixtures that will stand in front of the tiles. */
export function FixtureOutlines({sheet, viewport}) {
  return listFixtures(sheet).map(({item, points}) => {
    const screenPoints = points.map(point =>
      toSheetScreenPoint(sheet, viewport, point),
    );
    const {minX, minY, maxX, maxY} = getBounds(screenPoints);
    const name = strings.categories[item.category];
    const hasLabel =
      maxX - minX > getLabelWidth(name) && maxY - minY > 2 * LABEL_HEIGHT_PX;
    return (
      <G key={item.id}>
        <Polygon
          points={formatPoints(screenPoints)}
          fill={colors.surface}
          fillOpacity={0.7}
          stroke={colors.outline}
          strokeDasharray="5 4"
        />
        {hasLabel && (
          <DrawingLabel {...getVertexMean(screenPoints)} text={name} />
        )}
      </G>
    );
  });
}
