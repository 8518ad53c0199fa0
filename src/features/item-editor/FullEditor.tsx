import { Theme } from '@tamagui/core';
import { useRef, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/controls/Button';
import { LeaveGuard } from '@/components/forms/LeaveGuard';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { ScrollColumn } from '@/components/lists/ScrollColumn';
import { KeyboardSpacer } from '@/components/screen/KeyboardSpacer';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Text } from '@/components/Text';
import { PARENT_LANES } from '@/domain/entities';
import { useIsCompact } from '@/hooks/useIsCompact';
import { strings } from '@/i18n/strings';
import { navigateBack } from '@/services/navigation';
import { ChecklistEditor } from './fields/ChecklistEditor';
import { ItemFields } from './fields/ItemFields';
import { RecordFields } from './fields/RecordFields';
import type { ItemFormValues } from './itemFormSchema';
import { useItemForm } from './useItemForm';

type FullEditorProps = { initialValues: ItemFormValues; storedValues: ItemFormValues | null };

export function FullEditor({ initialValues, storedValues }: FullEditorProps): ReactNode {
  const { lane, isNew } = initialValues;
  const { form, hasChanges, saveItem, discardDraft } = useItemForm(initialValues, storedValues);
  const isCompact = useIsCompact();
  const isSavedRef = useRef(false);

  function handleSaved(): void {
    isSavedRef.current = true;
    navigateBack();
  }

  function canLeave(): boolean {
    if (isSavedRef.current) return true;
    if (hasChanges()) return false;
    discardDraft();
    return true;
  }

  const itemFields = <ItemFields form={form} initialValues={initialValues} />;
  const recordFields = <RecordFields form={form} lane={lane} />;
  return (
    <Theme name={lane}>
      <NavigationBar
        leading={<Button label={strings.common.cancel} variant="text" size="medium" onPress={navigateBack} />}
        center={
          !isCompact && (
            <Text variant="label" role="heading" isCentered>
              {isNew ? strings.editor.newTitle(lane) : strings.editor.editTitle(lane)}
            </Text>
          )
        }
      >
        <SubmitButton
          control={form.control}
          label={strings.common.save}
          size="small"
          onPress={() => saveItem(handleSaved)}
        />
      </NavigationBar>
      {PARENT_LANES.checklistEntries.includes(lane) ? (
        <>
          <ChecklistEditor form={form} lane={lane} header={itemFields} footer={recordFields} />
          {/* A draggable list cannot use the keyboard-aware scroll view. On iOS it adjusts its own insets. */}
          {Platform.OS === 'android' && <KeyboardSpacer />}
        </>
      ) : (
        <ScrollColumn>
          {itemFields}
          {recordFields}
        </ScrollColumn>
      )}
      <LeaveGuard isEnabled canLeave={canLeave} onDiscard={discardDraft} />
    </Theme>
  );
}
