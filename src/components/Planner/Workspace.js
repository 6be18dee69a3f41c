import {useCallback, useMemo, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import {Notice} from 'common/Notice/Notice';
import {getNextSelectedId} from 'domain/placement/hitTest';
import {useLayout} from 'hooks/useLayout';
import {EmptyPlanPrompt} from './canvas/EmptyPlanPrompt';
import {PlanCanvas} from './canvas/PlanCanvas';
import {PlannerHint} from './canvas/PlannerHint';
import {styles as canvasStyles} from './canvas/styles';
import {usePlanGesture} from './canvas/usePlanGesture';
import {usePlanViewport} from './canvas/usePlanViewport';
import {ZoomControls} from './canvas/ZoomControls';
import {DragOverlay} from './drag/DragOverlay';
import {useDragController} from './drag/useDragController';
import {CatalogueDrawer} from './drawer/CatalogueDrawer';
import {useDropActions} from './useDropActions';
import {getRefusalMessage} from './usePlannerEdits';

/** In a lower window, such as a phone on its side, the drawer is beside the canvas. */
const MIN_STACKED_HEIGHT = 500;
const UNMEASURED_SIZE = {width: 0, height: 0};

/** The canvas over the catalogue drawer. They share one drag, whose overlay covers both. */
export function Workspace({
  design,
  selectedItem,
  attempt,
  edits,
  isReadOnly,
  isDrawerHidden,
  onSelect,
  onSuggestLayout,
}) {
  const {height: windowHeight, hasSidePanel} = useLayout();
  const isShortWindow = windowHeight < MIN_STACKED_HEIGHT;
  const canvasRef = useAnimatedRef();
  const [size, setSize] = useState(UNMEASURED_SIZE);
  const [category, setCategory] = useState('bath');
  const {projectId, room, outline} = design;
  const roomDesign = useMemo(
    () => ({projectId, room, outline}),
    [projectId, room, outline],
  );

  const view = usePlanViewport(design, size);
  const dropActions = useDropActions(edits, onSelect);
  const drag = useDragController(design, view.liveViewport, dropActions);

  const selectTappedItem = useCallback(
    hitIds => {
      Keyboard.dismiss();
      onSelect(selectedId => getNextSelectedId(hitIds, selectedId));
    },
    [onSelect],
  );
  const selectedId = selectedItem?.id ?? null;
  const gesture = usePlanGesture({
    drag,
    limits: view.limits,
    commitViewport: view.commitViewport,
    selectedId,
    isReadOnly,
    onTapItems: selectTappedItem,
  });

  function handleLayout({nativeEvent: {layout}}) {
    // A screen that is covered by another can report an empty layout.
    if (
      layout.width > 0 &&
      layout.height > 0 &&
      (layout.width !== size.width || layout.height !== size.height)
    ) {
      setSize({width: layout.width, height: layout.height});
    }
  }

  return (
    <View style={[styles.fill, isShortWindow && styles.row]}>
      <Animated.View
        ref={canvasRef}
        testID="plan-canvas"
        collapsable={false}
        onLayout={handleLayout}
        style={styles.fill}>
        {size !== UNMEASURED_SIZE && (
          <PlanCanvas
            design={design}
            size={size}
            viewport={view.viewport}
            isFitted={view.isFitted}
            selectedItem={selectedItem}
            attempt={attempt}
            drag={drag}
            gesture={gesture}
          />
        )}
        {design.items.length === 0 && (
          <EmptyPlanPrompt
            drag={drag}
            isReadOnly={isReadOnly}
            onSuggestLayout={onSuggestLayout}
          />
        )}
        <ZoomControls view={view} />
        {!hasSidePanel && attempt?.isTyping && (
          <Notice
            tone="error"
            message={getRefusalMessage(attempt.refusal)}
            style={canvasStyles.refusal}
          />
        )}
        {!isReadOnly && view.isFitted && !attempt && (
          <PlannerHint
            design={design}
            selectedItem={selectedItem}
            category={category}
          />
        )}
      </Animated.View>
      {!isReadOnly && (
        <CatalogueDrawer
          roomDesign={roomDesign}
          category={category}
          drag={drag}
          canvasRef={canvasRef}
          isHidden={isDrawerHidden}
          isBesideCanvas={isShortWindow}
          onChangeCategory={setCategory}
          onAdd={dropActions.addPlacement}
          onTile={dropActions.tileSurfaces}
        />
      )}
      <DragOverlay design={design} viewport={view.viewport} drag={drag} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
});
