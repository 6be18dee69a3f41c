import {createSlice} from '@reduxjs/toolkit';

const MAX_UNDO_STEP_COUNT = 200;

/** A step is the list of changes that reverses an edit. History lasts for the session. */
const historySlice = createSlice({
  name: 'history',
  initialState: {},
  reducers: {
    addUndoStep(state, {payload: {projectId, step, mergeKey = null}}) {
      state[projectId] ??= {undoSteps: [], redoSteps: [], mergeKey: null};
      const history = state[projectId];
      if (mergeKey !== null && mergeKey === history.mergeKey) {
        const lastStep = history.undoSteps[history.undoSteps.length - 1];
        const knownIds = new Set(lastStep.map(change => change.id));
        lastStep.push(...step.filter(change => !knownIds.has(change.id)));
      } else {
        history.undoSteps.push(step);
      }
      if (history.undoSteps.length > MAX_UNDO_STEP_COUNT) {
        history.undoSteps.shift();
      }
      history.redoSteps = [];
      history.mergeKey = mergeKey;
    },
    /** A null `to` discards the step. */
    moveHistoryStep(state, {payload: {projectId, from, to, step}}) {
      const history = state[projectId];
      history[from].pop();
      if (to) {
        history[to].push(step);
      }
      history.mergeKey = null;
    },
  },
});

export const {addUndoStep, moveHistoryStep} = historySlice.actions;
export const historyReducer = historySlice.reducer;
