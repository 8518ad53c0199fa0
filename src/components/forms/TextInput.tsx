import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, type ComponentType, type ReactNode, type Ref } from 'react';
import { TextInput as NativeTextInput, StyleSheet, type TextInputProps as NativeTextInputProps } from 'react-native';
import { isRightToLeft, splitLines } from '@/domain/text';
import { MAX_FONT_SCALE } from '@/theme/tokens';
import { TEXT_STYLES, type TextVariant } from '@/theme/typography';
import { useColors } from '@/theme/useColors';
import { IsInSheetContext } from '../sheets/IsInSheetContext';

type InputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

export type TextInputProps = Omit<InputProps, 'onSubmitEditing'> & {
  label: string;
  variant?: TextVariant;
  /** Displays one line of text on as many rows as it needs. */
  shouldWrap?: boolean;
  onSubmitEditing?(): void;
};

const styles = StyleSheet.create({
  // The caret and the frame of TextField indicate the focus.
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
  // On iOS a line height displaces the text of a single-line input.
  singleLine: { lineHeight: undefined },
  multiline: { textAlignVertical: 'top' },
  rightToLeft: { textAlign: 'right' },
});

/** A themed input without a frame. Inside a sheet it makes the sheet avoid the keyboard. */
export function TextInput({ label, variant = 'body', shouldWrap, style, ...props }: TextInputProps): ReactNode {
  const colors = useColors();
  const Input = (use(IsInSheetContext) ? BottomSheetTextInput : NativeTextInput) as ComponentType<InputProps>;
  function changeWrappedText(text: string): void {
    const isReturnKey = text.replace('\n', '') === props.value;
    if (isReturnKey) props.onSubmitEditing?.();
    else props.onChangeText?.(splitLines(text).join(' '));
  }

  return (
    <Input
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors['secondary-color']}
      cursorColor={colors.accent}
      {...props}
      {...(shouldWrap && { multiline: true, submitBehavior: 'submit', onChangeText: changeWrappedText })}
      style={[
        styles.input,
        TEXT_STYLES[variant],
        { color: colors.color },
        props.multiline || shouldWrap ? styles.multiline : styles.singleLine,
        isRightToLeft(props.value ?? '') && styles.rightToLeft,
        style,
      ]}
    />
  );
}
