import { createAnimations } from '@tamagui/animations-reanimated';
import { createFont, createTamagui, createTokens } from '@tamagui/core';
import { THEMES } from './themes';
import { ANIMATION_DURATION_MS, RADIUS, SPACE } from './tokens';
import { FONT_FAMILIES } from './typography';

export const tamaguiConfig = createTamagui({
  animations: createAnimations({ quick: { type: 'timing', duration: ANIMATION_DURATION_MS } }),
  fonts: { body: createFont({ family: FONT_FAMILIES.medium, size: { base: 16 }, lineHeight: { base: 22 } }) },
  tokens: createTokens({ size: SPACE, space: SPACE, radius: RADIUS, zIndex: { base: 0 } }),
  themes: THEMES,
  settings: { defaultFont: 'body', styleCompat: 'react-native', defaultPosition: 'relative', disableSSR: true },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Module augmentation requires an interface.
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
