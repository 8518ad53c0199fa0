/** `path` locates a value in an export, such as `items.3.title`. */
export type FileProblem =
  | { code: 'tooLarge'; maxMegabytes: number }
  | { code: 'notUtf8' }
  | { code: 'empty' }
  | { code: 'documentTooLong' }
  | { code: 'truncatedExport' }
  | { code: 'foreignExport' }
  | { code: 'newerExport' }
  | { code: 'invalidValue'; path: string }
  | { code: 'duplicateValue'; path: string }
  | { code: 'missingParent'; path: string }
  | { code: 'missingDetail'; path: string }
  | { code: 'activeLimitExceeded'; activeCount: number; activeProjectLimit: number }
  | { code: 'jsonImport' }
  | { code: 'unclosedQuote'; line: number }
  | { code: 'unknownColumns' };

/** Thrown for a file that cannot be restored or imported. `i18n` maps `problem` to user-visible text. */
export class FileError extends Error {
  readonly problem: FileProblem;

  constructor(problem: FileProblem) {
    super(`File rejected: ${JSON.stringify(problem)}`);
    this.name = 'FileError';
    this.problem = problem;
  }
}

export type SkipReason =
  | 'heading'
  | 'missingTitle'
  | 'notATask'
  | 'abandoned'
  | 'duplicate'
  | 'unreadableDate'
  | 'futureDate'
  | 'missingValue'
  | 'unreadableValue'
  | 'extraCells';

/** A row of an import source that produces no record. `line` is 1-based. */
export type SkippedRow = { line: number; text: string; reason: SkipReason };
