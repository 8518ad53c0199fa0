import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { TamaguiProvider } from 'tamagui/provider';
import type { ColorSchemeSetting } from '@/domain/entities';
import { PALETTES } from '@/theme/palette';
import { tamaguiConfig } from '@/theme/tamaguiConfig';
import { createDoubleTapGuard, DoubleTapGuardContext } from './controls/doubleTapGuard';
import { createOverlayStore, OverlayContext } from './overlayStore';

type DesignSystemProviderProps = { colorScheme?: ColorSchemeSetting; children: ReactNode };

export function DesignSystemProvider({ colorScheme = 'system', children }: DesignSystemProviderProps): ReactNode {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = colorScheme === 'system' ? systemThemeName : colorScheme;
  const [doubleTapGuard] = useState(createDoubleTapGuard);
  const [overlayStore] = useState(createOverlayStore);

  // The root view is visible during screen transitions and behind the keyboard.
  useEffect(() => void setBackgroundColorAsync(PALETTES[themeName].background), [themeName]);

  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      <DoubleTapGuardContext value={doubleTapGuard}>
        <OverlayContext value={overlayStore}>{children}</OverlayContext>
      </DoubleTapGuardContext>
    </TamaguiProvider>
  );
}
