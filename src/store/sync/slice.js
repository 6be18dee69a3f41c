import {createAction, createSlice} from '@reduxjs/toolkit';
import {storeServerVersions} from '../records/actions';
import {openAccount} from '../session/slice';

/** Starts a sync now, or directly after the one in progress. */
export const requestSync = createAction('sync/request');

const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    cursor: 0,
    /** Server time minus device time. */
    serverOffsetMs: 0,
    lastSyncedAtMs: null,
    /** Null until the network service has reported. */
    isOnline: null,
    isSyncing: false,
    /** The ApiError code that ended the latest sync, or null. */
    failureCode: null,
  },
  reducers: {
    setIsOnline(state, {payload: isOnline}) {
      state.isOnline = isOnline;
    },
    setServerOffset(state, {payload: serverOffsetMs}) {
      state.serverOffsetMs = serverOffsetMs;
    },
    startSync(state) {
      state.isSyncing = true;
    },
    completeSync(state, {payload: timeMs}) {
      state.isSyncing = false;
      state.failureCode = null;
      state.lastSyncedAtMs = timeMs;
    },
    failSync(state, {payload: failureCode}) {
      state.isSyncing = false;
      state.failureCode = failureCode;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(openAccount, (state, {payload}) => {
        Object.assign(state, payload.values.sync);
      })
      .addCase(storeServerVersions, (state, {payload}) => {
        state.cursor = payload.cursor ?? state.cursor;
      });
  },
});

export const {completeSync, failSync, setIsOnline, setServerOffset, startSync} =
  syncSlice.actions;
export const syncReducer = syncSlice.reducer;
