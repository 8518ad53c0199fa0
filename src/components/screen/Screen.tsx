import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH } from '@/theme/tokens';
import { Column } from '../layout';

/** The background, the top and side insets and the centred column. Scroll containers and footers own the bottom inset. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Column
      flex={1}
      alignItems="center"
      backgroundColor="background"
      paddingTop={insets.top}
      paddingLeft={insets.left}
      paddingRight={insets.right}
    >
      <Column flex={1} width="100%" maxWidth={MAX_CONTENT_WIDTH}>
        {children}
      </Column>
    </Column>
  );
}
