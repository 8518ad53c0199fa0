import type { ChecklistProgress } from '@/domain/checklist';
import type { ItemStatus, Lane } from '@/domain/item';
import type { Period } from '@/domain/localDate';
import { formatCount, joinDetails } from '../phrases';

const PERIOD_ADVERBS = { day: 'daily', week: 'weekly', month: 'monthly' };

const describePeriod = ({ value, unit }: Period): string => (value === 1 ? unit : formatCount(value, unit));

export const lanes = {
  names: { obligation: 'Obligations', project: 'Projects', monitor: 'Monitor', leisure: 'Leisure' },
  itemNames: { obligation: 'Obligation', project: 'Project', monitor: 'Monitor', leisure: 'Leisure' },
  statuses: { backlog: 'Backlog', active: 'Active', completed: 'Completed' },
  obligationSummary: (overdueCount: number, dueTodayCount: number): string =>
    joinDetails(overdueCount > 0 && `${overdueCount} overdue`, dueTodayCount > 0 && `${dueTodayCount} due today`) ||
    'Short tasks, for you or others',
  projectSummary: (activeCount: number, limit: number): string => `${activeCount} of ${limit} active`,
  monitorSummary: (dueCount: number): string =>
    dueCount > 0 ? `${dueCount} to check` : 'Things you check on a rhythm',
  leisureSummary: (plannedCount: number): string =>
    plannedCount > 0 ? `${plannedCount} planned` : 'Things you look forward to',
  filter: 'Filter',
  filterAll: 'All',
  filterMine: 'Mine',
  filterOthers: 'For others',
  noMatchTitle: 'Nothing matches',
  noMatchBody: 'There are items in this tab, but none under this filter.',
  remainingCapacity: (count: number): string => `Room for ${count} more`,
  addProject: 'Add a project',
  emptyTitles: { backlog: 'Nothing waiting', active: 'Nothing on the go', completed: 'Nothing finished yet' },
  emptyBodies: {
    obligation: {
      backlog: 'An errand, a form, a favour. Get it out of your head.',
      active: 'Add something to do soon, or activate one from your backlog.',
      completed: 'Swipe an obligation right to complete it.',
    },
    project: {
      backlog: 'Keep every big idea here until there’s room for it.',
      active: 'Add the project that matters most, or activate one from your backlog.',
      completed: 'Projects you finish are kept here, with all you learned.',
    },
    monitor: {
      backlog: 'Something to start checking one day? Note it here.',
      active: 'A meter, your weight, the smoke alarm. Set the period once.',
      completed: 'Monitors you stop tracking are kept here, with their entries.',
    },
    leisure: {
      backlog: 'Collect the books, films and days out you’d enjoy.',
      active: 'A book, a walk, a film. Add something that’s just for fun.',
      completed: 'The things you’ve enjoyed are kept here.',
    },
  } satisfies Record<Lane, Record<ItemStatus, string>>,
};

export const items = {
  rank: (index: number): string => ['Primary', 'Secondary'][index] ?? String(index + 1),
  activeDay: (dayCount: number): string => `Day ${dayCount}`,
  activeDuration: (dayCount: number): string => `${formatCount(dayCount, 'day')} active`,
  lastLogged: (dayCount: number): string =>
    `logged ${['today', 'yesterday'][Math.max(0, dayCount)] ?? `${dayCount} days ago`}`,
  inactive: (dayCount: number): string => `Quiet for ${dayCount} days`,
  abandoned: 'Let go',
  completed: 'Finished',
  nextStep: (text: string): string => `Next: ${text}`,
  noSteps: 'No steps yet',
  stepProgress: ({ doneCount, totalCount }: ChecklistProgress): string =>
    (doneCount > 0 ? `${doneCount} of ` : '') + formatCount(totalCount, 'step'),
  stepFraction: ({ doneCount, totalCount }: ChecklistProgress): string => `${doneCount}/${totalCount}`,
  stepsDone: ({ doneCount, totalCount }: ChecklistProgress): string =>
    `${doneCount} of ${formatCount(totalCount, 'step')} done`,
  stepsLeft: (count: number): string => `${formatCount(count, 'step')} left`,
  inProgress: 'In progress',
  inProgressName: (text: string): string => `${text}, in progress`,
  documentCount: (count: number): string => formatCount(count, 'document'),
  requestorBadge: (requestor: string): string => `For ${requestor}`,
  requestorPhrase: (requestor: string): string => `for ${requestor}`,
  dueOn: (date: string): string => `Due ${date}`,
  dueNow: 'Due now',
  dueToday: 'Due today',
  plannedToday: 'Planned for today',
  overdue: (dayCount: number): string => `Overdue by ${formatCount(dayCount, 'day')}`,
  periodLabel: (period: Period): string => `Every ${describePeriod(period)}`,
  periodPhrase: (period: Period): string => `every ${describePeriod(period)}`,
  periodAdverb: (period: Period): string =>
    period.value === 1 ? PERIOD_ADVERBS[period.unit] : `every ${describePeriod(period)}`,
  noEntries: 'No entries yet',
  entryWithoutValue: 'Checked',
  noCategory: 'Uncategorised',
};
