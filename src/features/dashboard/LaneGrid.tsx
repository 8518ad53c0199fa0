import type { ReactNode } from 'react';
import { LANE_ICONS } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Card, Row } from '@/components/layout';
import { ListRow } from '@/components/lists/ListRow';
import type { LaneCounts } from '@/domain/completions';
import { LANES } from '@/domain/item';
import { useIsCompact } from '@/hooks/useIsCompact';
import { strings } from '@/i18n/strings';
import { openLane } from '@/services/navigation';

const MIN_TWO_COLUMN_WIDTH = 350;

export function LaneGrid({ completedCounts }: { completedCounts: LaneCounts }): ReactNode {
  const isSingleColumn = useIsCompact(MIN_TWO_COLUMN_WIDTH);
  const hasSmallIcons = useIsCompact(MIN_TWO_COLUMN_WIDTH + 20);
  return (
    <Row flexWrap="wrap" alignItems="stretch" gap="card-gap">
      {LANES.map((lane) => (
        <Card key={lane} flexGrow={1} flexBasis={isSingleColumn ? '100%' : '45%'} paddingLeft="md" paddingRight="xs">
          <ListRow
            leading={<IconTile icon={LANE_ICONS[lane]} tone={lane} size={hasSmallIcons ? 32 : 40} />}
            title={strings.lanes.names[lane]}
            subtitle={strings.dashboard.completedCount(completedCounts[lane])}
            onPress={() => openLane(lane)}
          />
        </Card>
      ))}
    </Row>
  );
}
