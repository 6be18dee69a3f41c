import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {useBackButton} from 'hooks/useBackButton';
import {useIsKeyboardVisible} from 'hooks/useIsKeyboardVisible';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization/en';
import {spacing} from 'theme';
import {FormScrollView} from '../FormScrollView/FormScrollView';
import {IconButton} from '../IconButton/IconButton';
import {Text} from '../Text/Text';

/**
 * The content of a PanelLayout's panel: a heading, scrolling `children` and a
 * `footer`. In a bottom sheet the footer scrolls with the content, unless
 * `isFooterPinned`. It also does while the keyboard is open, which remounts it, so
 * it must hold no state or dialog. Android's back button calls `onClose`.
 */
export function Panel({
  title,
  subtitle,
  leading,
  onClose,
  footer,
  isFooterPinned = false,
  scrollRef,
  children,
}) {
  const {hasSidePanel} = useLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasFixedFooter = (hasSidePanel || isFooterPinned) && !isKeyboardVisible;
  useBackButton(onClose, Boolean(onClose));

  return (
    <View style={[styles.panel, hasSidePanel && styles.sidePanel]}>
      {Boolean(title) && (
        <View style={styles.header}>
          {leading}
          <View style={styles.titles}>
            <Text role="heading" variant="heading" numberOfLines={2}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="caption" color="textSecondary" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </View>
          {onClose && (
            <IconButton
              icon={X}
              label={strings.common.close}
              onPress={onClose}
            />
          )}
        </View>
      )}
      <FormScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        {children}
        {Boolean(footer) && !hasFixedFooter && (
          <View style={styles.footer}>{footer}</View>
        )}
      </FormScrollView>
      {Boolean(footer) && hasFixedFooter && (
        <View style={[styles.footer, styles.fixedFooter]}>{footer}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {flexGrow: 1, flexShrink: 1},
  sidePanel: {paddingTop: spacing.xl},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
  },
  titles: {flex: 1},
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: 2,
    paddingBottom: spacing.lg,
  },
  footer: {gap: spacing.sm},
  fixedFooter: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
