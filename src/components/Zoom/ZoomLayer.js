import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

/**
 * Shows children, which are drawn at `viewport`, at `liveViewport`. The inner
 * view undoes `viewport` in the commit that redraws them, so no frame jumps.
 */
export function ZoomLayer({viewport, liveViewport, size, children}) {
  const liveStyle = useAnimatedStyle(() => {
    const {scale, offsetX, offsetY} = liveViewport.get();
    return {transform: [{translateX: offsetX}, {translateY: offsetY}, {scale}]};
  });
  const transform = [
    {scale: 1 / viewport.scale},
    {translateX: -viewport.offsetX},
    {translateY: -viewport.offsetY},
  ];
  return (
    <Animated.View style={[styles.layer, size, liveStyle]}>
      <View style={[styles.layer, size, {transform}]}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: '0 0',
    pointerEvents: 'none',
  },
});
