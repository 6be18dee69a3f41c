import {View} from 'react-native';
import Svg, {Polygon} from 'react-native-svg';
import {formatPoints, toScreenPoints} from 'drawings/common/viewport';
import {RoomFloor} from 'drawings/room/RoomFloor';
import {RoomShell} from 'drawings/room/RoomShell';
import {WallBadges} from 'drawings/room/WallBadges';
import {WallTarget} from 'drawings/room/WallTarget';
import {fitRoomViewport} from 'drawings/room/roomViewport';
import strings from 'localization/en';
import {colors} from 'theme';

const PADDING_PX = 34;
const TARGET_MARGIN_PX = 30;

/** A small plan that marks the wall being shown. Its walls can be tapped when onSelectWall is given. */
export function KeyPlan({
  design: {outline, openings, items},
  wallId,
  width,
  height,
  onSelectWall,
}) {
  const viewport = fitRoomViewport(
    outline,
    openings,
    {width, height},
    PADDING_PX,
  );
  const shellProps = {outline, openings, viewport, selectedWallId: wallId};
  return (
    <View style={{width, height}}>
      <Svg width={width} height={height}>
        <RoomFloor
          outline={outline}
          viewport={viewport}
          fill={colors.background}
        />
        {items
          .filter(item => item.parentId === null)
          .map(item => (
            <Polygon
              key={item.id}
              points={formatPoints(toScreenPoints(viewport, item.footprint))}
              fill={colors.surface}
              stroke={colors.outlineLight}
              strokeWidth={0.75}
            />
          ))}
        <RoomShell {...shellProps} />
        <WallBadges {...shellProps} isOutside />
      </Svg>
      {onSelectWall &&
        outline.walls.map(wall => (
          <WallTarget
            key={wall.id}
            wall={wall}
            viewport={viewport}
            marginPx={TARGET_MARGIN_PX}
            aria-label={strings.elevations.showWall(wall.label)}
            aria-selected={wall.id === wallId}
            onPress={() => onSelectWall(wall)}
          />
        ))}
    </View>
  );
}
