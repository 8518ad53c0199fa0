import type { ReactNode } from 'react';
import type { Tone } from '@/theme/themes';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';

type IconTileProps = { icon: IconName; tone?: Tone; size?: 32 | 40 | 48 };

export function IconTile({ icon, tone = 'accent', size = 40 }: IconTileProps): ReactNode {
  return (
    <Column
      width={size}
      height={size}
      borderRadius={size === 32 ? 'small' : 'field'}
      backgroundColor={`${tone}-tint`}
      alignItems="center"
      justifyContent="center"
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </Column>
  );
}
