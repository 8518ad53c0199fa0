import type { Lane } from '@/domain/item';
import { GRADIENT_CONTENT_COLORS, PALETTES, type Palette } from './palette';

export type ThemeColors = Palette & Record<'accent' | 'accent-tint' | 'neutral' | 'neutral-tint', string>;
export type ColorName = keyof ThemeColors;

/** A foreground colour that has a background named `<tone>-tint`. */
export type Tone = Lane | 'accent' | 'neutral' | 'success' | 'warning' | 'danger';

function createTheme(palette: Palette, lane: Lane): ThemeColors {
  return {
    ...palette,
    accent: palette[lane],
    'accent-tint': palette[`${lane}-tint`],
    neutral: palette['secondary-color'],
    'neutral-tint': palette['control-background'],
  };
}

const { light, dark } = PALETTES;

/** Each lane is a sub-theme that sets the accent. The base themes use the project accent. */
export const THEMES = {
  light: createTheme(light, 'project'),
  light_obligation: createTheme(light, 'obligation'),
  light_project: createTheme(light, 'project'),
  light_monitor: createTheme(light, 'monitor'),
  light_leisure: createTheme(light, 'leisure'),
  light_gradient: { ...createTheme(light, 'project'), ...GRADIENT_CONTENT_COLORS },
  dark: createTheme(dark, 'project'),
  dark_obligation: createTheme(dark, 'obligation'),
  dark_project: createTheme(dark, 'project'),
  dark_monitor: createTheme(dark, 'monitor'),
  dark_leisure: createTheme(dark, 'leisure'),
  dark_gradient: { ...createTheme(dark, 'project'), ...GRADIENT_CONTENT_COLORS },
} satisfies Record<string, ThemeColors>;
