import { create, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { REQUEST_TIMEOUT_MS } from '../config/limits';
import { i18n } from '../i18n';
import type { RuntimeServices } from '../services/types';
import { classifyFailure } from './failures';
import { buildBearerHeader, type Session } from './session';

/** Sends a request with the session's credentials, and resolves to the response body. */
export type SendRequest = <Body>(config: AxiosRequestConfig) => Promise<Body>;

export function createAnonymousHttp(
  services: RuntimeServices,
  signal?: AbortSignal,
): AxiosInstance {
  const http = create({
    baseURL: services.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: services.httpAdapter,
    signal,
  });
  http.interceptors.request.use((config) => {
    config.headers.set('Accept-Language', i18n.language);
    return config;
  });
  return http;
}

/** On a 401, refreshes the access token and retries once; a second 401 ends the session. */
export function createRequestSender(
  http: AxiosInstance,
  session: Session | null,
  onPlanInactive: () => void,
): SendRequest {
  async function sendRequest<Body>(config: AxiosRequestConfig, isRetry = false): Promise<Body> {
    if (!session) return (await http.request<Body>(config)).data;
    const { accessToken } = session.getTokens();
    try {
      const headers = { ...config.headers, ...buildBearerHeader(accessToken) };
      return (await http.request<Body>({ ...config, headers })).data;
    } catch (error) {
      const { status, code } = classifyFailure(error);
      if (status === 401 && !isRetry) {
        await session.refreshAccessToken(accessToken);
        return sendRequest(config, true);
      }
      if (status === 401 || code === 'account_suspended') session.expire();
      if (code === 'plan_inactive') onPlanInactive();
      throw error;
    }
  }
  return (config) => sendRequest(config);
}
