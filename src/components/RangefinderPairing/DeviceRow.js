import {ActivityIndicator, View} from 'react-native';
import {ListRow} from 'common/ListRow/ListRow';
import {Notice} from 'common/Notice/Notice';
import {Text} from 'common/Text/Text';
import strings from 'localization/en';
import {colors} from 'theme';
import {styles} from './styles';

const text = strings.rangefinder;

const BAR_HEIGHTS = [8, 13, 18];
const BAR_COUNTS = {weak: 1, fair: 2, strong: 3};

function SignalBars({level}) {
  return (
    <View style={styles.signal}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[
            styles.signalBar,
            {height},
            index < BAR_COUNTS[level] && styles.activeSignalBar,
          ]}
        />
      ))}
    </View>
  );
}

/** A discovered device. errorCode is the reason that its last pairing failed, if any. */
export function DeviceRow({device, isPairing, errorCode, disabled, onPair}) {
  const name = device.name ?? text.unnamedDevice;
  const signal = text.signalLevels[device.signalLevel];
  return (
    <>
      <ListRow
        aria-label={`${text.pairDevice(name)}. ${signal}`}
        title={name}
        subtitle={isPairing ? text.pairing : signal}
        leading={<SignalBars level={device.signalLevel} />}
        trailing={
          isPairing ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <Text weight="medium" color="primary">
              {text.pair}
            </Text>
          )
        }
        disabled={disabled && !isPairing}
        onPress={isPairing ? undefined : onPair}
      />
      {errorCode in text.pairingErrors && (
        <Notice tone="error" message={text.pairingErrors[errorCode](name)} />
      )}
    </>
  );
}
