import * as v from 'valibot';
import { ENTITY_NAMES, type Dataset, type MonitorEntry } from '@/domain/entities';
import { FileError } from '@/domain/fileProblems';
import { filterByLane, getCommonFields, LANES, type Item } from '@/domain/item';
import type { Timestamp } from '@/domain/localDate';
import { MAX_RESTORE_MEGABYTES, readFileText, type ReadableFile } from '../fileText';
import { assertConsistency } from './exportConsistency';
import {
  EXPORT_APP_NAME,
  EXPORT_FORMAT_VERSION,
  exportHeaderSchema,
  exportSchema,
  type ExportContent,
} from './exportSchema';

type ParsedExport = { exportedAt: Timestamp; dataset: Dataset };

function findLastEntries(entries: MonitorEntry[]): Map<string, MonitorEntry> {
  const lastEntryByItemId = new Map<string, MonitorEntry>();
  for (const entry of entries) {
    const lastEntry = lastEntryByItemId.get(entry.itemId) ?? entry;
    const isLater = entry.loggedDate + entry.loggedAt >= lastEntry.loggedDate + lastEntry.loggedAt;
    if (isLater) lastEntryByItemId.set(entry.itemId, entry);
  }
  return lastEntryByItemId;
}

export function serializeExport({ settings, items, ...otherRecords }: Dataset, now: Date): string {
  const lastEntries = findLastEntries(otherRecords.monitorEntries);
  const content: ExportContent = {
    app: EXPORT_APP_NAME,
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: now.toISOString(),
    settings,
    items: items.map(getCommonFields),
    obligationDetails: filterByLane(items, 'obligation').map(({ id, requestor, dueDate }) => ({
      itemId: id,
      requestor,
      dueDate,
    })),
    projectDetails: filterByLane(items, 'project').map(({ id, objectives }) => ({ itemId: id, objectives })),
    monitorDetails: filterByLane(items, 'monitor').map(({ id, periodValue, periodUnit, valueUnit }) => ({
      itemId: id,
      periodValue,
      periodUnit,
      valueUnit,
      lastEntryAt: lastEntries.get(id)?.loggedAt ?? null,
    })),
    leisureDetails: filterByLane(items, 'leisure').map(({ id, categoryId, plannedDate }) => ({
      itemId: id,
      categoryId,
      plannedDate,
    })),
    ...otherRecords,
  };
  return JSON.stringify(content);
}

function parseJson(text: string): unknown {
  if (text.trim() === '') throw new FileError({ code: 'empty' });
  try {
    return JSON.parse(text);
  } catch {
    throw new FileError({ code: text.trimStart().startsWith('{') ? 'truncatedExport' : 'foreignExport' });
  }
}

/** `content` has passed `assertConsistency`, so each item has exactly one detail record, of its own lane. */
function joinItemDetails(content: ExportContent): Item[] {
  const detailByItemId = new Map<string, object>();
  for (const lane of LANES) {
    for (const { itemId, ...detail } of content[`${lane}Details`]) detailByItemId.set(itemId, detail);
  }
  return content.items.map((item) => ({ ...item, ...detailByItemId.get(item.id) }) as Item);
}

/** Throws FileError when `text` is not a complete and consistent export of a supported version. */
export function parseExport(text: string): ParsedExport {
  const json = parseJson(text);
  if (!v.is(exportHeaderSchema, json)) throw new FileError({ code: 'foreignExport' });
  if (json.formatVersion > EXPORT_FORMAT_VERSION) throw new FileError({ code: 'newerExport' });

  const result = v.safeParse(exportSchema, json, { abortEarly: true });
  if (!result.success) throw new FileError({ code: 'invalidValue', path: v.getDotPath(result.issues[0]) ?? '' });
  const content = result.output;
  assertConsistency(content);

  const records = Object.fromEntries(ENTITY_NAMES.map((name) => [name, content[name]]));
  const dataset = { ...records, items: joinItemDetails(content), settings: content.settings } as Dataset;
  return { exportedAt: content.exportedAt, dataset };
}

export async function readExportFile(file: ReadableFile): Promise<ParsedExport> {
  return parseExport(await readFileText(file, MAX_RESTORE_MEGABYTES));
}
