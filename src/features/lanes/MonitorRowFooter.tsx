import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Sparkline } from '@/components/charts/Sparkline';
import { Pressable } from '@/components/controls/Pressable';
import { Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { ActivateButton } from '@/features/item-actions/ActivateButton';
import { AddEntryButton } from '@/features/item-actions/AddEntryButton';
import { MonitorValue } from '@/features/item-summary/MonitorValue';
import { useFormatter } from '@/i18n/FormatterContext';
import { joinDetails } from '@/i18n/phrases';
import { strings } from '@/i18n/strings';
import { openItem } from '@/services/navigation';
import type { MonitorSummary } from '@/state/queries/itemSummaries';
import { MIN_TOUCH_SIZE, SPACE } from '@/theme/tokens';

const styles = StyleSheet.create({
  lastEntry: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
});

export function MonitorRowFooter({ monitor }: { monitor: MonitorSummary }): ReactNode {
  const { formatRelativeDate } = useFormatter();
  const { lastEntry, recentValues, status, valueUnit } = monitor;

  function renderLastEntry(): ReactNode {
    if (lastEntry === null) return <Text color="secondary-color">{strings.items.noEntries}</Text>;
    if (lastEntry.value !== null) return <MonitorValue value={lastEntry.value} valueUnit={valueUnit} />;
    return (
      <Text color="secondary-color">
        {joinDetails(strings.items.entryWithoutValue, formatRelativeDate(lastEntry.loggedDate))}
      </Text>
    );
  }

  return (
    <Row flexWrap="wrap" justifyContent="flex-end" columnGap="md" paddingHorizontal="lg" paddingBottom="card-gap">
      <Pressable onPress={() => openItem(monitor.id)} style={styles.lastEntry}>
        {renderLastEntry()}
        <Sparkline values={recentValues} />
      </Pressable>
      <Row flexWrap="wrap" columnGap="sm" maxWidth="100%">
        {status === 'backlog' && <ActivateButton item={monitor} />}
        {status !== 'completed' && <AddEntryButton item={monitor} />}
      </Row>
    </Row>
  );
}
