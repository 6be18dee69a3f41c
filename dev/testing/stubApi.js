import axios, {AxiosError} from 'axios';

const originalAdapter = axios.defaults.adapter;

afterEach(() => {
  axios.defaults.adapter = originalAdapter;
});

/**
 * Answers the app's requests until the test ends. Call it before rendering.
 * `handlers` maps 'METHOD /path' to a function that takes `{body, params}` and
 * returns `{status?, data?}` or `{isTimeout: true}`. Other requests fail as if offline.
 *
 * @returns {{route: string, body: *, params: object}[]} The requests so far.
 */
export function stubApi(handlers) {
  const requests = [];
  axios.defaults.adapter = async config => {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      params: config.params,
    };
    requests.push(request);
    if (!handlers[request.route]) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const {
      status = 200,
      data,
      isTimeout,
    } = await handlers[request.route](request);
    if (isTimeout) {
      throw new AxiosError('Timeout', AxiosError.ETIMEDOUT, config);
    }
    const response = {status, data, headers: {}, config};
    if (status >= 400) {
      throw new AxiosError(
        `Status ${status}`,
        AxiosError.ERR_BAD_REQUEST,
        config,
        null,
        response,
      );
    }
    return response;
  };
  return requests;
}
