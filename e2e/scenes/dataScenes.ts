import { EMPTY, tapButtons, type Scene } from './scene';

const importFile = (file) => (app) => app.pickFile(app.getRow('Choose a file'), file);
const restoreFile = (file) => (app) => app.pickFile(app.getRow('Restore'), file);

export const DATA_SCENES: Record<string, Scene> = {
  documents: { route: '/documents', isMain: true },
  'documents-empty': { route: '/documents', ...EMPTY },
  'documents-import': { route: '/documents', prepare: (app) => app.pickFile('Import a document', 'someday.md') },
  'document-new': { route: '/documents/new' },
  'document-edit': { route: '/documents/outline', isMain: true, prepare: (app) => app.selectTab('Edit') },
  'document-preview': { route: '/documents/outline', isMain: true },
  'document-table': { route: '/documents/training-plan' },
  'document-open-link': {
    route: '/documents/outline',
    prepare: (app) => app.tap(app.getByRole('link', 'tide tables')),
  },
  'document-menu': { route: '/documents/outline', prepare: tapButtons('More actions') },
  'document-item-picker': { route: '/documents/outline', prepare: tapButtons('More actions', 'Change link') },
  'document-missing': { route: '/documents/deleted' },

  settings: { route: '/settings', isMain: true },
  'settings-limit-blocked': {
    route: '/settings',
    async prepare(app) {
      await tapButtons(
        'Increase limit',
        'Back',
        /^Projects/,
        /^Room for 1 more/,
        'Activate Record an EP',
        'Back',
        'Settings',
        'Decrease limit',
      )(app);
    },
  },
  privacy: { route: '/settings/privacy' },
  categories: { route: '/settings/categories' },
  'category-duplicate': {
    route: '/settings/categories',
    prepare: (app) => app.tap('New').then(() => app.getField('Name').fill('books')),
  },

  'restore-confirm': { route: '/settings', prepare: restoreFile('version-1.json') },
  'restore-done': {
    route: '/settings',
    prepare: (app) => restoreFile('version-1.json')(app).then(() => app.closeSheetWith('Replace everything')),
  },
  'restore-rejected': {
    route: '/settings',
    prepare: restoreFile({ name: 'export.json', content: '{"app":"twofold","formatVer' }),
  },
  import: { route: '/import', isMain: true },
  'import-list': { route: '/import', isMain: true, prepare: importFile('someday.md') },
  'import-readings': { route: '/import', prepare: importFile('readings.csv') },
  'import-question': {
    route: '/import',
    prepare: importFile({ name: 'meter.csv', content: 'Date,Gas\n01/02/2026,1.284\n03/04/2026,1.310' }),
  },
  'import-progress': {
    route: '/import',
    async prepare(app) {
      await importFile('ticktick.csv')(app);
      await app.setSqlFault({ pattern: 'INSERT INTO checklistEntries', mode: 'hang' });
      await app.tap('Import 4 items');
    },
  },

  'fault-open': { route: '/', sqlFault: { pattern: 'journal_mode', mode: 'reject' } },
  'fault-migration': { route: '/', sqlFault: { pattern: 'CREATE TABLE', mode: 'reject' } },
  'fault-unknown-route': { route: '/nowhere' },
};
