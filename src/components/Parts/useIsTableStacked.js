import {useWindowDimensions} from 'react-native';
import {useLayout} from 'hooks/useLayout';

const MAX_COLUMN_FONT_SCALE = 1.2;

/** True when columns would not fit, so each row stacks its values instead. */
export function useIsTableStacked() {
  const {isPhone} = useLayout();
  const {fontScale} = useWindowDimensions();
  return isPhone || fontScale > MAX_COLUMN_FONT_SCALE;
}
