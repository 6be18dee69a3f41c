import {putRecord} from 'domain/recordChanges';
import {writeRecords} from './actions';
import {selectUserSettings} from './selectors';

/** Writes `fields` over the settings as they are at dispatch. */
export function updateUserSettings(fields) {
  return (dispatch, getState) => {
    const settings = {...selectUserSettings(getState()), ...fields};
    return dispatch(writeRecords([putRecord('userSettings', settings)]));
  };
}
