import type { ReactNode } from 'react';
import { RecordScreen } from '@/components/screen/RecordScreen';
import { useQuery } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { createEditableItemQuery } from '@/state/queries/itemQueries';
import { FullEditor } from './FullEditor';
import { toFormValues } from './itemFormValues';

export function ItemEditorScreen({ itemId }: { itemId: string }): ReactNode {
  const result = useQuery(createEditableItemQuery(itemId));
  return (
    <RecordScreen result={result} missingTitle={strings.detail.missingTitle}>
      {(editableItem) => {
        const values = toFormValues(editableItem);
        return <FullEditor initialValues={values} storedValues={values} />;
      }}
    </RecordScreen>
  );
}
