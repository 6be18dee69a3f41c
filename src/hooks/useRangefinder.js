import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useDispatch} from 'react-redux';
import {addConsumer, removeConsumer} from 'store/rangefinder/slice';
import {useServices} from './useServices';

/** Keeps the paired rangefinder connected while the calling component is mounted. */
export function useRangefinderConnection() {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(addConsumer());
    return () => {
      dispatch(removeConsumer());
    };
  }, [dispatch]);
}

/** Calls onReading with each {distanceMm} or {error}, while the screen is the visible one. */
export function useRangefinderReading(onReading) {
  const {rangefinder} = useServices();
  const isFocused = useIsFocused();
  const handleReading = useEffectEvent(onReading);
  useEffect(
    () =>
      isFocused
        ? rangefinder.onReading(reading => handleReading(reading))
        : undefined,
    [rangefinder, isFocused],
  );
}
