import type { ReactNode, Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { isRightToLeft } from '@/domain/text';
import type { ColorName } from '@/theme/themes';
import { MAX_FONT_SCALE } from '@/theme/tokens';
import { FONT_FAMILIES, TEXT_STYLES, type TextVariant } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  /** Defaults to `secondary-color` for captions and overlines, and to `color` otherwise. */
  color?: ColorName;
  isBold?: boolean;
  isCentered?: boolean;
  /** The text that determines the direction when `children` is not a string. */
  directionText?: string;
  ref?: Ref<NativeText>;
};

const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  bold: { fontFamily: FONT_FAMILIES.bold },
  centered: { textAlign: 'center' },
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
});

/** Owns the type scale. A string child is aligned by the direction of its own script. */
export function Text({
  variant = 'body',
  color,
  isBold,
  isCentered,
  directionText = '',
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const defaultColor = variant === 'caption' || variant === 'overline' ? 'secondary-color' : 'color';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        styles.base,
        TEXT_STYLES[variant],
        { color: colors[color ?? defaultColor] },
        isRightToLeft(typeof props.children === 'string' ? props.children : directionText) && styles.rightToLeft,
        isBold && styles.bold,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}
