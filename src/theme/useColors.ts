import { useThemeName } from '@tamagui/core';
import { THEMES, type ThemeColors } from './themes';

/** Returns the colour values of the current theme, for components that do not accept Tamagui tokens. */
export function useColors(): ThemeColors {
  return THEMES[useThemeName() as keyof typeof THEMES];
}
