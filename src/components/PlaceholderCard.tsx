import type { ReactNode } from 'react';
import { Column } from './layout';
import { ListRow } from './lists/ListRow';
import type { Action } from './toast/runAction';

/** A dashed card that stands for unused active capacity. */
export function PlaceholderCard(props: { title: string; subtitle: string; onPress: Action }): ReactNode {
  return (
    <Column
      paddingHorizontal="lg"
      paddingVertical={2}
      borderRadius="card"
      borderWidth={1}
      borderStyle="dashed"
      borderColor="outline-color"
    >
      <ListRow {...props} hasChevron />
    </Column>
  );
}
