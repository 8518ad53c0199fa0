import { useEffect, useState, type ReactNode } from 'react';
import { strings } from '@/i18n/strings';
import { Card, Column } from '../layout';

/** Most reads end sooner than this, and then no placeholder flashes. */
const APPEARANCE_DELAY_MS = 150;
const LINE_WIDTHS = ['70%', '50%', '60%'] as const;

export function LoadingPlaceholder(): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Column
      role="progressbar"
      accessible
      aria-label={strings.common.loading}
      flexGrow={1}
      gap="card-gap"
      paddingHorizontal="lg"
      paddingTop="xs"
    >
      {isVisible &&
        LINE_WIDTHS.map((width) => (
          <Card key={width} gap="md" padding="xl">
            <Column width={width} height={14} borderRadius="full" backgroundColor="border-color" />
            <Column width="30%" height={10} borderRadius="full" backgroundColor="control-background" />
          </Card>
        ))}
    </Column>
  );
}
