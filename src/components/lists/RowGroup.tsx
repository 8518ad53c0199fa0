import type { ReactNode } from 'react';
import { Column } from '../layout';
import { renderCardRows } from './renderCardRows';

/** A card of a few rows that mount together. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return <Column>{renderCardRows(children)}</Column>;
}
