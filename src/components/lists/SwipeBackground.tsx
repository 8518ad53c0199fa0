import type { ReactNode } from 'react';
import type { Tone } from '@/theme/themes';
import type { NamedAction } from '../controls/Pressable';
import { Icon, type IconName } from '../Icon';
import { Row } from '../layout';
import { Text } from '../Text';

export type SwipeAction = NamedAction & { icon: IconName; tone: Tone };

type SwipeBackgroundProps = { action: SwipeAction; side: 'left' | 'right'; borderRadius: 'card' | 'sheet' };

export function SwipeBackground({ action, side, borderRadius }: SwipeBackgroundProps): ReactNode {
  return (
    <Row
      aria-hidden
      position="absolute"
      inset={0}
      justifyContent={side === 'left' ? 'flex-start' : 'flex-end'}
      gap="sm"
      paddingHorizontal="lg"
      borderRadius={borderRadius}
      backgroundColor={action.tone}
    >
      <Icon name={action.icon} size={22} color="inverse-color" />
      <Text variant="label" color="inverse-color">
        {action.label}
      </Text>
    </Row>
  );
}
