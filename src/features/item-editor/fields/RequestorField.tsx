import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChipButton } from '@/components/controls/ChipButton';
import { TextField } from '@/components/forms/TextField';
import { Column, Row } from '@/components/layout';
import { foldText } from '@/domain/searchText';
import { useQuery } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { requestorsQuery } from '@/state/queries/itemQueries';
import type { ItemForm } from '../itemFormSchema';

const MAX_SUGGESTION_COUNT = 4;

type RequestorFieldProps = { form: ItemForm; appearance: 'labelled' | 'framed'; shouldFocus?: boolean };

export function RequestorField({ form: { control }, appearance, shouldFocus }: RequestorFieldProps): ReactNode {
  const { field } = useController({ control, name: 'requestor' });
  const { data: requestors = [] } = useQuery(requestorsQuery);
  const typedText = field.value.trim();
  const suggestions = requestors.filter((name) => name !== typedText && foldText(name).includes(foldText(typedText)));
  return (
    <Column gap={2}>
      <TextField
        control={control}
        name="requestor"
        label={strings.editor.requestor}
        hint={strings.common.optional}
        placeholder={appearance === 'labelled' ? strings.editor.requestorPlaceholder : strings.editor.requestorQuestion}
        appearance={appearance}
        autoCapitalize="words"
        autoFocus={shouldFocus}
      />
      <Row flexWrap="wrap" columnGap="sm">
        {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((name) => (
          <ChipButton key={name} icon="person-outline" label={name} onPress={() => field.onChange(name)} />
        ))}
      </Row>
    </Column>
  );
}
