import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { ServicesContext } from '@/services/ServicesContext';
import { createEnvironment, type EnvironmentOptions } from './environment';

export { act, fireEvent, screen };

const LAYOUT_EVENT = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 60 } } };
const VIEWPORT_LAYOUT_EVENT = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } } };

const measuredNodes = new WeakSet();

export function advanceTimers(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Jest has no layout engine. Sheets open and lists mount further rows only after they are measured. */
function measureNewNodes() {
  const nodes = screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && node.props.onLayout && !measuredNodes.has(node),
  );
  act(() => {
    for (const node of nodes) {
      measuredNodes.add(node);
      const isListCell = node.props.onFocusCapture !== undefined;
      node.props.onLayout(isListCell ? LAYOUT_EVENT : VIEWPORT_LAYOUT_EVENT);
      node.props.onContentSizeChange?.(390, 5000);
    }
  });
}

/** Runs pending reads, writes, layout and animations, and lets the double tap timeout expire. */
export async function flushUpdates() {
  for (const durationMs of [20, 20, 120, 300, 300]) {
    await advanceTimers(durationMs);
    measureNewNodes();
  }
}

/** Renders the real routes with the services of `environment`. */
export async function launchApp(environment, initialUrl = '/') {
  const backListeners = new Set();
  const appStateListeners = new Set();
  environment.services.addBackListener.mockImplementation((listener) => {
    backListeners.add(listener);
    return () => backListeners.delete(listener);
  });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  const { unmount } = renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={environment.services}>{children}</ServicesContext>,
  });
  await flushUpdates();

  return {
    ...environment,
    unmount,
    async pressAndroidBack() {
      act(() => [...backListeners].at(-1)());
      await flushUpdates();
    },
    changeAppState: (status) => act(async () => [...appStateListeners].forEach((listener) => listener(status))),
  };
}

export async function renderApp(initialUrl = '/', options?: EnvironmentOptions) {
  return launchApp(await createEnvironment(options), initialUrl);
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(getField(label), text);
  await flushUpdates();
}

export async function pressReturn(label: string) {
  fireEvent(getField(label), 'submitEditing');
  await flushUpdates();
}

export function getField(label: string) {
  return screen.getAllByLabelText(label).find((node) => node.type === 'TextInput');
}

export async function runAccessibilityAction(name: string | RegExp, actionName: string, role = 'button') {
  fireEvent(screen.getByRole(role, { name }), 'accessibilityAction', { nativeEvent: { actionName } });
  await flushUpdates();
}
