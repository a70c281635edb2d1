import { AxiosError, getAdapter } from 'axios';
import { createMemoryDevice } from '../../dev/fakes/memory/device';
import { createRuntimeManager } from '../../src/runtime/runtimeManager';
import { selectTables } from '../../src/store/entitySelectors';
import { API_URL } from './api';

const sendOverHttp = getAdapter('http');

/** The app's runtime in Node, on in-memory storage, calling a real server. */
export class Device {
  /** Wraps each request. `send()` performs it; throw to simulate a network failure. */
  interceptRequest = (_route, send) => send();
  services;
  manager;

  constructor(apiUrl = API_URL) {
    const httpAdapter = (config) =>
      this.interceptRequest(`${config.method.toUpperCase()} ${config.url}`, () =>
        sendOverHttp(config),
      );
    this.services = { apiUrl, httpAdapter, ...createMemoryDevice() };
    this.manager = createRuntimeManager(this.services);
  }

  get runtime() {
    return this.manager.getState().runtime;
  }

  get tables() {
    return selectTables(this.runtime.store.getState());
  }

  get queue() {
    return this.runtime.store.getState().queue.mutations;
  }

  /** Resolves once the account and the first pull have arrived. */
  async signIn(tokens) {
    await this.manager.signIn(tokens);
    const { store } = this.runtime;
    await new Promise((resolve) => {
      const unsubscribe = store.subscribe(() => {
        if (store.getState().account.profile) resolve(unsubscribe());
      });
    });
    await this.synchronize();
  }

  setOnline(isOnline) {
    this.services.connectivity.setOnline(isOnline);
  }

  restart() {
    return this.manager.open();
  }

  save(...changes) {
    return this.runtime.sync.saveChanges(changes);
  }

  /** Two rounds, since a record is pushed only after its photo is uploaded. */
  async synchronize() {
    await this.runtime.sync.synchronize();
    await this.runtime.sync.synchronize();
  }
}

export function createNetworkError() {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}
