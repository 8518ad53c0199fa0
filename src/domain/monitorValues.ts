import { subtractDecimals } from './decimal';
import type { MonitorEntry } from './entities';
import { addPeriod, MIN_LOCAL_DATE, type LocalDate } from './localDate';

export type DatedValue = { date: LocalDate; value: number };

/** `change` is null when the entry has no value or no earlier entry has one. */
export type MonitorEntryChange = { entry: MonitorEntry; change: number | null };

export const CHART_RANGES = ['quarter', 'year', 'all'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

export const DEFAULT_CHART_RANGE: ChartRange = 'quarter';

/** A range ends at `lastValueDate`, so that a monitor without recent values still has a chart. */
export function getChartStartDate(range: ChartRange, lastValueDate: LocalDate): LocalDate {
  if (range === 'all') return MIN_LOCAL_DATE;
  return addPeriod(lastValueDate, { value: range === 'quarter' ? -3 : -12, unit: 'month' });
}

/** Pairs each entry with its difference from the nearest earlier value. `entries` and the result are newest first. */
export function computeChanges(entries: MonitorEntry[]): MonitorEntryChange[] {
  const changes: MonitorEntryChange[] = [];
  let previousValue: number | null = null;
  for (const entry of [...entries].reverse()) {
    const change = entry.value === null || previousValue === null ? null : subtractDecimals(entry.value, previousValue);
    changes.push({ entry, change });
    previousValue = entry.value ?? previousValue;
  }
  return changes.reverse();
}
