import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useServices} from 'hooks/useServices';
import {renderStill} from 'scene/pathTracer/renderStill';
import {captureLiveView} from './captureLiveView';
import {useSavePicture} from './useSavePicture';

/**
 * Renders and saves one still from the moment it mounts. `phase` is a key of
 * `strings.capture.phases`; `pictures` holds the last two, the newest last.
 */
export function useCapture({projectId, sceneDescription, camera, liveViewRef}) {
  const {appState, graphics, viewCapture} = useServices();
  const savePicture = useSavePicture(projectId);
  const [phase, setPhase] = useState('preparing');
  const [pictures, setPictures] = useState([]);
  const [percent, setPercent] = useState(0);
  const controllerRef = useRef(null);
  const isSaveStartedRef = useRef(false);

  function showPicture(picture) {
    setPictures(previous => [...previous.slice(-1), picture]);
  }

  async function save(picture) {
    // A tap can arrive before the render that disables its button.
    if (isSaveStartedRef.current) {
      return;
    }
    isSaveStartedRef.current = true;
    controllerRef.current.abort();
    setPhase('saving');
    try {
      await savePicture(picture);
      setPhase(picture.method === 'liveCapture' ? 'savedLiveView' : 'saved');
    } catch {
      isSaveStartedRef.current = false;
      setPhase('saveFailed');
    }
  }

  async function tracePicture(signal, snapshotUris) {
    const method = 'pathTraced';
    const still = await renderStill({
      graphics,
      appState,
      description: sceneDescription,
      camera,
      signal,
      onProgress: progress => setPercent(Math.floor(progress * 100)),
      onPicture(picture) {
        snapshotUris.push(picture.uri);
        if (!signal.aborted) {
          showPicture({...picture, method});
          setPhase(picture.isDraft ? 'preparing' : 'refining');
        }
      },
    });
    return {...still, method};
  }

  async function takeFallbackPicture() {
    const picture = await captureLiveView(viewCapture, liveViewRef);
    showPicture(picture);
    return picture;
  }

  const runCapture = useEffectEvent(async (signal, snapshotUris) => {
    try {
      const picture = await tracePicture(signal, snapshotUris).catch(() =>
        signal.aborted ? null : takeFallbackPicture(),
      );
      if (!signal.aborted) {
        await save(picture);
      }
    } catch {
      setPhase('captureFailed');
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    const snapshotUris = [];
    const capture = runCapture(controller.signal, snapshotUris);
    return () => {
      controller.abort();
      // A file that cannot be removed stays in the cache, which the system clears.
      capture.then(() =>
        Promise.allSettled(
          snapshotUris.map(async uri => graphics.removeSnapshot(uri)),
        ),
      );
    };
  }, [graphics]);

  return {phase, pictures, percent, saveLatest: () => save(pictures.at(-1))};
}
