import type { ReactNode } from 'react';
import { DateField } from '@/components/forms/DateField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextField } from '@/components/forms/TextField';
import { Card, Column, Row } from '@/components/layout';
import { SectionHeader } from '@/components/lists/SectionHeader';
import type { ActivityLogInput } from '@/domain/inputSchemas';
import type { ActivityLogForm } from '@/features/item-records/useActivityLogForm';
import { strings } from '@/i18n/strings';
import { useActions } from '@/state/StoreContext';

export function LogComposer({ itemId, form }: { itemId: string; form: ActivityLogForm }): ReactNode {
  const { addActivityLog } = useActions();
  const { control } = form;

  async function addLog(input: ActivityLogInput): Promise<void> {
    await addActivityLog(itemId, input);
    form.reset();
  }

  return (
    <Column paddingBottom="sm">
      <SectionHeader title={strings.detail.activityLog} />
      <Card paddingHorizontal="lg" paddingTop="xs" paddingBottom="card-gap">
        <TextField
          control={control}
          name="text"
          label={strings.records.logPrompt}
          placeholder={strings.records.logPrompt}
          appearance="plain"
          multiline
          shouldHideBlankError
        />
        <Row flexWrap="wrap" justifyContent="space-between" columnGap="sm">
          <DateField control={control} name="date" label={strings.dates.date} kind="past" />
          <SubmitButton
            control={control}
            label={strings.detail.addToLog}
            variant="tinted"
            size="small"
            onPress={() => form.handleSubmit(addLog)()}
          />
        </Row>
      </Card>
    </Column>
  );
}
