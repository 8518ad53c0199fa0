import type { AppServices } from '@/services/appServices';
import { deviceServices } from '@/services/deviceServices';
import { createDevServices, type DevOptions } from '../devServices';
import { browserFiles, browserPreRestoreBackup } from './browserFiles';
import { emulateNativeBehavior } from './emulateNativeBehavior';
import { instrumentConnection } from './instrumentConnection';
import { simulateFontScale } from './simulateFontScale';

/** The router drops the query string on navigation, so an option is kept in sessionStorage across reloads. */
function readOption(name: 'dataset' | 'now' | 'fontScale'): string | undefined {
  const value = new URLSearchParams(window.location.search).get(name);
  // URLSearchParams decodes the plus sign of a UTC offset as a space.
  if (value !== null) sessionStorage.setItem(name, value.replace(' ', '+'));
  return sessionStorage.getItem(name) || undefined;
}

/** The Escape key stands in for Android Back. */
function createBackListenerRegistry(): AppServices['addBackListener'] {
  const listeners = new Set<() => void>();
  window.addEventListener('keydown', (event) => event.key === 'Escape' && [...listeners].at(-1)?.(), { capture: true });
  return (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
}

function focusElement(view: unknown): void {
  if (!(view instanceof HTMLElement) || view.closest('[role=dialog]')?.contains(document.activeElement)) return;
  view.tabIndex = -1;
  view.style.outline = 'none';
  view.focus({ preventScroll: true });
}

export function createBrowserServices(defaults: DevOptions): AppServices {
  emulateNativeBehavior();

  const fontScale = Number(readOption('fontScale') ?? 1);
  if (fontScale !== 1) simulateFontScale(fontScale);

  const services: AppServices = {
    ...deviceServices,
    files: browserFiles,
    preRestoreBackup: browserPreRestoreBackup,
    openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
    addBackListener: createBackListenerRegistry(),
    focusScreenReader: focusElement,
    playHaptic: () => undefined,
    applyColorScheme(colorScheme) {
      document.documentElement.style.colorScheme = colorScheme === 'system' ? 'light dark' : colorScheme;
    },
  };
  return createDevServices(services, {
    dataset: readOption('dataset') ?? defaults.dataset,
    now: readOption('now'),
    wrapConnection: instrumentConnection,
  });
}
