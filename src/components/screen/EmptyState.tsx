import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { Tone } from '@/theme/themes';
import { Button, type ButtonProps } from '../controls/Button';
import type { IconName } from '../Icon';
import { Column } from '../layout';
import { useScrollProps } from '../lists/useScrollProps';
import { Text } from '../Text';
import { EmptyIllustration } from './EmptyIllustration';

type EmptyStateProps = { icon: IconName; tone?: Tone; title: string; body: string; action?: ButtonProps };

/** Fills the content area of a screen that has nothing to display, or that failed. */
export function EmptyState({ icon, tone = 'accent', title, body, action }: EmptyStateProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <ScrollView {...useScrollProps()}>
      <Column flexGrow={1} alignItems="center" justifyContent="center" gap="xl" padding="lg">
        {!isCompact && <EmptyIllustration icon={icon} tone={tone} />}
        <Column gap="sm" maxWidth={320} width="100%">
          <Text variant="heading" role="heading" isCentered>
            {title}
          </Text>
          <Text color="secondary-color" isCentered>
            {body}
          </Text>
        </Column>
        {action && <Button {...action} />}
      </Column>
    </ScrollView>
  );
}
