import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { VirtualizedColumn } from '@/components/lists/VirtualizedColumn';
import { EmptyState } from '@/components/screen/EmptyState';
import { FloatingButton } from '@/components/screen/FloatingButton';
import { QueryContent } from '@/components/screen/QueryContent';
import { TitledScreen } from '@/components/screen/TitledScreen';
import { SearchButton } from '@/features/search/SearchButton';
import { useQuery } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { documentListQuery } from '@/state/queries/documentQueries';
import { DocumentCard } from './DocumentCard';
import { ImportDocumentButton } from './ImportDocumentButton';

function openNewDocument(): void {
  router.push('/documents/new');
}

export function DocumentListScreen(): ReactNode {
  const result = useQuery(documentListQuery);
  const text = strings.documents;
  return (
    <TitledScreen
      title={text.title}
      subtitle={result.data ? strings.items.documentCount(result.data.totalCount) : ''}
      buttons={
        <>
          <ImportDocumentButton />
          <SearchButton />
        </>
      }
    >
      <QueryContent result={result}>
        {({ rows }) =>
          rows.length === 0 ? (
            <EmptyState
              icon="document-text"
              title={text.emptyTitle}
              body={text.emptyBody}
              action={{ label: strings.common.add, icon: 'add', onPress: openNewDocument }}
            />
          ) : (
            <VirtualizedColumn onEndReached={result.loadNextPage}>
              {rows.map((document) => (
                <DocumentCard key={document.id} {...document} />
              ))}
            </VirtualizedColumn>
          )
        }
      </QueryContent>
      <FloatingButton onPress={openNewDocument} />
    </TitledScreen>
  );
}
