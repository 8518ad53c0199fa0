import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useColors } from '@/theme/useColors';
import { Column } from '../layout';
import { useAnimatedValue } from './useAnimatedValue';

const HEIGHT = 6;

/** `fraction` is between 0 and 1. */
export function LinearProgress({ fraction, label }: { fraction: number; label: string }): ReactNode {
  const colors = useColors();
  const animatedFraction = useAnimatedValue(fraction);
  const animatedStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` as const }));
  return (
    <Column
      role="progressbar"
      accessible
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      width="100%"
      borderRadius="full"
      backgroundColor="border-color"
    >
      <Animated.View
        style={[{ height: HEIGHT, borderRadius: HEIGHT / 2, backgroundColor: colors.accent }, animatedStyle]}
      />
    </Column>
  );
}
