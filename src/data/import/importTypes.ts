import type { ChecklistEntry, MonitorEntry } from '@/domain/entities';
import type { SkippedRow } from '@/domain/fileProblems';
import type { ItemContent } from '@/domain/item';
import type { Timestamp } from '@/domain/localDate';
import type { ValueColumn } from './monitorTable';

export type ImportedChecklistEntry = Pick<ChecklistEntry, 'text' | 'state'> & { stateChangedAt?: Timestamp | null };

/** `line` is the 1-based line of the source text. A null `completedAt` means that the item goes to the backlog. */
export type ImportedItem = {
  line: number;
  content: ItemContent;
  checklistEntries: ImportedChecklistEntry[];
  completedAt: Timestamp | null;
};

export type ImportedMonitorEntry = Omit<MonitorEntry, 'id' | 'itemId'> & { line: number; sourceText: string };

export type ItemImportPlan = { type: 'items'; items: ImportedItem[]; skippedRows: SkippedRow[] };

export type MonitorImportPlan = {
  type: 'monitorEntries';
  /** With a null `id`, the entries go to the monitor named `title`, which is created when it does not exist. */
  monitor: { id: string | null; title: string; valueUnit: string };
  entries: ImportedMonitorEntry[];
  skippedRows: SkippedRow[];
};

export type ImportPlan = ItemImportPlan | MonitorImportPlan;

/** Each property is present when the source does not settle it. A string is an example of an ambiguous cell. */
export type Ambiguities = { valueColumns?: ValueColumn[]; dateText?: string; numberText?: string };

/** `plan` is null until the options answer every ambiguity. */
export type ImportResult = { plan: ImportPlan | null; ambiguities?: Ambiguities };
