import { useId, type ReactNode } from 'react';
import { RecordScreen } from '@/components/screen/RecordScreen';
import { useQuery } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { createDraftQuery } from './draftQuery';
import { FullEditor } from './FullEditor';

/** Continues the stored draft: one that the editor sheet expanded, or one that is left from the previous launch. */
export function DraftEditorScreen(): ReactNode {
  const result = useQuery(createDraftQuery(useId()));
  return (
    <RecordScreen result={result} missingTitle={strings.editor.missingDraft}>
      {(values) => <FullEditor initialValues={values} storedValues={null} />}
    </RecordScreen>
  );
}
