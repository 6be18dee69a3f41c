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

const LABEL_INSET_PX = 3;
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
      maxX - minX > getLabelWidth(name) + LABEL_INSET_PX &&
      maxY - minY > 2 * LABEL_HEIGHT_PX;
    // The start's dimensions often cross the middle of a fixture, so an unskewed one is labelled in its corner.
    const labelCentre =
      sheet.wall || item.angleDeg % 90 === 0
        ? {
            x: minX + getLabelWidth(name) / 2 + LABEL_INSET_PX,
            y: minY + LABEL_HEIGHT_PX / 2 + LABEL_INSET_PX,
          }
        : getVertexMean(screenPoints);
    return (
      <G key={item.id}>
        <Polygon
          points={formatPoints(screenPoints)}
          fill={colors.surface}
          fillOpacity={0.7}
          stroke={colors.outline}
          strokeDasharray="5 4"
        />
        {hasLabel && <DrawingLabel {...labelCentre} text={name} />}
      </G>
    );
  });
}
