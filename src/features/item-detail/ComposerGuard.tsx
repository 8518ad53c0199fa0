import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { LeaveGuard } from '@/components/forms/LeaveGuard';
import type { ActivityLogForm } from '@/features/item-records/useActivityLogForm';
import type { SchemaForm } from '@/hooks/useSchemaForm';

type ComposerGuardProps = { checklistForm: SchemaForm<{ text: string }>; logForm: ActivityLogForm };

function hasText({ text }: { text: string }): boolean {
  return text.trim() !== '';
}

/** Asks for confirmation before the screen closes with text in one of its composers. */
export function ComposerGuard({ checklistForm, logForm }: ComposerGuardProps): ReactNode {
  const hasChecklistText = useWatch({ control: checklistForm.control, compute: hasText });
  const hasLogText = useWatch({ control: logForm.control, compute: hasText });
  return <LeaveGuard isEnabled={hasChecklistText || hasLogText} />;
}
