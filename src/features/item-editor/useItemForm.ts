import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { showToast } from '@/components/toast/showToast';
import { ActiveLimitError } from '@/domain/activeLimit';
import type { OpenStatus } from '@/domain/item';
import { useAppStateListener } from '@/hooks/useAppStateListener';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { strings } from '@/i18n/strings';
import { openItem } from '@/services/navigation';
import type { ItemInput } from '@/state/slices/itemSlice';
import { useActions } from '@/state/StoreContext';
import { itemFormSchema, type ItemForm, type ItemFormValues } from './itemFormSchema';
import { hasUnsavedChanges, toItemInput } from './itemFormValues';

const DRAFT_DELAY_MS = 400;
const DRAFT_MAX_DELAY_MS = 2000;

type ItemFormController = {
  form: ItemForm;
  hasChanges(): boolean;
  /** Calls `onSaved` after the commit. Has no effect while the form is invalid. */
  saveItem(onSaved: () => void): Promise<void>;
  /** Stores the current values as the draft, even when they are unchanged. */
  storeDraft(): Promise<void>;
  discardDraft(): void;
};

/** The item form. Its unsaved values are stored as a draft, which survives the termination of the app. */
export function useItemForm(initialValues: ItemFormValues, storedValues: ItemFormValues | null): ItemFormController {
  const { createItem, updateItem, saveItemDraft } = useActions();
  const form = useSchemaForm(itemFormSchema, initialValues);
  const hasChanges = (): boolean => hasUnsavedChanges(form.getValues(), storedValues);

  function writeDraftInBackground(values: ItemFormValues | null): void {
    // The user did not request this write. Save reports the same failure.
    saveItemDraft(values && JSON.stringify(values)).catch(() => undefined);
  }

  const scheduleDraft = useDebouncedCallback(
    () => writeDraftInBackground(hasChanges() ? form.getValues() : null),
    DRAFT_DELAY_MS,
    { maxWait: DRAFT_MAX_DELAY_MS },
  );
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => scheduleDraft() }),
    [form, scheduleDraft],
  );
  useAppStateListener(() => scheduleDraft.flush());

  async function addItem(input: ItemInput, status: OpenStatus): Promise<void> {
    await createItem(input, status).then(
      () => showToast(strings.editor.added(input.content.lane, status), () => openItem(input.id)),
      (error: unknown) => (error instanceof ActiveLimitError ? addItem(input, 'backlog') : Promise.reject(error)),
    );
  }

  return {
    form,
    hasChanges,
    saveItem: (onSaved) =>
      form.handleSubmit(async (output) => {
        // A pending draft write would otherwise run after the transaction that deletes the draft.
        scheduleDraft.flush();
        await (output.isNew ? addItem(toItemInput(output), output.status) : updateItem(toItemInput(output)));
        scheduleDraft.cancel();
        onSaved();
      })(),
    storeDraft() {
      scheduleDraft.cancel();
      return saveItemDraft(JSON.stringify(form.getValues()));
    },
    discardDraft() {
      scheduleDraft.cancel();
      writeDraftInBackground(null);
    },
  };
}
