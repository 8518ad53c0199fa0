import type { ReactNode } from 'react';
import { RecordScreen } from '@/components/screen/RecordScreen';
import { useQuery } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { createDocumentQuery } from '@/state/queries/documentQueries';
import { DocumentEditor } from './DocumentEditor';

export function DocumentScreen({ documentId }: { documentId: string }): ReactNode {
  const result = useQuery(createDocumentQuery(documentId));
  return (
    <RecordScreen result={result} missingTitle={strings.documents.missingTitle}>
      {({ title, body, linkedItemId }) => (
        <DocumentEditor documentId={documentId} initialValues={{ title, body, linkedItemId }} isNew={false} />
      )}
    </RecordScreen>
  );
}
