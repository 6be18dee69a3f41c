import {useMemo} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {subtractVectors} from 'domain/geometry/vector';
import {getRootItem} from 'domain/placement/family';
import {findItemsAtPoint} from 'domain/placement/hitTest';
import {findItem} from 'domain/placement/items';
import {toModelPoint} from 'drawings/common/viewport';
import {sizes} from 'theme';
import {panViewport, zoomViewport} from './viewportMath';

const DRAG_THRESHOLD_PX = 8;

/** Returns the canvas's gesture: tap to select, drag an item to move it, drag the floor to pan, pinch to zoom. */
export function usePlanGesture({
  drag,
  limits,
  commitViewport,
  selectedId,
  isReadOnly,
  onTapItems,
}) {
  const lastPoint = useSharedValue({x: 0, y: 0});
  // Null unless a pinch is in progress.
  const lastFocus = useSharedValue(null);

  return useMemo(() => {
    const {scene, session, liveViewport, beginItemDrag, updateDrag, endDrag} =
      drag;

    function findTouchedItems(point) {
      'worklet';
      const viewport = liveViewport.get();
      return findItemsAtPoint(
        scene.get().items,
        toModelPoint(viewport, point),
        sizes.touchTarget / viewport.scale,
      );
    }

    const tap = Gesture.Tap()
      .withTestId('plan-tap')
      .maxDistance(DRAG_THRESHOLD_PX)
      .onEnd((event, isSuccessful) => {
        'worklet';
        if (isSuccessful) {
          scheduleOnRN(
            onTapItems,
            findTouchedItems(event).map(item => item.id),
          );
        }
      });

    const pan = Gesture.Pan()
      .withTestId('plan-pan')
      .maxPointers(1)
      .minDistance(DRAG_THRESHOLD_PX)
      .onBegin(({x, y}) => {
        'worklet';
        lastPoint.set({x, y});
      })
      .onStart(event => {
        'worklet';
        const canDrag = !isReadOnly && lastFocus.get() === null;
        const touchedItems = canDrag ? findTouchedItems(lastPoint.get()) : [];
        const item = findItem(touchedItems, selectedId) ?? touchedItems[0];
        if (item) {
          beginItemDrag(
            getRootItem(scene.get().items, item),
            toModelPoint(liveViewport.get(), lastPoint.get()),
          );
          updateDrag(event, true);
        }
      })
      .onUpdate(({x, y}) => {
        'worklet';
        if (session.get() !== null) {
          updateDrag({x, y}, true);
        } else if (lastFocus.get() === null) {
          liveViewport.set(
            panViewport(
              liveViewport.get(),
              subtractVectors({x, y}, lastPoint.get()),
              limits,
            ),
          );
        }
        lastPoint.set({x, y});
      })
      .onEnd((_event, isSuccessful) => {
        'worklet';
        if (session.get() !== null) {
          endDrag(isSuccessful);
        } else {
          scheduleOnRN(commitViewport, liveViewport.get());
        }
      });

    const pinch = Gesture.Pinch()
      .withTestId('plan-pinch')
      .onStart(({focalX, focalY}) => {
        'worklet';
        // On iOS the pan stays active during a pinch, and would move the item under the first finger.
        endDrag(false);
        lastFocus.set({x: focalX, y: focalY});
      })
      .onChange(({focalX, focalY, scaleChange, numberOfPointers}) => {
        'worklet';
        // The focal point jumps to the remaining finger when one is lifted.
        if (numberOfPointers === 2) {
          const focus = {x: focalX, y: focalY};
          liveViewport.set(
            zoomViewport(
              liveViewport.get(),
              scaleChange,
              lastFocus.get(),
              focus,
              limits,
            ),
          );
          lastFocus.set(focus);
        }
      })
      .onEnd(() => {
        'worklet';
        lastFocus.set(null);
        scheduleOnRN(commitViewport, liveViewport.get());
      });

    return Gesture.Simultaneous(pinch, Gesture.Race(pan, tap));
  }, [
    drag,
    limits,
    commitViewport,
    selectedId,
    isReadOnly,
    onTapItems,
    lastPoint,
    lastFocus,
  ]);
}
