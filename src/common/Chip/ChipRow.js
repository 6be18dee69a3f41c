import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from 'theme';
import {Chip} from './Chip';

/**
 * A horizontally scrolling single choice that keeps the selection in view.
 * `options` is `[{value, label}]`.
 */
export function ChipRow({
  options,
  value,
  onChange,
  leading,
  style,
  contentStyle,
}) {
  const scrollViewRef = useRef(null);
  const [rowWidth, setRowWidth] = useState(0);
  const [centresByValue, setCentresByValue] = useState({});
  const [pressedValue, setPressedValue] = useState();
  // A chip that the user pressed is already in view.
  const selectedCentre =
    value === pressedValue ? undefined : centresByValue[value];

  useEffect(() => {
    if (selectedCentre !== undefined && rowWidth > 0) {
      scrollViewRef.current.scrollTo({
        x: Math.max(0, selectedCentre - rowWidth / 2),
        animated: false,
      });
    }
  }, [rowWidth, selectedCentre]);

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={event => setRowWidth(event.nativeEvent.layout.width)}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={[styles.content, contentStyle]}>
      {leading}
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onLayout={({nativeEvent: {layout}}) =>
            setCentresByValue(centres => ({
              ...centres,
              [option.value]: layout.x + layout.width / 2,
            }))
          }
          onPress={() => {
            setPressedValue(option.value);
            onChange(option.value);
          }}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 0, flexShrink: 0},
  content: {gap: spacing.sm, alignItems: 'center'},
});
