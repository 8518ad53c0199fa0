import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { MigrationError, UnsupportedSchemaError } from '@/data/sqlite/migrations';
import { strings } from '@/i18n/strings';
import { StoreContext } from '@/state/StoreContext';
import { FONT_ASSETS } from '@/theme/typography';
import { AppNavigator } from './AppNavigator';
import { AppProviders } from './AppProviders';
import { FaultScreen } from './FaultScreen';
import { RenderErrorBoundary } from './RenderErrorBoundary';
import { useStoreInitialization } from './useStoreInitialization';

void preventAutoHideAsync();

function describeFault(error: unknown): { title: string; body: string } {
  if (error instanceof UnsupportedSchemaError) return strings.faults.newerSchema;
  return error instanceof MigrationError ? strings.faults.migrationFailed : strings.faults.openFailed;
}

/** Keeps the splash screen visible until the fonts, the settings and the dashboard's data are loaded. */
export function AppLayout(): ReactNode {
  const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS);
  const { initialization, retry } = useStoreInitialization();
  const isLoading = initialization.status === 'loading' || (!hasLoadedFonts && fontError === null);

  useEffect(() => {
    if (!isLoading) void hideAsync();
  }, [isLoading]);

  if (isLoading) return null;
  if (initialization.status === 'failed')
    return <FaultScreen {...describeFault(initialization.error)} onRetry={retry} />;
  return (
    <StoreContext value={initialization.store}>
      <RenderErrorBoundary>
        <AppProviders>
          <AppNavigator />
        </AppProviders>
      </RenderErrorBoundary>
    </StoreContext>
  );
}
