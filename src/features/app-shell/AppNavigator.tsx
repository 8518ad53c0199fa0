import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useColors } from '@/theme/useColors';
import { useAppShortcuts } from './useAppShortcuts';

export function AppNavigator(): ReactNode {
  const colors = useColors();
  const shouldReduceMotion = useReducedMotion();
  useAppShortcuts();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: colors.background },
        animation: shouldReduceMotion ? 'none' : 'default',
        // Since iOS 26 the back swipe starts anywhere by default, which conflicts with swiping a row to the right.
        fullScreenGestureEnabled: false,
      }}
    />
  );
}
