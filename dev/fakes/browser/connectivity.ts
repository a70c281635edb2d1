import type { Connectivity } from '../../../src/services/connectivity';

export const connectivity: Connectivity = {
  subscribe(listener) {
    const abortController = new AbortController();
    const reportState = () => listener(navigator.onLine);
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, reportState, { signal: abortController.signal });
    }
    reportState();
    return () => abortController.abort();
  },
};
