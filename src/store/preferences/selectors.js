/** Returns null when the preference is not set. */
export function selectPreference(state, key) {
  return state.preferences[key] ?? null;
}
