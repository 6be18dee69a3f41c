import AsyncStorage from '@react-native-async-storage/async-storage';
import {appState} from './appState';
import {documentPicker} from './documentPicker';
import {files} from './files';
import {createGraphics} from './graphics';
import {haptics} from './haptics';
import {createLaunchScreen} from './launchScreen';
import {createNetwork} from './network';
import {notifier} from './notifier';
import {photoPicker} from './photoPicker';
import {createRangefinder} from './rangefinder';
import {share} from './share';
import {createSubscriptionService} from './subscription';
import {uncaughtErrors} from './uncaughtErrors';
import {viewCapture} from './viewCapture';

/** Creates the adapters for iOS and Android. */
export function createDeviceServices({apiUrl}) {
  return {
    config: {apiUrl},
    appState,
    clock: {now: () => Date.now()},
    documentPicker,
    files,
    graphics: createGraphics(),
    haptics,
    launchScreen: createLaunchScreen(),
    network: createNetwork(apiUrl),
    notifier,
    photoPicker,
    rangefinder: createRangefinder(),
    share,
    storage: AsyncStorage,
    subscription: createSubscriptionService({apiUrl}),
    uncaughtErrors,
    viewCapture,
  };
}
