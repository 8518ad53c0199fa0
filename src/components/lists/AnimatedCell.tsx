import type { ReactNode } from 'react';
import type { CellRendererProps } from 'react-native';
import Animated, { FadeIn, LinearTransition } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '@/theme/tokens';

const ENTERING = FadeIn.duration(ANIMATION_DURATION_MS);
const TRANSITION = LinearTransition.duration(ANIMATION_DURATION_MS);

/** A list cell that fades in and slides into position. Reanimated disables both under Reduce Motion. */
export function AnimatedCell({ cellKey, index, item, ...viewProps }: CellRendererProps<unknown>): ReactNode {
  return <Animated.View {...viewProps} entering={ENTERING} layout={TRANSITION} />;
}
