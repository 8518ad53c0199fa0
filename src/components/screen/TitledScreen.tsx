import type { ReactNode } from 'react';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { NavigationBar } from './NavigationBar';
import { Screen } from './Screen';

/** Reserves the line of a subtitle that is empty while its data loads. */
const NO_BREAK_SPACE = '\u00A0';

type TitledScreenProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  buttons?: ReactNode;
  children: ReactNode;
};

/** A screen with a navigation bar and a large title above its content. */
export function TitledScreen({ title, subtitle, icon, buttons, children }: TitledScreenProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Screen>
      <NavigationBar>{buttons}</NavigationBar>
      <Row gap="md" paddingHorizontal="xl" paddingTop="xs" paddingBottom="sm">
        {icon && !isCompact && <IconTile icon={icon} size={48} />}
        <Column flex={1}>
          <Text variant={isCompact ? 'heading' : 'title'} role="heading">
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" numberOfLines={2}>
              {subtitle || NO_BREAK_SPACE}
            </Text>
          )}
        </Column>
      </Row>
      {children}
    </Screen>
  );
}
