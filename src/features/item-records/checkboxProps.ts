import type { AccessibilityProps } from 'react-native';
import type { ChecklistEntryInput } from '@/domain/inputSchemas';
import { strings } from '@/i18n/strings';

/** A screen reader announces `mixed` as "partially checked", so the name also states that the entry is in progress. */
export function getCheckboxProps({
  text,
  state,
}: ChecklistEntryInput): Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-label'> {
  if (state === 'in_progress')
    return { role: 'checkbox', 'aria-checked': 'mixed', 'aria-label': strings.items.inProgressName(text) };
  return { role: 'checkbox', 'aria-checked': state === 'done', 'aria-label': text };
}
