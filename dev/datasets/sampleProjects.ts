import type { ChecklistState } from '@/domain/entities';
import type { DatasetBuilder } from './datasetBuilder';

type EntryOptions = [text: string, state?: ChecklistState, daysAgo?: number];

const listUnchecked = (...texts: string[]): EntryOptions[] => texts.map((text) => [text]);

/** The entries were done four days apart, and the last of them `lastDaysAgo` days ago. */
const listDone = (lastDaysAgo: number, ...texts: string[]): EntryOptions[] =>
  texts.map((text, index) => [text, 'done', lastDaysAgo + 4 * (texts.length - 1 - index)]);

export function addSampleProjects({ addItem }: DatasetBuilder): void {
  addItem('project', 'Finish the novel’s first draft', {
    id: 'novel',
    status: 'active',
    activatedDaysAgo: 40,
    notes: 'Mornings before work. No editing until the end.',
    objectives: ['80,000 words, start to end', 'Ready for two readers by April'],
    checklistEntries: [
      ...listDone(2, ...[1, 2, 3, 4, 5, 6, 7].map((chapter) => `Draft chapter ${chapter}`)),
      ['Rewrite chapter 8', 'in_progress', 1],
      ...listUnchecked('Draft the storm scene', 'Draft the ending', 'Read it through once', 'Send it to two readers'),
    ],
    activityLogs: [
      ['Outlined the last act on index cards.', 14],
      ['Slow week. 600 words, but the right ones.', 9],
      ['Cut the flashback and moved the letter.', 4],
      ['1,400 words. The argument scene finally works.', 1],
    ],
    learnings: [
      ['achievement', 'Passed 50,000 words', 12],
      ['learning', 'Stop mid-scene to start faster', 8],
    ],
  });
  addItem('project', 'Run a half marathon', {
    id: 'marathon',
    status: 'active',
    activatedDaysAgo: 33,
    checklistEntries: [
      ...listDone(16, 'Buy proper shoes', '10 km without stopping', '12 km long run'),
      ...listUnchecked('14 km long run', '16 km long run', '18 km long run', 'Taper week', 'Race day'),
    ],
    activityLogs: [['12 km along the river. Knee felt fine.', 16]],
  });

  addItem('project', 'Learn conversational Spanish', {
    checklistEntries: listUnchecked(
      'Find a tutor',
      'First 500 words',
      'Past tenses',
      'Watch a film',
      'Read a short book',
      'Talk for an hour',
    ),
  });
  addItem('project', 'Build the garden shed', {
    checklistEntries: [
      ...listDone(90, 'Measure the plot', 'Order gravel'),
      ...listUnchecked(
        'Pour the base',
        'Frame the walls',
        'Raise the roof',
        'Felt the roof',
        'Hang the door',
        'Glaze the window',
        'Paint',
      ),
    ],
  });
  addItem('project', 'Record an EP', {
    checklistEntries: listUnchecked('Write four songs', 'Borrow a microphone', 'Book the hall'),
  });
  addItem('project', 'Digitise family photos');
  addItem('project', 'Restore Grandad’s radio');

  addItem('project', 'Start a podcast', { activatedDaysAgo: 190, abandonedDaysAgo: 160 });
  addItem('project', 'Pass the driving test', { activatedDaysAgo: 150, completedDaysAgo: 62 });
  addItem('project', 'Repaint the hallway', { activatedDaysAgo: 61, completedDaysAgo: 31 });
  addItem('project', 'Launch the portfolio site', {
    id: 'portfolio',
    activatedDaysAgo: 60,
    completedDaysAgo: 3,
    checklistEntries: listDone(10, 'Pick six pieces', 'Write the captions', 'Publish'),
    learnings: [['learning', 'Ship the plain version first', 3]],
  });
}
