import * as v from 'valibot';
import { CHECKLIST_STATES, LEARNING_KINDS } from './entities';
import {
  activityLogTextSchema,
  checklistTextSchema,
  createCheck,
  documentBodySchema,
  idSchema,
  localDateSchema,
  optionalTextSchema,
  periodValueSchema,
  requestorSchema,
  requiredTextSchema,
  titleSchema,
  type TextSchema,
} from './fieldSchemas';
import { PERIOD_UNITS, type LocalDate } from './localDate';

export const itemTextFields = { title: titleSchema, notes: optionalTextSchema };
export const obligationFields = { requestor: requestorSchema, dueDate: v.nullable(localDateSchema) };
export const projectFields = { objectives: v.array(requiredTextSchema) };
export const monitorFields = {
  periodValue: periodValueSchema,
  periodUnit: v.picklist(PERIOD_UNITS),
  valueUnit: optionalTextSchema,
};
export const leisureFields = { categoryId: v.nullable(idSchema), plannedDate: v.nullable(localDateSchema) };

export const itemContentSchema = v.variant('lane', [
  v.object({ lane: v.literal('obligation'), ...itemTextFields, ...obligationFields }),
  v.object({ lane: v.literal('project'), ...itemTextFields, ...projectFields }),
  v.object({ lane: v.literal('monitor'), ...itemTextFields, ...monitorFields }),
  v.object({ lane: v.literal('leisure'), ...itemTextFields, ...leisureFields }),
]);

export const checklistEntryInputSchema = v.object({ text: checklistTextSchema, state: v.picklist(CHECKLIST_STATES) });
export type ChecklistEntryInput = v.InferOutput<typeof checklistEntryInputSchema>;

export const activityLogInputSchema = v.object({ date: localDateSchema, text: activityLogTextSchema });
export type ActivityLogInput = v.InferOutput<typeof activityLogInputSchema>;

export const learningInputSchema = v.object({ kind: v.picklist(LEARNING_KINDS), text: requiredTextSchema });
export type LearningInput = v.InferOutput<typeof learningInputSchema>;

export const monitorEntryInputSchema = v.object({
  loggedDate: localDateSchema,
  value: v.nullable(v.pipe(v.number(), v.finite())),
  note: optionalTextSchema,
});
export type MonitorEntryInput = v.InferOutput<typeof monitorEntryInputSchema>;

export const documentInputSchema = v.object({
  title: optionalTextSchema,
  body: documentBodySchema,
  linkedItemId: v.nullable(idSchema),
});
export type DocumentInput = v.InferOutput<typeof documentInputSchema>;

/**
 * Rejects a date after `today`. `storedDate` is exempt: after a westward time zone change, the date of an existing
 * entry can be later than `today`, and the entry must stay editable.
 */
export function createEntryDateSchema(today: LocalDate, storedDate?: LocalDate): TextSchema {
  return v.pipe(
    localDateSchema,
    createCheck((date) => date <= today || date === storedDate, 'dateInFuture'),
  );
}
