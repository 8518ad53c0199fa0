import { Theme } from '@tamagui/core';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { GRADIENT_COLORS, SHADOWS } from '@/theme/palette';
import { RADIUS } from '@/theme/tokens';
import { Column } from './layout';

/** Its children use the `gradient` sub-theme, in which text and accent are white. */
export function GradientCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column borderRadius="sheet" backgroundColor={GRADIENT_COLORS[0]} boxShadow={SHADOWS.gradient}>
      <LinearGradient
        colors={GRADIENT_COLORS}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={{ borderRadius: RADIUS.sheet }}
      >
        <Theme name="gradient">{children}</Theme>
      </LinearGradient>
    </Column>
  );
}
