import {createFakeGraphics} from './createFakeGraphics';
import {createFakeSubscription} from './createFakeSubscription';
import {createFakeUncaughtErrors} from './createFakeUncaughtErrors';
import {createMemoryFiles} from './createMemoryFiles';
import {createMemoryStorage} from './createMemoryStorage';
import {
  createFakeAppState,
  createFakeClock,
  createFakeNetwork,
} from './deviceState';
import {createFakeRangefinder} from './rangefinder';

/** Every service, in memory. `notifier.toasts` and `share.sharedImages` record their calls. */
export function createFakeServices(overrides = {}) {
  const clock = overrides.clock ?? createFakeClock();
  const toasts = [];
  const sharedImages = [];
  return {
    // The .invalid domain is reserved and never resolves.
    config: {apiUrl: 'https://api.plumbline.invalid'},
    appState: createFakeAppState(),
    clock,
    documentPicker: {pickDocument: async () => null},
    files: createMemoryFiles(),
    graphics: createFakeGraphics(),
    haptics: {playSelection() {}, playError() {}},
    launchScreen: {hide() {}},
    network: createFakeNetwork(),
    notifier: {toasts, showToast: toast => toasts.push(toast)},
    photoPicker: {pickPhoto: async () => null},
    rangefinder: createFakeRangefinder(),
    share: {sharedImages, shareImage: async image => sharedImages.push(image)},
    storage: createMemoryStorage(),
    subscription: createFakeSubscription({clock}),
    uncaughtErrors: createFakeUncaughtErrors(),
    viewCapture: {captureView: async () => 'file:///cache/capture.jpg'},
    ...overrides,
  };
}
