import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';
import { Column, Row } from '../layout';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { TextInput, type TextInputProps } from './TextInput';

type TextFieldProps<Values extends FieldValues, Output> = TextInputProps & {
  control: Control<Values, unknown, Output>;
  /** The path of a string value. */
  name: FieldPath<Values>;
  /** `labelled` has a visible label and a frame, `framed` has only the frame, and `plain` has neither. */
  appearance?: 'labelled' | 'framed' | 'plain';
  hint?: string;
  /** A control beside the input. */
  trailing?: ReactNode;
  /** For a field whose normal state is blank. Its submit button is still disabled. */
  shouldHideBlankError?: boolean;
};

const styles = StyleSheet.create({
  input: { flex: 1 },
  plain: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 10 },
  frame: { minHeight: 50, paddingHorizontal: 14, paddingVertical: 13, borderWidth: 1, borderRadius: RADIUS.field },
  multilineFrame: { minHeight: 92, maxHeight: 240 },
});

/** A form field with its validation error. A keystroke renders only this component. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  appearance = 'labelled',
  hint,
  trailing,
  shouldHideBlankError,
  style,
  onChangeText,
  ...props
}: TextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const colors = useColors();

  const text: string = field.value ?? '';
  const errorCode = shouldHideBlankError && text.trim() === '' ? undefined : fieldState.error?.message;
  const validBorderColor = isFocused ? colors.accent : colors['border-color'];
  const frameStyle = [
    styles.frame,
    props.multiline && styles.multilineFrame,
    { borderColor: errorCode ? colors.danger : validBorderColor, backgroundColor: colors['card-background'] },
  ];
  return (
    <Column>
      {appearance === 'labelled' && <FieldLabel label={props.label} hint={hint} />}
      <Row gap="md">
        <TextInput
          {...props}
          value={text}
          onChangeText={onChangeText ?? field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, appearance === 'plain' ? styles.plain : frameStyle, style]}
        />
        {trailing}
      </Row>
      <FieldError code={errorCode} text={text} />
    </Column>
  );
}
