import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/theme/themes';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { Icon, type IconName } from '../Icon';
import { Row } from '../layout';
import { Text } from '../Text';
import type { Action } from '../toast/runAction';
import { Pressable } from './Pressable';

const VARIANTS = {
  filled: { background: 'accent', foreground: 'inverse-color' },
  tinted: { background: 'accent-tint', foreground: 'accent' },
  neutral: { background: 'control-background', foreground: 'color' },
  danger: { background: 'danger', foreground: 'inverse-color' },
  inverse: { background: 'color', foreground: 'inverse-color' },
  text: { background: 'transparent', foreground: 'secondary-color' },
} as const satisfies Record<string, { background: ColorName | 'transparent'; foreground: ColorName }>;

const SIZES = {
  small: { height: 36, padding: 14, iconSize: 16, textVariant: 'control' },
  medium: { height: 44, padding: 22, iconSize: 18, textVariant: 'label' },
  large: { height: 52, padding: 22, iconSize: 20, textVariant: 'label' },
} as const;

export type ButtonProps = {
  label: string;
  onPress: Action;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isDisabled?: boolean;
  /** Takes a share of the free space of a row. */
  shouldGrow?: boolean;
  /** Starts with `label`, and adds the target when several buttons have the same label. */
  accessibleName?: string;
};

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  growing: { flexGrow: 1, minWidth: '40%' },
});

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'large',
  icon,
  isDisabled,
  shouldGrow,
  accessibleName,
}: ButtonProps): ReactNode {
  const { background, foreground } = VARIANTS[variant];
  const { height, padding, iconSize, textVariant } = SIZES[size];
  const framePadding = shouldGrow ? 'md' : padding;
  return (
    <Pressable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={accessibleName ?? label}
      style={[styles.target, shouldGrow && styles.growing]}
    >
      <Row
        justifyContent="center"
        gap={6}
        minHeight={height}
        paddingHorizontal={variant === 'text' ? 'xs' : framePadding}
        paddingVertical="xs"
        borderRadius="full"
        backgroundColor={background}
      >
        {icon && <Icon name={icon} size={iconSize} color={foreground} />}
        <Text variant={textVariant} color={foreground} isCentered>
          {label}
        </Text>
      </Row>
    </Pressable>
  );
}
