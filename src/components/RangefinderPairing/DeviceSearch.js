import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useLayoutEffect, useState} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Text} from 'common/Text/Text';
import strings from 'localization/en';
import {selectRangefinderState} from 'store/rangefinder/selectors';
import {pairDevice, startScan, stopScan} from 'store/rangefinder/slice';
import {colors} from 'theme';
import {BluetoothProblem, isBluetoothProblem} from './BluetoothProblem';
import {DeviceRow} from './DeviceRow';
import {LaserPicture} from './LaserPicture';
import {styles} from './styles';

const text = strings.rangefinder;

/** Scans while mounted. Unrecognised devices can still be paired, since some lasers advertise no name. */
export function DeviceSearch() {
  const dispatch = useDispatch();
  const {isScanning, devices, scanErrorCode, pairingDeviceId, pairingError} =
    useSelector(selectRangefinderState);
  const [areOthersShown, setAreOthersShown] = useState(false);

  // A layout effect, so that "No laser found" is never painted before the scan starts.
  useLayoutEffect(() => {
    dispatch(startScan());
    return () => {
      dispatch(stopScan());
    };
  }, [dispatch]);

  const problemCode = [scanErrorCode, pairingError?.code].find(
    isBluetoothProblem,
  );
  const restartScan = () => dispatch(startScan());
  if (problemCode) {
    return <BluetoothProblem code={problemCode} onRetry={restartScan} />;
  }

  const lasers = devices.filter(device => device.isRecognised);
  const others = devices.filter(device => !device.isRecognised);
  const isPairing = pairingDeviceId !== null;
  const hasFoundNothing = !isScanning && lasers.length === 0 && !areOthersShown;
  const renderDevice = device => (
    <DeviceRow
      key={device.deviceId}
      device={device}
      isPairing={device.deviceId === pairingDeviceId}
      errorCode={
        pairingError?.deviceId === device.deviceId ? pairingError.code : null
      }
      disabled={isPairing}
      onPair={() => dispatch(pairDevice(device))}
    />
  );

  return (
    <>
      {hasFoundNothing ? (
        <BluetoothProblem code="nothingFound" onRetry={restartScan} />
      ) : (
        <>
          <View style={styles.heading}>
            <LaserPicture />
            <Text role="heading" variant="heading" align="center">
              {text.pairTitle}
            </Text>
            <Text color="textSecondary" align="center">
              {text.pairMessage}
            </Text>
          </View>
          <View style={styles.list}>
            <View style={styles.listHeading}>
              <Text variant="label" weight="medium" color="textSecondary">
                {isScanning ? text.scanning : text.lasersFound}
              </Text>
              {isScanning && <ActivityIndicator color={colors.textSecondary} />}
            </View>
            {lasers.map(renderDevice)}
          </View>
        </>
      )}
      {others.length > 0 && !areOthersShown && (
        <Button
          variant="plain"
          label={text.showOtherDevices(others.length)}
          onPress={() => setAreOthersShown(true)}
        />
      )}
      {others.length > 0 && areOthersShown && (
        <View style={styles.list}>
          <Text variant="label" weight="medium" color="textSecondary">
            {text.otherDevices}
          </Text>
          {others.map(renderDevice)}
        </View>
      )}
      {!isScanning && !hasFoundNothing && (
        <Button
          variant="secondary"
          icon={RefreshCw}
          label={text.scanAgain}
          disabled={isPairing}
          onPress={restartScan}
        />
      )}
    </>
  );
}
