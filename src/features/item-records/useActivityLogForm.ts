import * as v from 'valibot';
import { activityLogTextSchema } from '@/domain/fieldSchemas';
import { createEntryDateSchema, type ActivityLogInput } from '@/domain/inputSchemas';
import type { LocalDate } from '@/domain/localDate';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { useFormatter } from '@/i18n/FormatterContext';

export type ActivityLogForm = SchemaForm<{ date: LocalDate | null; text: string }, ActivityLogInput>;

/** The date of a new log is null until the user picks one, so that it follows the current date across midnight. */
export function useActivityLogForm(log?: ActivityLogInput): ActivityLogForm {
  const { today } = useFormatter();
  const schema = v.object({
    date: v.nullable(createEntryDateSchema(today, log?.date), today),
    text: activityLogTextSchema,
  });
  return useSchemaForm(schema, { date: log?.date ?? null, text: log?.text ?? '' });
}
