import * as v from 'valibot';
import { resolveDocumentTitle } from '@/domain/documents';
import { documentBodySchema } from '@/domain/fieldSchemas';
import { FileError } from '@/domain/fileProblems';
import type { DocumentInput } from '@/domain/inputSchemas';
import { splitLines } from '@/domain/text';
import { getBaseName, MAX_IMPORT_MEGABYTES, readFileText, type ReadableFile } from '../fileText';

export async function readDocumentFile(file: ReadableFile): Promise<DocumentInput> {
  const body = splitLines(await readFileText(file, MAX_IMPORT_MEGABYTES)).join('\n');
  if (body.trim() === '') throw new FileError({ code: 'empty' });
  if (!v.is(documentBodySchema, body)) throw new FileError({ code: 'documentTooLong' });
  return { title: resolveDocumentTitle(getBaseName(file.name), body), body, linkedItemId: null };
}
