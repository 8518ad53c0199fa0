import type { ReactElement, ReactNode } from 'react';
import { ListRow } from '@/components/lists/ListRow';
import { renderCardRows } from '@/components/lists/renderCardRows';
import { SectionHeader } from '@/components/lists/SectionHeader';
import { VirtualizedColumn } from '@/components/lists/VirtualizedColumn';
import { Text } from '@/components/Text';
import type { ImportPlan } from '@/data/import/importTypes';
import { countPlannedRecords } from '@/data/import/planImport';
import { MonitorEntryRow } from '@/features/item-records/MonitorEntryRow';
import { joinDetails } from '@/i18n/phrases';
import { strings } from '@/i18n/strings';
import { ImportedItemRow } from './ImportedItemRow';

/** The skipped rows come first, so that a long list of records does not hide them. */
export function PlanList({ plan, header }: { plan: ImportPlan | null; header: ReactElement }): ReactNode {
  const text = strings.import;
  const skippedRows = plan?.skippedRows ?? [];
  const recordCount = plan ? countPlannedRecords(plan) : 0;
  const newMonitorTitle = plan?.type === 'monitorEntries' && plan.monitor.id === null && plan.monitor.title;
  return (
    <VirtualizedColumn>
      {header}
      {skippedRows.length > 0 && <SectionHeader title={text.skipped} hint={String(skippedRows.length)} />}
      {renderCardRows(
        skippedRows.map((row, index) => (
          <ListRow
            key={index}
            title={<Text numberOfLines={2}>{row.text}</Text>}
            subtitle={
              <Text variant="caption" color="warning">
                {joinDetails(text.skippedLine(row.line), text.skipReasons[row.reason])}
              </Text>
            }
          />
        )),
      )}
      {recordCount > 0 && <SectionHeader title={text.toAdd} hint={joinDetails(newMonitorTitle, String(recordCount))} />}
      {plan?.type === 'items' &&
        renderCardRows(plan.items.map((item, index) => <ImportedItemRow key={index} {...item} />))}
      {plan?.type === 'monitorEntries' &&
        renderCardRows(
          plan.entries.map((entry) => (
            <MonitorEntryRow key={entry.line} entry={entry} valueUnit={plan.monitor.valueUnit} />
          )),
        )}
    </VirtualizedColumn>
  );
}
