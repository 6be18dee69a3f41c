// The entry point of debug builds: the real adapters, with a fake subscription
// and, when EXPO_PUBLIC_FAKE_RANGEFINDER=1, a fake rangefinder.
import 'react-native-get-random-values';
import {registerRootComponent} from 'expo';
import {DevSettings} from 'react-native';
import {createDeviceServices} from 'services/createDeviceServices';
import {App} from '../src/App';
import {createFakeSubscription} from './fakes/createFakeSubscription';
import {createFakeRangefinder} from './fakes/rangefinder';

const services = {
  ...createDeviceServices({apiUrl: process.env.EXPO_PUBLIC_API_URL}),
  subscription: createFakeSubscription(),
};

if (process.env.EXPO_PUBLIC_FAKE_RANGEFINDER === '1') {
  services.rangefinder = createFakeRangefinder();
  DevSettings.addMenuItem('Send a reading of 2.450m', () =>
    services.rangefinder.sendReading('2.450m'),
  );
  DevSettings.addMenuItem('Disconnect the laser', () =>
    services.rangefinder.simulateDisconnect(),
  );
}

registerRootComponent(() => <App services={services} />);
