import axios from 'axios';

const DEFAULT_TIMEOUT_MS = 10000;

/**
 * A failed request. `code` is the API's ErrorCode, or 'timeout', 'network' or
 * 'unexpectedResponse' when the API did not answer. `details` is the API's
 * error body.
 */
export class ApiError extends Error {
  constructor(message, {code, status = null, details = {}}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

// For responses without a JSON body: image downloads, and a proxy's own errors.
const CODES_BY_STATUS = {401: 'unauthorized', 413: 'payloadTooLarge'};

function convertAxiosError({message, code, response}) {
  if (!response) {
    const isTimeout = code === axios.AxiosError.ETIMEDOUT;
    return new ApiError(message, {code: isTimeout ? 'timeout' : 'network'});
  }
  const {status, data} = response;
  return data?.code
    ? new ApiError(data.message, {code: data.code, status, details: data})
    : new ApiError(message, {
        code: CODES_BY_STATUS[status] ?? 'unexpectedResponse',
        status,
      });
}

function getResponseBody({status, headers, data, config}) {
  // A captive portal answers 200 with its own page, which must not count as success.
  if (headers['content-type']?.startsWith('text/')) {
    throw new ApiError(
      `${config.url} returned content type ${headers['content-type']}`,
      {code: 'unexpectedResponse', status},
    );
  }
  return data;
}

/** Creates an axios client that resolves to the response body and rejects with ApiError. */
export function createClient({apiUrl, token, onTokenRefused}) {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
    transitional: {clarifyTimeoutError: true},
  });
  client.interceptors.response.use(getResponseBody, axiosError => {
    const error = convertAxiosError(axiosError);
    if (error.code === 'unauthorized') {
      onTokenRefused?.(token);
    }
    throw error;
  });
  return client;
}
