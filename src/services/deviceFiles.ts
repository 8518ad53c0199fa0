import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { ReadableFile } from '@/data/fileText';
import type { FileService, JsonFile, PreRestoreBackupService } from './appServices';

const JSON_MIME_TYPE = 'application/json';
const BACKUP_FILE_NAME = 'pre-restore-backup.json';
const STAGED_BACKUP_FILE_NAME = 'pre-restore-backup.staged.json';

/**
 * Uses expo-document-picker because expo-file-system's picker does not return a file's display name on Android.
 * It accepts every type because file providers report JSON and CSV under inconsistent MIME types.
 */
async function pickFile(): Promise<ReadableFile | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (asset === undefined) return null;
  const file = new File(asset.uri);
  return { name: asset.name, byteCount: asset.size ?? file.size, readBytes: () => file.bytes() };
}

async function shareFile({ name, text }: JsonFile): Promise<void> {
  // The receiving app may read the file after shareAsync resolves, so the next export deletes it.
  const exportDirectory = new Directory(Paths.cache, 'export');
  if (exportDirectory.exists) exportDirectory.delete();
  exportDirectory.create();
  const file = new File(exportDirectory, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: JSON_MIME_TYPE, UTI: 'public.json' });
}

async function saveToDirectory({ name, text }: JsonFile): Promise<boolean> {
  try {
    const outputDirectory = await Directory.pickDirectoryAsync();
    outputDirectory.createFile(name, JSON_MIME_TYPE).write(text);
    return true;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED') return false;
    throw error;
  }
}

export const deviceFiles: FileService = {
  pickFile,
  shareFile,
  saveToDirectory: Platform.OS === 'android' ? saveToDirectory : null,
};

export const devicePreRestoreBackup: PreRestoreBackupService = {
  stageFile: async (text) => new File(Paths.document, STAGED_BACKUP_FILE_NAME).write(text),

  commitStagedFile: () =>
    new File(Paths.document, STAGED_BACKUP_FILE_NAME).move(new File(Paths.document, BACKUP_FILE_NAME), {
      overwrite: true,
    }),

  async findFile() {
    const file = new File(Paths.document, BACKUP_FILE_NAME);
    return file.exists ? { name: file.name, byteCount: file.size, readBytes: () => file.bytes() } : null;
  },
};
