import type { AppStorage } from '@/data/storage';
import { LANES, type Item, type Lane } from '@/domain/item';
import type { AppServices } from '@/services/appServices';

/** A part of the data. An action names the scopes that it changed; a query names the scopes that it reads. */
export type Scope = `lane:${Lane}` | `item:${string}` | 'documents' | 'categories' | 'settings';

export type QueryContext = AppStorage & {
  services: AppServices;
  now: Date;
  /** The row count that a paged query reads. `loadNextPage` increases it. */
  rowLimit: number;
};

/** Queries with equal keys share one state in the store. A query without scopes loads once and never reloads. */
export type Query<Data> = {
  key: string;
  scopes: Scope[];
  load(context: QueryContext): Promise<Data>;
  /** Set on a paged query. */
  hasMore?(data: Data): boolean;
};

export type QueryState<Data> = { status: 'loading' | 'failed'; data?: undefined } | { status: 'loaded'; data: Data };

export type Page<Row> = { rows: Row[]; hasMore: boolean };

export const LANE_SCOPES: Scope[] = LANES.map((lane) => `lane:${lane}` as const);

export function getItemScopes(item: Pick<Item, 'id' | 'lane'>): Scope[] {
  return [`item:${item.id}`, `lane:${item.lane}`];
}

export function hasMoreRows(page: Page<unknown>): boolean {
  return page.hasMore;
}

/** `rows` is the result of a read with `rowLimit + 1`. The extra row indicates that more rows exist. */
export function toPage<Row>(rows: Row[], rowLimit: number): Page<Row> {
  return { rows: rows.slice(0, rowLimit), hasMore: rows.length > rowLimit };
}
