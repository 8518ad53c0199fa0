import { useState, type ReactNode } from 'react';
import { LinearProgress } from '@/components/charts/LinearProgress';
import { IconButton } from '@/components/controls/IconButton';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Text } from '@/components/Text';
import { strings } from '@/i18n/strings';
import { navigateBack } from '@/services/navigation';
import { useActions } from '@/state/StoreContext';
import { OverduePage } from './OverduePage';
import { ProjectPage } from './ProjectPage';
import { ResultsPage } from './ResultsPage';

/** The week's results, one page for each project that was active at the start, then the overdue items. */
export function ReviewPages({ initialProjectIds }: { initialProjectIds: string[] }): ReactNode {
  const { markWeekReviewed } = useActions();
  const [projectIds] = useState(initialProjectIds);
  const [pageIndex, setPageIndex] = useState(0);
  const pageCount = projectIds.length + 2;
  const showNextPage = (): void => setPageIndex(pageIndex + 1);

  function renderPage(): ReactNode {
    if (pageIndex === 0) return <ResultsPage onDone={showNextPage} />;
    const projectId = projectIds[pageIndex - 1];
    if (projectId !== undefined) return <ProjectPage key={projectId} itemId={projectId} onDone={showNextPage} />;
    return <OverduePage onDone={() => markWeekReviewed().then(navigateBack)} />;
  }

  return (
    <>
      <NavigationBar
        leading={<IconButton icon="close" label={strings.common.close} onPress={navigateBack} />}
        center={<LinearProgress fraction={(pageIndex + 1) / pageCount} label={strings.review.title} />}
      >
        <Text variant="caption">{strings.review.position(pageIndex, pageCount)}</Text>
      </NavigationBar>
      {renderPage()}
    </>
  );
}
