const STRONG_RSSI_DBM = -65;
const FAIR_RSSI_DBM = -80;

/** Returns 'strong', 'fair' or 'weak'. rssiDbm is null when the platform reports none. */
export function getSignalLevel(rssiDbm) {
  if (rssiDbm === null || rssiDbm < FAIR_RSSI_DBM) {
    return 'weak';
  }
  return rssiDbm < STRONG_RSSI_DBM ? 'fair' : 'strong';
}
