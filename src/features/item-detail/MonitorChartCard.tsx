import { useState, type ReactNode } from 'react';
import { LineChart } from '@/components/charts/LineChart';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { IconTile } from '@/components/IconTile';
import { Card, Column, Row } from '@/components/layout';
import { ListRow } from '@/components/lists/ListRow';
import { RowGroup } from '@/components/lists/RowGroup';
import { QueryContent } from '@/components/screen/QueryContent';
import { Text } from '@/components/Text';
import { subtractDecimals } from '@/domain/decimal';
import { CHART_RANGES, DEFAULT_CHART_RANGE, type DatedValue } from '@/domain/monitorValues';
import { describeValue } from '@/features/item-summary/descriptions';
import { MonitorValue } from '@/features/item-summary/MonitorValue';
import { useQueryWithPreviousData } from '@/hooks/useQuery';
import { useFormatter } from '@/i18n/FormatterContext';
import { strings } from '@/i18n/strings';
import { createChartValuesQuery } from '@/state/queries/historyQueries';

export function MonitorChartCard({ itemId, valueUnit }: { itemId: string; valueUnit: string }): ReactNode {
  const formatter = useFormatter();
  const [range, setRange] = useState(DEFAULT_CHART_RANGE);
  // A new range or a reload creates new value objects, which clears the selection.
  const [touchedValue, setTouchedValue] = useState<DatedValue>();
  const result = useQueryWithPreviousData(createChartValuesQuery(itemId, range));
  const text = strings.detail;

  const describePoint = ({ date, value }: DatedValue): string =>
    text.chartPoint(describeValue(value, valueUnit, formatter), formatter.formatDate(date));

  function describeChange(first: DatedValue, last: DatedValue): string {
    const change = `${formatter.formatSignedNumber(subtractDecimals(last.value, first.value))} ${valueUnit}`.trim();
    return text.chartChange(change, formatter.formatDate(first.date, range === 'quarter' ? 'dayMonth' : 'monthYear'));
  }

  function renderChart(values: DatedValue[]): ReactNode {
    const first = values[0];
    const last = values.at(-1);
    if (first === undefined || last === undefined) {
      return (
        <RowGroup>
          <ListRow leading={<IconTile icon="analytics" />} title={text.chartEmptyTitle} subtitle={text.chartEmpty} />
        </RowGroup>
      );
    }
    const selected = values.find((value) => value === touchedValue);
    const displayed = selected ?? last;
    return (
      <Card gap="lg" padding="lg">
        <Row flexWrap="wrap" gap="sm">
          <Column flexGrow={1} flexBasis={140} aria-live="polite">
            <MonitorValue value={displayed.value} valueUnit={valueUnit} />
            <Text variant="caption">
              {selected || first === last ? formatter.formatDate(displayed.date) : describeChange(first, last)}
            </Text>
          </Column>
          <SegmentedControl
            name={text.chartRange}
            values={CHART_RANGES}
            labels={text.chartRanges}
            selectedValue={range}
            onSelect={setRange}
          />
        </Row>
        <LineChart
          values={values}
          selectedIndex={values.indexOf(displayed)}
          onSelect={(index) => setTouchedValue(values[index])}
          summary={text.chartSummary(values.length, describePoint(first), describePoint(last))}
        />
      </Card>
    );
  }

  return <QueryContent result={result}>{renderChart}</QueryContent>;
}
