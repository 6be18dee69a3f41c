import {useRoute} from '@react-navigation/native';
import {useWindowDimensions} from 'react-native';
import {useLayout} from 'hooks/useLayout';
import {ROUTES} from 'navigation/routes';

const MAX_COLUMN_FONT_SCALE = 1.2;
const MIN_WINDOW_WIDTH_BESIDE_PANEL = 1120;

/** True when columns would not fit, so each row stacks its values instead. */
export function useIsTableStacked() {
  const {width, isPhone, hasSidePanel} = useLayout();
  const {fontScale} = useWindowDimensions();
  const isBesidePanel = useRoute().name === ROUTES.QUOTE && hasSidePanel;
  return (
    isPhone ||
    fontScale > MAX_COLUMN_FONT_SCALE ||
    (isBesidePanel && width < MIN_WINDOW_WIDTH_BESIDE_PANEL)
  );
}
