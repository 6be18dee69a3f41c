import {useEffect, useState} from 'react';
import {useApi} from 'hooks/useApi';

const DEBOUNCE_MS = 300;

/**
 * Previews `request`, again whenever it changes or the device reconnects.
 * `preview` is the latest one received; `isCurrent` tells whether it answers
 * the present request.
 */
export function usePriceListPreview(request, isOnline) {
  const api = useApi();
  const [response, setResponse] = useState(null);
  const [failure, setFailure] = useState(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    let isSuperseded = false;
    async function loadPreview() {
      try {
        const preview = await api.previewPriceList(request);
        if (!isSuperseded) {
          setResponse({request, preview});
        }
      } catch (error) {
        if (!isSuperseded) {
          setFailure(error);
        }
      }
    }
    const timer = setTimeout(loadPreview, DEBOUNCE_MS);
    return () => {
      isSuperseded = true;
      clearTimeout(timer);
      setFailure(null);
    };
  }, [api, request, isOnline, retryCount]);

  return {
    preview: response?.preview ?? null,
    isCurrent: response?.request === request,
    error: failure,
    retry: () => setRetryCount(retryCount + 1),
  };
}
