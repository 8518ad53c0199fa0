import { Theme } from '@tamagui/core';
import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/controls/IconButton';
import { Card } from '@/components/layout';
import { DragHandle, type RowControls } from '@/components/lists/DragHandle';
import { ListRow } from '@/components/lists/ListRow';
import { ReorderableList } from '@/components/lists/ReorderableList';
import { EmptyState } from '@/components/screen/EmptyState';
import { FloatingButton } from '@/components/screen/FloatingButton';
import { QueryContent } from '@/components/screen/QueryContent';
import { TitledScreen } from '@/components/screen/TitledScreen';
import { DeleteSheet } from '@/components/sheets/DeleteSheet';
import type { LeisureCategory } from '@/domain/entities';
import { getIds, moveElement } from '@/domain/ordering';
import { useQuery } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { categoriesQuery } from '@/state/queries/settingsQueries';
import { useActions } from '@/state/StoreContext';
import { CategorySheet } from './CategorySheet';

type OpenSheet = { type: 'edit'; category?: LeisureCategory } | { type: 'delete'; category: LeisureCategory };

export function CategoriesScreen(): ReactNode {
  const { deleteCategory, reorderCategories } = useActions();
  const result = useQuery(categoriesQuery);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const text = strings.categories;
  const addCategory = (): void => setSheet({ type: 'edit' });
  const closeSheet = (): void => setSheet(null);

  function renderRow(category: LeisureCategory, _index: number, controls: RowControls): ReactNode {
    return (
      <Card flexDirection="row" alignItems="center" minHeight={56} marginBottom="card-gap" paddingLeft="lg">
        <ListRow
          title={category.name}
          accessibilityActions={controls.moveActions}
          onPress={() => setSheet({ type: 'edit', category })}
        />
        <IconButton
          icon="trash-outline"
          color="secondary-color"
          label={strings.itemActions.nameTarget(strings.common.delete, category.name)}
          hasFrame={false}
          onPress={() => setSheet({ type: 'delete', category })}
        />
        <DragHandle title={category.name} controls={controls} />
      </Card>
    );
  }

  return (
    <Theme name="leisure">
      <TitledScreen title={text.title} subtitle={text.hint}>
        <QueryContent result={result}>
          {(categories) =>
            categories.length === 0 ? (
              <EmptyState
                icon="pricetag"
                title={text.emptyTitle}
                body={text.emptyBody}
                action={{ label: strings.common.add, icon: 'add', onPress: addCategory }}
              />
            ) : (
              <ReorderableList
                rows={categories}
                renderRow={renderRow}
                onMove={(fromIndex, toIndex) => reorderCategories(moveElement(getIds(categories), fromIndex, toIndex))}
              />
            )
          }
        </QueryContent>
        <FloatingButton onPress={addCategory} />
      </TitledScreen>
      {sheet?.type === 'edit' && (
        <CategorySheet categories={result.data ?? []} category={sheet.category} onClose={closeSheet} />
      )}
      {sheet?.type === 'delete' && (
        <DeleteSheet
          title={strings.records.deleteTitle(sheet.category.name)}
          body={text.deleteBody}
          onConfirm={() => deleteCategory(sheet.category.id).then(closeSheet)}
          onCancel={closeSheet}
        />
      )}
    </Theme>
  );
}
