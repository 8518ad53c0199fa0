import type { AppStore } from './appStore';
import { dashboardDueQuery } from './queries/dueQueries';
import { activeProjectsQuery } from './queries/projectQueries';
import { settingsQuery } from './queries/settingsQueries';
import { weekResultsQuery } from './queries/weekQueries';

const STARTUP_QUERIES = [settingsQuery, weekResultsQuery, dashboardDueQuery, activeProjectsQuery];

/** Watches the settings and the dashboard's data for the lifetime of `store`. Resolves when each has loaded or failed. */
export function loadStartupQueries(store: AppStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(({ queryStates }) => {
      if (!STARTUP_QUERIES.every(({ key }) => key in queryStates)) return;
      unsubscribe();
      resolve();
    });
    for (const query of STARTUP_QUERIES) store.getState().watchQuery(query);
  });
}
