import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

/**
 * Fills its parent and calls `children({width, height})` once it has a size.
 * The content is positioned absolutely, so it cannot affect that size.
 */
export function MeasuredView({style, children, ...viewProps}) {
  const [size, setSize] = useState(null);

  function handleLayout({nativeEvent: {layout}}) {
    if (layout.width > 0 && layout.height > 0) {
      setSize({width: layout.width, height: layout.height});
    }
  }

  return (
    <View
      {...viewProps}
      onLayout={handleLayout}
      style={[styles.container, style]}>
      {size && <View style={StyleSheet.absoluteFill}>{children(size)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({container: {flex: 1, overflow: 'hidden'}});
