import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { DiscardSheet } from '@/components/sheets/DiscardSheet';
import { useQuery } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { useActions } from '@/state/StoreContext';
import { createDraftQuery } from './draftQuery';

/** Offers the draft that existed at launch. It needs a decision, because the next editor overwrites the draft. */
export function DraftRecoverySheet({ onResume }: { onResume(): void }): ReactNode {
  const { saveItemDraft } = useActions();
  const { data: draft } = useQuery(createDraftQuery('launch'));
  const [stage, setStage] = useState<'offer' | 'discard' | 'decided'>('offer');
  if (!draft || stage === 'decided') return null;

  function resumeDraft(): void {
    setStage('decided');
    onResume();
    router.navigate('/draft');
  }

  function discardDraft(): Promise<void> {
    setStage('decided');
    return saveItemDraft(null);
  }

  if (stage === 'discard') return <DiscardSheet onConfirm={discardDraft} onCancel={resumeDraft} />;
  return (
    <ConfirmSheet
      icon="create"
      title={strings.editor.draftTitle}
      body={strings.editor.draftBody(draft.title.trim())}
      confirmLabel={strings.editor.resumeDraft}
      onConfirm={resumeDraft}
      cancelLabel={strings.common.discard}
      onCancel={() => setStage('discard')}
    />
  );
}
