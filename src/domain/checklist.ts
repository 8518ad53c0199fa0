import type { ChecklistEntry, ChecklistState } from './entities';

export type ChecklistProgress = { doneCount: number; totalCount: number };

const NEXT_STATE: Record<ChecklistState, ChecklistState> = {
  unchecked: 'in_progress',
  in_progress: 'done',
  done: 'unchecked',
};

export function getNextState(state: ChecklistState): ChecklistState {
  return NEXT_STATE[state];
}

export function cycleState(entry: ChecklistEntry, now: Date): ChecklistEntry {
  return { ...entry, state: getNextState(entry.state), stateChangedAt: now.toISOString() };
}

/** Returns the first entry in progress, otherwise the first unchecked entry. `entries` is in `sortIndex` order. */
export function findNextEntry(entries: ChecklistEntry[]): ChecklistEntry | null {
  return (
    entries.find(({ state }) => state === 'in_progress') ?? entries.find(({ state }) => state === 'unchecked') ?? null
  );
}

export function getChecklistProgress(entries: { state: ChecklistState }[]): ChecklistProgress {
  return { doneCount: entries.filter(({ state }) => state === 'done').length, totalCount: entries.length };
}

/** An empty checklist is not done. */
export function isChecklistDone({ doneCount, totalCount }: ChecklistProgress): boolean {
  return totalCount > 0 && doneCount === totalCount;
}

export function countOpenEntries({ doneCount, totalCount }: ChecklistProgress): number {
  return totalCount - doneCount;
}
