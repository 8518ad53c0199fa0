import type { ReactNode } from 'react';
import { strings } from '@/i18n/strings';
import { navigateBack } from '@/services/navigation';
import { IconButton } from '../controls/IconButton';
import { Column, Row } from '../layout';

type NavigationBarProps = {
  /** Defaults to the Back button. */
  leading?: ReactNode;
  center?: ReactNode;
  /** The trailing buttons. */
  children?: ReactNode;
};

export function NavigationBar({ leading, center, children }: NavigationBarProps): ReactNode {
  return (
    <Row gap="sm" paddingHorizontal="lg" paddingVertical="sm">
      {leading === undefined ? (
        <IconButton icon="chevron-back" label={strings.common.back} onPress={navigateBack} />
      ) : (
        leading
      )}
      <Column flex={1}>{center}</Column>
      {children}
    </Row>
  );
}
