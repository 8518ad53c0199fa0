import { useEffect, useMemo, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { DesignSystemProvider } from '@/components/DesignSystemProvider';
import { SheetHost } from '@/components/sheets/SheetHost';
import { ToastHost } from '@/components/toast/ToastHost';
import { ItemActionsProvider } from '@/features/item-actions/ItemActionsProvider';
import { ItemEditorProvider } from '@/features/item-editor/ItemEditorProvider';
import { useQuerySelector } from '@/hooks/useQuery';
import { createFormatter } from '@/i18n/formatter';
import { FormatterContext } from '@/i18n/FormatterContext';
import { useServices } from '@/services/ServicesContext';
import { settingsQuery } from '@/state/queries/settingsQueries';
import { useToday } from './useToday';

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const { getLocale, applyColorScheme } = useServices();
  const today = useToday();
  const formatter = useMemo(() => createFormatter(getLocale().languageTag, today), [getLocale, today]);
  const colorScheme = useQuerySelector(settingsQuery, (settings) => settings.colorScheme).data ?? 'system';
  useEffect(() => applyColorScheme(colorScheme), [applyColorScheme, colorScheme]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <FormatterContext value={formatter}>
          <DesignSystemProvider colorScheme={colorScheme}>
            <SheetHost>
              <ItemActionsProvider>
                <ItemEditorProvider>{children}</ItemEditorProvider>
              </ItemActionsProvider>
            </SheetHost>
            <ToastHost />
          </DesignSystemProvider>
        </FormatterContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
