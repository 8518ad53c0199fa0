import type { ReactNode } from 'react';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { Text } from '@/components/Text';
import type { LearningInput } from '@/domain/inputSchemas';
import { joinDetails } from '@/i18n/phrases';
import { strings } from '@/i18n/strings';

const TILE_BY_KIND = {
  learning: { icon: 'bulb', tone: 'warning' },
  achievement: { icon: 'trophy', tone: 'success' },
} as const;

type LearningRowProps = { learning: LearningInput; projectTitle?: string; onPress(): void };

export function LearningRow({ learning, projectTitle, onPress }: LearningRowProps): ReactNode {
  return (
    <ListRow
      leading={<IconTile {...TILE_BY_KIND[learning.kind]} size={32} />}
      title={<Text isBold={projectTitle !== undefined}>{learning.text}</Text>}
      subtitle={projectTitle}
      aria-label={joinDetails(learning.text, projectTitle ?? null, strings.records.learningKinds[learning.kind])}
      onPress={onPress}
    />
  );
}
