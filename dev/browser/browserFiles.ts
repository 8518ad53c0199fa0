import type { ReadableFile } from '@/data/fileText';
import type { FileService, PreRestoreBackupService } from '@/services/appServices';

const BACKUP_CACHE_NAME = 'pre-restore-backup';
const BACKUP_KEY = '/pre-restore-backup.json';
const STAGED_BACKUP_KEY = '/pre-restore-backup.staged.json';

function toReadableFile(name: string, blob: Blob): ReadableFile {
  return { name, byteCount: blob.size, readBytes: async () => new Uint8Array(await blob.arrayBuffer()) };
}

/** A file input stands in for the document picker, and a download for the share sheet. */
export const browserFiles: FileService = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? toReadableFile(file.name, file) : null);
      });
      input.click();
    }),

  async shareFile({ name, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },

  saveToDirectory: null,
};

/** Cache Storage stands in for the app's document directory. */
export const browserPreRestoreBackup: PreRestoreBackupService = {
  async stageFile(text) {
    const cache = await caches.open(BACKUP_CACHE_NAME);
    await cache.put(STAGED_BACKUP_KEY, new Response(text));
  },

  async commitStagedFile() {
    const cache = await caches.open(BACKUP_CACHE_NAME);
    const stagedResponse = await cache.match(STAGED_BACKUP_KEY);
    if (stagedResponse) await cache.put(BACKUP_KEY, stagedResponse);
  },

  async findFile() {
    const response = await caches.match(BACKUP_KEY);
    return response ? toReadableFile(BACKUP_KEY, await response.blob()) : null;
  },
};
