import {createAction, createSlice} from '@reduxjs/toolkit';

/** Starts a session. The payload is the API's Session. */
export const signIn = createAction('session/signIn');

const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    /** 'loading', 'signedOut', 'open' or 'loadFailed'. */
    status: 'loading',
    deviceId: null,
    user: null,
    token: null,
    isTokenExpired: false,
  },
  reducers: {
    setDeviceId(state, {payload: deviceId}) {
      state.deviceId = deviceId;
    },
    /** The payload also holds the account's stored data, which other slices take. */
    openAccount(state, {payload: {user, token}}) {
      Object.assign(state, {status: 'open', user, token});
    },
    /** The account closes once its last device write has finished. */
    signOut(state) {
      state.status = 'loading';
    },
    /** Also resets every other slice; see the root reducer. */
    closeAccount(state) {
      Object.assign(state, {
        status: 'signedOut',
        user: null,
        token: null,
        isTokenExpired: false,
      });
    },
    reportLoadFailure(state) {
      state.status = 'loadFailed';
    },
    retryLoad(state) {
      state.status = 'loading';
    },
    /** The payload is the refused token, which may already have been replaced. */
    expireToken(state, {payload: token}) {
      if (token === state.token) {
        state.isTokenExpired = true;
      }
    },
    renewToken(state, {payload: token}) {
      state.token = token;
      state.isTokenExpired = false;
    },
  },
});

export const {
  closeAccount,
  expireToken,
  openAccount,
  renewToken,
  reportLoadFailure,
  retryLoad,
  setDeviceId,
  signOut,
} = sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;
