import {MathUtils} from 'three';
import {getPoseCamera, interpolateCameras} from './poses';

/** Holds the camera's pose outside React, since a gesture changes it on every frame. */
export function createCameraController(initialPose) {
  const listeners = new Set();
  let pose = initialPose;
  let lastCamera = null;
  let transition = null;

  return {
    getPose: () => pose,

    /** With a `durationMs`, the camera travels from where it is now. */
    setPose(nextPose, durationMs = 0) {
      pose = nextPose;
      transition =
        durationMs > 0 && lastCamera
          ? {from: lastCamera, durationMs, startMs: null}
          : null;
      listeners.forEach(listener => listener());
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    isMoving: () => transition !== null,

    /** Returns the camera for the frame at `nowMs`. */
    advance(design, aspect, nowMs) {
      lastCamera = getPoseCamera(pose, design, aspect);
      if (transition) {
        transition.startMs ??= nowMs;
        const fraction = (nowMs - transition.startMs) / transition.durationMs;
        if (fraction < 1) {
          lastCamera = interpolateCameras(
            transition.from,
            lastCamera,
            MathUtils.smoothstep(fraction, 0, 1),
          );
        } else {
          transition = null;
        }
      }
      return lastCamera;
    },
  };
}
