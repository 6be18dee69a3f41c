import {notifier} from 'services/notifier';
import {createBrowserGraphics} from '../fakes/createBrowserGraphics';
import {createFakeServices} from '../fakes/createFakeServices';
import {documentPicker, photoPicker, share, viewCapture} from './browserMedia';
import {createIndexedDbStorage} from './createIndexedDbStorage';
import {loadBrowserFiles} from './loadBrowserFiles';

/** The test fakes, with browser storage, media and events, and the real server. */
export async function createPreviewServices() {
  const services = createFakeServices({
    config: {apiUrl: process.env.EXPO_PUBLIC_API_URL},
    documentPicker,
    files: await loadBrowserFiles(),
    graphics: createBrowserGraphics(),
    notifier,
    photoPicker,
    share,
    storage: createIndexedDbStorage(),
    viewCapture,
  });
  window.addEventListener('online', () => services.network.setIsOnline(true));
  window.addEventListener('offline', () => services.network.setIsOnline(false));
  document.addEventListener('visibilitychange', () =>
    services.appState.setIsActive(!document.hidden),
  );
  return services;
}
