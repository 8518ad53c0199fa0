import { assertWithinActiveLimit, clampActiveLimit } from '@/domain/activeLimit';
import type { ColorSchemeSetting, Settings } from '@/domain/entities';
import { readActiveCapacity } from '../itemWrites';
import type { MutationContext, SliceContext } from '../mutation';

export type SettingsSlice = {
  /** Adds `delta`, clamped to the valid range. Rejects with ActiveLimitError when the result is below the active count. */
  adjustActiveProjectLimit(delta: number): Promise<void>;
  setColorScheme(colorScheme: ColorSchemeSetting): Promise<void>;
  /** Records that this week's review was completed or dismissed. */
  markWeekReviewed(): Promise<void>;
};

export function createSettingsSlice({ runMutation }: SliceContext): SettingsSlice {
  function updateSettings(getChanges: (context: MutationContext) => Promise<Partial<Settings>>): Promise<void> {
    return runMutation(async (context) => {
      const settings = await context.transaction.getSettings();
      await context.transaction.saveSettings({ ...settings, ...(await getChanges(context)) });
      return ['settings'];
    });
  }

  return {
    adjustActiveProjectLimit: (delta) =>
      updateSettings(async ({ transaction }) => {
        const capacity = await readActiveCapacity(transaction);
        const activeProjectLimit = clampActiveLimit(capacity.activeProjectLimit + delta);
        assertWithinActiveLimit(capacity.activeCount, activeProjectLimit);
        return { activeProjectLimit };
      }),
    setColorScheme: (colorScheme) => updateSettings(async () => ({ colorScheme })),
    markWeekReviewed: () => updateSettings(async ({ now }) => ({ lastReviewedAt: now.toISOString() })),
  };
}
