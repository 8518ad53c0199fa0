import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable } from '@/components/controls/Pressable';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { strings } from '@/i18n/strings';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

export function InsightsLink(): ReactNode {
  return (
    <Pressable onPress={() => router.push('/insights')}>
      <Row gap="xs" minHeight={MIN_TOUCH_SIZE}>
        <Text variant="control" color="accent">
          {strings.insights.title}
        </Text>
        <Icon name="chevron-forward" size={16} color="accent" />
      </Row>
    </Pressable>
  );
}
