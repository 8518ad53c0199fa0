import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/screen/Screen';
import { useServices } from '@/services/ServicesContext';
import { DocumentEditor } from './DocumentEditor';

export function NewDocumentScreen({ linkedItemId }: { linkedItemId?: string }): ReactNode {
  const { generateId } = useServices();
  const [documentId] = useState(generateId);
  return (
    <Screen>
      <DocumentEditor
        documentId={documentId}
        initialValues={{ title: '', body: '', linkedItemId: linkedItemId ?? null }}
        isNew
      />
    </Screen>
  );
}
