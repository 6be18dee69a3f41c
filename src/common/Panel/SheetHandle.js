import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import strings from 'localization/en';
import {colors, radii, spacing} from 'theme';
import {Touchable} from '../Touchable/Touchable';

const MIN_DRAG_DISTANCE = 12;

/** Expands or collapses a bottom sheet, by tap or by vertical drag. */
export function SheetHandle({isExpanded, onChange}) {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE])
    .onEnd(event => onChange(event.translationY < 0));

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        <Touchable
          aria-label={
            isExpanded
              ? strings.common.collapsePanel
              : strings.common.expandPanel
          }
          hitSlop={{top: spacing.sm, bottom: spacing.md}}
          onPress={() => onChange(!isExpanded)}
          style={styles.handle}>
          <View style={styles.grip} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {height: 24, alignItems: 'center', justifyContent: 'center'},
  grip: {
    width: 40,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
});
