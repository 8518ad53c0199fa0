import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ActionRow } from '@/components/lists/ActionRow';
import { ListRow } from '@/components/lists/ListRow';
import { renderCardRows } from '@/components/lists/renderCardRows';
import { SectionHeader } from '@/components/lists/SectionHeader';
import { VirtualizedColumn } from '@/components/lists/VirtualizedColumn';
import { Text } from '@/components/Text';
import { PARENT_LANES } from '@/domain/entities';
import { checklistLinesSchema } from '@/domain/listSyntax';
import { ActivityLogRow } from '@/features/item-records/ActivityLogRow';
import { LearningRow } from '@/features/item-records/LearningRow';
import { LineComposer } from '@/features/item-records/LineComposer';
import { MonitorEntryRow } from '@/features/item-records/MonitorEntryRow';
import { useActivityLogForm } from '@/features/item-records/useActivityLogForm';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { strings } from '@/i18n/strings';
import { openDocument } from '@/services/navigation';
import type { ItemDetail } from '@/state/queries/itemQueries';
import { useActions } from '@/state/StoreContext';
import { ChecklistHeader } from './ChecklistHeader';
import { ComposerGuard } from './ComposerGuard';
import { DetailHeader } from './DetailHeader';
import { LogComposer } from './LogComposer';
import { RecordSheet, type EditedRecord } from './RecordSheet';
import { StoredChecklistRow } from './StoredChecklistRow';

const TITLE_SCROLL_OFFSET = 80;
const checklistFormSchema = v.object({ text: checklistLinesSchema });

type DetailSectionsProps = {
  detail: ItemDetail;
  checklistEntryIds: string[];
  onTitleScrolledOut(isScrolledOut: boolean): void;
};

export function DetailSections({ detail, checklistEntryIds, onTitleScrolledOut }: DetailSectionsProps): ReactNode {
  const { item, childCounts, documents, recentLogs, learnings, recentEntries } = detail;
  const { addChecklistEntries } = useActions();
  const [editedRecord, setEditedRecord] = useState<EditedRecord | null>(null);
  // The composers' forms are here because the column unmounts a composer that is far from the viewport.
  const checklistForm = useSchemaForm(checklistFormSchema, { text: '' });
  const logForm = useActivityLogForm();

  const text = strings.detail;
  const hasChecklist = PARENT_LANES.checklistEntries.includes(item.lane);
  const isProject = item.lane === 'project';
  const objectives = isProject ? item.objectives : [];
  const showAllRow = (
    <ActionRow label={strings.common.showAll} icon="list" onPress={() => router.push(`/items/${item.id}/history`)} />
  );

  return (
    <>
      <VirtualizedColumn
        hasTextFields={hasChecklist}
        onScroll={(event) => onTitleScrolledOut(event.nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)}
      >
        <DetailHeader item={item} />

        {objectives.length > 0 && <SectionHeader title={text.objectives} />}
        {renderCardRows(
          objectives.map((objective, index) => (
            <ListRow
              key={index}
              leading={<Icon name="locate" size={24} color="accent" />}
              title={<Text>{objective}</Text>}
            />
          )),
        )}

        {hasChecklist && <ChecklistHeader itemId={item.id} lane={item.lane} />}
        {renderCardRows(
          checklistEntryIds.map((entryId) => (
            <StoredChecklistRow key={entryId} itemId={item.id} entryId={entryId} onEdit={setEditedRecord} />
          )),
          hasChecklist && (
            <LineComposer
              control={checklistForm.control}
              name="text"
              label={strings.records.addStep}
              schema={checklistLinesSchema}
              onAdd={(lines) => addChecklistEntries(item.id, lines)}
            />
          ),
        )}

        {isProject && <LogComposer itemId={item.id} form={logForm} />}
        {recentLogs.map((record) => (
          <ActivityLogRow
            key={record.id}
            log={record}
            onPress={() => setEditedRecord({ name: 'activityLogs', record })}
          />
        ))}
        {renderCardRows(childCounts.activityLogs > recentLogs.length && showAllRow)}

        {isProject && <SectionHeader title={text.learnings} />}
        {renderCardRows(
          learnings.map((record) => (
            <LearningRow
              key={record.id}
              learning={record}
              onPress={() => setEditedRecord({ name: 'learnings', record })}
            />
          )),
          isProject && (
            <ActionRow
              label={strings.common.add}
              accessibleName={strings.records.addLearning}
              onPress={() => setEditedRecord({ name: 'learnings' })}
            />
          ),
        )}

        {recentEntries.length > 0 && <SectionHeader title={text.entries} hint={String(childCounts.monitorEntries)} />}
        {item.lane === 'monitor' &&
          renderCardRows(
            recentEntries.map(({ entry, change }) => (
              <MonitorEntryRow
                key={entry.id}
                entry={entry}
                change={change}
                valueUnit={item.valueUnit}
                onPress={() => setEditedRecord({ name: 'monitorEntries', record: entry })}
              />
            )),
            childCounts.monitorEntries > recentEntries.length && showAllRow,
          )}

        <SectionHeader title={strings.documents.title} />
        {renderCardRows(
          documents.map(({ id, title }) => (
            <ListRow
              key={id}
              leading={<IconTile icon="document-text" size={32} />}
              title={title || strings.documents.untitled}
              hasChevron
              onPress={() => openDocument(id)}
            />
          )),
          <ActionRow
            label={strings.documents.newDocument}
            onPress={() => router.push(`/documents/new?linkedItemId=${item.id}`)}
          />,
        )}
      </VirtualizedColumn>
      {editedRecord && <RecordSheet item={item} edited={editedRecord} onClose={() => setEditedRecord(null)} />}
      <ComposerGuard checklistForm={checklistForm} logForm={logForm} />
    </>
  );
}
