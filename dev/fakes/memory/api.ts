import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { Account } from '../../../src/generated/api';
import { FakeSyncServer } from './syncServer';
import { buildTokens } from './users';

export interface FakeRequest {
  /** The method and path, such as `GET /me`. */
  route: string;
  body: unknown;
  params: Record<string, unknown>;
}

type Handler = (request: FakeRequest) => unknown;

/** Thrown by a handler to answer with an error. Status 0 means that no response arrives. */
export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly fieldErrors: Record<string, string> = {},
  ) {
    super(`${status} ${code}`);
  }
}

/** An in-process API for screen tests: one account, sync, and the routes that a test adds. */
export class FakeApi {
  readonly requests: FakeRequest[] = [];
  readonly syncServer = new FakeSyncServer();
  private readonly handlers = new Map<string, Handler>();

  constructor(public account: Account) {
    this.on('GET /me', () => this.account);
    this.on('PATCH /me', ({ body }) => (this.account = { ...this.account, ...Object(body) }));
    this.on('POST /auth/signin', () => buildTokens(this.account));
    this.on('POST /auth/refresh', () => buildTokens(this.account));
    this.on('POST /auth/signout', () => null);
    this.on('POST /media', () => ({ path: 'uploaded.jpg' }));
    this.on('POST /sync', ({ body }) => this.syncServer.push(Object(body).mutations));
    this.on('GET /sync', ({ params }) => this.syncServer.pull(Number(params.cursor)));
  }

  on(route: string, handler: Handler): void {
    this.handlers.set(route, handler);
  }

  failRoute(route: string, ...error: ConstructorParameters<typeof FakeApiError>): void {
    this.on(route, () => Promise.reject(new FakeApiError(...error)));
  }

  findRequests(route: string): FakeRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      params: config.params ?? {},
    };
    this.requests.push(request);
    try {
      const handler = this.handlers.get(request.route);
      if (!handler) throw new FakeApiError(404, 'not_found');
      return buildResponse(config, 200, await handler(request));
    } catch (error) {
      if (!(error instanceof FakeApiError)) throw error;
      const { status, code, message, fieldErrors } = error;
      const response = buildResponse(config, status, { code, message, fieldErrors });
      throw new AxiosError(message, code, config, undefined, status === 0 ? undefined : response);
    }
  };
}

function buildResponse(config: InternalAxiosRequestConfig, status: number, data: unknown) {
  return { config, status, statusText: '', headers: {}, data };
}
