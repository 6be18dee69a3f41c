import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsKeyboardVisible} from 'hooks/useIsKeyboardVisible';
import {useLayout} from 'hooks/useLayout';
import {colors, radii, shadows, sizes} from 'theme';
import {SheetHandle} from './SheetHandle';

const EXPANDED_SHEET_HEIGHT = '88%';
const SHEET_HEIGHT_WITH_KEYBOARD = '60%';

/**
 * Places `panel` to the right of `children` in a wide window, and below them as
 * a bottom sheet otherwise. The sheet takes layout space rather than covering
 * the content; `sheetHeight` is its maximum height until the user expands it.
 */
export function PanelLayout({
  panel,
  panelWidth = sizes.panel,
  sheetHeight = '45%',
  children,
}) {
  const {hasSidePanel} = useLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isExpanded, setIsExpanded] = useState(false);
  const restingHeight =
    isKeyboardVisible &&
    parseFloat(sheetHeight) < parseFloat(SHEET_HEIGHT_WITH_KEYBOARD)
      ? SHEET_HEIGHT_WITH_KEYBOARD
      : sheetHeight;
  const panelStyle = hasSidePanel
    ? [styles.sidePanel, {width: panelWidth}]
    : [
        styles.sheet,
        {maxHeight: isExpanded ? EXPANDED_SHEET_HEIGHT : restingHeight},
      ];

  return (
    <View style={[styles.fill, hasSidePanel && styles.row]}>
      <View style={styles.fill}>{children}</View>
      {Boolean(panel) && (
        <View style={panelStyle}>
          {!hasSidePanel && (
            <SheetHandle isExpanded={isExpanded} onChange={setIsExpanded} />
          )}
          {panel}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  sidePanel: {
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
    backgroundColor: colors.surface,
  },
  sheet: {
    borderTopLeftRadius: radii.large,
    borderTopRightRadius: radii.large,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
});
