import { strings } from '@/i18n/strings';
import { showErrorToast } from './showToast';

/** The response to a user's input. It may return a promise. */
export type Action = () => unknown;

/** Runs `action` synchronously and shows the write failure toast when it throws or rejects. */
export function runAction(action: Action, onSettled?: () => void): void {
  new Promise((resolve) => resolve(action()))
    .catch(() => showErrorToast(strings.common.writeFailed))
    .finally(onSettled);
}
