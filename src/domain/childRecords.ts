import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import type { ActivityLog, ChecklistEntry, Learning, MonitorEntry } from './entities';
import {
  activityLogInputSchema,
  checklistEntryInputSchema,
  createEntryDateSchema,
  learningInputSchema,
  monitorEntryInputSchema,
  type ActivityLogInput,
  type ChecklistEntryInput,
  type LearningInput,
  type MonitorEntryInput,
} from './inputSchemas';
import { toLocalDate, type LocalDate, type Timestamp } from './localDate';

/** `stored` is the current version of the record, or undefined when the record is new. */
export type RecordContext<Entity> = { id: string; itemId: string; stored: Entity | undefined; now: Date };

/** Returns `date` at the local time of day of `now`, so that entries of one date keep their order of entry. */
function getLoggedAt(date: LocalDate, now: Date): Timestamp {
  if (date === toLocalDate(now)) return now.toISOString();
  const instant = parseISO(date);
  instant.setHours(now.getHours(), now.getMinutes(), now.getSeconds(), now.getMilliseconds());
  return instant.toISOString();
}

export function buildChecklistEntry(
  input: ChecklistEntryInput & { sortIndex: number },
  { id, itemId, stored, now }: RecordContext<ChecklistEntry>,
): ChecklistEntry {
  const fields = v.parse(checklistEntryInputSchema, input);
  const stateChangedAt = stored?.state === fields.state ? stored.stateChangedAt : now.toISOString();
  return { id, itemId, ...fields, sortIndex: input.sortIndex, stateChangedAt };
}

export function buildActivityLog(
  input: ActivityLogInput,
  { id, itemId, stored, now }: RecordContext<ActivityLog>,
): ActivityLog {
  v.assert(createEntryDateSchema(toLocalDate(now), stored?.date), input.date);
  return { id, itemId, ...v.parse(activityLogInputSchema, input), createdAt: stored?.createdAt ?? now.toISOString() };
}

export function buildLearning(input: LearningInput, { id, itemId, stored, now }: RecordContext<Learning>): Learning {
  return { id, itemId, ...v.parse(learningInputSchema, input), createdAt: stored?.createdAt ?? now.toISOString() };
}

export function buildMonitorEntry(
  input: MonitorEntryInput,
  { id, itemId, stored, now }: RecordContext<MonitorEntry>,
): MonitorEntry {
  v.assert(createEntryDateSchema(toLocalDate(now), stored?.loggedDate), input.loggedDate);
  const loggedAt = stored?.loggedDate === input.loggedDate ? stored.loggedAt : getLoggedAt(input.loggedDate, now);
  return { id, itemId, loggedAt, ...v.parse(monitorEntryInputSchema, input) };
}
