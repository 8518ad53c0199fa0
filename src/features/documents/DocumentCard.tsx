import type { ReactNode } from 'react';
import { Badge } from '@/components/Badge';
import { Pressable } from '@/components/controls/Pressable';
import { LANE_ICONS } from '@/components/Icon';
import { Card, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import type { DocumentSummary } from '@/data/repository';
import { getDocumentExcerpt } from '@/domain/documents';
import { toLocalDate } from '@/domain/localDate';
import { useFormatter } from '@/i18n/FormatterContext';
import { strings } from '@/i18n/strings';
import { openDocument } from '@/services/navigation';

export function DocumentCard({ id, title, bodyPrefix, updatedAt, linkedItem }: DocumentSummary): ReactNode {
  const { formatRelativeDate } = useFormatter();
  const excerpt = getDocumentExcerpt(title, bodyPrefix);
  return (
    <Pressable testID="list-row" onPress={() => openDocument(id)}>
      <Card gap="xs" marginBottom="card-gap" paddingHorizontal="lg" paddingVertical={14}>
        <Row flexWrap="wrap" justifyContent="space-between" columnGap="md">
          <Text variant="label" numberOfLines={3}>
            {title || strings.documents.untitled}
          </Text>
          <Text variant="caption">{formatRelativeDate(toLocalDate(updatedAt))}</Text>
        </Row>
        {excerpt !== '' && (
          <Text variant="caption" numberOfLines={2}>
            {excerpt}
          </Text>
        )}
        {linkedItem && (
          <Row paddingTop="xs">
            <Badge label={linkedItem.title} icon={LANE_ICONS[linkedItem.lane]} tone={linkedItem.lane} />
          </Row>
        )}
      </Card>
    </Pressable>
  );
}
