import { formatCount } from '../phrases';

export const completion = {
  title: 'Project finished',
  activeDays: (count: number): string => (count === 1 ? 'day active' : 'days active'),
  doneSteps: (count: number): string => (count === 1 ? 'step done' : 'steps done'),
  logEntries: (count: number): string => (count === 1 ? 'log entry' : 'log entries'),
  learningPlaceholder: 'What did you learn? (optional)',
  next: 'What’s next',
  rank: (index: number): string => ['Now your Primary', 'Now your Secondary'][index] ?? 'Also active',
  backlogTop: 'Top of your backlog',
  nothingNext: 'A clear desk',
  nothingNextHint: 'Nothing is waiting. Enjoy it for a while.',
};

export const review = {
  title: 'Weekly review',
  position: (index: number, count: number): string => `${index + 1} of ${count}`,
  resultsTitle: 'Your week',
  projectTitle: 'Still the right one?',
  lastLog: 'Last log',
  addSmallerStep: 'Add a smaller step first',
  keepActive: 'Keep going',
  overdueTitle: 'Anything overdue?',
  nothingOverdue: 'Nothing is overdue',
  nothingOverdueHint: 'You’re up to date. See you next week.',
  next: 'Continue',
  finish: 'Finish review',
};

export const insights = {
  title: 'Insights',
  completedProjects: (count: number): string => (count === 1 ? 'project finished' : 'projects finished'),
  medianDays: 'median days',
  noMedian: '–',
  backlog: 'waiting',
  byWeek: 'Finished each week',
  weekRange: (weekCount: number): string => `Last ${formatCount(weekCount, 'week')}`,
  weekName: (date: string): string => `Week of ${date}`,
  noCompletions: 'Nothing finished in these weeks yet. Each item you complete adds a block.',
  chartSummary: (columns: { name: string; count: number }[]): string =>
    `Items finished. ${columns.map(({ name, count }) => `${name}: ${count}`).join(', ')}.`,
  learnings: 'What you’ve learned',
  noLearnings: 'Nothing noted yet',
  noLearningsHint: 'Learnings and achievements from your projects gather here.',
};
