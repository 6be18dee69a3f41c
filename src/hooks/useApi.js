import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {createApi} from 'api/endpoints';
import {selectToken} from 'store/session/selectors';
import {expireToken} from 'store/session/slice';
import {useServices} from './useServices';

/** Returns the endpoint functions of api/endpoints, with the session's token. */
export function useApi() {
  const {apiUrl} = useServices().config;
  const token = useSelector(selectToken);
  const dispatch = useDispatch();
  return useMemo(
    () =>
      createApi({
        apiUrl,
        token,
        onTokenRefused: () => dispatch(expireToken(token)),
      }),
    [apiUrl, token, dispatch],
  );
}
