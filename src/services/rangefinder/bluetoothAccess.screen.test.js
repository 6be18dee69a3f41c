import {PermissionsAndroid, Platform} from 'react-native';
import {requestBluetoothPermissions} from './bluetoothAccess';

const SCAN = 'android.permission.BLUETOOTH_SCAN';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';
const LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

function simulateAndroid(apiLevel, grantedPermissions) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async permissions =>
      Object.fromEntries(
        permissions.map(name => [
          name,
          grantedPermissions.includes(name) ? 'granted' : 'denied',
        ]),
      ),
    );
}

afterEach(() => {
  jest.restoreAllMocks();
});

test.each([
  [31, [SCAN, CONNECT], true],
  [31, [SCAN, LOCATION], false],
  [30, [LOCATION], true],
  [30, [SCAN, CONNECT], false],
])(
  'Android API level %i with %j may use Bluetooth: %s',
  async (apiLevel, grantedPermissions, expected) => {
    simulateAndroid(apiLevel, grantedPermissions);
    expect(await requestBluetoothPermissions()).toBe(expected);
  },
);
