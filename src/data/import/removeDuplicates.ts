import type { MonitorEntry } from '@/domain/entities';
import type { SkippedRow } from '@/domain/fileProblems';
import type { ItemContent } from '@/domain/item';
import type { RepositoryReader } from '../repository';
import type { ImportPlan, ItemImportPlan, MonitorImportPlan } from './importTypes';

/** Each stored key cancels one record, so a source can contain equal records and a repeated import still adds none. */
function partitionDuplicates<Row>(
  records: Row[],
  getKey: (record: Row) => string,
  storedKeys: string[],
): { unique: Row[]; duplicates: Row[] } {
  const countByKey = new Map<string, number>();
  for (const key of storedKeys) countByKey.set(key, (countByKey.get(key) ?? 0) + 1);

  const unique: Row[] = [];
  const duplicates: Row[] = [];
  for (const record of records) {
    const key = getKey(record);
    const remainingCount = countByKey.get(key) ?? 0;
    countByKey.set(key, remainingCount - 1);
    (remainingCount > 0 ? duplicates : unique).push(record);
  }
  return { unique, duplicates };
}

function addDuplicateRows(skippedRows: SkippedRow[], duplicates: Omit<SkippedRow, 'reason'>[]): SkippedRow[] {
  const duplicateRows = duplicates.map((row): SkippedRow => ({ ...row, reason: 'duplicate' }));
  return [...skippedRows, ...duplicateRows].sort((left, right) => left.line - right.line);
}

async function removeDuplicateItems(reader: RepositoryReader, plan: ItemImportPlan): Promise<ItemImportPlan> {
  const getKey = ({ lane, title }: ItemContent): string => `${lane}:${title}`;
  const storedItems = await reader.listItemsByTitle(plan.items.map(({ content }) => content.title));
  const { unique, duplicates } = partitionDuplicates(
    plan.items,
    ({ content }) => getKey(content),
    storedItems.map(getKey),
  );
  const duplicateRows = duplicates.map(({ line, content }) => ({ line, text: content.title }));
  return { ...plan, items: unique, skippedRows: addDuplicateRows(plan.skippedRows, duplicateRows) };
}

async function removeDuplicateEntries(reader: RepositoryReader, plan: MonitorImportPlan): Promise<MonitorImportPlan> {
  const getKey = ({ loggedDate, value }: Pick<MonitorEntry, 'loggedDate' | 'value'>): string =>
    `${loggedDate}:${value}`;
  const itemsWithTitle = await reader.listItemsByTitle([plan.monitor.title]);
  const id = plan.monitor.id ?? itemsWithTitle.find(({ lane }) => lane === 'monitor')?.id ?? null;
  const storedEntries = id === null ? [] : await reader.listChildren('monitorEntries', [id]);
  const { unique, duplicates } = partitionDuplicates(plan.entries, getKey, storedEntries.map(getKey));
  const duplicateRows = duplicates.map(({ line, sourceText }) => ({ line, text: sourceText }));
  return {
    ...plan,
    monitor: { ...plan.monitor, id },
    entries: unique,
    skippedRows: addDuplicateRows(plan.skippedRows, duplicateRows),
  };
}

/** An item is a duplicate by lane and title; a monitor entry by date and value. */
export function removeDuplicates(reader: RepositoryReader, plan: ImportPlan): Promise<ImportPlan> {
  return plan.type === 'items' ? removeDuplicateItems(reader, plan) : removeDuplicateEntries(reader, plan);
}
