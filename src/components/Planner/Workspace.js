import {useCallback, useMemo, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import {Notice} from 'common/Notice/Notice';
import {getNextSelectedId} from 'domain/placement/hitTest';
import {useLayout} from 'hooks/useLayout';
import {colors, sizes, spacing} from 'theme';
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
import {usePlannerLayout} from './usePlannerLayout';

/** The canvas and the catalogue drawer. They share one drag, whose overlay covers both. */
export function Workspace({
  design,
  selectedItem,
  attempt,
  edits,
  isReadOnly,
  sidePanel,
  isDrawerCovered,
  onSelect,
  onSuggestLayout,
}) {
  const {hasSidePanel} = useLayout();
  const {hasSideColumn} = usePlannerLayout();
  const canvasRef = useAnimatedRef();
  const [category, setCategory] = useState('bath');
  const {projectId, room, outline} = design;
  const roomDesign = useMemo(
    () => ({projectId, room, outline}),
    [projectId, room, outline],
  );

  const view = usePlanViewport(design, selectedItem);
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

  return (
    <View style={[styles.fill, hasSideColumn && styles.row]}>
      <Animated.View
        ref={canvasRef}
        testID="plan-canvas"
        collapsable={false}
        onLayout={view.handleLayout}
        style={styles.fill}>
        {view.isMeasured && (
          <PlanCanvas
            design={design}
            size={view.size}
            viewport={view.viewport}
            isFitted={view.isFitted}
            selectedItem={selectedItem}
            attempt={attempt}
            drag={drag}
            gesture={gesture}
            onSelect={onSelect}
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
        {!isReadOnly && !hasSideColumn && view.isFitted && !attempt && (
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
          hasSelection={selectedItem !== null}
          isCovered={isDrawerCovered}
          isBesideCanvas={hasSideColumn}
          onChangeCategory={setCategory}
          onAdd={dropActions.addPlacement}
          onTile={dropActions.tileSurfaces}
        />
      )}
      {sidePanel && <View style={styles.sidePanel}>{sidePanel}</View>}
      <DragOverlay design={design} viewport={view.viewport} drag={drag} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  sidePanel: {
    width: sizes.panel,
    paddingTop: spacing.sm,
    backgroundColor: colors.surface,
  },
});
