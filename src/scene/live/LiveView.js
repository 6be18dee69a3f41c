import {Canvas, useFrame, useThree} from '@react-three/fiber/native';
import {memo, useCallback, useEffect, useRef} from 'react';
import {WebGLRenderer} from 'three';
import {colors} from 'theme';
import {isSameDescription} from '../description/isSameDescription';
import {createLiveRenderer} from './createLiveRenderer';

const COLOURS = {
  background: colors.background,
  capColour: colors.wall,
  sideColour: colors.border,
};

/** Any priority above 0 replaces the library's own drawing. */
const FRAME_PRIORITY = 1;

/**
 * A native GL view replaces its buffers some time after the layout event, and
 * reports nothing. Android applies the new size only after one more frame.
 */
const RESIZE_REDRAW_DELAYS_MS = [150, 600];

const plainRenderFunctions = new WeakMap();

function createRenderer({canvas}) {
  const renderer = new WebGLRenderer({
    canvas,
    antialias: true,
    powerPreference: 'high-performance',
  });
  renderer.debug.onShaderError = (
    gl,
    program,
    vertexShader,
    fragmentShader,
  ) => {
    const logs = [
      gl.getProgramInfoLog(program),
      gl.getShaderInfoLog(vertexShader),
      gl.getShaderInfoLog(fragmentShader),
    ];
    throw new Error(`A live view program failed to link: ${logs.join('\n')}`);
  };
  plainRenderFunctions.set(renderer, renderer.render);
  return renderer;
}

/** The native Canvas presents after every `render`, which would show unfinished frames between offscreen passes. */
function restorePlainRender({gl: renderer}) {
  renderer.render = plainRenderFunctions.get(renderer);
}

function LiveScene({
  design,
  description,
  controller,
  isPaused,
  onStatusChange,
  onError,
}) {
  const {gl: renderer, invalidate, size} = useThree();
  const frame = useRef({
    live: null,
    description: null,
    isDirty: true,
    isPaused,
    status: null,
  }).current;

  const requestFrame = useCallback(() => {
    frame.isDirty = true;
    invalidate();
  }, [frame, invalidate]);

  useEffect(() => {
    frame.isPaused = isPaused;
    requestFrame();
  }, [frame, requestFrame, isPaused, description, size]);

  useEffect(
    () => controller.subscribe(requestFrame),
    [controller, requestFrame],
  );

  useEffect(() => {
    const delaysMs = frame.live ? RESIZE_REDRAW_DELAYS_MS : [];
    const timers = delaysMs.map(delayMs => setTimeout(requestFrame, delayMs));
    return () => timers.forEach(clearTimeout);
  }, [frame, requestFrame, size.width, size.height]);

  useEffect(
    () => () => {
      frame.live?.dispose();
      Object.assign(frame, {live: null, description: null});
    },
    [frame],
  );

  function drawFrame() {
    // A paused view is replaced on resuming, so a load that ends during the pause can wait forever.
    const waitUntilDrawable = () => frame.isPaused && new Promise(() => {});
    frame.live ??= createLiveRenderer(renderer, {
      colours: COLOURS,
      onInvalidate: invalidate,
      waitUntilDrawable,
    });
    const {live} = frame;
    const isNewRoom =
      frame.description !== description &&
      !(frame.description && isSameDescription(frame.description, description));
    frame.description = description;
    if (isNewRoom) {
      live.setRoom(design, description);
      frame.isDirty = true;
    } else if (live.refine()) {
      frame.isDirty = true;
    }
    if (frame.isDirty) {
      live.draw(
        controller.advance(design, size.width / size.height, Date.now()),
      );
      renderer.getContext().endFrameEXP();
      frame.isDirty = controller.isMoving();
    }
    const status = frame.isDirty || !live.isRefined() ? 'refining' : 'ready';
    if (status === 'refining') {
      invalidate();
    }
    if (status !== frame.status) {
      frame.status = status;
      onStatusChange(status);
    }
  }

  useFrame(() => {
    try {
      if (!frame.isPaused) {
        drawFrame();
      }
    } catch (error) {
      // The frame loop runs outside React, where no error boundary would see this.
      frame.isPaused = true;
      onError(error);
    }
  }, FRAME_PRIORITY);

  return null;
}

/**
 * Draws `description` on demand from the controller's camera. It makes no GL call
 * while `isPaused`; mount a new one to resume, since the context may be gone.
 * `onStatusChange` receives 'refining' from the first frame and 'ready' when idle.
 */
export const LiveView = memo(function LiveViewCanvas(props) {
  return (
    <Canvas
      frameloop="demand"
      gl={createRenderer}
      onCreated={restorePlainRender}
      pointerEvents="none">
      <LiveScene {...props} />
    </Canvas>
  );
});
