import type { ImportSource } from '@/data/import/importSource';
import type { ImportResult } from '@/data/import/importTypes';
import { planImport, type ImportOptions } from '@/data/import/planImport';
import { removeDuplicates } from '@/data/import/removeDuplicates';
import type { Monitor } from '@/domain/item';
import type { Query } from '../query';
import { readOpenMonitors } from './dueQueries';

/** `sourceId` identifies `source` in the key. Records that already exist appear among the skipped rows. */
export function createImportPreviewQuery(
  sourceId: string,
  source: ImportSource,
  options: ImportOptions,
): Query<ImportResult & { options: ImportOptions }> {
  return {
    key: `importPreview:${sourceId}:${JSON.stringify(options)}`,
    scopes: [],
    load: ({ repository, now }) =>
      repository.read(async (reader) => {
        const { plan, ambiguities } = planImport(source, options, now);
        return { plan: plan && (await removeDuplicates(reader, plan)), ambiguities, options };
      }),
  };
}

export const openMonitorsQuery: Query<Monitor[]> = {
  key: 'openMonitors',
  scopes: ['lane:monitor'],
  load: ({ repository }) => repository.read(readOpenMonitors),
};
