import {format} from 'date-fns/format';
import {useState} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Badge} from 'common/Badge/Badge';
import {Button} from 'common/Button/Button';
import {Card} from 'common/Card/Card';
import {Text} from 'common/Text/Text';
import {useRangefinderReading} from 'hooks/useRangefinder';
import strings from 'localization/en';
import {selectRangefinderState} from 'store/rangefinder/selectors';
import {forgetDevice, retryConnection} from 'store/rangefinder/slice';
import {colors} from 'theme';
import {BluetoothProblem, isBluetoothProblem} from './BluetoothProblem';
import {LaserPicture} from './LaserPicture';
import {styles} from './styles';

const text = strings.rangefinder;

/** Shows the latest reading, so that the user can check the link against the laser's own display. */
function TestReading() {
  const [reading, setReading] = useState(null);
  useRangefinderReading(setReading);
  return (
    <View style={styles.reading} aria-live="polite">
      {reading?.distanceMm ? (
        <>
          <Text variant="caption" color="textSecondary">
            {text.testReadingLabel}
          </Text>
          <Text variant="title">{text.testReading(reading.distanceMm)}</Text>
        </>
      ) : (
        <Text color={reading ? 'error' : 'textSecondary'} align="center">
          {reading
            ? text.readingErrors[reading.error ?? 'measurementFailed']
            : text.testPrompt}
        </Text>
      )}
    </View>
  );
}

function Reconnecting() {
  return (
    <View style={styles.reading}>
      <ActivityIndicator color={colors.textSecondary} />
      <Text color="textSecondary" align="center">
        {text.reconnecting}
      </Text>
    </View>
  );
}

export function PairedDevice({device, onDone}) {
  const dispatch = useDispatch();
  const {isConnected, reconnectionErrorCode} = useSelector(
    selectRangefinderState,
  );
  const hasProblem = !isConnected && isBluetoothProblem(reconnectionErrorCode);
  return (
    <>
      {hasProblem ? (
        <BluetoothProblem
          code={reconnectionErrorCode}
          onRetry={() => dispatch(retryConnection())}
        />
      ) : (
        <View style={styles.heading}>
          <LaserPicture isConnected={isConnected} />
        </View>
      )}
      <Card>
        <View style={styles.deviceRow}>
          <View style={styles.fill}>
            <Text role="heading" variant="heading" numberOfLines={1}>
              {device.name}
            </Text>
            {!isConnected && (
              <Text variant="caption" color="textSecondary">
                {text.lastConnected(
                  format(device.lastConnectedAt, 'd MMM, HH:mm'),
                )}
              </Text>
            )}
          </View>
          <Badge
            tone={isConnected ? 'success' : 'warning'}
            label={isConnected ? text.connected : text.notConnected}
          />
        </View>
        {isConnected && <TestReading />}
        {!isConnected && !hasProblem && <Reconnecting />}
        {isConnected && <Button label={strings.common.done} onPress={onDone} />}
        <Button
          variant="destructive"
          label={text.forget}
          onPress={() => dispatch(forgetDevice())}
        />
      </Card>
    </>
  );
}
