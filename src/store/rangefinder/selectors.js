import {selectPreference} from '../preferences/selectors';

/** A preference rather than a synced record, because device ids differ between tablets. */
export const PAIRED_RANGEFINDER_KEY = 'rangefinder';

export const selectRangefinderState = state => state.rangefinder;

/** Returns {deviceId, name, lastConnectedAt}, or null. */
export const selectPairedRangefinder = state =>
  selectPreference(state, PAIRED_RANGEFINDER_KEY);

export const selectIsRangefinderConnected = state =>
  state.rangefinder.isConnected;

export function selectNeedsReconnection(state) {
  const {consumerCount, isConnected, pairingDeviceId} = state.rangefinder;
  return (
    consumerCount > 0 &&
    !isConnected &&
    pairingDeviceId === null &&
    selectPairedRangefinder(state) !== null
  );
}
