import { useEffect, useRef, type ReactNode } from 'react';
import type { Text as NativeText } from 'react-native';
import { useServices } from '@/services/ServicesContext';
import type { Tone } from '@/theme/themes';
import { ANIMATION_DURATION_MS } from '@/theme/tokens';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Column } from '../layout';
import { Text } from '../Text';

export type SheetHeadingProps = { title: string; body?: string; icon?: IconName; tone?: Tone };

/** Takes the screen reader's focus once its sheet has opened. */
export function SheetHeading({ title, body, icon, tone }: SheetHeadingProps): ReactNode {
  const { focusScreenReader } = useServices();
  const titleRef = useRef<NativeText>(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => titleRef.current && focusScreenReader(titleRef.current), ANIMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [focusScreenReader]);

  return (
    <Column gap="md">
      {icon && <IconTile icon={icon} tone={tone} size={48} />}
      <Column gap="xs">
        <Text ref={titleRef} variant="heading" role="heading">
          {title}
        </Text>
        {body !== undefined && <Text color="secondary-color">{body}</Text>}
      </Column>
    </Column>
  );
}
