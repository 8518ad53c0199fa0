import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Pressable } from '@/components/controls/Pressable';
import { GradientCard } from '@/components/GradientCard';
import { Card, Row } from '@/components/layout';
import { DragHandle, type RowControls } from '@/components/lists/DragHandle';
import { SwipeableRow } from '@/components/lists/SwipeableRow';
import type { SwipeAction } from '@/components/lists/SwipeBackground';
import { isChecklistDone } from '@/domain/checklist';
import { ActivateButton } from '@/features/item-actions/ActivateButton';
import { CompleteButton } from '@/features/item-actions/CompleteButton';
import { useItemActions } from '@/features/item-actions/ItemActionsContext';
import { useIsCompact } from '@/hooks/useIsCompact';
import { strings } from '@/i18n/strings';
import { openItem } from '@/services/navigation';
import type { ItemSummary } from '@/state/queries/itemSummaries';
import { SPACE } from '@/theme/tokens';
import { ItemRowContent } from './ItemRowContent';
import { MonitorRowFooter } from './MonitorRowFooter';

/** `rank` is set for an active project. */
type ItemRowProps = { item: ItemSummary; rank?: number; controls: RowControls };

const styles = StyleSheet.create({
  content: { flex: 1, minHeight: 56, justifyContent: 'center', paddingLeft: SPACE.lg, paddingVertical: 14 },
  primaryContent: { flex: 1, paddingLeft: SPACE.xl, paddingVertical: SPACE.xl },
  contentAboveFooter: { paddingBottom: SPACE.xs },
});

/** A reload creates new item objects, so the props are compared by deep equality. */
export const ItemRow = memo(function ItemRow({ item, rank, controls }: ItemRowProps): ReactNode {
  const { openSheet } = useItemActions();
  const isCompact = useIsCompact();
  const isPrimary = rank === 0;
  const Surface = isPrimary ? GradientCard : Card;

  const rightSwipe: SwipeAction =
    item.status === 'completed'
      ? {
          label: strings.itemActions.reopen,
          icon: 'arrow-undo',
          tone: 'accent',
          run: () => openSheet({ type: 'reopen', item }),
        }
      : {
          label: strings.itemActions.complete,
          icon: 'checkmark-circle',
          tone: 'success',
          run: () => openSheet({ type: 'complete', item }),
        };
  const leftSwipe: SwipeAction = {
    label: strings.common.delete,
    icon: 'trash',
    tone: 'danger',
    run: () => openSheet({ type: 'delete', item }),
  };

  function renderButton(): ReactNode {
    if (item.lane === 'monitor' || item.status === 'completed') return null;
    if (item.status === 'backlog') return <ActivateButton item={item} />;
    return item.lane === 'project' && isChecklistDone(item.progress) && <CompleteButton item={item} />;
  }
  const button = renderButton();
  const isButtonBelow = isCompact || rank !== undefined;

  return (
    <SwipeableRow rightSwipe={rightSwipe} leftSwipe={leftSwipe} borderRadius={isPrimary ? 'sheet' : 'card'}>
      <Surface>
        <Row>
          <Pressable
            onPress={() => openItem(item.id)}
            onLongPress={() => openSheet({ type: 'menu', item })}
            accessibilityActions={[rightSwipe, leftSwipe, ...controls.moveActions]}
            style={[
              isPrimary ? styles.primaryContent : styles.content,
              item.lane === 'monitor' && styles.contentAboveFooter,
            ]}
          >
            <ItemRowContent item={item} rank={rank} />
          </Pressable>
          {!isButtonBelow && button}
          <DragHandle title={item.title} controls={controls} />
        </Row>
        {isButtonBelow && button && (
          <Row paddingHorizontal="lg" paddingBottom="md">
            {button}
          </Row>
        )}
        {item.lane === 'monitor' && <MonitorRowFooter monitor={item} />}
      </Surface>
    </SwipeableRow>
  );
}, isEqual);
