import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ChipGroup, type ChipOption } from '@/components/controls/ChipGroup';
import type { LeisureCategory } from '@/domain/entities';
import { NO_FILTER, type ItemFilter, type Lane } from '@/domain/item';
import { strings } from '@/i18n/strings';
import { SPACE } from '@/theme/tokens';

type FilterBarProps = {
  lane: Lane;
  categories?: LeisureCategory[];
  selectedFilter: ItemFilter;
  onSelect(filter: ItemFilter): void;
};

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
});

function listFilters(lane: Lane, categories: LeisureCategory[] = []): ChipOption<ItemFilter>[] {
  if (lane === 'obligation') {
    return [
      { label: strings.lanes.filterMine, value: { type: 'requestor', hasRequestor: false } },
      { label: strings.lanes.filterOthers, value: { type: 'requestor', hasRequestor: true } },
    ];
  }
  if (lane !== 'leisure') return [];
  const options = [...categories, { id: null, name: strings.items.noCategory }];
  return options.map(({ id, name }) => ({ label: name, value: { type: 'category', categoryId: id } }));
}

export function FilterBar({ lane, categories, selectedFilter, onSelect }: FilterBarProps): ReactNode {
  const filters = listFilters(lane, categories);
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
