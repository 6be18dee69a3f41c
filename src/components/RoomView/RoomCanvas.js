import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {LoadingState} from 'common/LoadingState/LoadingState';
import {useServices} from 'hooks/useServices';
import strings from 'localization/en';
import {LiveView} from 'scene/live/LiveView';
import {styles} from './styles';

/** Returns whether the app is in the foreground, and how often it has returned there. */
function useForeground() {
  const {appState} = useServices();
  const [foreground, setForeground] = useState({
    isActive: true,
    resumeCount: 0,
  });
  useEffect(
    () =>
      appState.subscribe(isActive =>
        setForeground(previous => ({
          isActive,
          resumeCount:
            previous.resumeCount + Number(isActive && !previous.isActive),
        })),
      ),
    [appState],
  );
  return foreground;
}

function RoomPicture({gesture, liveViewRef, ...liveViewProps}) {
  const [status, setStatus] = useState('loading');
  const {showBoundary} = useErrorBoundary();
  return (
    <>
      <View
        ref={liveViewRef}
        collapsable={false}
        style={StyleSheet.absoluteFill}>
        <LiveView
          {...liveViewProps}
          onStatusChange={setStatus}
          onError={showBoundary}
        />
      </View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={strings.roomView.picture}
          aria-busy={status !== 'ready'}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
      {status === 'loading' && (
        <LoadingState
          message={strings.roomView.loading}
          style={styles.loading}
        />
      )}
    </>
  );
}

/**
 * The live view. Its GL context is released while another screen covers it, and
 * replaced after the background, where the system may have destroyed it.
 */
export function RoomCanvas(props) {
  const {isActive, resumeCount} = useForeground();
  return (
    useIsFocused() && (
      <RoomPicture {...props} key={resumeCount} isPaused={!isActive} />
    )
  );
}
