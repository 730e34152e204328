import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import type { Services } from '@/services/types';
import { createAppStores, loadStoredData, type AppStores } from '@/stores/app-stores';

type Dependencies = { services: Services; stores: AppStores };

const DependenciesContext = createContext<Dependencies | null>(null);

type Props = { services: Services; children: ReactNode };

/** Stores are created here, not in module scope, because they depend on the injected services. */
export function ServicesProvider({ services, children }: Props): ReactElement {
  const [dependencies] = useState(() => ({ services, stores: createAppStores(services) }));
  useEffect(() => loadStoredData(dependencies.stores), [dependencies]);
  return <DependenciesContext value={dependencies}>{children}</DependenciesContext>;
}

function useDependencies(): Dependencies {
  const dependencies = use(DependenciesContext);
  if (dependencies === null) throw new Error('ServicesProvider is missing above this component');
  return dependencies;
}

export function useServices(): Services {
  return useDependencies().services;
}

export function useStores(): AppStores {
  return useDependencies().stores;
}
