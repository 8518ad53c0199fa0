import type { ReactNode } from 'react';
import type { CellRendererProps } from 'react-native';
import Animated, { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '@/theme/tokens';

export const ROW_ENTERING = FadeIn.duration(ANIMATION_DURATION_MS);
export const ROW_EXITING = FadeOut.duration(ANIMATION_DURATION_MS);
const ROW_TRANSITION = LinearTransition.duration(ANIMATION_DURATION_MS);

/** A list cell that animates in, out and into position. Reanimated disables all three under Reduce Motion. */
export function AnimatedCell({ cellKey, index, item, ...viewProps }: CellRendererProps<unknown>): ReactNode {
  return <Animated.View {...viewProps} entering={ROW_ENTERING} exiting={ROW_EXITING} layout={ROW_TRANSITION} />;
}
