// The entry point of the browser preview.
import 'expo';
import {loadAsync as loadFonts} from 'expo-font';
import {createRoot} from 'react-dom/client';
import {fonts} from 'theme';
import {App} from '../src/App';
import {restrictWebGl} from './graphics/restrictWebGl';
import {Controls} from './preview/Controls';
import {createPreviewServices} from './preview/createPreviewServices';

async function startPreview() {
  restrictWebGl();
  const services = await createPreviewServices();
  // The native projects embed these fonts.
  await loadFonts({
    [fonts.regular]: require('assets/fonts/Poppins-Regular.ttf'),
    [fonts.medium]: require('assets/fonts/Poppins-Medium.ttf'),
    [fonts.semiBold]: require('assets/fonts/Poppins-SemiBold.ttf'),
  });
  // Browser tests drive the fakes through this global instead of the panel.
  window.services = services;
  createRoot(document.getElementById('root')).render(
    <App services={services} />,
  );
  if (!navigator.webdriver) {
    createRoot(document.getElementById('controls')).render(
      <Controls services={services} />,
    );
  }
}

startPreview();
