import type { ReactNode } from 'react';
import type { Tone } from '@/theme/themes';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

export type BadgeProps = { label: string; tone?: Tone; icon?: IconName; accessibleName?: string };

export function Badge({ label, tone = 'neutral', icon, accessibleName }: BadgeProps): ReactNode {
  return (
    <Row
      gap="xs"
      maxWidth="100%"
      paddingHorizontal={9}
      paddingVertical={3}
      borderRadius="card"
      backgroundColor={`${tone}-tint`}
    >
      {icon && <Icon name={icon} size={12} color={tone} />}
      <Text variant="badge" color={tone} numberOfLines={2} accessibilityLabel={accessibleName}>
        {label}
      </Text>
    </Row>
  );
}
