import {Linking, PermissionsAndroid, Platform} from 'react-native';

const ANDROID_12_API_LEVEL = 31;

const ANDROID_SETTINGS_ACTIONS = {
  bluetoothOff: 'android.settings.BLUETOOTH_SETTINGS',
  locationOff: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/** Resolves with whether Bluetooth may be used. iOS asks by itself when the manager is created. */
export async function requestBluetoothPermissions() {
  if (Platform.OS !== 'android') {
    return true;
  }
  const {PERMISSIONS, RESULTS} = PermissionsAndroid;
  const permissions =
    Platform.Version >= ANDROID_12_API_LEVEL
      ? [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT]
      : [PERMISSIONS.ACCESS_FINE_LOCATION];
  const results = await PermissionsAndroid.requestMultiple(permissions);
  return permissions.every(
    permission => results[permission] === RESULTS.GRANTED,
  );
}

/** Opens the settings page that remedies errorCode. iOS allows only the app's own page. */
export function openBluetoothSettings(errorCode) {
  const action = ANDROID_SETTINGS_ACTIONS[errorCode];
  return Platform.OS === 'android' && action
    ? Linking.sendIntent(action)
    : Linking.openSettings();
}
