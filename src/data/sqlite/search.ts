import { getDocumentExcerpt, stripMarkdown } from '@/domain/documents';
import type { Item } from '@/domain/item';
import { extractSnippet, foldText } from '@/domain/searchText';
import { ARRAY_PARAMETER, type ConnectionLock, type SqlConnection } from './connection';
import { selectItems } from './itemRows';

const CHILD_TABLES = ['checklistEntries', 'activityLogs', 'learnings'] as const;

/** The number of characters read on each side of a match in a document body. */
const BODY_CONTEXT_LENGTH = 600;

export type MatchSource = 'notes' | 'requestor' | 'objectives' | (typeof CHILD_TABLES)[number];
type SourceText = { source: MatchSource; text: string };

/** `snippet` is null when the title contains every term. */
export type ItemMatch = { item: Item; snippet: SourceText | null };
export type DocumentMatch = { id: string; title: string; snippet: string };

/** `terms` is the result of `parseSearchTerms`. A match contains every term, each in any of its fields. */
export type Search = {
  /** Active items first, then backlog items, then completed items; within each, the newest first. */
  searchItems(terms: string[], limit: number): Promise<ItemMatch[]>;
  /** Most recently updated first. `terms` must not be empty. */
  searchDocuments(terms: string[], limit: number): Promise<DocumentMatch[]>;
};

async function selectMatchingItems(connection: SqlConnection, terms: string[], limit: number): Promise<Item[]> {
  const termConditions = terms.map((_, index) => {
    const containsTerm = `instr(searchText, ?${index + 1})`;
    const parentIds = CHILD_TABLES.map((table) => `SELECT itemId FROM ${table} WHERE ${containsTerm}`);
    return `(${containsTerm} OR id IN (${parentIds.join(' UNION ALL ')}))`;
  });
  return selectItems(
    connection,
    `WHERE items.rowid IN (
       SELECT rowid FROM items WHERE ${['TRUE', ...termConditions].join(' AND ')}
       ORDER BY status, createdAt DESC LIMIT ?${terms.length + 1})
     ORDER BY status, createdAt DESC`,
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
        // An offset in searchText is scaled to an approximate offset in body, since folding changes lengths.
        const rows = await connection.getAllAsync<{ id: string; title: string; context: string }>(
          `SELECT id, title, substr(
             body,
             max(1, instr(searchText, ?1) * length(body) / length(searchText) - ${BODY_CONTEXT_LENGTH}),
             ${2 * BODY_CONTEXT_LENGTH}) AS context
           FROM documents WHERE ${terms.map((_, index) => `instr(searchText, ?${index + 1})`).join(' AND ')}
           ORDER BY updatedAt DESC LIMIT ?${terms.length + 1}`,
          [...terms, limit],
        );
        return rows.map(({ id, title, context }) => {
          const snippet = extractSnippet(context, terms);
          return { id, title, snippet: snippet === null ? getDocumentExcerpt(title, context) : stripMarkdown(snippet) };
        });
      }),
  };
}
