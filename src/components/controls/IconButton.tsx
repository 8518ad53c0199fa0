import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/theme/themes';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';
import { Icon, type IconName } from '../Icon';
import { Pressable, type PressableProps } from './Pressable';

type IconButtonProps = Pick<PressableProps, 'onPress' | 'isRepeatable'> & {
  icon: IconName;
  label: string;
  color?: ColorName;
  hasFrame?: boolean;
  isDisabled?: boolean;
};

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export function IconButton({ icon, label, color, hasFrame = true, isDisabled, ...props }: IconButtonProps): ReactNode {
  const colors = useColors();
  const frameStyle = {
    borderWidth: 1,
    borderColor: colors['border-color'],
    backgroundColor: colors['card-background'],
  };
  return (
    <Pressable {...props} aria-label={label} disabled={isDisabled} style={[styles.target, hasFrame && frameStyle]}>
      <Icon name={icon} color={color} />
    </Pressable>
  );
}
