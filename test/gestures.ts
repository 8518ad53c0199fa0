import BottomSheet from '@gorhom/bottom-sheet';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { act, flushUpdates, screen } from './renderApp';

export async function swipeRow(title: string, translationX: number) {
  let node = screen.getByText(title);
  while (node.type !== GestureDetector) node = node.parent;
  act(() =>
    fireGestureHandler(node.props.gesture, [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { translationX },
      { state: State.END, translationX },
    ]),
  );
  await flushUpdates();
}

/** Reports a completed drag. The browser tests cover the gesture itself. */
export async function dropRow(fromIndex: number, toIndex: number) {
  act(() => screen.UNSAFE_getAllByType(DraggableFlatList).at(-1).props.onDragEnd({ from: fromIndex, to: toIndex }));
  await flushUpdates();
}

/** Reports that a downward drag has moved the topmost sheet to its closed position. */
export async function dragSheetDown() {
  act(() => screen.UNSAFE_getAllByType(BottomSheet.type).at(-1).props.onClose());
  await flushUpdates();
}
