import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { FlatList, type FlatListProps, type ListRenderItemInfo, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { LayoutAnimationConfig } from 'react-native-reanimated';
import { AnimatedCell } from './AnimatedCell';
import { KEYBOARD_CLEARANCE, useScrollProps, VIRTUALIZATION_PROPS } from './useScrollProps';

type VirtualizedColumnProps = Pick<FlatListProps<ReactElement>, 'onEndReached' | 'onScroll'> & {
  /** Keeps a focused field inside the column above the keyboard. */
  hasTextFields?: boolean;
  children: ReactNode;
};

function renderElement({ item }: ListRenderItemInfo<ReactElement>): ReactElement {
  return item;
}

function renderKeyboardAwareScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_CLEARANCE} />;
}

/** A scrolling column that mounts only the children near the viewport. Each element of a child array is one row. */
export function VirtualizedColumn({ children, hasTextFields, ...props }: VirtualizedColumnProps): ReactNode {
  return (
    <LayoutAnimationConfig skipEntering>
      <FlatList
        CellRendererComponent={AnimatedCell}
        {...VIRTUALIZATION_PROPS}
        {...useScrollProps()}
        {...props}
        data={Children.toArray(children).filter(isValidElement)}
        renderItem={renderElement}
        renderScrollComponent={hasTextFields ? renderKeyboardAwareScrollView : undefined}
        keyboardDismissMode={hasTextFields ? 'none' : 'on-drag'}
        // On Android, clipping a focused field closes the keyboard.
        removeClippedSubviews={false}
      />
    </LayoutAnimationConfig>
  );
}
