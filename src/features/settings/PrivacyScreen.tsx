import type { ReactNode } from 'react';
import { Card } from '@/components/layout';
import { ScrollColumn } from '@/components/lists/ScrollColumn';
import { TitledScreen } from '@/components/screen/TitledScreen';
import { Text } from '@/components/Text';
import { strings } from '@/i18n/strings';

export function PrivacyScreen(): ReactNode {
  return (
    <TitledScreen title={strings.privacy.title} subtitle={strings.privacy.summaryHint}>
      <ScrollColumn>
        {strings.privacy.sections.map(({ title, body }) => (
          <Card key={title} gap="xs" marginBottom="card-gap" padding="lg" tabIndex={0}>
            <Text variant="label" role="heading">
              {title}
            </Text>
            <Text color="secondary-color">{body}</Text>
          </Card>
        ))}
      </ScrollColumn>
    </TitledScreen>
  );
}
