import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, type TextInput as NativeTextInput } from 'react-native';
import { FieldError } from '@/components/forms/FieldError';
import { TextInput } from '@/components/forms/TextInput';
import { Column } from '@/components/layout';
import { KeyboardSpacer } from '@/components/screen/KeyboardSpacer';
import type { DocumentInput } from '@/domain/inputSchemas';
import { applyFormat, type MarkdownFormat, type TextSelection } from '@/domain/markdownEditing';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { strings } from '@/i18n/strings';
import { SPACE } from '@/theme/tokens';
import { FormattingBar } from './FormattingBar';

const styles = StyleSheet.create({ input: { flex: 1, paddingVertical: SPACE.md } });

type BodyEditorProps = {
  form: SchemaForm<DocumentInput>;
  inputRef: RefObject<NativeTextInput | null>;
  shouldFocus: boolean;
};

export function BodyEditor({ form, inputRef, shouldFocus }: BodyEditorProps): ReactNode {
  const selectionRef = useRef<TextSelection | null>(null);
  // The selection is controlled only from a format until the next change, because control during typing moves the caret.
  const [requestedSelection, setRequestedSelection] = useState<TextSelection>();

  function formatSelection(format: MarkdownFormat): void {
    const body = form.getValues('body');
    const { text, selection } = applyFormat(
      format,
      body,
      selectionRef.current ?? { start: body.length, end: body.length },
    );
    inputRef.current?.focus();
    form.setValue('body', text, { shouldValidate: true });
    selectionRef.current = selection;
    setRequestedSelection(selection);
  }

  return (
    <>
      <Controller
        control={form.control}
        name="body"
        render={({ field, fieldState }) => (
          <Column flex={1} paddingHorizontal="xl">
            <FieldError code={fieldState.error?.message} />
            <TextInput
              ref={inputRef}
              label={strings.documents.bodyField}
              placeholder={strings.documents.bodyPlaceholder}
              value={field.value}
              onChangeText={(text) => {
                setRequestedSelection(undefined);
                field.onChange(text);
              }}
              selection={requestedSelection}
              onSelectionChange={({ nativeEvent }) => {
                selectionRef.current = nativeEvent.selection;
                setRequestedSelection(undefined);
              }}
              multiline
              autoFocus={shouldFocus}
              style={styles.input}
            />
          </Column>
        )}
      />
      <KeyboardSpacer isAboveFooter />
      <FormattingBar onFormat={formatSelection} />
    </>
  );
}
