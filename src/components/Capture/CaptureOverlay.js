import {useState} from 'react';
import {
  ActivityIndicator,
  Image,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Modal} from 'common/Modal/Modal';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization/en';
import {ROUTES} from 'navigation/routes';
import {useSwitchView} from 'navigation/useSwitchView';
import {colors, spacing} from 'theme';
import {CaptureActions} from './CaptureActions';
import {CaptureStatus} from './CaptureStatus';
import {styles} from './styles';
import {useCapture} from './useCapture';

const MIN_ROW_WIDTH = 640;

function CaptureAttempt({onClose, onRetry, ...captureProps}) {
  const {phase, pictures, percent, saveLatest} = useCapture(captureProps);
  const insets = useSafeAreaInsets();
  const switchView = useSwitchView();
  const isStacked = useLayout().width < MIN_ROW_WIDTH;
  const padding = {
    paddingTop: insets.top + spacing.lg,
    paddingBottom: insets.bottom + spacing.lg,
    paddingLeft: insets.left + spacing.lg,
    paddingRight: insets.right + spacing.lg,
  };

  function openGallery() {
    onClose();
    switchView(ROUTES.GALLERY, {projectId: captureProps.projectId});
  }

  return (
    <Modal isVisible onClose={phase === 'saving' ? undefined : onClose}>
      <StatusBar barStyle="light-content" />
      <View
        role="dialog"
        aria-label={strings.capture.title}
        style={[styles.overlay, pictures.length > 0 && styles.opaque, padding]}>
        <View style={styles.stage}>
          {phase === 'preparing' && pictures.length === 0 && (
            <ActivityIndicator size="large" color={colors.onPrimary} />
          )}
          {/* The previous picture stays beneath the newest while that one loads. */}
          {pictures.map(({uri}, index) => (
            <Image
              key={uri}
              source={{uri}}
              alt={
                index === pictures.length - 1
                  ? strings.capture.picture
                  : undefined
              }
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
            />
          ))}
        </View>
        <View style={[styles.card, !isStacked && styles.cardRow]}>
          <CaptureStatus phase={phase} percent={percent} />
          <CaptureActions
            phase={phase}
            isStacked={isStacked}
            onClose={onClose}
            onSave={saveLatest}
            onRetry={onRetry}
            onOpenGallery={openGallery}
          />
        </View>
      </View>
    </Modal>
  );
}

/**
 * Path-traces `sceneDescription` from `camera`, shows it refining, and saves it
 * to the project's gallery. `liveViewRef` is captured if that cannot run.
 */
export function CaptureOverlay(props) {
  const [attemptIndex, setAttemptIndex] = useState(0);
  return (
    <CaptureAttempt
      {...props}
      key={attemptIndex}
      onRetry={() => setAttemptIndex(attemptIndex + 1)}
    />
  );
}
