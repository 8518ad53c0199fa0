import type { ReactNode } from 'react';
import { ChipGroup, type ChipOption } from '@/components/controls/ChipGroup';
import { FieldLabel } from '@/components/forms/FieldLabel';
import { LANE_ICONS } from '@/components/Icon';
import { Column } from '@/components/layout';
import type { ImportSource } from '@/data/import/importSource';
import type { Ambiguities } from '@/data/import/importTypes';
import type { ImportOptions } from '@/data/import/planImport';
import { LANES } from '@/domain/item';
import { useQuery } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { openMonitorsQuery } from '@/state/queries/importQueries';

type ImportOptionFieldsProps = {
  format: ImportSource['format'];
  ambiguities: Ambiguities;
  options: ImportOptions;
  onChange(options: ImportOptions): void;
};

const text = strings.import;
const LANE_CHOICES = LANES.map((value) => ({ value, label: strings.lanes.names[value], icon: LANE_ICONS[value] }));
const TODOIST_CHOICES = (['project', 'obligation'] as const).map((value) => ({
  value,
  label: text.todoistLanes[value],
}));
const DATE_ORDER_CHOICES = (['dayFirst', 'monthFirst'] as const).map((value) => ({
  value,
  label: text.dateOrders[value],
}));
const SEPARATOR_CHOICES = (['.', ','] as const).map((value) => ({ value, label: text.decimalSeparators[value] }));

export function ImportOptionFields({ format, ambiguities, options, onChange }: ImportOptionFieldsProps): ReactNode {
  const { data: monitors = [] } = useQuery(openMonitorsQuery);
  const { valueColumns, dateText, numberText } = ambiguities;

  function renderField<Key extends keyof ImportOptions>(
    key: Key,
    label: string,
    choices: ChipOption<ImportOptions[Key]>[],
  ): ReactNode {
    return (
      <Column>
        <FieldLabel label={label} />
        <ChipGroup
          name={label}
          options={choices}
          selectedValue={options[key]}
          onSelect={(value) => onChange({ ...options, [key]: value })}
        />
      </Column>
    );
  }

  return (
    <Column gap="lg">
      {(format === 'list' || format === 'spreadsheet') && renderField('lane', text.lane, LANE_CHOICES)}
      {format === 'todoist' && renderField('lane', text.todoistLane, TODOIST_CHOICES)}
      {format === 'monitorEntries' &&
        renderField('monitorId', text.lane, [
          { value: null, label: text.newMonitor },
          ...monitors.map(({ id, title }) => ({ value: id, label: title })),
        ])}
      {valueColumns &&
        renderField(
          'valueColumnIndex',
          text.valueColumn,
          valueColumns.map(({ index, name }) => ({ value: index, label: name || text.columnNumber(index) })),
        )}
      {dateText !== undefined && renderField('dateOrder', text.dateOrder(dateText), DATE_ORDER_CHOICES)}
      {numberText !== undefined &&
        renderField('decimalSeparator', text.decimalSeparator(numberText), SEPARATOR_CHOICES)}
    </Column>
  );
}
