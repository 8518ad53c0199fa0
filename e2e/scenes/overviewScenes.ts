import { EMPTY, tapButtons, type Scene } from './scene';

const LIST_STATEMENT = 'ORDER BY sortIndex ASC';

function openLaneWithFault(mode: 'reject' | 'hang') {
  return async (app) => {
    await app.setSqlFault({ pattern: LIST_STATEMENT, mode });
    await app.openRow('Obligations');
  };
}

const searchFor = (text: string) => (app) => app.getByRole('searchbox').fill(text);

export const OVERVIEW_SCENES: Record<string, Scene> = {
  dashboard: { route: '/', isMain: true },
  'dashboard-scrolled': { route: '/', isMain: true, prepare: (app) => app.scrollTo(app.getButton('Insights')) },
  'dashboard-fresh': { route: '/', ...EMPTY, isMain: true },
  'dashboard-fresh-scrolled': { route: '/', ...EMPTY, prepare: (app) => app.scrollTo(app.getRow('Restore')) },
  'dashboard-review-due': {
    route: '/',
    prepare: (app) => app.launch('/', { dataset: 'sample', now: '2027-01-18T09:00:00Z' }),
  },
  'dashboard-no-projects': { route: '/', ...EMPTY, prepare: (app) => app.addItem('Renew passport') },
  due: { route: '/due' },
  'due-empty': { route: '/due', ...EMPTY },

  'lane-projects': { route: '/lanes/project', isMain: true },
  'lane-projects-raised-limit': {
    route: '/settings',
    prepare: tapButtons('Increase limit', 'Increase limit', 'Back', /^Projects/),
  },
  'lane-projects-backlog': { route: '/lanes/project', isMain: true, prepare: (app) => app.selectTab('Backlog') },
  'lane-projects-completed': { route: '/lanes/project', prepare: (app) => app.selectTab('Completed') },
  'lane-obligations': { route: '/lanes/obligation', isMain: true },
  'lane-monitor': { route: '/lanes/monitor', isMain: true },
  'lane-one-row': { route: '/lanes/monitor', prepare: (app) => app.selectTab('Backlog') },
  'lane-leisure': { route: '/lanes/leisure', isMain: true, prepare: (app) => app.selectTab('Backlog') },
  'lane-many-rows': { route: '/lanes/obligation', dataset: 'large', prepare: (app) => app.selectTab('Completed') },
  'lane-empty': { route: '/lanes/leisure', ...EMPTY, isMain: true },
  'lane-no-filter-match': { route: '/lanes/leisure', prepare: (app) => app.selectOption('Outdoors') },
  'lane-loading': { route: '/', prepare: openLaneWithFault('hang') },
  'lane-read-failed': { route: '/', prepare: openLaneWithFault('reject') },
  'lane-swiping': { route: '/lanes/obligation', prepare: (app) => app.startSwipe('Renew passport', 145) },
  'lane-dragging': {
    route: '/lanes/obligation',
    prepare: (app) => app.startDrag('Return library books', 'Renew passport'),
  },

  'review-results': { route: '/review' },
  'review-project': { route: '/review', isMain: true, prepare: tapButtons('Continue', 'Keep going') },
  'review-add-step': { route: '/review', prepare: tapButtons('Continue', 'Add a smaller step first') },
  'review-overdue': { route: '/review', prepare: tapButtons('Continue', 'Keep going', 'Keep going') },
  'review-empty': { route: '/review', ...EMPTY, prepare: tapButtons('Continue') },
  insights: { route: '/insights', isMain: true },
  'insights-proportional': { route: '/insights', dataset: 'typical' },
  'insights-empty': { route: '/insights', ...EMPTY },
  search: { route: '/search', isMain: true, prepare: searchFor('letter') },
  'search-start': { route: '/search' },
  'search-no-match': { route: '/search', prepare: searchFor('zebra') },
};
