import {useEffect, useMemo} from 'react';
import {
  ReduceMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN, scheduleOnUI} from 'react-native-worklets';
import {addVectors, subtractVectors} from 'domain/geometry/vector';
import {
  createDragContext,
  createDragScene,
} from 'domain/placement/drag/dragContext';
import {
  calculateDragStep,
  createInitialStep,
} from 'domain/placement/drag/dragStep';
import {findSurfaceAtPoint} from 'domain/placement/hitTest';
import {toModelPoint} from 'drawings/common/viewport';
import {useServices} from 'hooks/useServices';
import {MOTION_DURATION_MS} from 'theme';

const SNAP_DISTANCE_PX = 12;
const WALL_REACH_PX = 24;
/** How long a refused item stays red before it returns. */
const REFUSAL_DELAY_MS = 500;

/**
 * Holds the state of a drag in shared values, and returns the worklets that gestures
 * call. Nothing reaches the store until release. Points are in canvas px.
 *
 * - `subject`: null, {placement} for an item or {productId} for a tile.
 * - `step`: the item's last drag step, or null while it is not over the canvas.
 * - `pointer`: {x, y, surfaceId}, where surfaceId is the surface under a tile, or null.
 * - `returnProgress`: 0 to 1 while a refused item returns.
 */
export function useDragController(
  design,
  liveViewport,
  {dropPlacement, tileSurfaces},
) {
  const {haptics} = useServices();
  const scene = useSharedValue(null);
  const session = useSharedValue(null);
  const subject = useSharedValue(null);
  const step = useSharedValue(null);
  const pointer = useSharedValue({x: 0, y: 0, surfaceId: null});
  const returnProgress = useSharedValue(0);

  useEffect(() => {
    scene.set(createDragScene(design));
  }, [design, scene]);

  return useMemo(() => {
    const playSnap = () => haptics.playSelection();

    function clearDrag() {
      'worklet';
      subject.set(null);
      step.set(null);
    }

    function settleDrop(isAccepted) {
      'worklet';
      // Another drag can begin before the JavaScript thread has answered.
      if (session.get() !== null) {
        return;
      }
      if (isAccepted) {
        clearDrag();
        return;
      }
      const returnAnimation = withTiming(
        1,
        {duration: MOTION_DURATION_MS},
        isFinished => {
          'worklet';
          if (isFinished) {
            clearDrag();
          }
        },
      );
      returnProgress.set(
        withDelay(REFUSAL_DELAY_MS, returnAnimation, ReduceMotion.Never),
      );
    }

    function commitDrop(placement, fields) {
      scheduleOnUI(settleDrop, dropPlacement(placement, fields));
    }

    function beginDrag(nextSubject, nextSession) {
      'worklet';
      returnProgress.set(0);
      step.set(null);
      session.set(nextSession);
      subject.set(nextSubject);
    }

    /** `grabPoint` is where the item is held, in mm; null holds it by its centre. */
    function beginItemDrag(root, grabPoint) {
      'worklet';
      const context = createDragContext(scene.get(), root);
      const grabOffset = subtractVectors(root.centre, grabPoint ?? root.centre);
      beginDrag(
        {placement: root.placement},
        {context, grabOffset, initialStep: createInitialStep(context)},
      );
    }

    function beginTileDrag(productId) {
      'worklet';
      beginDrag({productId}, {context: null});
    }

    function updateItemDrag(modelPoint) {
      'worklet';
      const {context, grabOffset, initialStep} = session.get();
      const previous = step.get() ?? initialStep;
      const nextStep = calculateDragStep(
        context,
        addVectors(modelPoint, grabOffset),
        previous,
        SNAP_DISTANCE_PX / liveViewport.get().scale,
      );
      if (nextStep.snapKey !== '' && nextStep.snapKey !== previous.snapKey) {
        scheduleOnRN(playSnap);
      }
      step.set(nextStep);
    }

    function updateDrag(point, isOverCanvas) {
      'worklet';
      // With two fingers dragging at once, the first release ends the drag.
      if (session.get() === null) {
        return;
      }
      const viewport = liveViewport.get();
      const modelPoint = toModelPoint(viewport, point);
      const isTile = session.get().context === null;
      const surfaceId =
        isTile && isOverCanvas
          ? findSurfaceAtPoint(
              scene.get().outline,
              modelPoint,
              WALL_REACH_PX / viewport.scale,
            )
          : null;
      pointer.set({x: point.x, y: point.y, surfaceId});
      if (!isTile && isOverCanvas) {
        updateItemDrag(modelPoint);
      } else {
        step.set(null);
      }
    }

    /** `isReleased` is false when the system cancels the gesture. */
    function endDrag(isReleased) {
      'worklet';
      if (session.get() === null) {
        return;
      }
      const {placement, productId} = subject.get();
      const {surfaceId} = pointer.get();
      session.set(null);
      if (isReleased && step.get() !== null) {
        scheduleOnRN(commitDrop, placement, step.get().fields);
        return;
      }
      if (isReleased && surfaceId !== null) {
        scheduleOnRN(tileSurfaces, productId, [surfaceId]);
      }
      clearDrag();
    }

    return {
      scene,
      session,
      subject,
      step,
      pointer,
      returnProgress,
      liveViewport,
      beginItemDrag,
      beginTileDrag,
      updateDrag,
      endDrag,
    };
  }, [
    dropPlacement,
    haptics,
    liveViewport,
    pointer,
    returnProgress,
    scene,
    session,
    step,
    subject,
    tileSurfaces,
  ]);
}
