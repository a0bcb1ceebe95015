import axios from 'axios';
import {useEffect, useState} from 'react';
import {API_PATH} from '../apiProxy.mts';

const POLL_INTERVAL_MS = 2000;

/** Omits cookies, so the panel reaches the API while the app is in airplane mode. */
export const devApi = axios.create({
  baseURL: API_PATH,
  adapter: 'fetch',
  withCredentials: false,
});

/** Returns the body of `GET path`, or undefined while the API is unreachable. */
export function usePolledResponse<Body>(path: string): Body | undefined {
  const [body, setBody] = useState<Body>();

  useEffect(() => {
    function requestBody() {
      devApi.get<Body>(path).then(
        response => setBody(response.data),
        () => setBody(undefined),
      );
    }
    requestBody();
    const intervalId = setInterval(requestBody, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [path]);

  return body;
}
