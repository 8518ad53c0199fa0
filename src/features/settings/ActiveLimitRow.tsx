import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/controls/IconButton';
import { InlineMessage } from '@/components/forms/InlineMessage';
import { Column, Row } from '@/components/layout';
import { ListRow } from '@/components/lists/ListRow';
import { Text } from '@/components/Text';
import { ActiveLimitError, MAX_ACTIVE_LIMIT, MIN_ACTIVE_LIMIT } from '@/domain/activeLimit';
import { useQuerySelector } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { useServices } from '@/services/ServicesContext';
import { activeProjectsQuery } from '@/state/queries/projectQueries';
import { useActions } from '@/state/StoreContext';

export function ActiveLimitRow({ limit }: { limit: number }): ReactNode {
  const { adjustActiveProjectLimit } = useActions();
  const { playHaptic } = useServices();
  const { data: activeCount = 0 } = useQuerySelector(activeProjectsQuery, ({ projects }) => projects.length);
  const [isBlocked, setIsBlocked] = useState(false);
  const text = strings.settings;

  function adjustLimit(delta: 1 | -1): Promise<void> {
    return adjustActiveProjectLimit(delta).then(
      () => setIsBlocked(false),
      (error: unknown) => {
        if (!(error instanceof ActiveLimitError)) throw error;
        playHaptic('warning');
        setIsBlocked(true);
      },
    );
  }

  const stepper = (
    <Row justifyContent="space-between" borderRadius="full" backgroundColor="control-background">
      <IconButton
        icon="remove"
        label={text.decreaseLimit}
        hasFrame={false}
        isRepeatable
        isDisabled={limit <= MIN_ACTIVE_LIMIT}
        onPress={() => adjustLimit(-1)}
      />
      <Text testID="active-limit" variant="label" aria-live="polite">
        {limit}
      </Text>
      <IconButton
        icon="add"
        label={text.increaseLimit}
        hasFrame={false}
        isRepeatable
        isDisabled={limit >= MAX_ACTIVE_LIMIT}
        onPress={() => adjustLimit(1)}
      />
    </Row>
  );
  return (
    <Column>
      <ListRow title={text.limit} subtitle={text.limitHint(activeCount)} control={stepper} />
      {isBlocked && <InlineMessage tone="warning" message={text.limitBlocked(activeCount)} />}
    </Column>
  );
}
