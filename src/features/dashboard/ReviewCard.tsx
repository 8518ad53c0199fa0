import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/controls/IconButton';
import { IconTile } from '@/components/IconTile';
import { Card } from '@/components/layout';
import { ListRow } from '@/components/lists/ListRow';
import { strings } from '@/i18n/strings';
import { useActions } from '@/state/StoreContext';

export function ReviewCard(): ReactNode {
  const { markWeekReviewed } = useActions();
  return (
    <Card flexDirection="row" alignItems="center" marginTop="card-gap" paddingLeft="lg" paddingRight="xs">
      <ListRow
        leading={<IconTile icon="compass" />}
        title={strings.review.title}
        subtitle={strings.dashboard.reviewHint}
        onPress={() => router.push('/review')}
      />
      <IconButton
        icon="close"
        color="secondary-color"
        label={strings.dashboard.dismissReview}
        hasFrame={false}
        onPress={markWeekReviewed}
      />
    </Card>
  );
}
