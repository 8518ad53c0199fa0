import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { Icon, type IconName } from '../Icon';
import { Row } from '../layout';
import { Text } from '../Text';
import type { Action } from '../toast/runAction';
import { Pressable } from './Pressable';

type ChipButtonProps = {
  label: string;
  onPress: Action;
  icon?: IconName;
  isSelected?: boolean;
  isLabelHidden?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  accessibleName?: string;
};

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', flexShrink: 1, justifyContent: 'center' },
});

export function ChipButton({
  label,
  onPress,
  icon,
  isSelected = false,
  isLabelHidden,
  role = 'button',
  accessibleName,
}: ChipButtonProps): ReactNode {
  const color = isSelected ? 'accent' : 'secondary-color';
  const hasCheckedState = role !== 'button';
  return (
    <Pressable
      onPress={onPress}
      role={role}
      aria-label={accessibleName ?? label}
      aria-checked={hasCheckedState ? isSelected : undefined}
      style={styles.target}
    >
      <Row
        gap={6}
        minHeight={36}
        paddingHorizontal={icon && !isLabelHidden ? 11 : 13}
        borderRadius="full"
        borderWidth={1}
        borderColor={isSelected ? 'accent-tint' : 'border-color'}
        backgroundColor={isSelected ? 'accent-tint' : 'card-background'}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        {!isLabelHidden && (
          <Text variant="control" color={color} numberOfLines={1}>
            {label}
          </Text>
        )}
      </Row>
    </Pressable>
  );
}
