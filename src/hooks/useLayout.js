import {useWindowDimensions} from 'react-native';

const MIN_TABLET_WIDTH = 700;
const MIN_TABLET_HEIGHT = 500;
const MIN_SIDE_PANEL_WIDTH = 940;

/**
 * Classifies the current window, so that rotation and split view re-lay out.
 * `isPhone` selects the bottom bar over the rail; `hasSidePanel` selects the
 * right-hand panel over the bottom sheet.
 */
export function useLayout() {
  const {width, height} = useWindowDimensions();
  const isPhone = width < MIN_TABLET_WIDTH || height < MIN_TABLET_HEIGHT;
  const hasSidePanel = width >= MIN_SIDE_PANEL_WIDTH;
  return {width, height, isPhone, hasSidePanel};
}
