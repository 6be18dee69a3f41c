import {useIsFocused} from '@react-navigation/native';
import {useRef} from 'react';
import {useSelector} from 'react-redux';

/**
 * Like useSelector, but keeps its last value while another screen is above this
 * one. Projects stays mounted, and must not be sorted and drawn for each design edit.
 */
export function useSelectorWhileFocused(selector) {
  const isFocused = useIsFocused();
  const lastResult = useRef(null);
  return useSelector(state => {
    if (isFocused || lastResult.current === null) {
      lastResult.current = {value: selector(state)};
    }
    return lastResult.current.value;
  });
}
