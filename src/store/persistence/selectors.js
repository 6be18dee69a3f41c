export const selectHasUnsavedEdits = state => state.persistence.hasUnsavedEdits;

export const selectHasSaveFailed = state => state.persistence.hasSaveFailed;
