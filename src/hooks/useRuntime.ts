import { createContext, useContext, type Context } from 'react';
import type { Runtime } from '../runtime/openRuntime';
import type { RuntimeManager } from '../runtime/runtimeManager';
import type { Services } from '../services/types';

export const ServicesContext = createContext<Services | null>(null);
export const RuntimeManagerContext = createContext<RuntimeManager | null>(null);
export const RuntimeContext = createContext<Runtime | null>(null);

export function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${name} has no provider`);
  return value;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useRuntimeManager(): RuntimeManager {
  return useRequiredContext(RuntimeManagerContext, 'RuntimeManagerContext');
}

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}
