import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import {Button} from 'common/Button/Button';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {useServices} from 'hooks/useServices';
import strings from 'localization/en';

const text = strings.rangefinder;

const PRESENTATIONS = {
  nothingFound: {icon: BluetoothSearching},
  scanFailed: {icon: BluetoothSearching},
  permissionDenied: {icon: ShieldAlert, hasSettings: true},
  bluetoothOff: {icon: BluetoothOff, hasSettings: true},
  locationOff: {icon: MapPinOff, hasSettings: true},
  bluetoothUnavailable: {icon: BluetoothOff, isPermanent: true},
};

/** True when code concerns Bluetooth as a whole, rather than one device. */
export function isBluetoothProblem(code) {
  return code in PRESENTATIONS;
}

export function BluetoothProblem({code, onRetry}) {
  const {rangefinder} = useServices();
  const {icon, hasSettings, isPermanent} = PRESENTATIONS[code];
  return (
    <EmptyState icon={icon} {...text.problems[code]}>
      {hasSettings && (
        <Button
          label={text.openSettings}
          onPress={() => rangefinder.openSettings(code)}
        />
      )}
      {!isPermanent && (
        <Button
          variant={hasSettings ? 'secondary' : 'primary'}
          label={strings.common.tryAgain}
          onPress={onRetry}
        />
      )}
    </EmptyState>
  );
}
