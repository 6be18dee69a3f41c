import {useMemo, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {
  clampValue,
  getDotProduct,
  getUnitVector,
  movePoint,
} from 'domain/geometry/vector';
import {toModelPoint, toScreenPoint} from 'drawings/common/viewport';
import {PlanLayers} from 'drawings/plan/PlanLayers';
import {fitRoomViewport} from 'drawings/room/roomViewport';
import strings from 'localization/en';
import {ORBIT} from 'scene/camera/poses';
import {colors} from 'theme';
import {styles} from './styles';

const PADDING_PX = 16;
const MARKER_RADIUS_PX = 5;
const MARKER_INSET_PX = 11;
const VIEW_CONE_PATH = 'M0 0 L24 -18 A30 30 0 0 1 24 18 Z';

/** An orbiting camera is far outside the room, so its marker sits at the edge of the plan. */
function getMarkerPoint(pose, viewport, {width, height}) {
  if (pose.mode !== ORBIT) {
    return toScreenPoint(viewport, pose.position);
  }
  const {x, y} = movePoint(
    {x: width / 2, y: height / 2},
    getUnitVector(pose.headingDeg),
    -Math.hypot(width, height) / 2,
  );
  return {
    x: clampValue(x, MARKER_INSET_PX, width - MARKER_INSET_PX),
    y: clampValue(y, MARKER_INSET_PX, height - MARKER_INSET_PX),
  };
}

function findFacedWall(walls, headingDeg) {
  const getAlignment = wall =>
    getDotProduct(wall.inwardNormal, getUnitVector(headingDeg));
  return walls.reduce((best, wall) =>
    getAlignment(wall) < getAlignment(best) ? wall : best,
  );
}

function CameraMarker({controller, walls, viewport, size}) {
  const pose = useSyncExternalStore(controller.subscribe, controller.getPose);
  const {x, y} = getMarkerPoint(pose, viewport, size);
  return (
    <View
      accessible
      role="img"
      aria-label={strings.roomView.plan(
        findFacedWall(walls, pose.headingDeg).label,
      )}
      accessibilityHint={strings.roomView.planHint}
      style={StyleSheet.absoluteFill}>
      <Svg {...size}>
        <G transform={`translate(${x} ${y}) rotate(${pose.headingDeg})`}>
          <Path d={VIEW_CONE_PATH} fill={colors.primary} fillOpacity={0.3} />
          <Circle
            r={MARKER_RADIUS_PX}
            fill={colors.primary}
            stroke={colors.surface}
            strokeWidth={2}
          />
        </G>
      </Svg>
    </View>
  );
}

/** A small plan that shows the camera. A tap calls `onSelectPoint` with the plan point. */
export function MiniPlan({design, controller, size, onSelectPoint}) {
  const viewport = useMemo(
    () => fitRoomViewport(design.outline, design.openings, size, PADDING_PX),
    [design, size],
  );
  const plan = useMemo(
    () => (
      <Svg {...size}>
        <PlanLayers design={design} viewport={viewport} isThumbnail />
      </Svg>
    ),
    [design, size, viewport],
  );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(
      (point, isSuccess) =>
        isSuccess && onSelectPoint(toModelPoint(viewport, point)),
    );
  return (
    <GestureDetector gesture={tap}>
      <View collapsable={false} style={[styles.floating, size]}>
        {plan}
        <CameraMarker
          controller={controller}
          walls={design.outline.walls}
          viewport={viewport}
          size={size}
        />
      </View>
    </GestureDetector>
  );
}
