import { useState, type ReactElement, type ReactNode } from 'react';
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

const FIRST_PAGE_ROW_COUNT = 200;

/** The skipped rows come first, so that a long list of records does not hide them. */
export function PlanList({ plan, header }: { plan: ImportPlan | null; header: ReactElement }): ReactNode {
  const [rowLimit, setRowLimit] = useState(FIRST_PAGE_ROW_COUNT);
  const text = strings.import;
  const skippedRows = plan?.skippedRows ?? [];
  const recordCount = plan ? countPlannedRecords(plan) : 0;
  const recordLimit = Math.max(0, rowLimit - skippedRows.length);
  const newMonitorTitle = plan?.type === 'monitorEntries' && plan.monitor.id === null && plan.monitor.title;
  return (
    <VirtualizedColumn onEndReached={() => setRowLimit(rowLimit * 2)}>
      {header}
      {skippedRows.length > 0 && <SectionHeader title={text.skipped} hint={String(skippedRows.length)} />}
      {renderCardRows(
        skippedRows.slice(0, rowLimit).map((row, index) => (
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
      {recordCount > 0 && recordLimit > 0 && (
        <SectionHeader title={text.toAdd} hint={joinDetails(newMonitorTitle, String(recordCount))} />
      )}
      {plan?.type === 'items' &&
        renderCardRows(
          plan.items.slice(0, recordLimit).map((item, index) => <ImportedItemRow key={index} {...item} />),
        )}
      {plan?.type === 'monitorEntries' &&
        renderCardRows(
          plan.entries
            .slice(0, recordLimit)
            .map((entry) => <MonitorEntryRow key={entry.line} entry={entry} valueUnit={plan.monitor.valueUnit} />),
        )}
    </VirtualizedColumn>
  );
}
