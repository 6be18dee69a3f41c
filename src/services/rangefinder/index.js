import {BleManager} from 'react-native-ble-plx';
import {createBleRangefinder} from './bleRangefinder';
import {
  openBluetoothSettings,
  requestBluetoothPermissions,
} from './bluetoothAccess';

export function createRangefinder() {
  return createBleRangefinder({
    createManager: () => new BleManager(),
    requestPermissions: requestBluetoothPermissions,
    openSettings: openBluetoothSettings,
  });
}
