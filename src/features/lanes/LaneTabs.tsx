import { useState, type ReactNode } from 'react';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { LANE_ICONS } from '@/components/Icon';
import { Column } from '@/components/layout';
import { PlaceholderCard } from '@/components/PlaceholderCard';
import { EmptyState } from '@/components/screen/EmptyState';
import { FloatingButton } from '@/components/screen/FloatingButton';
import { getRemainingCapacity } from '@/domain/activeLimit';
import { ITEM_STATUSES, NO_FILTER, type ItemFilter, type ItemStatus } from '@/domain/item';
import { useItemEditor } from '@/features/item-editor/ItemEditorContext';
import { strings } from '@/i18n/strings';
import type { LaneOverview } from '@/state/queries/laneQueries';
import { FilterBar } from './FilterBar';
import { ItemList } from './ItemList';

export function LaneTabs({
  overview,
  initialStatus,
}: {
  overview: LaneOverview;
  initialStatus?: ItemStatus;
}): ReactNode {
  const { lane, counts } = overview;
  const openEditor = useItemEditor();
  const [status, setStatus] = useState(initialStatus ?? (counts.active > 0 ? 'active' : 'backlog'));
  const [filter, setFilter] = useState<ItemFilter>(NO_FILTER);
  const text = strings.lanes;

  function addItem(): void {
    openEditor({
      lane,
      status: status === 'active' ? 'active' : 'backlog',
      categoryId: filter.type === 'category' ? filter.categoryId : null,
    });
  }

  const remainingCapacity =
    overview.lane === 'project' && status === 'active'
      ? getRemainingCapacity(counts.active, overview.activeProjectLimit)
      : 0;
  const capacityAction =
    counts.backlog > 0
      ? { subtitle: strings.dashboard.chooseFromBacklog, onPress: () => setStatus('backlog') }
      : { subtitle: text.addProject, onPress: addItem };

  return (
    <>
      <Column paddingHorizontal="lg" paddingTop="sm" paddingBottom="sm">
        <SegmentedControl
          role="tab"
          name={text.names[lane]}
          values={ITEM_STATUSES}
          labels={text.statuses}
          counts={counts}
          selectedValue={status}
          onSelect={setStatus}
        />
      </Column>
      {counts[status] === 0 ? (
        <EmptyState
          icon={LANE_ICONS[lane]}
          title={text.emptyTitles[status]}
          body={text.emptyBodies[lane][status]}
          action={{ label: strings.common.add, icon: 'add', onPress: addItem }}
        />
      ) : (
        <>
          <FilterBar
            lane={lane}
            categories={overview.lane === 'leisure' ? overview.categories : undefined}
            selectedFilter={filter}
            onSelect={setFilter}
          />
          <ItemList
            listId={{ lane, status }}
            filter={filter}
            onClearFilter={() => setFilter(NO_FILTER)}
            footer={
              remainingCapacity > 0 ? (
                <PlaceholderCard title={text.remainingCapacity(remainingCapacity)} {...capacityAction} />
              ) : null
            }
          />
        </>
      )}
      <FloatingButton onPress={addItem} />
    </>
  );
}
