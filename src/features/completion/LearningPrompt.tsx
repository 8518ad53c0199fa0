import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { LeaveGuard } from '@/components/forms/LeaveGuard';
import { TextField } from '@/components/forms/TextField';
import { showErrorToast } from '@/components/toast/showToast';
import { optionalTextSchema } from '@/domain/fieldSchemas';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { strings } from '@/i18n/strings';
import { useActions } from '@/state/StoreContext';

const schema = v.object({ text: optionalTextSchema });

/** An optional learning. It is saved when the screen closes, by any means. */
export function LearningPrompt({ itemId }: { itemId: string }): ReactNode {
  const { addLearning } = useActions();
  const { control, getValues } = useSchemaForm(schema, { text: '' });
  const hasText = useWatch({ control, compute: ({ text }) => text.trim() !== '' });

  function saveLearning(): Promise<boolean> {
    return addLearning(itemId, { kind: 'learning', text: getValues('text') }).then(
      () => true,
      () => {
        showErrorToast(strings.common.writeFailed);
        return false;
      },
    );
  }

  return (
    <>
      <TextField
        control={control}
        name="text"
        label={strings.itemActions.learningPrompt}
        placeholder={strings.completion.learningPlaceholder}
        appearance="framed"
        multiline
      />
      <LeaveGuard isEnabled={hasText} canLeave={saveLearning} />
    </>
  );
}
