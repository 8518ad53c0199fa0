import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { strings } from '@/i18n/strings';
import { useServices } from '@/services/ServicesContext';
import { SPACE } from '@/theme/tokens';
import type { NamedAction } from '../controls/Pressable';
import { runAction } from '../toast/runAction';
import { DRAG_HANDLE_WIDTH, type RowControls } from './DragHandle';
import { ReorderableRow } from './ReorderableRow';
import { useScrollProps, VIRTUALIZATION_PROPS } from './useScrollProps';

/** The drag gesture listens only in the column of the handles, which leaves the rest to scrolling and swiping. */
const DRAG_AREA = { right: 0, width: DRAG_HANDLE_WIDTH + SPACE.lg };

/** Below both platforms' scroll threshold, and above the movement of a tap on a button inside DRAG_AREA. */
const DRAG_ACTIVATION_DISTANCE = 6;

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

  function listMoveActions(index: number): NamedAction[] {
    return [
      { label: strings.common.moveUp, toIndex: index - 1 },
      { label: strings.common.moveDown, toIndex: index + 1 },
    ]
      .filter(({ toIndex }) => toIndex >= 0 && toIndex < rows.length)
      .map(({ label, toIndex }) => ({ label, run: () => onMove(index, toIndex) }));
  }

  function renderItem({ item, getIndex, drag, isActive }: RenderItemParams<Row>): ReactNode {
    const index = getIndex() ?? 0;
    return (
      <ReorderableRow index={index} isLifted={isActive} isOrderFromDrag={() => isOrderFromDragRef.current}>
        {renderRow(item, index, { startDrag: drag, moveActions: listMoveActions(index) })}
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
      dragHitSlop={DRAG_AREA}
      automaticallyAdjustKeyboardInsets
      containerStyle={styles.container}
    />
  );
}
