import { useState, type ReactNode } from 'react';
import { SearchField } from '@/components/forms/SearchField';
import { IconTile } from '@/components/IconTile';
import { ActionRow } from '@/components/lists/ActionRow';
import { ListRow } from '@/components/lists/ListRow';
import { renderCardRows } from '@/components/lists/renderCardRows';
import { SectionHeader } from '@/components/lists/SectionHeader';
import { VirtualizedColumn } from '@/components/lists/VirtualizedColumn';
import { EmptyState } from '@/components/screen/EmptyState';
import { KeyboardSpacer } from '@/components/screen/KeyboardSpacer';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { QueryContent } from '@/components/screen/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { parseSearchTerms } from '@/domain/searchText';
import { useQueryWithPreviousData } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { openDocument, openItem } from '@/services/navigation';
import { createSearchQuery, type SearchResults } from '@/state/queries/searchQueries';
import { HighlightedText } from './HighlightedText';
import { ItemMatchRow } from './ItemMatchRow';

export function SearchScreen(): ReactNode {
  const [queryText, setQueryText] = useState('');
  const result = useQueryWithPreviousData(createSearchQuery(parseSearchTerms(queryText)));
  const text = strings.search;

  function renderResults({ terms, items, documents }: SearchResults): ReactNode {
    if (terms.length === 0) return <EmptyState icon="search" title={text.promptTitle} body={text.promptBody} />;
    if (items.rows.length + documents.rows.length === 0)
      return <EmptyState icon="search" title={text.noMatchTitle} body={text.noMatchBody} />;
    const showMoreRow = <ActionRow label={text.showMore} icon="chevron-down" onPress={result.loadNextPage} />;
    return (
      <VirtualizedColumn>
        {items.rows.length > 0 && (
          <SectionHeader title={text.items} hint={text.resultCount(items.rows.length, items.hasMore)} />
        )}
        {renderCardRows(
          items.rows.map((match) => (
            <ItemMatchRow key={match.item.id} {...match} terms={terms} onPress={() => openItem(match.item.id)} />
          )),
          items.hasMore && showMoreRow,
        )}
        {documents.rows.length > 0 && (
          <SectionHeader
            title={strings.documents.title}
            hint={text.resultCount(documents.rows.length, documents.hasMore)}
          />
        )}
        {renderCardRows(
          documents.rows.map(({ id, title, snippet }) => (
            <ListRow
              key={id}
              leading={<IconTile icon="document-text" />}
              title={<HighlightedText variant="label" text={title || strings.documents.untitled} terms={terms} />}
              subtitle={<HighlightedText variant="caption" numberOfLines={2} text={snippet} terms={terms} />}
              onPress={() => openDocument(id)}
            />
          )),
          documents.hasMore && showMoreRow,
        )}
      </VirtualizedColumn>
    );
  }

  return (
    <Screen>
      <NavigationBar center={<SearchField label={strings.common.search} shouldFocus onSearch={setQueryText} />} />
      <QueryContent result={result}>{renderResults}</QueryContent>
      <KeyboardSpacer />
    </Screen>
  );
}
