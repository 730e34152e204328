import { useStore, type ExtractState, type StoreApi } from 'zustand';

import { useStores } from '@/providers/services-provider';
import type { AppStores } from '@/stores/app-stores';

type StoreName = Exclude<keyof AppStores, 'persistence'>;
type States = { [Name in StoreName]: ExtractState<AppStores[Name]> };

/** Subscribes to one store: `useAppStore('position', (state) => state.fix)`. */
export function useAppStore<Name extends StoreName, Selection>(
  name: Name,
  selector: (state: States[Name]) => Selection,
): Selection {
  const stores: { [Key in StoreName]: StoreApi<States[Key]> } = useStores();
  return useStore<StoreApi<States[Name]>, Selection>(stores[name], selector);
}
