import {memo} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';
import {ZoomLayer} from 'components/Zoom/ZoomLayer';
import {getNextSelectedId} from 'domain/placement/hitTest';
import {PlanLayers} from 'drawings/plan/PlanLayers';
import {RefusalMarks, SelectionMarks} from 'drawings/plan/SelectionMarks';
import strings from 'localization/en';
import {useDragOpacity} from '../drag/useDragOpacity';
import {styles} from './styles';

/** A zoomed plan is drawn this far beyond the canvas, so that a pan does not reveal its edge. */
const OVERSCAN_PX = 200;

const SELECTION_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

function getItemName({product}) {
  return product?.name ?? strings.planner.panel.obstacleTitle;
}

const StaticPlan = memo(function StaticPlanSvg({
  design,
  scale,
  offsetX,
  offsetY,
  width,
  height,
}) {
  return (
    <Svg testID="plan-drawing" width={width} height={height}>
      <PlanLayers design={design} viewport={{scale, offsetX, offsetY}} />
    </Svg>
  );
});

/** Draws the plan at `viewport`, and shows it at the live viewport of a pinch or pan. */
export function PlanCanvas({
  design,
  size,
  viewport,
  isFitted,
  selectedItem,
  attempt,
  drag,
  gesture,
  onSelect,
}) {
  const overscanPx = isFitted ? 0 : OVERSCAN_PX;
  const drawingSize = {
    width: size.width + 2 * overscanPx,
    height: size.height + 2 * overscanPx,
  };
  const drawingViewport = {
    scale: viewport.scale,
    offsetX: viewport.offsetX + overscanPx,
    offsetY: viewport.offsetY + overscanPx,
  };

  const marksStyle = useDragOpacity(drag, {isVisibleDuringDrag: false});

  /** A screen reader steps through the items by swiping up and down. */
  function selectAdjacentItem({nativeEvent: {actionName}}) {
    const itemIds = design.items.map(item => item.id);
    onSelect(
      getNextSelectedId(
        actionName === 'increment' ? itemIds : itemIds.reverse(),
        selectedItem?.id,
      ),
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={strings.planner.planLabel}
        aria-valuetext={
          selectedItem ? getItemName(selectedItem) : strings.planner.noSelection
        }
        accessibilityActions={SELECTION_ACTIONS}
        onAccessibilityAction={selectAdjacentItem}
        collapsable={false}
        style={styles.canvas}>
        <ZoomLayer
          viewport={drawingViewport}
          liveViewport={drag.liveViewport}
          size={drawingSize}>
          <StaticPlan design={design} {...drawingViewport} {...drawingSize} />
          {(selectedItem || attempt) && (
            <Animated.View style={[styles.marks, marksStyle]}>
              <Svg {...drawingSize}>
                {attempt ? (
                  <RefusalMarks
                    items={attempt.refusal.attemptedItems}
                    viewport={drawingViewport}
                  />
                ) : (
                  <SelectionMarks
                    design={design}
                    item={selectedItem}
                    viewport={drawingViewport}
                  />
                )}
              </Svg>
            </Animated.View>
          )}
        </ZoomLayer>
      </View>
    </GestureDetector>
  );
}
