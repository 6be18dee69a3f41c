import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBottomInset} from 'hooks/useBottomInset';
import {useIsKeyboardVisible} from 'hooks/useIsKeyboardVisible';
import {useLayout} from 'hooks/useLayout';
import {colors, sizes, spacing} from 'theme';
import {KeyboardSafeView} from '../Keyboard/KeyboardSafeView';
import {NavigationItem} from './NavigationItem';

// Below this window height, a project's rail would scroll at its usual spacing.
const COMPACT_RAIL_HEIGHT = 720;

/**
 * Frames a screen with the navigation rail (tablet) or the bottom bar (phone).
 * Items are NavigationItem props. The status bar sits on the navigation colour.
 */
export function NavigationFrame({railHeader, railItems, barItems, children}) {
  const {isPhone, height} = useLayout();
  const isRailCompact = height < COMPACT_RAIL_HEIGHT;
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottomInset = useBottomInset();

  return (
    <KeyboardSafeView
      style={[
        styles.frame,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <StatusBar barStyle="light-content" />
      <View style={styles.row}>
        {!isPhone && (
          <ScrollView
            role="tablist"
            showsVerticalScrollIndicator={false}
            style={styles.rail}
            contentContainerStyle={[
              styles.railContent,
              isRailCompact && styles.compactRailContent,
            ]}>
            {railHeader}
            {railItems.map(item => (
              <NavigationItem
                key={item.label}
                {...item}
                style={isRailCompact && styles.compactRailItem}
              />
            ))}
          </ScrollView>
        )}
        <View
          style={[styles.content, !isPhone && {paddingBottom: bottomInset}]}>
          {children}
        </View>
      </View>
      {isPhone && !isKeyboardVisible && (
        <View
          role="tablist"
          style={[
            styles.bar,
            {paddingBottom: Math.max(bottomInset, spacing.xs)},
          ]}>
          {barItems.map(item => (
            <NavigationItem key={item.label} {...item} style={styles.barItem} />
          ))}
        </View>
      )}
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  frame: {backgroundColor: colors.navigation},
  row: {flex: 1, flexDirection: 'row'},
  rail: {width: sizes.rail, flexGrow: 0, flexShrink: 0},
  railContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  compactRailContent: {gap: 2, paddingVertical: spacing.xs},
  compactRailItem: {minHeight: 52},
  content: {flex: 1, backgroundColor: colors.background, overflow: 'hidden'},
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
  barItem: {flex: 1, minHeight: 56},
});
