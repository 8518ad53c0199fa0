import { getRemainingCapacity } from '@/domain/activeLimit';
import type { ItemStatus } from '@/domain/item';
import { changeStatus, convertObligation, markAbandoned } from '@/domain/itemTransitions';
import { toLocalDate } from '@/domain/localDate';
import { writeChildren } from '../childWrites';
import { moveItemToIndex, readActiveCapacity, writeItem } from '../itemWrites';
import { RecordNotFoundError, requireLaneItem, requireRecord, type SliceContext } from '../mutation';
import { getItemScopes } from '../query';

export type ItemStatusSlice = {
  /** Rejects with ActiveLimitError when the item is a project and the limit is reached. */
  activateItem(itemId: string): Promise<void>;
  /** Also reopens a completed or abandoned item. */
  moveItemToBacklog(itemId: string): Promise<void>;
  completeItem(itemId: string): Promise<void>;
  /** A non-blank `learningText` is added as a learning. */
  abandonProject(itemId: string, learningText: string): Promise<void>;
  /** Activates `incomingId` at the rank of `outgoingId`. A non-blank `logText` is added to the log of `outgoingId`. */
  swapProjects(outgoingId: string, incomingId: string, logText: string): Promise<void>;
  /** `detailText` describes the obligation's requestor and due date. */
  convertToProject(itemId: string, detailText: string): Promise<void>;
};

export function createItemStatusSlice({ runMutation }: SliceContext): ItemStatusSlice {
  function setStatus(itemId: string, status: ItemStatus): Promise<void> {
    return runMutation(async (context) => {
      const item = await requireRecord(context.transaction, 'items', itemId);
      if (item.status !== status) await writeItem(context, item, changeStatus(item, status, context.now));
      return getItemScopes(item);
    });
  }

  return {
    activateItem: (itemId) => setStatus(itemId, 'active'),
    moveItemToBacklog: (itemId) => setStatus(itemId, 'backlog'),
    completeItem: (itemId) => setStatus(itemId, 'completed'),

    abandonProject: (itemId, learningText) =>
      runMutation(async (context) => {
        const project = await requireLaneItem(context.transaction, ['project'], itemId);
        if (project.status === 'completed') return [];
        await writeItem(context, project, markAbandoned(project, context.now));
        if (learningText.trim() !== '') {
          await writeChildren(context, 'learnings', itemId, [{ kind: 'learning', text: learningText }]);
        }
        return getItemScopes(project);
      }),

    swapProjects: (outgoingId, incomingId, logText) =>
      runMutation(async (context) => {
        const { transaction, now } = context;
        const outgoing = await requireLaneItem(transaction, ['project'], outgoingId);
        const incoming = await requireLaneItem(transaction, ['project'], incomingId);
        if (outgoing.status !== 'active') throw new RecordNotFoundError('the active projects', outgoingId);
        if (incoming.status !== 'backlog') throw new RecordNotFoundError('the project backlog', incomingId);
        const activated = changeStatus(incoming, 'active', now);
        await writeItem(context, outgoing, changeStatus(outgoing, 'backlog', now));
        await writeItem(context, incoming, activated);
        await moveItemToIndex(transaction, activated, outgoing.sortIndex);
        if (logText.trim() !== '') {
          await writeChildren(context, 'activityLogs', outgoingId, [{ date: toLocalDate(now), text: logText }]);
        }
        return [...getItemScopes(outgoing), ...getItemScopes(incoming)];
      }),

    convertToProject: (itemId, detailText) =>
      runMutation(async (context) => {
        const { transaction, now } = context;
        const obligation = await requireLaneItem(transaction, ['obligation'], itemId);
        const { activeCount, activeProjectLimit } = await readActiveCapacity(transaction);
        const remainingCapacity = getRemainingCapacity(activeCount, activeProjectLimit);
        await writeItem(context, obligation, convertObligation(obligation, { detailText, remainingCapacity, now }));
        return [...getItemScopes(obligation), 'lane:project', 'documents'];
      }),
  };
}
