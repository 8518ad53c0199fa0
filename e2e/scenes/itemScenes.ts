import { EMPTY, tapButtons, type Scene } from './scene';

async function openLimitWarning(app) {
  await app.selectTab('Backlog');
  await app.tap(/^Activate Learn conversational Spanish/);
}

function typeNewTitle(title: string, ...buttonNames: string[]) {
  return async (app) => {
    await app.tap('New');
    await app.getField('Title').fill(title);
    await tapButtons(...buttonNames)(app);
  };
}

export const ITEM_SCENES: Record<string, Scene> = {
  'sheet-limit': { route: '/lanes/project', isMain: true, prepare: openLimitWarning },
  'sheet-swap': {
    route: '/lanes/project',
    prepare: (app) => openLimitWarning(app).then(() => app.tap('Swap Run a half marathon')),
  },
  'sheet-complete': { route: '/items/novel', prepare: tapButtons('Complete') },
  'sheet-complete-monitor': { route: '/items/weight', prepare: tapButtons('Complete') },
  'sheet-delete': { route: '/items/passport', isMain: true, prepare: tapButtons('Delete') },
  'sheet-reopen': {
    route: '/lanes/project',
    prepare: (app) => app.selectTab('Completed').then(() => app.swipe('Start a podcast', 'right')),
  },
  'sheet-menu': { route: '/items/passport', prepare: tapButtons('More actions') },
  'sheet-convert': { route: '/items/passport', prepare: tapButtons('More actions', 'Make it a project') },
  'sheet-abandon': { route: '/items/marathon', prepare: tapButtons('More actions', 'Let it go') },
  'sheet-add-entry': { route: '/items/weight', isMain: true, prepare: tapButtons('Add entry') },
  'sheet-edit-entry': { route: '/items/weight', prepare: tapButtons(/^73.1 kg/) },
  'sheet-learning': { route: '/items/novel', prepare: tapButtons('Add a learning or achievement') },
  'sheet-edit-log': { route: '/items/novel', prepare: tapButtons(/1,400 words/) },
  'sheet-step-menu': {
    route: '/items/passport',
    prepare: (app) => app.longPress(app.getByRole('checkbox', 'Fill in the form')),
  },

  'editor-sheet': { route: '/', isMain: true, prepare: typeNewTitle('Renew passport') },
  'editor-sheet-requestor': { route: '/', prepare: typeNewTitle('Water the plants', 'Mine') },
  'editor-sheet-leisure': { route: '/lanes/leisure', prepare: tapButtons('New') },
  'editor-sheet-period': { route: '/lanes/monitor', prepare: tapButtons('New', 'Every week') },
  'editor-sheet-at-limit': { route: '/lanes/project', prepare: tapButtons('New', 'Save to Backlog') },
  'editor-date': { route: '/', prepare: tapButtons('New', 'Due date') },
  'editor-discard': { route: '/', prepare: typeNewTitle('Renew passport', 'Cancel') },
  'editor-write-failed': {
    route: '/',
    prepare: (app) =>
      app
        .setSqlFault({ pattern: 'INSERT INTO items', mode: 'reject' })
        .then(() => typeNewTitle('Renew passport', 'Save')(app)),
  },
  'editor-draft-offer': {
    route: '/',
    async prepare(app) {
      await typeNewTitle('Book the ferry', 'More')(app);
      await app.getByRole('heading', 'New obligation').waitFor();
      await app.launch('/', { dataset: 'sample' });
    },
  },
  'editor-invalid-period': {
    route: '/lanes/monitor',
    ...EMPTY,
    isMain: true,
    prepare: (app) =>
      typeNewTitle('Electricity meter', 'More')(app).then(() => app.getField('Check every').fill('400')),
  },
  'editor-obligation': { route: '/items/passport/edit', isMain: true },
  'editor-project': { route: '/items/novel/edit' },
  'editor-project-scrolled': {
    route: '/items/novel/edit',
    prepare: (app) => app.scrollTo(app.getButton('Add log entry')),
  },
  'editor-leisure': { route: '/items/coast-path/edit' },

  'detail-project': { route: '/items/novel', isMain: true },
  'detail-project-scrolled': {
    route: '/items/novel',
    isMain: true,
    prepare: (app) => app.scrollTo(app.getButton('Show all')),
  },
  'detail-project-completed': { route: '/items/portfolio' },
  'detail-obligation': { route: '/items/passport', isMain: true },
  'detail-monitor': { route: '/items/weight', isMain: true },
  'detail-monitor-empty': { route: '/items/smoke-alarm' },
  'detail-leisure': { route: '/items/coast-path' },
  'detail-missing': { route: '/items/deleted' },
  'history-log': { route: '/items/novel/history' },
  'history-entries': { route: '/items/weight/history' },
  'history-empty': { route: '/items/smoke-alarm/history' },
  completion: {
    route: '/items/novel',
    isMain: true,
    prepare: (app) => app.tap('Complete').then(() => app.closeSheetWith('Complete')),
  },
};
