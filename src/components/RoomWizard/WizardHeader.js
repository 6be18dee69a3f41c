import {useNavigation} from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Check from 'lucide-react-native/icons/check';
import {Fragment} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {ScreenHeader} from 'common/Screen/ScreenHeader';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization/en';
import {ROUTES} from 'navigation/routes';
import {
  selectIsRangefinderConnected,
  selectPairedRangefinder,
} from 'store/rangefinder/selectors';
import {colors, tones} from 'theme';
import {headerStyles as styles} from './headerStyles';

const STEPS = ['shape', 'measure', 'review'];

function StepIndicator({step}) {
  const currentIndex = STEPS.indexOf(step);
  return (
    <View style={styles.steps}>
      {STEPS.map((name, index) => {
        const isCurrent = index === currentIndex;
        const isDone = index < currentIndex;
        return (
          <Fragment key={name}>
            {index > 0 && <View style={styles.stepLine} />}
            <View
              style={[
                styles.stepCircle,
                isCurrent && styles.currentStepCircle,
                isDone && styles.doneStepCircle,
              ]}>
              {isDone ? (
                <Check size={16} color={colors.success} />
              ) : (
                <Text
                  variant="label"
                  weight="semiBold"
                  color={isCurrent ? 'onPrimary' : 'textSecondary'}
                  maxFontSizeMultiplier={1.2}>
                  {index + 1}
                </Text>
              )}
            </View>
            <Text
              weight="medium"
              color={isCurrent ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={1.2}>
              {strings.roomWizard.steps[name]}
            </Text>
          </Fragment>
        );
      })}
    </View>
  );
}

function getRangefinderLabel(device, isConnected) {
  if (!device) {
    return strings.rangefinder.connect;
  }
  return isConnected
    ? strings.rangefinder.connectedTo(device.name)
    : strings.rangefinder.lookingFor(device.name);
}

function RangefinderButton({isCompact}) {
  const navigation = useNavigation();
  const device = useSelector(selectPairedRangefinder);
  const isConnected = useSelector(selectIsRangefinderConnected);
  const label = getRangefinderLabel(device, isConnected);
  const pairedTone = isConnected ? tones.success : tones.warning;
  const {color, surface} = device ? pairedTone : tones.neutral;
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate(ROUTES.RANGEFINDER_PAIRING)}
      style={[styles.rangefinder, {backgroundColor: colors[surface]}]}>
      <Bluetooth size={16} color={colors[color]} />
      <Text
        variant="label"
        weight="medium"
        color={color}
        numberOfLines={1}
        style={styles.rangefinderLabel}>
        {isCompact && device
          ? strings.rangefinder.shortStatuses[
              isConnected ? 'connected' : 'looking'
            ]
          : label}
      </Text>
    </Touchable>
  );
}

export function WizardHeader({title, step, isReadOnly, onClose}) {
  const {hasSidePanel, isPhone} = useLayout();
  const {stepPosition, steps} = strings.roomWizard;
  const hasStepIndicator = hasSidePanel && !isReadOnly;
  const subtitle =
    hasSidePanel || isReadOnly
      ? null
      : stepPosition(STEPS.indexOf(step) + 1, STEPS.length, steps[step]);
  return (
    <ScreenHeader title={title} subtitle={subtitle} onClose={onClose}>
      {hasStepIndicator && <StepIndicator step={step} />}
      <View style={hasStepIndicator && styles.trailing}>
        {!isReadOnly && <RangefinderButton isCompact={isPhone} />}
      </View>
    </ScreenHeader>
  );
}
