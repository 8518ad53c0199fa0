import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { EmptyState } from '@/components/screen/EmptyState';
import type { DocumentInput } from '@/domain/inputSchemas';
import { toggleTask } from '@/domain/markdownEditing';
import { MarkdownPreview } from '@/features/markdown/MarkdownPreview';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { strings } from '@/i18n/strings';

export function BodyPreview({ form }: { form: SchemaForm<DocumentInput> }): ReactNode {
  const body = useWatch({ control: form.control, name: 'body' });
  if (body.trim() === '')
    return (
      <EmptyState
        icon="document-text"
        title={strings.documents.emptyPreviewTitle}
        body={strings.documents.emptyPreviewBody}
      />
    );
  return (
    <MarkdownPreview
      source={body}
      onToggleTask={(lineIndex) => form.setValue('body', toggleTask(form.getValues('body'), lineIndex))}
    />
  );
}
