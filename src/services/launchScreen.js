import {hide, preventAutoHideAsync} from 'expo-splash-screen';

/** Keeps the native launch screen visible until `hide()` is called. */
export function createLaunchScreen() {
  preventAutoHideAsync();
  return {hide};
}
