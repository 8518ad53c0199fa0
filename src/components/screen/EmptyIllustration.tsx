import type { ReactNode } from 'react';
import type { Tone } from '@/theme/themes';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Card, Column } from '../layout';

const CARD_POSITIONS = [
  { top: 22, rotate: '-5deg', opacity: 0.7 },
  { top: 66, rotate: '3deg', opacity: 1 },
] as const;

export function EmptyIllustration({ icon, tone }: { icon: IconName; tone: Tone }): ReactNode {
  return (
    <Column width={210} height={150} alignItems="center" aria-hidden>
      <Column width={150} height={150} borderRadius="full" backgroundColor={`${tone}-tint`} />
      {CARD_POSITIONS.map((position) => (
        <Card
          key={position.top}
          {...position}
          position="absolute"
          width="100%"
          flexDirection="row"
          alignItems="center"
          gap="md"
          padding="md"
        >
          <IconTile icon={icon} tone={tone} size={32} />
          <Column flex={1} gap="sm">
            <Column height={8} borderRadius="full" backgroundColor="border-color" />
            <Column height={8} width="55%" borderRadius="full" backgroundColor="control-background" />
          </Column>
        </Card>
      ))}
    </Column>
  );
}
