import {useState} from 'react';
import {useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

/** Mirrors the result of the worklet `readValue` into React state, which starts as null. */
export function useSharedState(readValue) {
  const [value, setValue] = useState(null);
  useAnimatedReaction(readValue, (current, previous) => {
    if (current !== previous) {
      scheduleOnRN(setValue, current);
    }
  });
  return value;
}
