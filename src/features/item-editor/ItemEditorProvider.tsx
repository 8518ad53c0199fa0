import { useState, type ReactNode } from 'react';
import { DraftRecoverySheet } from './DraftRecoverySheet';
import { ItemEditorContext, type NewItemDefaults } from './ItemEditorContext';
import { NewItemSheet } from './NewItemSheet';

export function ItemEditorProvider({ children }: { children: ReactNode }): ReactNode {
  const [defaults, setDefaults] = useState<NewItemDefaults | null>(null);
  return (
    <ItemEditorContext value={setDefaults}>
      {children}
      {defaults && <NewItemSheet defaults={defaults} onClose={() => setDefaults(null)} />}
      <DraftRecoverySheet onResume={() => setDefaults(null)} />
    </ItemEditorContext>
  );
}
