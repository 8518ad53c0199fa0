import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { DateField } from '@/components/forms/DateField';
import { FieldLabel } from '@/components/forms/FieldLabel';
import { TextField } from '@/components/forms/TextField';
import { Column } from '@/components/layout';
import { strings } from '@/i18n/strings';
import type { ItemForm, ItemFormValues } from '../itemFormSchema';
import { CategoryField } from './CategoryField';
import { DestinationField } from './DestinationField';
import { ObjectivesField } from './ObjectivesField';
import { PeriodField } from './PeriodField';
import { RequestorField } from './RequestorField';

/** The fields of the item itself, as the full editor shows them. */
export function ItemFields({
  form,
  initialValues: { lane, isNew, title },
}: {
  form: ItemForm;
  initialValues: ItemFormValues;
}): ReactNode {
  const { control } = form;
  const notesRef = useRef<TextInput>(null);
  const text = strings.editor;

  function renderDateField(name: 'dueDate' | 'plannedDate'): ReactNode {
    return (
      <Column>
        <FieldLabel label={text[name]} hint={strings.common.optional} />
        <DateField control={control} name={name} label={text[name]} kind="scheduled" />
      </Column>
    );
  }

  return (
    <Column gap="xl" paddingTop="sm">
      <TextField
        control={control}
        name="title"
        label={text.title}
        placeholder={text.titlePlaceholders[lane]}
        enterKeyHint="next"
        shouldWrap
        onSubmitEditing={() => notesRef.current?.focus()}
        autoFocus={title === ''}
      />
      <TextField
        ref={notesRef}
        control={control}
        name="notes"
        label={text.notes}
        placeholder={text.notesPlaceholder}
        multiline
      />
      {isNew && <DestinationField form={form} lane={lane} isLabelled />}
      {lane === 'obligation' && (
        <>
          <RequestorField form={form} appearance="labelled" />
          {renderDateField('dueDate')}
        </>
      )}
      {lane === 'project' && <ObjectivesField form={form} />}
      {lane === 'monitor' && (
        <>
          <PeriodField form={form} />
          <TextField
            control={control}
            name="valueUnit"
            label={text.valueUnit}
            hint={strings.common.optional}
            placeholder={text.valueUnitPlaceholder}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </>
      )}
      {lane === 'leisure' && (
        <>
          <Column>
            <FieldLabel label={text.category} />
            <CategoryField form={form} />
          </Column>
          {renderDateField('plannedDate')}
        </>
      )}
    </Column>
  );
}
