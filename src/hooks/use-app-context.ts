import { createContext, use } from 'react';
import { type ExtractState, type StoreApi, useStore } from 'zustand';

import type { Services } from '@/services/create-services';
import type { Stores } from '@/stores/create-stores';
import type { MapViewComponent } from '@/types/map';

export interface AppDependencies {
  services: Services;
  stores: Stores;
  MapView: MapViewComponent;
}

export const AppContext = createContext<AppDependencies | null>(null);

export function useAppContext(): AppDependencies {
  const dependencies = use(AppContext);
  if (!dependencies) throw new Error('useAppContext must be called inside AppContext');
  return dependencies;
}

export function useServices(): Services {
  return useAppContext().services;
}

type StoreStates = { [Name in keyof Stores]: ExtractState<Stores[Name]> };
type StoresByName = { [Name in keyof Stores]: StoreApi<StoreStates[Name]> };

/** Selects from a store. `selector` must return a stable value, as with zustand's `useStore`. */
export function useAppStore<Name extends keyof Stores, Selection>(
  name: Name,
  selector: (state: StoreStates[Name]) => Selection,
): Selection {
  const stores: StoresByName = useAppContext().stores;
  return useStore<StoreApi<StoreStates[Name]>, Selection>(stores[name], selector);
}
