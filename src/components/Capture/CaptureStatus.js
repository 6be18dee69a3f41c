import {View} from 'react-native';
import {TONE_ICONS} from 'common/Notice/toneIcons';
import {Text} from 'common/Text/Text';
import strings from 'localization/en';
import {colors} from 'theme';
import {styles} from './styles';

const RESULT_TONES = {
  saved: 'success',
  savedLiveView: 'warning',
  saveFailed: 'error',
  captureFailed: 'error',
};

export function CaptureStatus({phase, percent}) {
  const {title, message} = strings.capture.phases[phase];
  const tone = RESULT_TONES[phase];
  const Icon = TONE_ICONS[tone];

  return (
    <View style={styles.status}>
      <View style={styles.statusHeading}>
        {Icon && <Icon size={20} color={colors[tone]} />}
        <Text weight="semiBold" aria-live="polite" style={styles.fill}>
          {title}
        </Text>
        {!tone && (
          <Text variant="label" color="textSecondary">
            {strings.capture.percentage(percent)}
          </Text>
        )}
      </View>
      {!tone && (
        <View
          accessible
          role="progressbar"
          aria-label={strings.capture.progress}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}>
          <View style={[styles.bar, {width: `${percent}%`}]} />
        </View>
      )}
      <Text variant="label" color="textSecondary">
        {message}
      </Text>
    </View>
  );
}
