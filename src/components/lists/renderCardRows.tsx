import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { CardSegment } from './CardSegment';

/** Wraps each element of `rows` in a CardSegment. As children of a VirtualizedColumn they mount one by one. */
export function renderCardRows(...rows: ReactNode[]): ReactElement[] {
  const elements = Children.toArray(rows).filter(isValidElement);
  return elements.map((element, index) => (
    <CardSegment key={element.key} isFirst={index === 0} isLast={index === elements.length - 1}>
      {element}
    </CardSegment>
  ));
}
