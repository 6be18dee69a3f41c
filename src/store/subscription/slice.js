import {createSlice} from '@reduxjs/toolkit';
import {advanceMonotonicClock} from 'domain/subscription';
import {openAccount} from '../session/slice';

const subscriptionSlice = createSlice({
  name: 'subscription',
  initialState: {
    cached: null,
    clock: {nowMs: 0, deviceTimeMs: 0},
    /** The result of the latest check: 'none', 'confirmed' or 'failed'. */
    checkResult: 'none',
    isChecking: false,
    /** 'purchase' or 'restore' while one is in progress. */
    purchaseMethod: null,
    purchaseFailureCode: null,
  },
  reducers: {
    startCheck(state, {payload: deviceTimeMs}) {
      state.clock = advanceMonotonicClock(state.clock, deviceTimeMs);
      state.isChecking = true;
    },
    confirmSubscription(state, {payload: {status, expiresAt, clock}}) {
      const lastCheckedAt = new Date(clock.nowMs).toISOString();
      state.cached = {status, expiresAt, lastCheckedAt};
      state.clock = clock;
      state.checkResult = 'confirmed';
      state.isChecking = false;
    },
    failCheck(state) {
      state.checkResult = 'failed';
      state.isChecking = false;
    },
    /** The payload is the SubscriptionService method: 'purchase' or 'restore'. */
    startPurchase(state, {payload: method}) {
      state.purchaseMethod = method;
      state.purchaseFailureCode = null;
    },
    endPurchase(state, {payload: failureCode}) {
      state.purchaseMethod = null;
      state.purchaseFailureCode = failureCode;
    },
  },
  extraReducers: builder => {
    builder.addCase(openAccount, (state, {payload}) => {
      Object.assign(state, payload.values.subscription);
      state.clock = advanceMonotonicClock(state.clock, payload.deviceTimeMs);
    });
  },
});

export const {
  confirmSubscription,
  endPurchase,
  failCheck,
  startCheck,
  startPurchase,
} = subscriptionSlice.actions;
export const subscriptionReducer = subscriptionSlice.reducer;
