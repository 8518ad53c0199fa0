import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SHADOWS } from '@/theme/palette';
import { RADIUS, SPACE } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';
import { IsInSheetContext } from '../sheets/IsInSheetContext';

type CardSegmentProps = { isFirst: boolean; isLast: boolean; hasSeparator?: boolean; children: ReactNode };

const styles = StyleSheet.create({
  segment: { paddingHorizontal: SPACE.lg },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  shadow: { boxShadow: SHADOWS.card },
});

/** One row of a card. Consecutive segments look like one card, so the rows of a card can be virtualised. */
export function CardSegment({ isFirst, isLast, hasSeparator = true, children }: CardSegmentProps): ReactNode {
  const colors = useColors();
  const isInSheet = use(IsInSheetContext);
  const backgroundColor = isInSheet ? colors.background : colors['card-background'];
  return (
    <View
      testID="list-row"
      style={[
        styles.segment,
        { backgroundColor },
        isFirst && styles.first,
        isLast && styles.last,
        isLast && !isInSheet && styles.shadow,
      ]}
    >
      {hasSeparator && !isFirst && <View style={{ height: 1, backgroundColor: colors['border-color'] }} />}
      {children}
    </View>
  );
}
