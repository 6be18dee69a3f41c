import 'react-native-get-random-values';
import {registerRootComponent} from 'expo';
import {createDeviceServices} from 'services/createDeviceServices';
import {createReleaseConfig} from 'services/releaseConfig';
import {App} from './src/App';

const services = createDeviceServices(
  createReleaseConfig(process.env.EXPO_PUBLIC_API_URL),
);

registerRootComponent(() => <App services={services} />);
