import strings from 'localization/en';
import {selectIsReadOnly} from '../session/selectors';
import {storeLocalVersions, writeRecords} from './actions';
import {getCollection} from './documents';
import {selectProject} from './selectors';
import {listEffectiveChanges, stampChanges} from './stamping';

function findRefusalText(state, changes) {
  if (selectIsReadOnly(state)) {
    return strings.sync.readOnlyRefusal;
  }
  const changedIds = new Set(changes.map(change => change.id));
  const hasMissingProject = changes.some(
    ({type, projectId}) =>
      getCollection(type) === 'projects' &&
      !changedIds.has(projectId) &&
      !selectProject(state, projectId),
  );
  return hasMissingProject ? strings.sync.deletedProjectRefusal : null;
}

/**
 * Every record write passes here. It is refused when the account is read-only,
 * and otherwise stamped and marked pending.
 */
export function createWriteMiddleware({clock, notifier}) {
  return store => next => action => {
    if (!writeRecords.match(action)) {
      return next(action);
    }
    const state = store.getState();
    const changes = listEffectiveChanges(state.records, action.payload);
    if (changes.length === 0) {
      return true;
    }
    const refusalText = findRefusalText(state, changes);
    if (refusalText) {
      notifier.showToast({type: 'error', text: refusalText});
      return false;
    }
    next(storeLocalVersions(stampChanges(state, changes, clock.now())));
    return true;
  };
}
