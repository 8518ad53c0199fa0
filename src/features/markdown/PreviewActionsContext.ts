import { createContext, use } from 'react';

type PreviewActions = { requestLink(url: string): void; toggleTask(lineIndex: number): void };

export const PreviewActionsContext = createContext<PreviewActions | null>(null);

export function usePreviewActions(): PreviewActions {
  const previewActions = use(PreviewActionsContext);
  if (previewActions === null) throw new Error('PreviewActionsContext has no provider above this component');
  return previewActions;
}
