import type { ReactNode } from 'react';
import { Badge } from '@/components/Badge';
import type { Item } from '@/domain/item';
import { useFormatter } from '@/i18n/FormatterContext';
import { describeOutcome } from './descriptions';

/** Renders nothing for an item that is neither completed nor abandoned. */
export function OutcomeBadge({ item }: { item: Item }): ReactNode {
  const outcome = describeOutcome(item, useFormatter());
  return outcome && <Badge {...outcome} />;
}
