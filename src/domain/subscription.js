const HOUR_MS = 60 * 60 * 1000;
const GRACE_PERIOD_MS = 72 * HOUR_MS;
const GRACE_WARNING_MS = 48 * HOUR_MS;

/**
 * @typedef {object} CachedSubscription The last check that gave an answer.
 * @property {'active' | 'grace' | 'expired'} status
 * @property {string | null} expiresAt
 * @property {string} lastCheckedAt
 *
 * @typedef {object} Access
 * @property {'unknown' | 'expired' | 'active' | 'grace' | 'readOnly'} level
 * @property {number} remainingMs The time until projects become read-only, unless a check succeeds.
 * @property {boolean} isPastExpiry
 */

/**
 * Decides what the account may do at `nowMs`.
 *
 * @param {{cached: CachedSubscription | null, isConfirmed: boolean, nowMs: number}} input
 *   `isConfirmed` is true when the latest check gave an answer.
 * @returns {Access}
 */
export function getAccess({cached, isConfirmed, nowMs}) {
  if (!cached) {
    return {level: 'unknown', remainingMs: 0, isPastExpiry: false};
  }
  if (cached.status === 'expired') {
    return {level: 'expired', remainingMs: 0, isPastExpiry: true};
  }
  const expiresAtMs = cached.expiresAt
    ? Date.parse(cached.expiresAt)
    : Infinity;
  const cacheEndMs = Date.parse(cached.lastCheckedAt) + GRACE_PERIOD_MS;
  const deadlineMs =
    expiresAtMs <= cacheEndMs ? expiresAtMs + GRACE_PERIOD_MS : cacheEndMs;
  const remainingMs = Math.max(0, deadlineMs - nowMs);
  const isPastExpiry = cached.status === 'grace' || nowMs >= expiresAtMs;
  if (remainingMs === 0) {
    return {level: 'readOnly', remainingMs, isPastExpiry};
  }
  const level = isConfirmed && !isPastExpiry ? 'active' : 'grace';
  return {level, remainingMs, isPastExpiry};
}

/**
 * Advances `nowMs` by the time that the device clock has moved forwards since
 * `deviceTimeMs`. A clock that is set back neither rewinds nor stops it.
 */
export function advanceMonotonicClock({nowMs, deviceTimeMs}, newDeviceTimeMs) {
  return {
    nowMs: nowMs + Math.max(0, newDeviceTimeMs - deviceTimeMs),
    deviceTimeMs: newDeviceTimeMs,
  };
}

/** An hour in a bathroom without signal is normal, so an unexpired account is warned only after a day. */
export function needsGraceWarning({level, remainingMs, isPastExpiry}) {
  return level === 'grace' && (isPastExpiry || remainingMs <= GRACE_WARNING_MS);
}
