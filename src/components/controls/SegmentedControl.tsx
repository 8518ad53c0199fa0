import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SHADOWS } from '@/theme/palette';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { Row } from '../layout';
import { Text } from '../Text';
import { Pressable } from './Pressable';

type SegmentedControlProps<Value extends string> = {
  name: string;
  values: readonly Value[];
  labels: Record<NoInfer<Value>, string>;
  counts?: Record<Value, number>;
  selectedValue: Value;
  onSelect(value: NoInfer<Value>): unknown;
  /** `tab` switches the visible content. `radio` sets a value. */
  role?: 'tab' | 'radio';
};

const styles = StyleSheet.create({
  segment: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, padding: 3 },
});

export function SegmentedControl<Value extends string>({
  name,
  values,
  labels,
  counts,
  selectedValue,
  onSelect,
  role = 'radio',
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <Row
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={name}
      flexWrap="wrap"
      borderRadius="field"
      backgroundColor="control-background"
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'color' : 'secondary-color';
        return (
          <Pressable
            key={value}
            role={role}
            aria-label={counts ? `${labels[value]} ${counts[value]}` : labels[value]}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onSelect(value)}
            style={styles.segment}
          >
            <Row
              flexGrow={1}
              justifyContent="center"
              gap={6}
              paddingHorizontal={6}
              borderRadius={11}
              backgroundColor={isSelected ? 'selected-background' : 'transparent'}
              boxShadow={isSelected ? SHADOWS.control : undefined}
            >
              <Text variant="control" color={color}>
                {labels[value]}
              </Text>
              {counts && (
                <Text variant="caption" color={color}>
                  {counts[value]}
                </Text>
              )}
            </Row>
          </Pressable>
        );
      })}
    </Row>
  );
}
