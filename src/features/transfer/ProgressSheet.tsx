import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { LinearProgress } from '@/components/charts/LinearProgress';
import { Column } from '@/components/layout';
import { Sheet } from '@/components/sheets/Sheet';
import { SheetHeading } from '@/components/sheets/SheetHeading';
import { strings } from '@/i18n/strings';
import { useColors } from '@/theme/useColors';

/** Cannot be cancelled. Without `fraction`, the progress is indeterminate. */
export function ProgressSheet({ title, fraction }: { title: string; fraction?: number }): ReactNode {
  const colors = useColors();
  return (
    <Sheet name={title} onCancel={() => undefined}>
      <SheetHeading title={title} body={strings.files.keepOpen} />
      <Column paddingBottom="xl">
        {fraction === undefined ? (
          <ActivityIndicator color={colors.accent} aria-label={title} />
        ) : (
          <LinearProgress fraction={fraction} label={title} />
        )}
      </Column>
    </Sheet>
  );
}
