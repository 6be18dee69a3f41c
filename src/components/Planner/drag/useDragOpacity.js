import {useAnimatedStyle} from 'react-native-reanimated';

/** Returns a style that shows a view only during a drag, or only outside one, without waiting for a render. */
export function useDragOpacity({subject}, {isVisibleDuringDrag}) {
  return useAnimatedStyle(() => {
    const isDragging = subject.get() !== null;
    return {opacity: isDragging === isVisibleDuringDrag ? 1 : 0};
  });
}
