import {useLayout} from 'hooks/useLayout';

const MIN_SIDE_COLUMN_WINDOW_WIDTH = 600;

/**
 * `hasSideColumn`: on a phone in landscape, the drawer and the panel share one column
 * beside the canvas. `hasPermanentPanel`: the panel stays open when nothing is selected.
 */
export function usePlannerLayout() {
  const {width, height, isPhone, hasSidePanel} = useLayout();
  const hasSideColumn =
    isPhone && width > height && width >= MIN_SIDE_COLUMN_WINDOW_WIDTH;
  return {hasSideColumn, hasPermanentPanel: hasSidePanel && !hasSideColumn};
}
