import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useReducedMotion} from 'react-native-reanimated';
import {applyDrag} from 'scene/camera/applyDrag';
import {createCameraController} from 'scene/camera/createCameraController';
import {
  ORBIT,
  STILL_ASPECT,
  WALK,
  getInitialOrbitPose,
  getWalkCamera,
  zoomPose,
} from 'scene/camera/poses';
import {findInteriorPose, findViewpointPose} from 'scene/camera/viewpoints';
import {getEntrancePose, getPoseNear} from 'scene/camera/walking';

const TRAVEL_DURATION_MS = 450;

/** The camera of the 3D view, with its gesture and the actions of its controls. */
export function useRoomCamera(design) {
  const [controller] = useState(() =>
    createCameraController(getInitialOrbitPose(design)),
  );
  const [mode, setMode] = useState(ORBIT);
  const [viewpointId, setViewpointId] = useState(null);
  const travelDurationMs = useReducedMotion() ? 0 : TRAVEL_DURATION_MS;

  function moveTo(pose, durationMs = travelDurationMs) {
    controller.setPose(pose, durationMs);
    setMode(pose.mode);
    setViewpointId(null);
  }

  // An undo or another device can move a wall or an item to where the walker stands.
  const keepWalkerClear = useEffectEvent(() => {
    const pose = controller.getPose();
    if (pose.mode === WALK) {
      controller.setPose({
        ...pose,
        position: getPoseNear(pose.position, design).position,
      });
    }
  });
  useEffect(() => keepWalkerClear(), [design]);

  // The view is drawn on the JavaScript thread, so its gestures run there too.
  const gesture = useMemo(() => {
    const clearViewpoint = () => setViewpointId(null);
    return Gesture.Simultaneous(
      Gesture.Pan()
        .runOnJS(true)
        .withTestId('roomViewPan')
        .averageTouches(true)
        .onStart(clearViewpoint)
        .onChange(event =>
          controller.setPose(applyDrag(controller.getPose(), event, design)),
        ),
      Gesture.Pinch()
        .runOnJS(true)
        .onStart(clearViewpoint)
        .onChange(event =>
          controller.setPose(zoomPose(controller.getPose(), event.scaleChange)),
        ),
    );
  }, [controller, design]);

  return {
    controller,
    gesture,
    mode,
    viewpointId,
    selectMode: nextMode =>
      moveTo(
        nextMode === ORBIT
          ? getInitialOrbitPose(design)
          : getEntrancePose(design),
      ),
    selectViewpoint(id) {
      moveTo(findViewpointPose(design, id));
      setViewpointId(id);
    },
    standAt: point => moveTo(getPoseNear(point, design)),

    /** A still is taken from inside, so an orbiting camera first enters the room. */
    prepareStillCamera() {
      if (mode === ORBIT) {
        moveTo(findInteriorPose(design, controller.getPose().headingDeg), 0);
      }
      return {...getWalkCamera(controller.getPose()), aspect: STILL_ASPECT};
    },
  };
}
