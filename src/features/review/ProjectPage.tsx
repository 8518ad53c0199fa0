import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { Column } from '@/components/layout';
import { ScrollColumn } from '@/components/lists/ScrollColumn';
import { QueryContent } from '@/components/screen/QueryContent';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { useItemActions } from '@/features/item-actions/ItemActionsContext';
import { useQuery } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { createProjectReportQuery } from '@/state/queries/projectQueries';
import { useActions } from '@/state/StoreContext';
import { PageTitle } from './PageTitle';
import { ProjectReportCards } from './ProjectReportCards';

export function ProjectPage({ itemId, onDone }: { itemId: string; onDone(): void }): ReactNode {
  const { moveItemToBacklog } = useActions();
  const { openSheet } = useItemActions();
  const result = useQuery(createProjectReportQuery(itemId));
  const item = result.data?.project;
  const text = strings.itemActions;
  return (
    <>
      <QueryContent result={result}>
        {(report) => (
          <ScrollColumn>
            <PageTitle title={report ? strings.review.projectTitle : strings.detail.missingTitle} />
            {report && <ProjectReportCards {...report} />}
          </ScrollColumn>
        )}
      </QueryContent>
      {result.status !== 'loading' && (
        <ScreenFooter>
          <Column width="100%">
            <Button
              label={item?.status === 'active' ? strings.review.keepActive : strings.review.next}
              onPress={onDone}
            />
          </Column>
          {item?.status === 'active' && (
            <>
              <Button
                label={text.moveToBacklog}
                variant="neutral"
                shouldGrow
                onPress={() => moveItemToBacklog(itemId).then(onDone)}
              />
              <Button
                label={text.complete}
                variant="neutral"
                shouldGrow
                onPress={() => openSheet({ type: 'complete', item, onDone })}
              />
              <Column width="100%">
                <Button
                  label={text.abandon}
                  variant="text"
                  size="medium"
                  onPress={() => openSheet({ type: 'abandon', item, onDone })}
                />
              </Column>
            </>
          )}
        </ScreenFooter>
      )}
    </>
  );
}
