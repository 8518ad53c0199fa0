import * as v from 'valibot';
import { normalizeDigits } from '@/domain/decimal';
import { CHECKLIST_STATES } from '@/domain/entities';
import {
  idSchema,
  localDateSchema,
  optionalChecklistTextSchema,
  periodValueSchema,
  titleSchema,
} from '@/domain/fieldSchemas';
import {
  activityLogInputSchema,
  learningInputSchema,
  leisureFields,
  monitorEntryInputSchema,
} from '@/domain/inputSchemas';
import { LANES, OPEN_STATUSES } from '@/domain/item';
import { checklistLinesSchema } from '@/domain/listSyntax';
import { PERIOD_UNITS } from '@/domain/localDate';
import type { SchemaForm } from '@/hooks/useSchemaForm';

/** A row of the objectives or the checklist. A blank row is dropped on saving. An objective ignores `state`. */
const lineSchema = v.object({ id: idSchema, text: v.string(), state: v.picklist(CHECKLIST_STATES) });

/** The structure of the form's values, which may be invalid. It is also the format of the stored draft. */
const draftSchema = v.object({
  id: idSchema,
  isNew: v.boolean(),
  lane: v.picklist(LANES),
  /** The destination of a new item. */
  status: v.picklist(OPEN_STATUSES),
  title: v.string(),
  notes: v.string(),
  requestor: v.string(),
  dueDate: v.nullable(localDateSchema),
  periodValue: v.string(),
  periodUnit: v.picklist(PERIOD_UNITS),
  valueUnit: v.string(),
  ...leisureFields,
  objectives: v.array(lineSchema),
  newObjectiveText: v.string(),
  checklistEntries: v.array(lineSchema),
  newChecklistText: v.string(),
  activityLogs: v.array(v.object({ id: idSchema, ...activityLogInputSchema.entries })),
  learnings: v.array(v.object({ id: idSchema, ...learningInputSchema.entries })),
  monitorEntries: v.array(v.object({ id: idSchema, ...monitorEntryInputSchema.entries })),
  /** The stored children that the form started with. Those that it no longer contains are deleted on saving. */
  loadedChildIds: v.array(idSchema),
});

export const itemFormSchema = v.object({
  ...draftSchema.entries,
  title: titleSchema,
  periodValue: v.pipe(
    v.string(),
    v.transform((text) => Number(normalizeDigits(text))),
    periodValueSchema,
  ),
  checklistEntries: v.array(v.object({ ...lineSchema.entries, text: optionalChecklistTextSchema })),
  newChecklistText: checklistLinesSchema,
});

export type Line = v.InferOutput<typeof lineSchema>;
export type ItemFormValues = v.InferInput<typeof itemFormSchema>;
export type ItemFormOutput = v.InferOutput<typeof itemFormSchema>;
export type ItemForm = SchemaForm<ItemFormValues, ItemFormOutput>;

const draftTextSchema = v.pipe(v.string(), v.parseJson(), draftSchema);

/** Returns null when there is no draft or `draftText` does not have the draft's structure. */
export function parseDraft(draftText: string | null): ItemFormValues | null {
  const result = v.safeParse(draftTextSchema, draftText);
  return result.success ? result.output : null;
}
