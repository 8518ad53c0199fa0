import type { ChecklistProgress } from '@/domain/checklist';
import type { LearningKind } from '@/domain/entities';
import type { Lane, OpenStatus } from '@/domain/item';
import { lanes } from './lanes';

const ITEM_NOUNS = { obligation: 'obligation', project: 'project', monitor: 'monitor', leisure: 'activity' };

export const editor = {
  newTitle: (lane: Lane): string => `New ${ITEM_NOUNS[lane]}`,
  editTitle: (lane: Lane): string => `Edit ${ITEM_NOUNS[lane]}`,
  lane: 'Lane',
  title: 'Title',
  titlePlaceholders: {
    obligation: 'What needs doing?',
    project: 'What will you finish?',
    monitor: 'What will you check?',
    leisure: 'What sounds fun?',
  },
  notes: 'Notes',
  notesPlaceholder: 'Anything worth remembering',
  expand: 'More',
  destination: 'Save to',
  requestor: 'Requestor',
  requestorQuestion: 'Who is it for?',
  requestorPlaceholder: 'Blank if it’s yours',
  dueDate: 'Due date',
  plannedDate: 'Planned date',
  category: 'Category',
  period: 'Check every',
  periodUnit: 'Period unit',
  periodUnits: { day: 'Days', week: 'Weeks', month: 'Months' },
  valueUnit: 'Unit',
  valueUnitPlaceholder: 'kg, kWh, bar',
  addObjective: 'Add objective',
  objectiveNumber: (index: number): string => `Objective ${index + 1}`,
  stepNumber: (index: number): string => `Step ${index + 1}`,
  recentRecords: 'Most recent',
  added: (lane: Lane, status: OpenStatus): string =>
    status === 'backlog' ? `Added to ${lanes.names[lane]} backlog` : `Added to ${lanes.names[lane]}, Active`,
  draftTitle: 'Pick up where you left off?',
  draftBody: (title: string): string =>
    title === '' ? 'You were editing an item when Twofold closed.' : `You were editing “${title}” when Twofold closed.`,
  resumeDraft: 'Continue editing',
  missingDraft: 'This draft is gone',
};

export const detail = {
  missingTitle: 'This item is gone',
  missingBody: 'It was deleted, or replaced by a restore.',
  objectives: 'Objectives',
  checklistTitle: (lane: Lane): string => (lane === 'project' ? 'Steps' : 'Checklist'),
  checklistCount: ({ doneCount, totalCount }: ChecklistProgress): string => `${doneCount} of ${totalCount}`,
  activityLog: 'Activity log',
  addToLog: 'Add to log',
  noLogs: 'Nothing logged yet',
  noRecordsBody: 'Go back to add the first one.',
  learnings: 'Learnings and achievements',
  entries: 'Entries',
  nextDue: 'Next due',
  trackingStopped: 'No longer tracked',
  noDate: 'None',
  chartRange: 'Chart range',
  chartRanges: { quarter: '3M', year: '1Y', all: 'All' },
  history: 'History',
  chartEmptyTitle: 'No values yet',
  chartEmpty: 'Add an entry with a value and its trend shows here.',
  chartChange: (change: string, date: string): string => `${change} since ${date}`,
  chartSummary: (count: number, first: string, last: string): string =>
    count === 1 ? `Chart of one value: ${first}` : `Chart of ${count} values, from ${first} to ${last}`,
  chartPoint: (value: string, date: string): string => `${value} on ${date}`,
};

export const records = {
  step: 'Step',
  stepPlaceholder: 'Something you could do in one sitting',
  addStep: 'Add step',
  editStep: 'Edit step',
  logPrompt: 'What did you get done?',
  addLog: 'Add log entry',
  editLog: 'Edit log entry',
  addLearning: 'Add a learning or achievement',
  editLearning: (kind: LearningKind): string => `Edit ${kind}`,
  learningKind: 'Kind',
  learningKinds: { learning: 'Learning', achievement: 'Achievement' },
  learningText: 'What’s worth keeping?',
  editEntry: 'Edit entry',
  value: 'Value',
  valueHint: (unit: string): string => (unit === '' ? 'Optional' : `${unit} · optional`),
  toggleSign: 'Change sign',
  note: 'Note',
  deleteTitle: (text: string): string => `Delete “${text}”?`,
};
