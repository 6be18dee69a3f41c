import {createSelector} from '@reduxjs/toolkit';
import {getAccess} from 'domain/subscription';

/** Returns {cached, checkResult, isChecking, purchaseMethod, purchaseFailureCode}. */
export const selectSubscription = state => state.subscription;

export const selectAccess = createSelector(
  [selectSubscription],
  ({cached, checkResult, clock}) =>
    getAccess({
      cached,
      isConfirmed: checkResult === 'confirmed',
      nowMs: clock.nowMs,
    }),
);

export const selectAccessLevel = state => selectAccess(state).level;
