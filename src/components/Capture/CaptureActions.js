import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import strings from 'localization/en';
import {styles} from './styles';

/** The two buttons of a capture phase: leave, and go on. */
export function CaptureActions({
  phase,
  isStacked,
  onClose,
  onSave,
  onRetry,
  onOpenGallery,
}) {
  const saveNow = {label: strings.capture.saveNow, onPress: onSave};
  const openGallery = {
    label: strings.capture.openGallery,
    onPress: onOpenGallery,
  };
  const [closeLabel, primaryProps] = {
    preparing: [strings.common.cancel, {...saveNow, disabled: true}],
    refining: [strings.common.cancel, saveNow],
    saving: [strings.common.cancel, {...saveNow, isLoading: true}],
    saved: [strings.common.done, openGallery],
    savedLiveView: [strings.common.done, openGallery],
    saveFailed: [
      strings.common.discard,
      {label: strings.common.tryAgain, onPress: onSave},
    ],
    captureFailed: [
      strings.common.close,
      {label: strings.common.tryAgain, onPress: onRetry},
    ],
  }[phase];
  const buttonStyle = isStacked ? styles.fill : styles.button;

  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        label={closeLabel}
        disabled={phase === 'saving'}
        onPress={onClose}
        style={buttonStyle}
      />
      <Button {...primaryProps} style={buttonStyle} />
    </View>
  );
}
