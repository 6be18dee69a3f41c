import Hand from 'lucide-react-native/icons/hand';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import strings from 'localization/en';
import {selectPreference} from 'store/preferences/selectors';
import {setPreference} from 'store/preferences/slice';
import {colors, radii, shadows, sizes, spacing} from 'theme';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

/**
 * Explains a gesture once per account. The hint counts as seen when the user
 * dismisses it or it unmounts. Give each gesture its own `hintId` and `key`.
 */
export function GestureHint({hintId, text, icon: Icon = Hand, style}) {
  const dispatch = useDispatch();
  const key = `hint.${hintId}`;
  const isSeen = useSelector(state => Boolean(selectPreference(state, key)));

  useEffect(() => {
    if (isSeen) {
      return undefined;
    }
    return () => {
      dispatch(setPreference({key, value: true}));
    };
  }, [dispatch, isSeen, key]);

  if (isSeen) {
    return null;
  }
  return (
    <View style={[styles.frame, style]}>
      <View style={styles.hint}>
        <View style={styles.message}>
          <Icon size={18} color={colors.onNavigation} style={styles.icon} />
          <Text variant="label" color="onPrimary" style={styles.text}>
            {text}
          </Text>
        </View>
        <Touchable
          onPress={() => dispatch(setPreference({key, value: true}))}
          style={styles.dismiss}>
          <Text variant="label" weight="semiBold" color="onPrimary">
            {strings.common.gotIt}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  hint: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.medium,
    backgroundColor: colors.navigation,
    pointerEvents: 'box-none',
    ...shadows.floating,
  },
  message: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    pointerEvents: 'none',
  },
  icon: {flexShrink: 0},
  text: {flexShrink: 1},
  dismiss: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
