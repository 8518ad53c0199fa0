import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Column } from '@/components/layout';

const styles = StyleSheet.create({ content: { flexGrow: 1, flexDirection: 'column' } });

/** The frame of a table or a code block. */
export function HorizontalScroller({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column marginVertical={6} borderRadius="field" overflow="hidden" backgroundColor="background">
      <ScrollView testID="horizontal-scroller" horizontal tabIndex={0} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Column>
  );
}
