import Box from 'lucide-react-native/icons/box';
import {useRef, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {EmptyState} from 'common/EmptyState/EmptyState';
import strings from 'localization/en';
import {selectDesign} from 'store/design/selectors';
import {selectPreference} from 'store/preferences/selectors';
import {setPreference} from 'store/preferences/slice';
import {CaptureOverlay} from '../Capture/CaptureOverlay';
import {ProjectShell} from '../ProjectShell/ProjectShell';
import {RoomCanvas} from './RoomCanvas';
import {ViewControls} from './ViewControls';
import {useRoomCamera} from './useRoomCamera';
import {useSceneDescription} from './useSceneDescription';

const SETTINGS_KEY = 'roomView.settings';
const DEFAULT_SETTINGS = {lighting: 'daylight', hasProps: true};

function RoomView({projectId}) {
  const dispatch = useDispatch();
  const design = useSelector(state => selectDesign(state, projectId));
  const settings = useSelector(
    state => selectPreference(state, SETTINGS_KEY) ?? DEFAULT_SETTINGS,
  );
  const description = useSceneDescription(design, settings);
  const camera = useRoomCamera(design);
  const liveViewRef = useRef(null);
  // The capture keeps its own description, so that a sync cannot restart it.
  const [capture, setCapture] = useState(null);

  return (
    <>
      <RoomCanvas
        design={design}
        description={description}
        controller={camera.controller}
        gesture={camera.gesture}
        liveViewRef={liveViewRef}
      />
      {capture ? (
        <CaptureOverlay
          {...capture}
          projectId={projectId}
          liveViewRef={liveViewRef}
          onClose={() => setCapture(null)}
        />
      ) : (
        <ViewControls
          design={design}
          camera={camera}
          settings={settings}
          onChangeSettings={fields =>
            dispatch(
              setPreference({
                key: SETTINGS_KEY,
                value: {...settings, ...fields},
              }),
            )
          }
          onCapture={() =>
            setCapture({
              sceneDescription: description,
              camera: camera.prepareStillCamera(),
            })
          }
        />
      )}
    </>
  );
}

function RoomViewError({resetErrorBoundary}) {
  return (
    <EmptyState
      icon={Box}
      title={strings.roomView.errorTitle}
      message={strings.roomView.errorMessage}>
      <Button
        label={strings.roomView.retry}
        onPress={() => resetErrorBoundary()}
      />
    </EmptyState>
  );
}

export function RoomViewScreen({route}) {
  const {projectId} = route.params;
  return (
    <ProjectShell projectId={projectId}>
      <ErrorBoundary FallbackComponent={RoomViewError}>
        <RoomView key={projectId} projectId={projectId} />
      </ErrorBoundary>
    </ProjectShell>
  );
}
