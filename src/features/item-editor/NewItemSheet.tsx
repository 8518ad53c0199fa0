import { Theme } from '@tamagui/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '@/components/controls/Button';
import { ChipGroup } from '@/components/controls/ChipGroup';
import { usePressHandler } from '@/components/controls/usePressHandler';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextField } from '@/components/forms/TextField';
import { LANE_ICONS } from '@/components/Icon';
import { Column, Row } from '@/components/layout';
import { DiscardSheet } from '@/components/sheets/DiscardSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { LANES } from '@/domain/item';
import { strings } from '@/i18n/strings';
import { useServices } from '@/services/ServicesContext';
import { DestinationField, useBlockingActiveCount } from './fields/DestinationField';
import { QuickFields } from './fields/QuickFields';
import type { NewItemDefaults } from './ItemEditorContext';
import { createFormValues } from './itemFormValues';
import { useItemForm } from './useItemForm';

const NOTES_STYLE = { maxHeight: 130 };

export function NewItemSheet({ defaults, onClose }: { defaults: NewItemDefaults; onClose(): void }): ReactNode {
  const { generateId } = useServices();
  const isActiveBlocked = useBlockingActiveCount(defaults.lane) !== null;
  const [initialValues] = useState(() =>
    createFormValues(generateId(), isActiveBlocked ? { ...defaults, status: 'backlog' } : defaults),
  );
  const { form, hasChanges, saveItem, storeDraft, discardDraft } = useItemForm(initialValues, null);
  const { control } = form;
  const { field: laneField } = useController({ control, name: 'lane' });
  const lane = laneField.value;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const submitForm = usePressHandler(() => saveItem(onClose));
  const text = strings.editor;

  function discardChanges(): void {
    discardDraft();
    onClose();
  }
  const requestClose = (): void => (hasChanges() ? setIsConfirmingDiscard(true) : discardChanges());

  async function expandEditor(): Promise<void> {
    await storeDraft();
    onClose();
    router.push('/draft');
  }

  const laneOptions = LANES.map((value) => ({
    value,
    label: strings.lanes.itemNames[value],
    icon: LANE_ICONS[value],
    isLabelHidden: value !== lane,
  }));
  return (
    <Theme name={lane}>
      <Sheet name={text.newTitle(lane)} onCancel={requestClose}>
        <Column gap={2}>
          <ChipGroup name={text.lane} options={laneOptions} selectedValue={lane} onSelect={laneField.onChange} />
          <TextField
            control={control}
            name="title"
            label={text.title}
            appearance="plain"
            variant="heading"
            placeholder={text.titlePlaceholders[lane]}
            enterKeyHint="done"
            shouldWrap
            onSubmitEditing={() => submitForm()}
            autoFocus
          />
          <TextField
            control={control}
            name="notes"
            label={text.notes}
            appearance="plain"
            placeholder={text.notes}
            multiline
            style={NOTES_STYLE}
          />
          <QuickFields form={form} lane={lane} onExpand={expandEditor} />
          <DestinationField form={form} lane={lane}>
            <Row flexGrow={1} justifyContent="flex-end" gap="lg">
              <Button label={strings.common.cancel} variant="text" size="medium" onPress={requestClose} />
              <SubmitButton control={control} label={strings.common.save} size="medium" onPress={() => submitForm()} />
            </Row>
          </DestinationField>
        </Column>
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardSheet onConfirm={discardChanges} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </Theme>
  );
}
