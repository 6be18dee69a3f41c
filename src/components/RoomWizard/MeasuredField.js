import {useNavigation} from '@react-navigation/native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import {useEffect, useState} from 'react';
import {Platform, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {NumberInput} from 'common/NumberField/NumberInput';
import {Text} from 'common/Text/Text';
import strings from 'localization/en';
import {ROUTES} from 'navigation/routes';
import {selectIsRangefinderConnected} from 'store/rangefinder/selectors';
import {styles} from './styles';

const TYPING_PAUSE_MS = 900;

// On iOS a return key type adds a second toolbar above a number pad.
const RETURN_KEY_TYPE = Platform.select({android: 'next'});

/** False while text keeps changing: "24" on the way to "2400" is not yet a mistake. */
function useIsSettled(text) {
  const [settledText, setSettledText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettledText(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settledText === text;
}

function MeasureButton({field, label, sequence}) {
  const navigation = useNavigation();
  const isConnected = useSelector(selectIsRangefinderConnected);
  const isWaiting = isConnected && sequence.activeField?.id === field.id;

  function handlePress() {
    sequence.armField(field.id);
    if (!isConnected) {
      navigation.navigate(ROUTES.RANGEFINDER_PAIRING);
    }
  }

  return (
    <Button
      variant={isWaiting ? 'selected' : 'secondary'}
      icon={Crosshair}
      label={
        isWaiting ? strings.rangefinder.waiting : strings.rangefinder.measure
      }
      aria-label={
        isWaiting
          ? strings.rangefinder.waitingFor(label)
          : strings.rangefinder.measureField(label)
      }
      onPress={handlePress}
      style={styles.measureButton}
    />
  );
}

/** A draft field. A length has a Measure button; conflictMessage reports a problem with several fields together. */
export function MeasuredField({
  field,
  label,
  sequence,
  conflictMessage,
  autoFocus,
}) {
  const isAngle = field.kind === 'wallAngle';
  const unit = isAngle ? '°' : strings.common.millimetres;
  const isActive = sequence.activeField?.id === field.id;
  const isSettled = useIsSettled(field.text);
  const readingError =
    sequence.readingError?.fieldId === field.id ? sequence.readingError : null;
  const inputError =
    field.error && field.error !== 'required'
      ? strings.common.numberErrors[field.error]({...field.limits, unit})
      : conflictMessage;

  return (
    <View>
      <NumberInput
        ref={input => sequence.registerInput(field.id, input)}
        label={label}
        unit={unit}
        isDecimal={isAngle}
        value={field.text}
        error={
          readingError?.message ?? (isSettled || !isActive ? inputError : null)
        }
        isHighlighted={isActive}
        autoFocus={autoFocus}
        returnKeyType={RETURN_KEY_TYPE}
        submitBehavior="submit"
        onFocus={() => sequence.activateField(field.id)}
        onChangeText={text => sequence.changeText(field, text)}
        onSubmitEditing={() => sequence.focusNextField(field)}
        accessory={
          !isAngle && (
            <MeasureButton field={field} label={label} sequence={sequence} />
          )
        }
      />
      {Boolean(readingError?.detail) && (
        <Text variant="caption" color="textSecondary">
          {readingError.detail}
        </Text>
      )}
    </View>
  );
}
