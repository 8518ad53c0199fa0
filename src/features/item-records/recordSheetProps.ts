import type { Deletion } from '@/components/forms/FormSheet';
import type { Action } from '@/components/toast/runAction';
import { collapseWhitespace, truncateText } from '@/domain/text';
import { strings } from '@/i18n/strings';

const MAX_QUOTED_LENGTH = 60;

/** Without `record`, the sheet adds a record. */
export type RecordSheetProps<Input> = {
  record?: Input;
  onSave(input: Input): unknown;
  onDelete?: Action;
  onClose(): void;
};

/** `description` names the record in the confirmation. */
export function createDeletion(description: string, onDelete: Action | undefined): Deletion | undefined {
  return (
    onDelete && {
      title: strings.records.deleteTitle(truncateText(collapseWhitespace(description), MAX_QUOTED_LENGTH)),
      run: onDelete,
    }
  );
}
