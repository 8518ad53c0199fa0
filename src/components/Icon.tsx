import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { Lane } from '@/domain/item';
import type { ColorName } from '@/theme/themes';
import { useColors } from '@/theme/useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

export const LANE_ICONS: Record<Lane, IconName> = {
  obligation: 'checkbox',
  project: 'flag',
  monitor: 'pulse',
  leisure: 'cafe',
};

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Hidden from screen readers. The control that contains it has the accessible name. */
export function Icon({ name, size = 20, color = 'color' }: IconProps): ReactNode {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
