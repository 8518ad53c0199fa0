import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from '@/i18n/strings';
import { SHADOWS } from '@/theme/palette';
import { SPACE } from '@/theme/tokens';
import { Button } from '../controls/Button';
import { Column } from '../layout';
import type { Action } from '../toast/runAction';
import { useFooterLayout } from './useFooterLayout';

const styles = StyleSheet.create({ container: { position: 'absolute', alignSelf: 'center', paddingBottom: SPACE.md } });

export function FloatingButton({ onPress }: { onPress: Action }): ReactNode {
  const insets = useSafeAreaInsets();
  const handleLayout = useFooterLayout();
  return (
    <View onLayout={handleLayout} style={[styles.container, { bottom: insets.bottom }]}>
      <Column borderRadius="full" boxShadow={SHADOWS.floating}>
        <Button label={strings.common.new} icon="add" variant="inverse" onPress={onPress} />
      </Column>
    </View>
  );
}
