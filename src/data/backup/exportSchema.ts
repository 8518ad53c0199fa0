import * as v from 'valibot';
import { COLOR_SCHEME_SETTINGS } from '@/domain/entities';
import { activeLimitSchema, idSchema, sortIndexSchema, timestampSchema } from '@/domain/fieldSchemas';
import {
  activityLogInputSchema,
  checklistEntryInputSchema,
  documentInputSchema,
  itemTextFields,
  learningInputSchema,
  leisureFields,
  monitorEntryInputSchema,
  monitorFields,
  obligationFields,
  projectFields,
} from '@/domain/inputSchemas';
import { ITEM_STATUSES, LANES } from '@/domain/item';
import { createCategoryNameSchema } from '@/domain/leisureCategories';

export const EXPORT_APP_NAME = 'twofold';
export const EXPORT_FORMAT_VERSION = 1;

const nullableTimestamp = v.nullable(timestampSchema);
const childKeys = { id: idSchema, itemId: idSchema };

export const exportHeaderSchema = v.object({ app: v.literal(EXPORT_APP_NAME), formatVersion: v.number() });

export const exportSchema = v.object({
  app: v.literal(EXPORT_APP_NAME),
  formatVersion: v.literal(EXPORT_FORMAT_VERSION),
  exportedAt: timestampSchema,
  settings: v.object({
    activeProjectLimit: activeLimitSchema,
    colorScheme: v.picklist(COLOR_SCHEME_SETTINGS),
    lastReviewedAt: nullableTimestamp,
  }),
  items: v.array(
    v.object({
      id: idSchema,
      lane: v.picklist(LANES),
      ...itemTextFields,
      status: v.picklist(ITEM_STATUSES),
      sortIndex: sortIndexSchema,
      createdAt: timestampSchema,
      updatedAt: timestampSchema,
      completedAt: nullableTimestamp,
      abandonedAt: nullableTimestamp,
    }),
  ),
  obligationDetails: v.array(v.object({ itemId: idSchema, ...obligationFields })),
  projectDetails: v.array(v.object({ itemId: idSchema, ...projectFields })),
  // The derived field lastEntryAt is written to an export but is not read from it.
  monitorDetails: v.array(v.object({ itemId: idSchema, ...monitorFields })),
  leisureDetails: v.array(v.object({ itemId: idSchema, ...leisureFields })),
  checklistEntries: v.array(
    v.object({
      ...childKeys,
      ...checklistEntryInputSchema.entries,
      sortIndex: sortIndexSchema,
      stateChangedAt: nullableTimestamp,
    }),
  ),
  activityLogs: v.array(v.object({ ...childKeys, ...activityLogInputSchema.entries, createdAt: timestampSchema })),
  learnings: v.array(v.object({ ...childKeys, ...learningInputSchema.entries, createdAt: timestampSchema })),
  monitorEntries: v.array(v.object({ ...childKeys, ...monitorEntryInputSchema.entries, loggedAt: timestampSchema })),
  activePeriods: v.array(v.object({ ...childKeys, startedAt: timestampSchema, endedAt: nullableTimestamp })),
  leisureCategories: v.array(
    v.object({ id: idSchema, name: createCategoryNameSchema([]), sortIndex: sortIndexSchema }),
  ),
  documents: v.array(v.object({ id: idSchema, ...documentInputSchema.entries, updatedAt: timestampSchema })),
});

export type ExportContent = v.InferOutput<typeof exportSchema>;
