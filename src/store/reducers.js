import {combineReducers} from '@reduxjs/toolkit';
import {historyReducer} from './design/slice';
import {imagesReducer} from './images/slice';
import {persistenceReducer} from './persistence/slice';
import {preferencesReducer} from './preferences/slice';
import {rangefinderReducer} from './rangefinder/slice';
import {recordsReducer} from './records/reducer';
import {closeAccount, sessionReducer} from './session/slice';
import {subscriptionReducer} from './subscription/slice';
import {syncReducer} from './sync/slice';

const combinedReducer = combineReducers({
  history: historyReducer,
  images: imagesReducer,
  persistence: persistenceReducer,
  preferences: preferencesReducer,
  rangefinder: rangefinderReducer,
  records: recordsReducer,
  session: sessionReducer,
  subscription: subscriptionReducer,
  sync: syncReducer,
});

/** Closing an account resets every slice but `session`, so the next account sees nothing of it. */
export function rootReducer(state, action) {
  return combinedReducer(
    closeAccount.match(action) ? {session: state.session} : state,
    action,
  );
}
