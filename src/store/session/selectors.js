import {selectAccessLevel} from '../subscription/selectors';

/** Returns {id, email}, or null when signed out. */
export const selectUser = state => state.session.user;

export const selectUserId = state => state.session.user?.id ?? null;

export const selectToken = state => state.session.token;

export const selectIsTokenExpired = state => state.session.isTokenExpired;

export const selectIsAccountOpen = state => state.session.status === 'open';

export const selectHasLoadFailed = state =>
  state.session.status === 'loadFailed';

/** Returns 'loading', 'signedOut', 'gated' or 'ready'. */
export function selectSessionPhase(state) {
  switch (state.session.status) {
    case 'open':
      return ['unknown', 'expired'].includes(selectAccessLevel(state))
        ? 'gated'
        : 'ready';
    case 'loadFailed':
      return 'gated';
    default:
      return state.session.status;
  }
}

export function selectIsReadOnly(state) {
  return !['active', 'grace'].includes(selectAccessLevel(state));
}
