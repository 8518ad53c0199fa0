import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ChipGroup, type ChipOption } from '@/components/controls/ChipGroup';
import { NO_FILTER, type ItemFilter } from '@/domain/item';
import { strings } from '@/i18n/strings';
import type { LaneOverview } from '@/state/queries/laneQueries';
import { SPACE } from '@/theme/tokens';

type FilterBarProps = { overview: LaneOverview; selectedFilter: ItemFilter; onSelect(filter: ItemFilter): void };

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
});

function listFilters(overview: LaneOverview): ChipOption<ItemFilter>[] {
  if (overview.lane === 'obligation') {
    return [
      { label: strings.lanes.filterMine, value: { type: 'requestor', hasRequestor: false } },
      { label: strings.lanes.filterOthers, value: { type: 'requestor', hasRequestor: true } },
    ];
  }
  if (overview.lane !== 'leisure') return [];
  const categories = [...overview.categories, { id: null, name: strings.items.noCategory }];
  return categories.map(({ id, name }) => ({ label: name, value: { type: 'category', categoryId: id } }));
}

export function FilterBar({ overview, selectedFilter, onSelect }: FilterBarProps): ReactNode {
  const filters = listFilters(overview);
  if (filters.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <ChipGroup
        name={strings.lanes.filter}
        options={[{ label: strings.lanes.filterAll, value: NO_FILTER }, ...filters]}
        selectedValue={selectedFilter}
        onSelect={onSelect}
      />
    </ScrollView>
  );
}
