import type { ReactNode } from 'react';
import { FieldLabel } from '@/components/forms/FieldLabel';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/layout';
import { RowGroup } from '@/components/lists/RowGroup';
import { optionalTextSchema } from '@/domain/fieldSchemas';
import { LineComposer } from '@/features/item-records/LineComposer';
import { strings } from '@/i18n/strings';
import { SPACE } from '@/theme/tokens';
import type { ItemForm } from '../itemFormSchema';
import { LineField } from './LineField';
import { useLineList } from './useLineList';

export function ObjectivesField({ form }: { form: ItemForm }): ReactNode {
  const list = useLineList(form, 'objectives');
  return (
    <Column>
      <FieldLabel label={strings.detail.objectives} />
      <RowGroup>
        {list.lines.map(({ id }, index) => (
          <Row key={id} gap="md" minHeight={48} marginRight={-SPACE.md}>
            <Icon name="locate" size={24} color="accent" />
            <LineField form={form} list={list} index={index} label={strings.editor.objectiveNumber(index)} />
          </Row>
        ))}
        <LineComposer
          control={form.control}
          name="newObjectiveText"
          label={strings.editor.addObjective}
          schema={optionalTextSchema}
          onAdd={list.appendLines}
        />
      </RowGroup>
    </Column>
  );
}
