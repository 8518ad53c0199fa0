import type { HostInstance } from 'react-native';
import type { ReadableFile } from '@/data/fileText';
import type { AppStorage } from '@/data/storage';
import type { ColorSchemeSetting } from '@/domain/entities';

export type Clock = { getNow(): Date };

export type LocaleSettings = {
  languageTag: string;
  /** 0 is Sunday. */
  firstWeekday: number;
};

export type JsonFile = { name: string; text: string };

export type FileService = {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<ReadableFile | null>;
  /** Resolves in the same way whether or not the user cancels. */
  shareFile(file: JsonFile): Promise<void>;
  /** Resolves to false when the user cancels. Null on a platform whose share sheet can always save a file. */
  saveToDirectory: ((file: JsonFile) => Promise<boolean>) | null;
};

/** A staged backup replaces the current backup only on `commitStagedFile`, so a failed restore keeps the current one. */
export type PreRestoreBackupService = {
  stageFile(text: string): Promise<void>;
  commitStagedFile(): Promise<void>;
  findFile(): Promise<ReadableFile | null>;
};

export type HapticType = 'selection' | 'impact' | 'success' | 'warning';

export const SHORTCUT_IDS = ['newItem', 'openPrimary', 'search'] as const;
export type ShortcutId = (typeof SHORTCUT_IDS)[number];

export type ShortcutService = {
  setTitles(titles: Record<ShortcutId, string>): Promise<void>;
  /** Also reports the shortcut that launched the app, once. Returns a function that removes `listener`. */
  addListener(listener: (shortcutId: ShortcutId) => void): () => void;
};

/** The app's only access to the device. Each entry point supplies an implementation. */
export type AppServices = {
  clock: Clock;
  generateId(): string;
  getLocale(): LocaleSettings;
  openStorage(): Promise<AppStorage>;
  files: FileService;
  preRestoreBackup: PreRestoreBackupService;
  shortcuts: ShortcutService;
  openUrl(url: string): Promise<void>;
  playHaptic(type: HapticType): void;
  /** `listener` replaces the default action of Android Back. Returns a function that removes it. */
  addBackListener(listener: () => void): () => void;
  focusScreenReader(view: HostInstance): void;
  /** Applies the setting to native interface elements, such as the keyboard and the date picker. */
  applyColorScheme(colorScheme: ColorSchemeSetting): void;
};
