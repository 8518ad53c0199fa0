import type { ReactNode } from 'react';
import { CircularProgress } from '@/components/charts/CircularProgress';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { ChecklistProgress } from '@/domain/checklist';
import { strings } from '@/i18n/strings';

/** The longest fraction that fits inside the ring. */
const MAX_FRACTION_LENGTH = 5;

export function ChecklistRing({ progress, isLarge }: { progress: ChecklistProgress; isLarge?: boolean }): ReactNode {
  const { doneCount, totalCount } = progress;
  const fraction = totalCount === 0 ? 0 : doneCount / totalCount;
  const fractionText = strings.items.stepFraction(progress);
  return (
    <CircularProgress
      fraction={fraction}
      size={isLarge ? 76 : 54}
      label={totalCount === 0 ? strings.items.noSteps : strings.items.stepsDone(progress)}
    >
      {totalCount === 0 ? (
        <Icon name="flag" size={isLarge ? 24 : 18} color="accent" />
      ) : (
        <Text variant={isLarge ? 'label' : 'badge'} maxFontSizeMultiplier={1.2}>
          {fractionText.length > MAX_FRACTION_LENGTH ? `${Math.floor(fraction * 100)}%` : fractionText}
        </Text>
      )}
    </CircularProgress>
  );
}
