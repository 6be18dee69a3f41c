import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import strings from 'localization/en';
import {styles} from './styles';

export function StepButtons({
  nextLabel = strings.common.next,
  isNextDisabled = false,
  onBack,
  onNext,
}) {
  return (
    <View style={styles.buttonRow}>
      {onBack && (
        <Button
          variant="secondary"
          label={strings.common.back}
          onPress={onBack}
        />
      )}
      <Button
        label={nextLabel}
        trailingIcon={ArrowRight}
        disabled={isNextDisabled}
        onPress={onNext}
        style={styles.fill}
      />
    </View>
  );
}
