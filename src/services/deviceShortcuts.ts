import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';
import { SHORTCUT_IDS, type ShortcutId, type ShortcutService } from './appServices';

/** The Android names refer to the `androidIcons` of expo-quick-actions in app.json. */
const ICON_NAMES: Record<ShortcutId, { ios: string; android: string }> = {
  newItem: { ios: 'add', android: 'shortcut_new_item' },
  openPrimary: { ios: 'symbol:flag.fill', android: 'shortcut_open_primary' },
  search: { ios: 'search', android: 'shortcut_search' },
};

export function createDeviceShortcuts(): ShortcutService {
  let launchAction = QuickActions.initial;

  return {
    setTitles: (titles) =>
      QuickActions.setItems(
        SHORTCUT_IDS.map((id) => ({ id, title: titles[id], icon: Platform.select(ICON_NAMES[id]) })),
      ),

    addListener(listener) {
      function dispatchAction(action: QuickActions.Action | undefined): void {
        const shortcutId = SHORTCUT_IDS.find((id) => id === action?.id);
        if (shortcutId !== undefined) listener(shortcutId);
      }
      dispatchAction(launchAction);
      launchAction = undefined;
      const subscription = QuickActions.addListener(dispatchAction);
      return () => subscription.remove();
    },
  };
}
