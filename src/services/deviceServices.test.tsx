import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import { BackHandler, Platform } from 'react-native';
import { deviceServices } from './deviceServices';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: class {}, Directory: { pickDirectoryAsync: jest.fn() } }));
jest.mock('expo-quick-actions', () => ({ initial: { id: 'search' }, addListener: () => ({ remove: jest.fn() }) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => undefined),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
}));

const isAndroid = Platform.OS === 'android';

it('uses the haptics API that needs no permission', () => {
  deviceServices.playHaptic('selection');

  expect(isAndroid ? Haptics.performAndroidHapticsAsync : Haptics.selectionAsync).toHaveBeenCalledTimes(1);
});

it('reports the launch shortcut only to the first listener', () => {
  const listener = jest.fn();

  deviceServices.shortcuts.addListener(listener);
  deviceServices.shortcuts.addListener(listener);

  expect(listener.mock.calls).toEqual([['search']]);
});

it('consumes Android Back while a listener is registered', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  deviceServices.addBackListener(jest.fn());

  const [, handleBack] = addEventListener.mock.lastCall;

  expect(handleBack()).toBe(true);
});

it('names a picked file by its display name', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'content://downloads/document/msf%3A42', name: 'Pond.csv', size: 12 }],
  });

  expect(await deviceServices.files.pickFile()).toMatchObject({ name: 'Pond.csv', byteCount: 12 });
});

it('treats a cancelled directory picker as no save, and has none on iOS', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(
    Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' }),
  );

  expect(await deviceServices.files.saveToDirectory?.({ name: 'a.json', text: '{}' })).toBe(
    isAndroid ? false : undefined,
  );
});
