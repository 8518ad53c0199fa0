import { router } from 'expo-router';
import { useEffect } from 'react';
import { useItemEditor } from '@/features/item-editor/ItemEditorContext';
import { useQuerySelector } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { openItem, openLane } from '@/services/navigation';
import { useServices } from '@/services/ServicesContext';
import { activeProjectsQuery } from '@/state/queries/projectQueries';

export function useAppShortcuts(): void {
  const { shortcuts } = useServices();
  const openEditor = useItemEditor();
  const primaryId = useQuerySelector(activeProjectsQuery, ({ projects }) => projects[0]?.id).data;

  useEffect(() => {
    // Some Android launchers reject shortcuts. The app works without them.
    shortcuts.setTitles(strings.dashboard.shortcuts).catch(() => undefined);
  }, [shortcuts]);

  useEffect(
    () =>
      shortcuts.addListener((shortcutId) => {
        if (shortcutId === 'newItem') openEditor({ lane: 'obligation', status: 'backlog' });
        else if (shortcutId === 'search') router.navigate('/search');
        else if (primaryId === undefined) openLane('project');
        else openItem(primaryId);
      }),
    [openEditor, primaryId, shortcuts],
  );
}
