import { useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { SearchField } from '@/components/forms/SearchField';
import { Row } from '@/components/layout';
import { RowGroup } from '@/components/lists/RowGroup';
import { QueryContent } from '@/components/screen/QueryContent';
import { Sheet } from '@/components/sheets/Sheet';
import { SheetHeading } from '@/components/sheets/SheetHeading';
import { Text } from '@/components/Text';
import { parseSearchTerms } from '@/domain/searchText';
import { ItemMatchRow } from '@/features/search/ItemMatchRow';
import { useQueryWithPreviousData } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { createItemPickerQuery } from '@/state/queries/searchQueries';

type ItemPickerSheetProps = { isLinked: boolean; onSelect(itemId: string | null): void; onClose(): void };

export function ItemPickerSheet({ isLinked, onSelect, onClose }: ItemPickerSheetProps): ReactNode {
  const [queryText, setQueryText] = useState('');
  const terms = parseSearchTerms(queryText);
  const result = useQueryWithPreviousData(createItemPickerQuery(terms));
  const text = strings.documents;

  function selectItem(itemId: string | null): void {
    onSelect(itemId);
    onClose();
  }

  return (
    <Sheet name={text.link} onCancel={onClose}>
      <Row flexWrap="wrap" justifyContent="space-between" columnGap="md">
        <SheetHeading title={text.link} />
        <Button label={strings.common.cancel} variant="text" size="medium" onPress={onClose} />
      </Row>
      <SearchField label={text.findItem} onSearch={setQueryText} />
      {isLinked && (
        <Button label={text.unlink} icon="unlink" variant="neutral" size="medium" onPress={() => selectItem(null)} />
      )}
      <QueryContent result={result}>
        {({ rows, hasMore }) => (
          <>
            {rows.length === 0 && (
              <Text color="secondary-color" isCentered>
                {terms.length === 0 ? text.noItems : strings.search.noMatchTitle}
              </Text>
            )}
            <RowGroup>
              {rows.map((match) => (
                <ItemMatchRow key={match.item.id} {...match} terms={terms} onPress={() => selectItem(match.item.id)} />
              ))}
            </RowGroup>
            {hasMore && (
              <Text variant="caption" isCentered>
                {text.moreItems}
              </Text>
            )}
          </>
        )}
      </QueryContent>
    </Sheet>
  );
}
