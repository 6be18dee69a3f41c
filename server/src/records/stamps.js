import {ApiError} from '../http/ApiError.js';
import {MINUTE_MS} from '../units.js';

const MAXIMUM_CLOCK_LEAD_MS = 5 * MINUTE_MS;

/** Last write wins; the greater `deviceId` wins a tie. A repeated write is not later. */
export function isLaterStamp(stamp, storedStamp) {
  return stamp.clientModifiedAt === storedStamp.clientModifiedAt
    ? stamp.deviceId > storedStamp.deviceId
    : stamp.clientModifiedAt > storedStamp.clientModifiedAt;
}

/** A stamp from the future would beat every edit until that time. */
export function rejectFutureStamp({clientModifiedAt}) {
  const serverTime = Date.now();
  if (clientModifiedAt > serverTime + MAXIMUM_CLOCK_LEAD_MS) {
    throw new ApiError(
      'clockAhead',
      `clientModifiedAt ${clientModifiedAt} is over five minutes ahead of serverTime`,
      {serverTime},
    );
  }
}
