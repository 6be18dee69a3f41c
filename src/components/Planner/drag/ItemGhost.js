import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {G, Path} from 'react-native-svg';
import {getFamily, getFamilyBounds} from 'domain/placement/family';
import {formatPolygonPath, toScreenPoints} from 'drawings/common/viewport';
import {ItemOutline, PlanItems} from 'drawings/plan/PlanItems';
import {colors} from 'theme';
import {resolveDraggedItem} from '../useDropActions';
import {DragLines} from './DragLines';
import {getGhostStyle} from './dragStyles';
import {getCentredBox} from './styles';
import {useSharedState} from './useSharedState';

const OUTLINE_MARGIN_PX = 4;
// A larger picture is drawn at this size and scaled up, which bounds its bitmap.
const MAX_DRAWING_SIZE_PX = 1000;

/** Returns the size of the smallest box around the root's centre that holds the family, in mm. */
function getCentredSize(family) {
  const {widthMm, depthMm} = family[0];
  const {minX, minY, maxX, maxY} = getFamilyBounds(family);
  return {
    widthMm: 2 * Math.max(widthMm / 2 - minX, maxX - widthMm / 2),
    depthMm: 2 * Math.max(depthMm / 2 - minY, maxY - depthMm / 2),
  };
}

/** Fades the family at its stored position, since the plan is not redrawn during a drag. */
function OriginMask({family, viewport}) {
  const path = family
    .map(member =>
      formatPolygonPath(toScreenPoints(viewport, member.footprint)),
    )
    .join('');
  return (
    <Svg style={StyleSheet.absoluteFill} width="100%" height="100%">
      <Path d={path} fill={colors.surface} fillOpacity={0.75} />
    </Svg>
  );
}

/** The picture of the dragged family, which follows the drag on the UI thread. */
export function ItemGhost({design, placement, viewport, drag}) {
  const {step, pointer, returnProgress, liveViewport} = drag;
  const family = useMemo(
    () => getFamily(design.items, resolveDraggedItem(design, placement)),
    [design, placement],
  );
  const isBlocked = useSharedState(() => {
    'worklet';
    return step.get()?.isBlocked ?? false;
  });

  const [root] = family;
  const {widthMm, depthMm} = getCentredSize(family);
  const drawingScale = Math.min(
    viewport.scale,
    MAX_DRAWING_SIZE_PX / Math.max(widthMm, depthMm),
  );
  const width = widthMm * drawingScale + 2 * OUTLINE_MARGIN_PX;
  const height = depthMm * drawingScale + 2 * OUTLINE_MARGIN_PX;
  const start = {
    centre: root.centre,
    angleDeg: root.angleDeg,
    isMirrored: root.isMirrored,
    isNew: root.id !== placement.id,
  };
  const ghostStyle = useAnimatedStyle(() =>
    getGhostStyle({
      step: step.get(),
      pointer: pointer.get(),
      returnProgress: returnProgress.get(),
      viewport: liveViewport.get(),
      start,
      drawingScale,
    }),
  );

  return (
    <>
      {!start.isNew && <OriginMask family={family} viewport={viewport} />}
      <Animated.View
        testID="drag-ghost"
        style={[getCentredBox(width, height), ghostStyle]}>
        <Svg width={width} height={height}>
          <G
            transform={`translate(${width / 2} ${height / 2}) scale(${drawingScale}) rotate(${-root.angleDeg}) translate(${-root.centre.x} ${-root.centre.y})`}>
            <PlanItems items={family} scale={drawingScale} />
            <ItemOutline
              item={root}
              scale={drawingScale}
              isConflict={isBlocked === true}
            />
          </G>
        </Svg>
      </Animated.View>
      <DragLines drag={drag} />
    </>
  );
}
