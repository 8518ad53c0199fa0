import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import * as v from 'valibot';
import { LeaveGuard } from '@/components/forms/LeaveGuard';
import { Column } from '@/components/layout';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast/showToast';
import type { DocumentInput } from '@/domain/inputSchemas';
import { useAppStateListener } from '@/hooks/useAppStateListener';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { strings } from '@/i18n/strings';
import { useActions } from '@/state/StoreContext';

const SAVE_DELAY_MS = 600;
const MAX_SAVE_DELAY_MS = 3000;

type SaveStatus = 'untouched' | 'pending' | 'saved' | 'failed';

type AutosaveProps = {
  form: SchemaForm<DocumentInput>;
  documentId: string;
  isNew: boolean;
  /** True while a deletion is being confirmed. A save after the deletion would add the document again. */
  isSuspended: boolean;
};

/** Saves the form while the user types, when the screen closes and when the app leaves the foreground. */
export function Autosave({ form, documentId, isNew, isSuspended }: AutosaveProps): ReactNode {
  const { saveDocument, deleteDocument } = useActions();
  const [status, setStatus] = useState<SaveStatus>(isNew ? 'untouched' : 'saved');
  const changeCountRef = useRef(0);
  const hasUnsavedChanges = !isSuspended && (status === 'pending' || status === 'failed');

  /** Resolves to false when the write fails. */
  function writeValues(): Promise<boolean> {
    const values = form.getValues();
    const changeCount = changeCountRef.current;
    const isDisposable = isNew && values.title.trim() === '' && values.body.trim() === '';
    return (isDisposable ? deleteDocument(documentId) : saveDocument(documentId, values)).then(
      () => {
        if (changeCount === changeCountRef.current) setStatus(isDisposable ? 'untouched' : 'saved');
        return true;
      },
      (error: unknown) => {
        setStatus('failed');
        // A validation error is already displayed beside its field.
        if (!v.isValiError(error)) showErrorToast(strings.common.writeFailed);
        return false;
      },
    );
  }

  const scheduleSave = useDebouncedCallback(() => !isSuspended && writeValues(), SAVE_DELAY_MS, {
    maxWait: MAX_SAVE_DELAY_MS,
  });

  function flushChanges(): Promise<boolean> {
    scheduleSave.cancel();
    return writeValues();
  }

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback() {
          changeCountRef.current += 1;
          setStatus('pending');
          void scheduleSave();
        },
      }),
    [form, scheduleSave],
  );

  useAppStateListener((appState) => {
    if (appState !== 'active' && hasUnsavedChanges) void flushChanges();
  });

  return (
    <Column>
      <Text variant="caption" color={status === 'failed' ? 'danger' : undefined}>
        {strings.documents.saveStatuses[status]}
      </Text>
      <LeaveGuard isEnabled={hasUnsavedChanges} canLeave={flushChanges} />
    </Column>
  );
}
