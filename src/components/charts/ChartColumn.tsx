import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Lane } from '@/domain/item';
import { Column } from '../layout';
import { useAnimatedValue } from './useAnimatedValue';

export const BLOCK_GAP = 2;

/** The blocks share `height` in proportion to their `weight`. The first block is at the bottom. */
type ChartColumnProps = { blocks: { lane: Lane; weight: number }[]; height: number };

const styles = StyleSheet.create({ column: { flexDirection: 'column-reverse', gap: BLOCK_GAP, minHeight: 4 } });

export function ChartColumn({ blocks, height }: ChartColumnProps): ReactNode {
  const animatedHeight = useAnimatedValue(height);
  const animatedStyle = useAnimatedStyle(() => ({ height: animatedHeight.get() }));
  return (
    <Animated.View style={[styles.column, animatedStyle]}>
      {blocks.length === 0 && <Column flex={1} borderRadius={2} backgroundColor="control-background" />}
      {blocks.map(({ lane, weight }, index) => (
        <Column key={index} testID="chart-block" flex={weight} minHeight={2} borderRadius={5} backgroundColor={lane} />
      ))}
    </Animated.View>
  );
}
