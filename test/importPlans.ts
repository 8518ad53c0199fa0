import { readImportFile } from '@/data/import/importSource';
import { DEFAULT_IMPORT_OPTIONS, planImport, type ImportOptions } from '@/data/import/planImport';
import { createFile } from './builders';
import { NOW } from './clock';

/** An undefined `content` reads the fixture `fileName`. An empty `fileName` is pasted text. */
export async function planFile(fileName: string, content?: string | Uint8Array, options?: Partial<ImportOptions>) {
  return planImport(
    await readImportFile(createFile(fileName, content)),
    { ...DEFAULT_IMPORT_OPTIONS, ...options },
    NOW,
  );
}
