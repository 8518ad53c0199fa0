import { useCallback, useEffect, useState } from 'react';
import type { AppServices } from '@/services/appServices';
import { useServices } from '@/services/ServicesContext';
import { createAppStore, type AppStore } from '@/state/appStore';
import { loadStartupQueries } from '@/state/startup';

type Initialization =
  { status: 'loading' } | { status: 'failed'; error: unknown } | { status: 'ready'; store: AppStore };

async function initializeStore(services: AppServices): Promise<Initialization> {
  try {
    const store = await createAppStore(services);
    await loadStartupQueries(store);
    return { status: 'ready', store };
  } catch (error) {
    return { status: 'failed', error };
  }
}

export function useStoreInitialization(): { initialization: Initialization; retry(): Promise<void> } {
  const services = useServices();
  const [initialization, setInitialization] = useState<Initialization>({ status: 'loading' });
  const initialize = useCallback(() => initializeStore(services).then(setInitialization), [services]);
  useEffect(() => void initialize(), [initialize]);
  return { initialization, retry: initialize };
}
