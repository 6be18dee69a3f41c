import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Polygon} from 'react-native-svg';
import {Text} from 'common/Text/Text';
import {ProductPicture} from 'components/ProductCard/ProductPicture';
import {WALL_THICKNESS_MM, findWall, getWallPoint} from 'domain/room/outline';
import {formatPoints, toScreenPoints} from 'drawings/common/viewport';
import strings from 'localization/en';
import {colors} from 'theme';
import {getPointStyle} from './dragStyles';
import {styles} from './styles';
import {useSharedState} from './useSharedState';

function getWallPolygon(wall) {
  return [
    wall.start,
    wall.end,
    getWallPoint(wall, wall.lengthMm, -WALL_THICKNESS_MM),
    getWallPoint(wall, 0, -WALL_THICKNESS_MM),
  ];
}

/** The dragged tile, and a highlight on the floor or wall that it would cover. */
export function TileGhost({product, outline, viewport, drag: {pointer}}) {
  const surfaceId = useSharedState(() => {
    'worklet';
    return pointer.get().surfaceId;
  });
  const ghostStyle = useAnimatedStyle(() => getPointStyle(pointer.get(), true));
  const wall = findWall(outline, surfaceId);

  return (
    <>
      {surfaceId !== null && (
        <Svg style={StyleSheet.absoluteFill} width="100%" height="100%">
          <Polygon
            points={formatPoints(
              toScreenPoints(
                viewport,
                wall ? getWallPolygon(wall) : outline.vertices,
              ),
            )}
            fill={colors.selection}
            fillOpacity={wall ? 0.9 : 0.16}
            stroke={colors.selection}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        </Svg>
      )}
      <Animated.View style={[styles.tileGhost, ghostStyle]}>
        <ProductPicture product={product} style={styles.tilePicture} />
        {surfaceId !== null && (
          <View style={styles.surfaceLabel}>
            <Text variant="label" weight="medium" color="onPrimary">
              {wall
                ? strings.planner.drawer.wall(wall.label)
                : strings.planner.drawer.floor}
            </Text>
          </View>
        )}
      </Animated.View>
    </>
  );
}
