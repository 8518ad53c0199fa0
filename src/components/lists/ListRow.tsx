import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '@/hooks/useIsCompact';
import { SPACE } from '@/theme/tokens';
import { Pressable, type PressableProps } from '../controls/Pressable';
import { Icon } from '../Icon';
import { Column } from '../layout';
import { Text } from '../Text';

type ListRowProps = Partial<Omit<PressableProps, 'style' | 'children'>> & {
  leading?: ReactNode;
  /** A string is displayed as a label. */
  title: ReactNode;
  /** A string is displayed as a caption. */
  subtitle?: ReactNode;
  /** Content at the end of the pressable area. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** A separate control beside the pressable area. */
  control?: ReactNode;
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 48,
    paddingVertical: SPACE.md,
  },
  withControl: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  withStackedControl: { paddingBottom: SPACE.sm },
});

export function ListRow({
  leading,
  title,
  subtitle,
  trailing,
  hasChevron,
  control,
  onPress,
  ...props
}: ListRowProps): ReactNode {
  const isCompact = useIsCompact();
  const content = (
    <>
      {leading}
      <Column flex={1}>
        {typeof title === 'string' ? <Text variant="label">{title}</Text> : title}
        {typeof subtitle === 'string' ? subtitle !== '' && <Text variant="caption">{subtitle}</Text> : subtitle}
      </Column>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={16} color="outline-color" />}
    </>
  );
  const row = onPress ? (
    <Pressable {...props} onPress={onPress} style={styles.content}>
      {content}
    </Pressable>
  ) : (
    <View style={styles.content}>{content}</View>
  );
  if (!control) return row;
  return (
    <View style={isCompact ? styles.withStackedControl : styles.withControl}>
      {row}
      {control}
    </View>
  );
}
