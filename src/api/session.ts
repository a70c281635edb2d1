import type { AxiosInstance } from 'axios';
import { jwtDecode } from 'jwt-decode';
import type { TokenPair } from '../generated/api';
import type { TokenStorage } from '../services/storage';
import { classifyFailure, isAccountRefusal } from './failures';

export interface Session {
  accountId: string;
  getTokens(): TokenPair;
  /** Resolves once the access token is newer than `rejectedToken`. Callers share one request. */
  refreshAccessToken(rejectedToken: string): Promise<void>;
  /** Reports that the server no longer accepts this session. */
  expire(): void;
}

interface SessionOptions {
  tokens: TokenPair;
  tokenStorage: TokenStorage;
  /** A client that adds no credentials of its own. */
  anonymousHttp: AxiosInstance;
  onExpire: () => void;
}

export function buildBearerHeader(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

export function createSession(options: SessionOptions): Session {
  const { tokenStorage, anonymousHttp, onExpire } = options;
  let { tokens } = options;
  let refreshInFlight: Promise<void> | null = null;

  async function requestTokens(): Promise<void> {
    try {
      const response = await anonymousHttp.post<TokenPair>('/auth/refresh', undefined, {
        headers: buildBearerHeader(tokens.refreshToken),
      });
      tokens = response.data;
      await tokenStorage.save(tokens);
    } catch (error) {
      // A timeout or a 5xx says nothing about the session, so it signs nobody out.
      if (isAccountRefusal(classifyFailure(error))) onExpire();
      throw error;
    } finally {
      refreshInFlight = null;
    }
  }

  return {
    accountId: jwtDecode<{ sub: string }>(tokens.accessToken).sub,
    getTokens: () => tokens,
    async refreshAccessToken(rejectedToken) {
      if (rejectedToken !== tokens.accessToken) return;
      await (refreshInFlight ??= requestTokens());
    },
    expire: onExpire,
  };
}
