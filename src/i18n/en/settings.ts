export const settings = {
  title: 'Settings',
  focus: 'Focus',
  limit: 'Active project limit',
  limitHint: (activeCount: number): string => `${activeCount} active now. Fewer finish faster.`,
  limitBlocked: (activeCount: number): string =>
    `You have ${activeCount} active projects. Finish or move one back to Backlog before lowering the limit.`,
  decreaseLimit: 'Decrease limit',
  increaseLimit: 'Increase limit',
  appearance: 'Appearance',
  colorSchemes: { system: 'System', light: 'Light', dark: 'Dark' },
  data: 'Your data',
  export: 'Export all data',
  exportHint: 'One JSON file with everything',
  exporting: 'Preparing your file…',
  exportFailed: 'The export couldn’t be made. Check your phone has free space, then try again.',
  saveToDirectory: 'Save an export to a folder',
  saveToDirectoryHint: 'The same file, where you choose',
  savedToDirectory: 'Export saved',
  version: (version: string): string => `Twofold ${version}`,
};

export const categories = {
  title: 'Leisure categories',
  hint: 'Tap to rename, drag to reorder',
  newCategory: 'New category',
  rename: 'Rename category',
  name: 'Name',
  deleteBody: 'Its items are kept, and show as “Uncategorised”.',
  emptyTitle: 'No categories',
  emptyBody: 'Categories sort your leisure plans. Add any you like.',
};

export const privacy = {
  title: 'Privacy',
  summary: 'Everything stays on this phone',
  summaryHint: 'No account, no tracking, no permissions.',
  sections: [
    {
      title: 'What is stored',
      body: 'Your items with their steps, logs, learnings and entries, your documents, categories and settings, and a draft of any item you are editing. They are in one database in Twofold’s private storage. Deleting the app deletes them.',
    },
    {
      title: 'Other copies on this phone',
      body: 'A restore first keeps a copy of the data it replaces, until the next restore. Your latest export stays in Twofold’s cache until the next export, or until the phone clears it. An iPhone also makes a temporary copy of a file you pick.',
    },
    {
      title: 'What leaves this phone',
      body: 'Twofold sends nothing. An export goes only where you send it, and isn’t encrypted. A link in a document opens in your browser only after you confirm. Web images are never loaded.',
    },
    {
      title: 'Phone backups',
      body: 'On Android, Twofold is left out of cloud backup. On an iPhone, the phone’s own backup to iCloud or a computer includes Twofold’s data if you have it on. On either, an export is the sure way to move to a new phone.',
    },
  ],
};
