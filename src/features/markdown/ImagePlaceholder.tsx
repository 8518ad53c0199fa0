import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/lists/ListRow';
import { Text } from '@/components/Text';
import { isWebUrl } from '@/domain/markdownEditing';
import { strings } from '@/i18n/strings';
import { usePreviewActions } from './PreviewActionsContext';

export function ImagePlaceholder({ altText, url }: { altText: string; url: string }): ReactNode {
  const { requestLink } = usePreviewActions();
  const text = strings.documents;
  return (
    <Column paddingHorizontal="md" borderRadius="field" backgroundColor="background">
      <ListRow
        role="link"
        leading={<Icon name="image-outline" color="secondary-color" />}
        title={
          <Text variant="caption" isBold>
            {altText || text.image}
          </Text>
        }
        subtitle={isWebUrl(url) ? text.webImageHint : text.localImageHint}
        onPress={isWebUrl(url) ? () => requestLink(url) : undefined}
      />
    </Column>
  );
}
