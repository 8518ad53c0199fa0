import type { ReactNode } from 'react';
import { CircularProgress } from '@/components/charts/CircularProgress';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { ChecklistProgress } from '@/domain/checklist';
import { useIsCompact } from '@/hooks/useIsCompact';
import { strings } from '@/i18n/strings';

/** The longest fraction that fits inside the ring. */
const MAX_FRACTION_LENGTH = 5;
const MIN_WIDTH_FOR_LARGE_RING = 350;

export function ChecklistRing({ progress, isLarge }: { progress: ChecklistProgress; isLarge?: boolean }): ReactNode {
  const isNarrow = useIsCompact(MIN_WIDTH_FOR_LARGE_RING);
  const hasLargeSize = isLarge && !isNarrow;
  const { doneCount, totalCount } = progress;
  const fraction = totalCount === 0 ? 0 : doneCount / totalCount;
  const fractionText = strings.items.stepFraction(progress);
  return (
    <CircularProgress
      fraction={fraction}
      size={hasLargeSize ? 76 : 54}
      label={totalCount === 0 ? strings.items.noSteps : strings.items.stepsDone(progress)}
    >
      {totalCount === 0 ? (
        <Icon name="flag" size={hasLargeSize ? 24 : 18} color="accent" />
      ) : (
        <Text variant={hasLargeSize ? 'label' : 'badge'} maxFontSizeMultiplier={1.2}>
          {fractionText.length > MAX_FRACTION_LENGTH ? `${Math.floor(fraction * 100)}%` : fractionText}
        </Text>
      )}
    </CircularProgress>
  );
}
