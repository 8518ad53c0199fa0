import { getDocumentExcerpt, stripMarkdown } from '@/domain/documents';
import type { Item } from '@/domain/item';
import { extractSnippet, foldText } from '@/domain/searchText';
import { ARRAY_PARAMETER, type ConnectionLock, type SqlConnection } from './connection';
import { selectItems } from './itemRows';

const CHILD_TABLES = ['checklistEntries', 'activityLogs', 'learnings'] as const;

type MatchSource = 'notes' | 'requestor' | 'objectives' | (typeof CHILD_TABLES)[number];
type SourceText = { source: MatchSource; text: string };

/** `snippet` is null when the title contains every term. */
export type ItemMatch = { item: Item; snippet: SourceText | null };
export type DocumentMatch = { id: string; title: string; snippet: string };

/** `terms` is the result of `parseSearchTerms`. A match contains every term, each in any of its fields. */
export type Search = {
  /** Ordered by matches in the title, then by status (active, backlog, completed), then newest first. */
  searchItems(terms: string[], limit: number): Promise<ItemMatch[]>;
  /** Ordered by matches in the title, then most recently updated first. `terms` must not be empty. */
  searchDocuments(terms: string[], limit: number): Promise<DocumentMatch[]>;
};

/** The number of terms that occur in the title, which is the first line of `searchText`. Term N is parameter N. */
function getTitleScoreSql(terms: string[]): string {
  const termScores = terms.map(
    (_, index) => `(instr(searchText, ?${index + 1}) BETWEEN 1 AND instr(searchText, char(10)))`,
  );
  return termScores.join(' + ') || 'NULL';
}

async function selectMatchingItems(connection: SqlConnection, terms: string[], limit: number): Promise<Item[]> {
  const termConditions = terms.map((_, index) => {
    const containsTerm = `instr(searchText, ?${index + 1})`;
    const parentIds = CHILD_TABLES.map((table) => `SELECT itemId FROM ${table} WHERE ${containsTerm}`);
    return `(${containsTerm} OR id IN (${parentIds.join(' UNION ALL ')}))`;
  });
  const order = `${getTitleScoreSql(terms)} DESC, status, createdAt DESC`;
  return selectItems(
    connection,
    `WHERE items.rowid IN (
       SELECT rowid FROM items WHERE ${['TRUE', ...termConditions].join(' AND ')}
       ORDER BY ${order} LIMIT ?${terms.length + 1})
     ORDER BY ${order}`,
    [...terms, limit],
  );
}

/** Returns at most one matching text for each item, child table and term. */
function selectChildTexts(
  connection: SqlConnection,
  items: Item[],
  terms: string[],
): Promise<(SourceText & { itemId: string })[]> {
  const queries = CHILD_TABLES.map(
    (table) => `SELECT '${table}' AS source, itemId, text FROM ${table} CROSS JOIN json_each(?) AS term
      WHERE itemId IN ${ARRAY_PARAMETER} AND instr(searchText, term.value) GROUP BY itemId, term.value`,
  );
  const parameters = [JSON.stringify(terms), JSON.stringify(items.map(({ id }) => id))];
  return connection.getAllAsync(
    queries.join(' UNION ALL '),
    CHILD_TABLES.flatMap(() => parameters),
  );
}

function listOwnTexts(item: Item): SourceText[] {
  const texts: SourceText[] = [{ source: 'notes', text: item.notes }];
  if (item.lane === 'obligation') texts.push({ source: 'requestor', text: item.requestor ?? '' });
  if (item.lane === 'project') texts.push({ source: 'objectives', text: item.objectives.join('\n') });
  return texts;
}

function findItemSnippet(item: Item, childTexts: SourceText[], terms: string[]): SourceText | null {
  const foldedTitle = foldText(item.title);
  const termsOutsideTitle = terms.filter((term) => !foldedTitle.includes(term));
  if (termsOutsideTitle.length === 0) return null;
  for (const { source, text } of [...listOwnTexts(item), ...childTexts]) {
    const snippet = extractSnippet(text, termsOutsideTitle);
    if (snippet !== null) return { source, text: snippet };
  }
  return null;
}

export function createSearch(runLocked: ConnectionLock): Search {
  return {
    searchItems: (terms, limit) =>
      runLocked(async (connection) => {
        const items = await selectMatchingItems(connection, terms, limit);
        const childTexts = await selectChildTexts(connection, items, terms);
        return items.map((item) => {
          const itemTexts = childTexts.filter(({ itemId }) => itemId === item.id);
          return { item, snippet: findItemSnippet(item, itemTexts, terms) };
        });
      }),

    searchDocuments: (terms, limit) =>
      runLocked(async (connection) => {
        const condition = terms.map((_, index) => `instr(searchText, ?${index + 1})`).join(' AND ');
        const order = `${getTitleScoreSql(terms)} DESC, updatedAt DESC`;
        const rows = await connection.getAllAsync<{ id: string; title: string; body: string }>(
          `SELECT id, title, body FROM documents WHERE rowid IN (
             SELECT rowid FROM documents WHERE ${condition} ORDER BY ${order} LIMIT ?${terms.length + 1})
           ORDER BY ${order}`,
          [...terms, limit],
        );
        return rows.map(({ id, title, body }) => {
          const snippet = extractSnippet(body, terms);
          return { id, title, snippet: snippet === null ? getDocumentExcerpt(title, body) : stripMarkdown(snippet) };
        });
      }),
  };
}
