import {getContext, select} from 'redux-saga/effects';
import {createApi} from 'api/endpoints';
import {selectToken} from './selectors';
import {expireToken} from './slice';

/** Returns the endpoint functions, with the session's current token. */
export function* getApi() {
  const {config} = yield getContext('services');
  const dispatch = yield getContext('dispatch');
  const token = yield select(selectToken);
  return createApi({
    apiUrl: config.apiUrl,
    token,
    onTokenRefused: () => dispatch(expireToken(token)),
  });
}
