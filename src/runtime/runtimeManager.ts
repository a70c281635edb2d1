import { logError } from '../domain/failures';
import type { TokenPair } from '../generated/api';
import type { RuntimeServices } from '../services/types';
import { openRuntime, type Runtime } from './openRuntime';

const MAX_OPEN_ATTEMPT_COUNT = 3;

export type RuntimeState =
  | { status: 'opening' }
  | { status: 'failed' }
  | { status: 'open'; runtime: Runtime; didSessionExpire: boolean };

export type RuntimeManager = ReturnType<typeof createRuntimeManager>;

/** Holds the current runtime, and replaces it on sign-in, sign-out and session expiry. */
export function createRuntimeManager(services: RuntimeServices) {
  let state: RuntimeState = { status: 'opening' };
  let transition: Promise<void> | null = null;
  const listeners = new Set<() => void>();

  async function openNextState(didSessionExpire: boolean): Promise<RuntimeState> {
    for (let attempt = 1; attempt <= MAX_OPEN_ATTEMPT_COUNT; attempt++) {
      try {
        const runtime = await openRuntime(services, () => void signOut(true));
        return { status: 'open', runtime, didSessionExpire };
      } catch (error) {
        logError(error);
      }
    }
    return { status: 'failed' };
  }

  /** A call made during a transition joins it, so concurrent 401s sign out once. */
  function replaceRuntime(
    endRuntime: (runtime: Runtime) => Promise<void>,
    didSessionExpire = false,
  ): Promise<void> {
    async function runTransition(): Promise<void> {
      if (state.status === 'open') await endRuntime(state.runtime).catch(logError);
      state = await openNextState(didSessionExpire);
      transition = null;
      listeners.forEach((listener) => listener());
    }
    return (transition ??= runTransition());
  }

  function signOut(didSessionExpire: boolean): Promise<void> {
    return replaceRuntime((runtime) => runtime.signOut(), didSessionExpire);
  }

  function open(): Promise<void> {
    return replaceRuntime((runtime) => runtime.close());
  }

  return {
    open,
    async signIn(tokens: TokenPair): Promise<void> {
      await services.tokenStorage.save(tokens);
      await open();
    },
    signOut: () => signOut(false),
    async close(): Promise<void> {
      await transition;
      if (state.status === 'open') await state.runtime.close();
    },
    getState: () => state,
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
