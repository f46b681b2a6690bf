import { createContext, use } from 'react';
import type { Services } from '@/services/interfaces/Services';
import type { AppRuntime, StoreFactory } from '@/services/runtime/AppRuntime';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useFeatureStore<Store>(createStore: StoreFactory<Store>): Store {
  return useRuntime().getStore(createStore);
}
