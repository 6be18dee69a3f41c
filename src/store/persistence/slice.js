import {createAction, createSlice} from '@reduxjs/toolkit';
import {storeLocalVersions} from '../records/actions';

/** Repeats a failed device write without waiting for the retry timer. */
export const retrySave = createAction('persistence/retrySave');

const persistenceSlice = createSlice({
  name: 'persistence',
  initialState: {hasUnsavedEdits: false, hasSaveFailed: false},
  reducers: {
    completeSave(state) {
      state.hasUnsavedEdits = false;
      state.hasSaveFailed = false;
    },
    failSave(state) {
      state.hasSaveFailed = true;
    },
  },
  extraReducers: builder => {
    builder.addCase(storeLocalVersions, state => {
      state.hasUnsavedEdits = true;
    });
  },
});

export const {completeSave, failSave} = persistenceSlice.actions;
export const persistenceReducer = persistenceSlice.reducer;
