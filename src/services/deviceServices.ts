import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { openBrowserAsync } from 'expo-web-browser';
import { AccessibilityInfo, Appearance, BackHandler } from 'react-native';
import { initializeStorage } from '@/data/storage';
import type { AppServices, LocaleSettings } from './appServices';
import { deviceFiles, devicePreRestoreBackup } from './deviceFiles';
import { playDeviceHaptic } from './deviceHaptics';
import { createDeviceShortcuts } from './deviceShortcuts';

export const DATABASE_NAME = 'twofold.db';

const MONDAY = 1;

function getLocale(): LocaleSettings {
  // expo-localization numbers weekdays from 1 for Sunday.
  const { firstWeekday } = getCalendars()[0];
  return { languageTag: getLocales()[0].languageTag, firstWeekday: firstWeekday === null ? MONDAY : firstWeekday - 1 };
}

export const deviceServices: AppServices = {
  clock: { getNow: () => new Date() },
  generateId: randomUUID,
  getLocale,
  openStorage: async () => initializeStorage(await openDatabaseAsync(DATABASE_NAME)),
  files: deviceFiles,
  preRestoreBackup: devicePreRestoreBackup,
  shortcuts: createDeviceShortcuts(),
  async openUrl(url) {
    await openBrowserAsync(url);
  },
  playHaptic: playDeviceHaptic,
  addBackListener(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
  focusScreenReader: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  applyColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
};
