import { useState, type ReactNode } from 'react';
import { ChipButton } from '@/components/controls/ChipButton';
import { DateField } from '@/components/forms/DateField';
import { Column, Row } from '@/components/layout';
import type { Lane } from '@/domain/item';
import { strings } from '@/i18n/strings';
import type { ItemForm } from '../itemFormSchema';
import { CategoryField } from './CategoryField';
import { PeriodChip } from './PeriodChip';
import { RequestorField } from './RequestorField';

type QuickFieldsProps = { form: ItemForm; lane: Lane; onExpand(): Promise<void> };

/** The lane's most used fields, as the editor sheet shows them. */
export function QuickFields({ form, lane, onExpand }: QuickFieldsProps): ReactNode {
  const [isRequestorVisible, setIsRequestorVisible] = useState(false);
  const text = strings.editor;
  return (
    <Column gap={2}>
      {lane === 'obligation' && isRequestorVisible && <RequestorField form={form} appearance="framed" shouldFocus />}
      {lane === 'leisure' && <CategoryField form={form} />}
      <Row flexWrap="wrap" columnGap="sm">
        {lane === 'obligation' && (
          <DateField control={form.control} name="dueDate" label={text.dueDate} kind="scheduled" />
        )}
        {lane === 'obligation' && !isRequestorVisible && (
          <ChipButton
            icon="person-outline"
            label={strings.lanes.filterMine}
            onPress={() => setIsRequestorVisible(true)}
          />
        )}
        {lane === 'monitor' && <PeriodChip form={form} />}
        {lane === 'leisure' && (
          <DateField control={form.control} name="plannedDate" label={text.plannedDate} kind="scheduled" />
        )}
        <ChipButton icon="expand-outline" label={text.expand} onPress={onExpand} />
      </Row>
    </Column>
  );
}
