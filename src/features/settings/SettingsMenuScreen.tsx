import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AppLogo } from '@/components/AppLogo';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/layout';
import { ListRow } from '@/components/lists/ListRow';
import { RowGroup } from '@/components/lists/RowGroup';
import { ScrollColumn } from '@/components/lists/ScrollColumn';
import { SectionHeader } from '@/components/lists/SectionHeader';
import { QueryContent } from '@/components/screen/QueryContent';
import { TitledScreen } from '@/components/screen/TitledScreen';
import { Text } from '@/components/Text';
import { COLOR_SCHEME_SETTINGS } from '@/domain/entities';
import { useQuery, useQuerySelector } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { categoriesQuery, settingsQuery } from '@/state/queries/settingsQueries';
import { useActions } from '@/state/StoreContext';
import { ActiveLimitRow } from './ActiveLimitRow';
import { DataRows } from './DataRows';

export function SettingsMenuScreen(): ReactNode {
  const { setColorScheme } = useActions();
  const result = useQuery(settingsQuery);
  const { data: categoryCount } = useQuerySelector(categoriesQuery, (categories) => categories.length);
  const text = strings.settings;
  return (
    <TitledScreen title={text.title}>
      <QueryContent result={result}>
        {({ activeProjectLimit, colorScheme }) => (
          <ScrollColumn>
            <SectionHeader title={text.focus} isFirst />
            <RowGroup>
              <ActiveLimitRow limit={activeProjectLimit} />
              <ListRow
                title={strings.categories.title}
                trailing={<Text color="secondary-color">{categoryCount}</Text>}
                hasChevron
                onPress={() => router.push('/settings/categories')}
              />
            </RowGroup>

            <SectionHeader title={text.appearance} />
            <SegmentedControl
              name={text.appearance}
              values={COLOR_SCHEME_SETTINGS}
              labels={text.colorSchemes}
              selectedValue={colorScheme}
              onSelect={setColorScheme}
            />

            <SectionHeader title={text.data} />
            <Column gap="card-gap">
              <DataRows />
              <RowGroup>
                <ListRow
                  leading={<IconTile icon="shield-checkmark" tone="success" />}
                  title={strings.privacy.summary}
                  subtitle={strings.privacy.summaryHint}
                  hasChevron
                  onPress={() => router.push('/settings/privacy')}
                />
              </RowGroup>
              <Row justifyContent="center" gap={6} paddingTop="sm">
                <AppLogo size={20} />
                <Text variant="caption">{text.version(Constants.expoConfig?.version ?? '')}</Text>
              </Row>
            </Column>
          </ScrollColumn>
        )}
      </QueryContent>
    </TitledScreen>
  );
}
