import { createContext, useContext } from 'react';
import type { ApiClient } from '../api/client';
import type { Runtime } from '../runtime';
import type { Services } from '../services/Services';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime requires a RuntimeContext provider');
  }
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useApi(): ApiClient {
  return useRuntime().api;
}
