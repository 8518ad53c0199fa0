import { Theme } from '@tamagui/core';
import { useState, type ReactNode } from 'react';
import { renderCardRows } from '@/components/lists/renderCardRows';
import { MissingState } from '@/components/screen/MissingState';
import { QueryContent } from '@/components/screen/QueryContent';
import { TitledScreen } from '@/components/screen/TitledScreen';
import type { Item } from '@/domain/item';
import { ActivityLogRow } from '@/features/item-records/ActivityLogRow';
import { MonitorEntryRow } from '@/features/item-records/MonitorEntryRow';
import { useQuery } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { createActivityLogsQuery, createMonitorEntriesQuery } from '@/state/queries/historyQueries';
import { createItemQuery } from '@/state/queries/itemQueries';
import { HistoryList } from './HistoryList';
import { RecordSheet, type EditedRecord } from './RecordSheet';

/** All entries of a monitor, or the whole activity log of a project. */
export function ItemHistoryScreen({ itemId }: { itemId: string }): ReactNode {
  const result = useQuery(createItemQuery(itemId));
  const [editedRecord, setEditedRecord] = useState<EditedRecord | null>(null);
  const lane = result.data?.lane ?? 'project';

  function renderHistory(item: Item | null): ReactNode {
    if (item === null) return <MissingState title={strings.detail.missingTitle} />;
    if (item.lane === 'monitor') {
      return (
        <HistoryList query={createMonitorEntriesQuery(itemId)}>
          {(rows) =>
            renderCardRows(
              rows.map((row) => (
                <MonitorEntryRow
                  key={row.entry.id}
                  {...row}
                  valueUnit={item.valueUnit}
                  onPress={() => setEditedRecord({ name: 'monitorEntries', record: row.entry })}
                />
              )),
            )
          }
        </HistoryList>
      );
    }
    return (
      <HistoryList query={createActivityLogsQuery(itemId)}>
        {(logs) =>
          logs.map((record) => (
            <ActivityLogRow
              key={record.id}
              log={record}
              onPress={() => setEditedRecord({ name: 'activityLogs', record })}
            />
          ))
        }
      </HistoryList>
    );
  }

  return (
    <Theme name={lane}>
      <TitledScreen title={strings.detail.history} subtitle={result.data?.title}>
        <QueryContent result={result}>{renderHistory}</QueryContent>
      </TitledScreen>
      {result.data && editedRecord && (
        <RecordSheet item={result.data} edited={editedRecord} onClose={() => setEditedRecord(null)} />
      )}
    </Theme>
  );
}
