import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Icon } from '../Icon';
import { Row } from '../layout';
import { Text } from '../Text';

export function InlineMessage({
  message,
  tone = 'danger',
}: {
  message: string;
  tone?: 'danger' | 'warning';
}): ReactNode {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Row gap={6} alignItems="flex-start" paddingHorizontal="xs" paddingVertical={6}>
      <Icon name="alert-circle" size={16} color={tone} />
      <Text variant="caption" color={tone} role="alert">
        {message}
      </Text>
    </Row>
  );
}
