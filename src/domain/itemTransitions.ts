import type { Item, ItemStatus, Obligation, Project } from './item';
import { joinParagraphs } from './text';

/** Completing sets `completedAt`. Any other status clears `completedAt` and `abandonedAt`. */
export function changeStatus(item: Item, status: ItemStatus, now: Date): Item {
  const updatedAt = now.toISOString();
  return { ...item, status, updatedAt, completedAt: status === 'completed' ? updatedAt : null, abandonedAt: null };
}

export function markAbandoned(project: Project, now: Date): Project {
  const updatedAt = now.toISOString();
  return { ...project, status: 'completed', updatedAt, completedAt: null, abandonedAt: updatedAt };
}

type Conversion = {
  /** The requestor and due date as text. A project has no fields for them, so they are appended to its notes. */
  detailText: string;
  remainingCapacity: number;
  now: Date;
};

/** The project keeps the status of `obligation`, except that it goes to the backlog when no capacity remains. */
export function convertObligation(obligation: Obligation, { detailText, remainingCapacity, now }: Conversion): Project {
  const { requestor, dueDate, ...commonFields } = obligation;
  return {
    ...commonFields,
    lane: 'project',
    objectives: [],
    notes: joinParagraphs([obligation.notes, detailText]),
    status: obligation.status === 'active' && remainingCapacity === 0 ? 'backlog' : obligation.status,
    updatedAt: now.toISOString(),
  };
}
