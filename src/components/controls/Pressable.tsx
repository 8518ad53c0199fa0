import type { ReactNode } from 'react';
import {
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { runAction, type Action } from '../toast/runAction';
import { usePressHandler } from './usePressHandler';

export type NamedAction = { label: string; run: Action };

export type PressableProps = Omit<NativePressableProps, 'onPress' | 'style' | 'children' | 'accessibilityActions'> & {
  /** A rejected promise shows the write failure toast. */
  onPress: Action;
  /** Disables the double tap guard, for a control on which each tap has an effect. */
  isRepeatable?: boolean;
  /** The screen reader's alternatives to gestures. */
  accessibilityActions?: NamedAction[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });

/** The base of every control. */
export function Pressable({ onPress, isRepeatable, accessibilityActions, style, ...props }: PressableProps): ReactNode {
  const handleGuardedPress = usePressHandler(onPress);
  return (
    <NativePressable
      role="button"
      {...props}
      onPress={isRepeatable ? () => runAction(onPress) : handleGuardedPress}
      accessibilityActions={accessibilityActions?.map(({ label }) => ({ name: label, label }))}
      onAccessibilityAction={({ nativeEvent }) => {
        const action = accessibilityActions?.find(({ label }) => label === nativeEvent.actionName);
        if (action) runAction(action.run);
      }}
      style={({ pressed: isPressed }) => [style, isPressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}
