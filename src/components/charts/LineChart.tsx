import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { addCalendarDays, countDaysBetween, type LocalDate } from '@/domain/localDate';
import type { DatedValue } from '@/domain/monitorValues';
import { useFormatter } from '@/i18n/FormatterContext';
import { useColors } from '@/theme/useColors';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { findNearestIndex, getValueAxis, projectValues, toSvgPath } from './lineGeometry';

const HEIGHT = 124;
const PADDING = 9;
const BASELINE = HEIGHT - PADDING;
const MAX_DAYS_WITH_DAY_LABELS = 300;
const AXIS_LABEL_PROPS = { variant: 'caption', maxFontSizeMultiplier: 1.3 } as const;

type LineChartProps = {
  /** Not empty, oldest first. */
  values: DatedValue[];
  selectedIndex: number;
  onSelect(index: number): void;
  summary: string;
};

const styles = StyleSheet.create({ plot: { height: HEIGHT, pointerEvents: 'box-only' } });

function listAxisDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return [...new Set([0, Math.round(dayCount / 2), dayCount])].map((dayOffset) =>
    addCalendarDays(firstDate, dayOffset),
  );
}

/** A line on a time axis. A touch selects the nearest value. */
export function LineChart({ values, selectedIndex, onSelect, summary }: LineChartProps): ReactNode {
  const colors = useColors();
  const { today, formatDate, formatNumber } = useFormatter();
  const [width, setWidth] = useState(0);

  const axis = getValueAxis(values);
  const points = projectValues(values, axis, { width, height: HEIGHT, padding: PADDING });
  const linePath = toSvgPath(points);
  const selectedPoint = points[selectedIndex];
  const firstDate = values[0]?.date ?? today;
  const dayCount = countDaysBetween(firstDate, values.at(-1)?.date ?? today);

  function selectNearest(event: GestureResponderEvent): void {
    onSelect(findNearestIndex(points, event.nativeEvent.locationX));
  }

  return (
    <Row role="img" accessible aria-label={summary} alignItems="flex-start" gap="sm">
      <Column flex={1} gap="xs">
        <View
          testID="line-chart"
          style={styles.plot}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectNearest}
          onResponderMove={selectNearest}
        >
          <Svg width={width} height={HEIGHT}>
            {[PADDING, HEIGHT / 2, BASELINE].map((y) => (
              <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors['border-color']} />
            ))}
            <Path d={`${linePath}V${BASELINE}H${points[0]?.x}Z`} fill={colors.accent} fillOpacity={0.12} />
            <Path
              d={linePath}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            {selectedPoint && (
              <Circle
                cx={selectedPoint.x}
                cy={selectedPoint.y}
                r={6}
                fill={colors.accent}
                stroke={colors['card-background']}
                strokeWidth={2}
              />
            )}
          </Svg>
        </View>
        <Row justifyContent={dayCount === 0 ? 'center' : 'space-between'}>
          {listAxisDates(firstDate, dayCount).map((date) => (
            <Text key={date} {...AXIS_LABEL_PROPS}>
              {formatDate(date, dayCount > MAX_DAYS_WITH_DAY_LABELS ? 'monthYear' : 'dayMonth')}
            </Text>
          ))}
        </Row>
      </Column>
      <Column height={HEIGHT} justifyContent="space-between">
        {[axis.max, axis.middle, axis.min].map((value, index) => (
          <Text key={index} {...AXIS_LABEL_PROPS}>
            {formatNumber(value)}
          </Text>
        ))}
      </Column>
    </Row>
  );
}
