import {Pressable, StyleSheet} from 'react-native';
import {getVectorAngle} from 'domain/geometry/vector';
import {WALL_THICKNESS_MM, getWallPoint} from 'domain/room/outline';
import {toScreenPoint} from 'drawings/common/viewport';
import {colors, radii, sizes} from 'theme';

/** An invisible touch target over a wall, or part of one. It is a view, to lay over the plan's Svg. */
export function WallTarget({
  wall,
  viewport,
  fromMm = 0,
  toMm = wall.lengthMm,
  marginPx = 0,
  ...pressableProps
}) {
  const centre = toScreenPoint(
    viewport,
    getWallPoint(wall, (fromMm + toMm) / 2, -WALL_THICKNESS_MM / 2),
  );
  const width = Math.max((toMm - fromMm) * viewport.scale, sizes.touchTarget);
  const height = Math.max(
    WALL_THICKNESS_MM * viewport.scale + 2 * marginPx,
    sizes.touchTarget,
  );
  const frame = {
    left: centre.x - width / 2,
    top: centre.y - height / 2,
    width,
    height,
    transform: [{rotate: `${getVectorAngle(wall.direction)}deg`}],
  };
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({pressed}) => [styles.target, frame, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {position: 'absolute', borderRadius: radii.medium},
  pressed: {backgroundColor: colors.selection, opacity: 0.12},
});
