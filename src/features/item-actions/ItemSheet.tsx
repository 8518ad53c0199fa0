import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { TextPromptSheet } from '@/components/forms/TextPromptSheet';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { showToast } from '@/components/toast/showToast';
import { optionalTextSchema } from '@/domain/fieldSchemas';
import type { Item, Obligation } from '@/domain/item';
import { MonitorEntrySheet } from '@/features/item-records/MonitorEntrySheet';
import { useFormatter } from '@/i18n/FormatterContext';
import { joinDetails } from '@/i18n/phrases';
import { strings } from '@/i18n/strings';
import { useServices } from '@/services/ServicesContext';
import { useActions } from '@/state/StoreContext';
import { CompleteItemSheet } from './CompleteItemSheet';
import { DeleteItemSheet } from './DeleteItemSheet';
import type { ItemSheetRequest } from './ItemActionsContext';
import { ItemMenuSheet } from './ItemMenuSheet';
import { LimitSheet } from './LimitSheet';

const text = strings.itemActions;

export function ItemSheet({ request, onClose }: { request: ItemSheetRequest; onClose(): void }): ReactNode {
  const actions = useActions();
  const { playHaptic } = useServices();
  const { formatDate } = useFormatter();
  const { id, title } = request.item;

  async function closeSheetAfterWrite(write: Promise<void>, message: string | null): Promise<void> {
    await write;
    onClose();
    if (message !== null) showToast(message);
    if ('onDone' in request) request.onDone?.();
  }

  async function completeItem({ lane }: Item): Promise<void> {
    await closeSheetAfterWrite(actions.completeItem(id), lane === 'project' ? null : text.completed);
    playHaptic('success');
    if (lane === 'project') router.push(`/items/${id}/completion`);
  }

  function convertToProject({ requestor, dueDate }: Obligation): Promise<void> {
    const detailText = joinDetails(
      requestor && strings.items.requestorBadge(requestor),
      dueDate && strings.items.dueOn(formatDate(dueDate)),
    );
    return closeSheetAfterWrite(actions.convertToProject(id, detailText), text.converted);
  }

  switch (request.type) {
    case 'complete':
      return <CompleteItemSheet item={request.item} onConfirm={() => completeItem(request.item)} onCancel={onClose} />;
    case 'delete':
      return (
        <DeleteItemSheet
          item={request.item}
          onConfirm={() => closeSheetAfterWrite(actions.deleteItem(id), text.deleted)}
          onCancel={onClose}
        />
      );
    case 'reopen':
      return (
        <ConfirmSheet
          icon="arrow-undo"
          title={text.reopenTitle(title)}
          body={text.reopenBody}
          confirmLabel={text.reopen}
          onConfirm={() => closeSheetAfterWrite(actions.moveItemToBacklog(id), text.movedToBacklog)}
          onCancel={onClose}
        />
      );
    case 'convert':
      return (
        <ConfirmSheet
          icon="flag"
          title={text.convertTitle(title)}
          body={text.convertBody}
          confirmLabel={text.convert}
          onConfirm={() => convertToProject(request.item)}
          onCancel={onClose}
        />
      );
    case 'abandon':
      return (
        <TextPromptSheet
          title={text.abandonTitle(title)}
          body={text.abandonBody}
          label={text.learningPrompt}
          schema={optionalTextSchema}
          isMultiline
          submitLabel={text.abandon}
          onSubmit={(learningText) => closeSheetAfterWrite(actions.abandonProject(id, learningText), text.abandoned)}
          onClose={onClose}
        />
      );
    case 'addEntry':
      return (
        <MonitorEntrySheet
          monitor={request.item}
          onSave={(input) => closeSheetAfterWrite(actions.addMonitorEntry(id, input), text.entryAdded)}
          onClose={onClose}
        />
      );
    case 'limit':
      return (
        <LimitSheet
          incoming={request.item}
          onSwap={(outgoingId, logText) =>
            closeSheetAfterWrite(actions.swapProjects(outgoingId, id, logText), text.swapped)
          }
          onClose={onClose}
        />
      );
    case 'menu':
      return <ItemMenuSheet item={request.item} onClose={onClose} />;
  }
}
