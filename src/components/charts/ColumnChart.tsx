import type { ReactNode } from 'react';
import { sumLaneCounts, type LaneCounts } from '@/domain/completions';
import { LANES, type Lane } from '@/domain/item';
import { strings } from '@/i18n/strings';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { BLOCK_GAP, ChartColumn } from './ChartColumn';

const MAX_BLOCK_COUNT = 8;
const BLOCK_HEIGHT = 15;

/** `label` is displayed below the column. `name` is read by screen readers. */
type ColumnData = { label: string; name: string; counts: LaneCounts };

function listBlocks(counts: LaneCounts, isProportional: boolean): { lane: Lane; weight: number }[] {
  const lanes = LANES.filter((lane) => counts[lane] > 0);
  if (isProportional) return lanes.map((lane) => ({ lane, weight: counts[lane] }));
  return lanes.flatMap((lane) => Array.from({ length: counts[lane] }, () => ({ lane, weight: 1 })));
}

/** Draws one block for each item, or proportional stacked bars when a column has more than eight items. */
export function ColumnChart({ columns }: { columns: ColumnData[] }): ReactNode {
  const totals = columns.map(({ name, counts }) => ({ name, count: sumLaneCounts(counts) }));
  const maxCount = Math.max(...totals.map(({ count }) => count));
  const heightPerItem = (BLOCK_HEIGHT + BLOCK_GAP) * Math.min(1, MAX_BLOCK_COUNT / maxCount);
  return (
    <Row role="img" accessible aria-label={strings.insights.chartSummary(totals)} alignItems="flex-end" gap="sm">
      {columns.map(({ label, name, counts }) => (
        <Column key={name} flex={1} gap={6}>
          <ChartColumn
            blocks={listBlocks(counts, maxCount > MAX_BLOCK_COUNT)}
            height={Math.max(0, sumLaneCounts(counts) * heightPerItem - BLOCK_GAP)}
          />
          <Text variant="caption" isCentered maxFontSizeMultiplier={1.5}>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
