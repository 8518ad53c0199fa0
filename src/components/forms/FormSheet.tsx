import isEqual from 'fast-deep-equal';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { strings } from '@/i18n/strings';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { usePressHandler } from '../controls/usePressHandler';
import { Column, Row } from '../layout';
import { DeleteSheet } from '../sheets/DeleteSheet';
import { DiscardSheet } from '../sheets/DiscardSheet';
import { Sheet } from '../sheets/Sheet';
import { SheetHeading, type SheetHeadingProps } from '../sheets/SheetHeading';
import type { Action } from '../toast/runAction';
import { SubmitButton } from './SubmitButton';

/** `title` and `body` are the text of the confirmation. */
export type Deletion = { title: string; body?: string; run: Action };

type FormSheetProps<Values extends FieldValues, Output> = SheetHeadingProps & {
  form: SchemaForm<Values, Output>;
  submitLabel?: string;
  /** The sheet closes when the result resolves, and stays open when it rejects. */
  onSubmit(output: Output): unknown;
  onClose(): void;
  deletion?: Deletion;
  /** `submitForm` is for the keyboard's return key. */
  children(submitForm: () => void): ReactNode;
};

/** A sheet with a form. It asks for confirmation before discarding changes. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  onClose,
  deletion,
  children,
  ...heading
}: FormSheetProps<Values, Output>): ReactNode {
  const [confirmation, setConfirmation] = useState<'discard' | 'delete' | null>(null);

  async function closeSheetAfterAction(action: Action): Promise<void> {
    await action();
    onClose();
  }
  const handleSubmit = usePressHandler(() =>
    form.handleSubmit((output) => closeSheetAfterAction(() => onSubmit(output)))(),
  );
  const submitForm = (): void => handleSubmit();

  function requestClose(): void {
    if (isEqual(form.getValues(), form.formState.defaultValues)) onClose();
    else setConfirmation('discard');
  }

  return (
    <>
      <Sheet name={heading.title} onCancel={requestClose}>
        <SheetHeading {...heading} />
        {children(submitForm)}
        <Row flexWrap="wrap" columnGap="lg">
          {deletion && (
            <IconButton
              icon="trash-outline"
              color="danger"
              label={strings.common.delete}
              onPress={() => setConfirmation('delete')}
            />
          )}
          <Column flexGrow={1} />
          <Button label={strings.common.cancel} variant="text" size="medium" onPress={requestClose} />
          <SubmitButton
            control={form.control}
            label={submitLabel ?? strings.common.save}
            size="medium"
            onPress={submitForm}
          />
        </Row>
      </Sheet>
      {confirmation === 'discard' && <DiscardSheet onConfirm={onClose} onCancel={() => setConfirmation(null)} />}
      {confirmation === 'delete' && deletion && (
        <DeleteSheet
          title={deletion.title}
          body={deletion.body}
          onConfirm={() => closeSheetAfterAction(deletion.run)}
          onCancel={() => setConfirmation(null)}
        />
      )}
    </>
  );
}
