import { serializeExport } from '@/data/backup/exportFile';
import { readDataset, replaceDataset, saveRecords, type ProgressListener } from '@/data/dataset';
import { buildImportRecords } from '@/data/import/importRecords';
import type { ImportPlan } from '@/data/import/importTypes';
import { removeDuplicates } from '@/data/import/removeDuplicates';
import { assertWithinActiveLimit } from '@/domain/activeLimit';
import type { Dataset } from '@/domain/entities';
import { toLocalDate } from '@/domain/localDate';
import type { JsonFile } from '@/services/appServices';
import { readActiveCapacity } from '../itemWrites';
import type { SliceContext } from '../mutation';

export type TransferSlice = {
  createExportFile(): Promise<JsonFile>;
  /** Saves the current data as the pre-restore backup, then replaces it with `dataset`. */
  restoreDataset(dataset: Dataset, onProgress?: ProgressListener): Promise<void>;
  /** Skips the records of `plan` that already exist. */
  importRecords(plan: ImportPlan, onProgress?: ProgressListener): Promise<void>;
};

export function createTransferSlice({ services, storage, runMutation, reloadScopes }: SliceContext): TransferSlice {
  return {
    async createExportFile() {
      const dataset = await storage.repository.read(readDataset);
      const now = services.clock.getNow();
      return { name: `twofold-${toLocalDate(now)}.json`, text: serializeExport(dataset, now) };
    },

    async restoreDataset(dataset, onProgress) {
      await runMutation(async ({ transaction, now }) => {
        await services.preRestoreBackup.stageFile(serializeExport(await readDataset(transaction), now));
        await replaceDataset(transaction, dataset, onProgress);
        const { activeCount, activeProjectLimit } = await readActiveCapacity(transaction);
        assertWithinActiveLimit(activeCount, activeProjectLimit);
        // The reload is deferred until the backup is committed, because one query reads the backup's existence.
        return [];
      });
      await services.preRestoreBackup.commitStagedFile().finally(() => reloadScopes('all'));
    },

    importRecords: (plan, onProgress) =>
      runMutation(async ({ transaction, now, generateId }) => {
        const uniquePlan = await removeDuplicates(transaction, plan);
        await saveRecords(
          transaction,
          await buildImportRecords(transaction, uniquePlan, { now, generateId }),
          onProgress,
        );
        return 'all';
      }),
  };
}
