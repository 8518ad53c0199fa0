import type { ReactNode } from 'react';
import { AppLogo } from '@/components/AppLogo';
import { Button } from '@/components/controls/Button';
import { GradientCard } from '@/components/GradientCard';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { strings } from '@/i18n/strings';

export function WelcomeCard({ onAddProject }: { onAddProject(): void }): ReactNode {
  const text = strings.dashboard;
  return (
    <GradientCard>
      <Column gap="md" padding="xl">
        <Row gap="sm">
          <AppLogo size={40} />
          <Text variant="label">{text.welcome}</Text>
        </Row>
        <Column gap="xs" paddingBottom="xs">
          <Text variant="heading">{text.welcomeTitle}</Text>
          <Text color="secondary-color">{text.welcomeBody}</Text>
        </Column>
        <Button label={text.addFirstProject} icon="add" onPress={onAddProject} />
      </Column>
    </GradientCard>
  );
}
