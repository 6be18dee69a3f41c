import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBottomInset} from 'hooks/useBottomInset';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization/en';
import {colors, radii, spacing} from 'theme';
import {FormScrollView} from '../FormScrollView/FormScrollView';
import {IconButton} from '../IconButton/IconButton';
import {Text} from '../Text/Text';
import {Modal} from './Modal';

/**
 * A titled modal card: centred on a tablet, at the bottom on a phone. With
 * `isFullHeight` it fills the window and `children` provide their own list.
 */
export function Dialog({
  isVisible,
  title,
  onClose,
  footer,
  width = 480,
  isFullHeight = false,
  children,
}) {
  const {isPhone} = useLayout();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const frameStyle = isPhone ? styles.bottomFrame : styles.centredFrame;
  const cardStyle = isPhone
    ? [styles.bottomCard, {paddingBottom: bottomInset}]
    : {width};

  return (
    <Modal isVisible={isVisible} onClose={onClose}>
      <View
        style={[
          styles.frame,
          frameStyle,
          {
            paddingTop: insets.top + spacing.xl,
            marginLeft: insets.left,
            marginRight: insets.right,
          },
        ]}>
        <View
          role="dialog"
          aria-label={title}
          style={[styles.card, cardStyle, isFullHeight && styles.fill]}>
          <View style={styles.header}>
            <Text
              role="heading"
              variant="heading"
              numberOfLines={3}
              style={styles.fill}>
              {title}
            </Text>
            {onClose && (
              <IconButton
                icon={X}
                label={strings.common.close}
                onPress={onClose}
              />
            )}
          </View>
          {isFullHeight ? (
            <View style={[styles.fill, styles.content]}>{children}</View>
          ) : (
            <FormScrollView contentContainerStyle={styles.content}>
              {children}
            </FormScrollView>
          )}
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  frame: {flex: 1, pointerEvents: 'box-none'},
  centredFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  bottomFrame: {justifyContent: 'flex-end'},
  card: {
    flexShrink: 1,
    maxWidth: '100%',
    borderRadius: radii.large,
    backgroundColor: colors.surface,
  },
  bottomCard: {borderBottomLeftRadius: 0, borderBottomRightRadius: 0},
  header: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
  },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
  },
});
