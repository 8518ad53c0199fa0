import { isWithinActiveLimit } from '@/domain/activeLimit';
import { CHILD_ENTITY_NAMES, ENTITY_NAMES, PARENT_LANES } from '@/domain/entities';
import { FileError, type FileProblem } from '@/domain/fileProblems';
import { isActiveProject, LANES, type Lane } from '@/domain/item';
import { getCategoryNameKey } from '@/domain/leisureCategories';
import type { ExportContent } from './exportSchema';

type ArrayName = Exclude<keyof ExportContent, 'app' | 'formatVersion' | 'exportedAt' | 'settings'>;
type PathProblemCode = Extract<FileProblem, { path: string }>['code'];
type Constraint<Name extends ArrayName> = {
  field: keyof ExportContent[Name][number] & string;
  code: PathProblemCode;
  isValid(record: ExportContent[Name][number]): boolean;
};

function assertConstraint<Name extends ArrayName>(
  content: ExportContent,
  name: Name,
  { field, code, isValid }: Constraint<Name>,
): void {
  const index = content[name].findIndex((record) => !isValid(record));
  if (index !== -1) throw new FileError({ code, path: `${name}.${index}.${field}` });
}

function assertUnique<Name extends ArrayName>(
  content: ExportContent,
  name: Name,
  field: Constraint<Name>['field'],
  getKey: (record: ExportContent[Name][number]) => unknown = (record) => record[field],
): void {
  const seenKeys = new Set<unknown>();
  content[name].forEach((record, index) => {
    const key = getKey(record);
    if (seenKeys.has(key)) throw new FileError({ code: 'duplicateValue', path: `${name}.${index}.${field}` });
    seenKeys.add(key);
  });
}

function assertUniqueKeys(content: ExportContent): void {
  for (const name of ENTITY_NAMES) assertUnique(content, name, 'id');
  for (const lane of LANES) assertUnique(content, `${lane}Details`, 'itemId');
  assertUnique(content, 'leisureCategories', 'name', ({ name }) => getCategoryNameKey(name));
}

function assertReferences(content: ExportContent): void {
  const laneByItemId = new Map(content.items.map(({ id, lane }) => [id, lane]));
  const categoryIds = new Set(content.leisureCategories.map(({ id }) => id));
  const hasParent = (itemId: string, lanes: readonly Lane[]): boolean =>
    lanes.some((lane) => lane === laneByItemId.get(itemId));
  const code = 'missingParent';

  for (const lane of LANES) {
    const name = `${lane}Details` as const;
    const detailItemIds = new Set(content[name].map(({ itemId }) => itemId));
    assertConstraint(content, name, { field: 'itemId', code, isValid: ({ itemId }) => hasParent(itemId, [lane]) });
    assertConstraint(content, 'items', {
      field: 'lane',
      code: 'missingDetail',
      isValid: (item) => item.lane !== lane || detailItemIds.has(item.id),
    });
  }
  for (const name of CHILD_ENTITY_NAMES) {
    assertConstraint(content, name, {
      field: 'itemId',
      code,
      isValid: ({ itemId }) => hasParent(itemId, PARENT_LANES[name]),
    });
  }
  assertConstraint(content, 'leisureDetails', {
    field: 'categoryId',
    code,
    isValid: ({ categoryId }) => categoryId === null || categoryIds.has(categoryId),
  });
  assertConstraint(content, 'documents', {
    field: 'linkedItemId',
    code,
    isValid: ({ linkedItemId }) => linkedItemId === null || laneByItemId.has(linkedItemId),
  });
}

function hasConsistentStatus({ lane, status, completedAt, abandonedAt }: ExportContent['items'][number]): boolean {
  if (abandonedAt !== null) return lane === 'project' && status === 'completed' && completedAt === null;
  return (status === 'completed') === (completedAt !== null);
}

function assertActiveProjects(content: ExportContent): void {
  const activeIds = new Set(content.items.filter(isActiveProject).map(({ id }) => id));
  const { activeProjectLimit } = content.settings;
  if (!isWithinActiveLimit(activeIds.size, activeProjectLimit)) {
    throw new FileError({ code: 'activeLimitExceeded', activeCount: activeIds.size, activeProjectLimit });
  }
  const code = 'invalidValue';
  assertConstraint(content, 'items', {
    field: 'sortIndex',
    code,
    isValid: (item) => !isActiveProject(item) || item.sortIndex < activeIds.size,
  });
  assertConstraint(content, 'activePeriods', {
    field: 'endedAt',
    code,
    isValid: ({ itemId, endedAt }) => endedAt !== null || activeIds.has(itemId),
  });
}

/** Checks the constraints that span records. Throws FileError for the first violation. */
export function assertConsistency(content: ExportContent): void {
  assertUniqueKeys(content);
  assertReferences(content);
  assertActiveProjects(content);
  assertUnique(content, 'items', 'sortIndex', ({ lane, status, sortIndex }) => `${lane}:${status}:${sortIndex}`);
  assertConstraint(content, 'items', { field: 'status', code: 'invalidValue', isValid: hasConsistentStatus });
}
