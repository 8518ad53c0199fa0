import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useQuery } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { useActions } from '@/state/StoreContext';
import { createDraftQuery } from './draftQuery';

/** Offers the draft that existed at launch. Drafts that are written later are never offered. */
export function DraftRecoverySheet({ onResume }: { onResume(): void }): ReactNode {
  const { saveItemDraft } = useActions();
  const { data: draft = null } = useQuery(createDraftQuery('launch'));
  const [isDismissed, setIsDismissed] = useState(false);
  if (draft === null || isDismissed) return null;

  function resumeDraft(): void {
    setIsDismissed(true);
    onResume();
    router.navigate('/draft');
  }

  return (
    <ConfirmSheet
      icon="create"
      title={strings.editor.draftTitle}
      body={strings.editor.draftBody(draft.title.trim())}
      confirmLabel={strings.editor.resumeDraft}
      onConfirm={resumeDraft}
      cancelLabel={strings.editor.postponeDraft}
      onCancel={() => setIsDismissed(true)}
    >
      <Button
        label={strings.common.discard}
        variant="neutral"
        onPress={() => saveItemDraft(null).then(() => setIsDismissed(true))}
      />
    </ConfirmSheet>
  );
}
