import type { ChildCounts } from '@/domain/entities';
import type { Lane } from '@/domain/item';
import { formatCount, joinWithAnd } from '../phrases';
import { common } from './common';

function describeDeletion(lane: Lane, counts: ChildCounts, documentCount: number): string {
  const { checklistEntries, activityLogs, learnings } = counts;
  const children = joinWithAnd(
    checklistEntries > 0 &&
      (lane === 'project'
        ? formatCount(checklistEntries, 'step')
        : formatCount(checklistEntries, 'checklist entry', 'checklist entries')),
    activityLogs > 0 && formatCount(activityLogs, 'log entry', 'log entries'),
    learnings > 0 && formatCount(learnings, 'learning'),
  );
  const verb = checklistEntries + activityLogs + learnings === 1 ? 'goes' : 'go';
  return [
    children && `Its ${children} ${verb} with it.`,
    documentCount > 0 && 'Linked documents are kept.',
    common.irreversible,
  ]
    .filter(Boolean)
    .join(' ');
}

export const itemActions = {
  activate: 'Activate',
  complete: 'Complete',
  reopen: 'Reopen',
  moveToBacklog: 'Move to backlog',
  moveToTop: 'Move to top',
  abandon: 'Let it go',
  convert: 'Make it a project',
  log: 'Log',
  addEntry: 'Add entry',
  importEntries: 'Import readings',
  nameTarget: (action: string, title: string): string => `${action} ${title}`,

  completeTitle: (title: string): string => `Complete “${title}”?`,
  completeBody: (openStepCount: number): string =>
    openStepCount === 0
      ? 'It moves to Completed. You can reopen it later.'
      : `${formatCount(openStepCount, 'step is', 'steps are')} still open. It moves to Completed as it is.`,
  completeMonitorBody: 'Tracking stops, and it won’t come due again. To record a check, add an entry instead.',
  reopenTitle: (title: string): string => `Reopen “${title}”?`,
  reopenBody: 'It goes back to your backlog, with its history.',
  deleteTitle: (title: string, entryCount = 0): string =>
    entryCount === 0
      ? `Delete “${title}”?`
      : `Delete “${title}” and its ${formatCount(entryCount, 'entry', 'entries')}?`,
  deleteBody: describeDeletion,
  abandonTitle: (title: string): string => `Let go of “${title}”?`,
  abandonBody: 'Stopping is a decision too. It keeps its history, and you can reopen it whenever you like.',
  learningPrompt: 'What did you learn?',
  convertTitle: (title: string): string => `Make “${title}” a project?`,
  convertBody:
    'Its checklist becomes its steps, and its documents stay linked. Any requestor and due date go into its notes.',
  limitTitle: 'One thing has to give',
  limitWarning: (activeCount: number): string =>
    `You already have ${activeCount} active projects. Finish or move one back to Backlog first.`,
  keepInBacklog: 'Keep it in Backlog',
  swap: 'Swap',
  swapPrompt: 'Where did you leave off?',
  swapBody: (outgoingTitle: string, incomingTitle: string): string =>
    `“${outgoingTitle}” goes to your backlog, and “${incomingTitle}” takes its place.`,
  swapNote: 'Note for the log',
  swapPlaceholder: 'A line to help you pick it up again',

  activated: 'Moved to Active',
  movedToBacklog: 'Moved to Backlog',
  movedToTop: 'Moved to the top',
  completed: 'Finished. Nicely done.',
  deleted: 'Deleted',
  abandoned: 'Let go. It’s kept in Completed.',
  converted: 'It’s a project now',
  swapped: 'Swapped',
  entryAdded: 'Entry added',
};
