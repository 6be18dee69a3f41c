import {createSlice} from '@reduxjs/toolkit';
import {openAccount} from '../session/slice';

/** JSON values that belong to one account on this device, and do not sync. */
const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {},
  reducers: {
    /** A null `value` removes the preference. */
    setPreference(state, {payload: {key, value}}) {
      if (value === null) {
        delete state[key];
      } else {
        state[key] = value;
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(
      openAccount,
      (state, {payload}) => payload.values.preferences ?? state,
    );
  },
});

export const {setPreference} = preferencesSlice.actions;
export const preferencesReducer = preferencesSlice.reducer;
