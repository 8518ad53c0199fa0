import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { getIds } from '@/domain/ordering';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useServices } from '@/services/ServicesContext';
import { SPACE } from '@/theme/tokens';
import { runAction } from '../toast/runAction';
import { DRAG_HANDLE_WIDTH, type RowControls } from './DragHandle';
import { ReorderableRow, type ListController } from './ReorderableRow';
import { useScrollProps, VIRTUALIZATION_PROPS } from './useScrollProps';

/** The drag gesture listens only in the column of the handles, which leaves the rest to scrolling and swiping. */
const DRAG_AREA = { right: 0, width: DRAG_HANDLE_WIDTH + SPACE.lg };

/** Below both platforms' scroll threshold, and above the movement of a tap on a button inside DRAG_AREA. */
const DRAG_ACTIVATION_DISTANCE = 6;

/** Settles in about 150 ms. The list reports a drop only after its spring has settled. */
const DRAG_SPRING = { mass: 0.2, stiffness: 300, damping: 16, energyThreshold: 0.001 };

type ReorderableListProps<Row> = {
  rows: Row[];
  renderRow(row: Row, index: number, controls: RowControls): ReactNode;
  /** Must apply the new order to `rows` synchronously, or the dropped row flickers. */
  onMove(fromIndex: number, toIndex: number): unknown;
  onEndReached?(): void;
  header?: ReactElement;
  footer?: ReactElement | null;
};

const styles = StyleSheet.create({ container: { flex: 1 } });

export function ReorderableList<Row extends { id: string }>({
  rows,
  renderRow,
  onMove,
  onEndReached,
  header,
  footer,
}: ReorderableListProps<Row>): ReactNode {
  const { playHaptic } = useServices();
  const isOrderFromDragRef = useRef(false);
  const [initialIds] = useState(() => new Set(getIds(rows)));
  const moveRow = useStableCallback(onMove);
  const controller = useMemo<ListController>(
    () => ({ moveRow, isOrderFromDrag: () => isOrderFromDragRef.current }),
    [moveRow],
  );

  function handleDragEnd({ from, to }: { from: number; to: number }): void {
    if (from === to) return;
    playHaptic('impact');
    isOrderFromDragRef.current = true;
    runAction(() => onMove(from, to));
  }

  // Effects run after the rows' layout effects have read the flag.
  useEffect(() => {
    isOrderFromDragRef.current = false;
  }, [rows]);

  function renderItem({ item, ...dragProps }: RenderItemParams<Row>): ReactNode {
    const index = dragProps.getIndex() ?? 0;
    return (
      <ReorderableRow
        {...dragProps}
        index={index}
        isLast={item === rows.at(-1)}
        shouldFadeIn={!initialIds.has(item.id)}
        list={controller}
      >
        {(controls) => renderRow(item, index, controls)}
      </ReorderableRow>
    );
  }

  return (
    <DraggableFlatList
      {...VIRTUALIZATION_PROPS}
      {...useScrollProps()}
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      onDragBegin={() => playHaptic('impact')}
      onDragEnd={handleDragEnd}
      onEndReached={onEndReached}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      animationConfig={DRAG_SPRING}
      dragHitSlop={DRAG_AREA}
      automaticallyAdjustKeyboardInsets
      containerStyle={styles.container}
    />
  );
}
