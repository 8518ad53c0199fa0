import type { ReactNode } from 'react';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import type { Action } from '../toast/runAction';
import { ListRow } from './ListRow';

type ActionRowProps = { label: string; icon?: IconName; accessibleName?: string; onPress: Action };

/** The last row of a card, such as Add or Show all. */
export function ActionRow({ label, icon = 'add', accessibleName, onPress }: ActionRowProps): ReactNode {
  return (
    <ListRow
      leading={<Icon name={icon} size={24} color="accent" />}
      title={
        <Text variant="label" color="accent">
          {label}
        </Text>
      }
      aria-label={accessibleName ?? label}
      onPress={onPress}
    />
  );
}
