import type { ReactNode } from 'react';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/lists/ListRow';
import type { MonitorEntryInput } from '@/domain/inputSchemas';
import { describeValue } from '@/features/item-summary/descriptions';
import { useFormatter } from '@/i18n/FormatterContext';
import { joinDetails } from '@/i18n/phrases';

type MonitorEntryRowProps = { entry: MonitorEntryInput; change?: number | null; valueUnit: string; onPress?(): void };

export function MonitorEntryRow({ entry, change = null, valueUnit, onPress }: MonitorEntryRowProps): ReactNode {
  const formatter = useFormatter();
  return (
    <ListRow
      title={describeValue(entry.value, valueUnit, formatter)}
      subtitle={joinDetails(formatter.formatDate(entry.loggedDate), entry.note)}
      trailing={change !== null && <Badge label={formatter.formatSignedNumber(change)} />}
      onPress={onPress}
    />
  );
}
