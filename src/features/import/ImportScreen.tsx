import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { LeaveGuard } from '@/components/forms/LeaveGuard';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextField } from '@/components/forms/TextField';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/lists/ListRow';
import { RowGroup } from '@/components/lists/RowGroup';
import { ScrollColumn } from '@/components/lists/ScrollColumn';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { TitledScreen } from '@/components/screen/TitledScreen';
import { Text } from '@/components/Text';
import { createTextFile, MAX_IMPORT_MEGABYTES } from '@/data/fileText';
import { readImportFile } from '@/data/import/importSource';
import { requiredTextSchema } from '@/domain/fieldSchemas';
import { FileStatusSheet } from '@/features/transfer/FileStatusSheet';
import { useFileReader } from '@/features/transfer/useFileReader';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { strings } from '@/i18n/strings';
import { useServices } from '@/services/ServicesContext';
import { ImportPreview } from './ImportPreview';

const pasteFormSchema = v.object({ text: requiredTextSchema });
const PASTE_FIELD_STYLE = { minHeight: 160 };

/** `monitorId` preselects the monitor that receives imported entries. */
export function ImportScreen({ monitorId }: { monitorId?: string }): ReactNode {
  const { files } = useServices();
  const { control, getValues } = useSchemaForm(pasteFormSchema, { text: '' });
  const hasPastedText = useWatch({ control, compute: (values) => values.text.trim() !== '' });
  const { state, readFile, reset } = useFileReader(readImportFile);
  const text = strings.import;

  if (state.status === 'parsed')
    return (
      <ImportPreview
        source={state.content}
        initialMonitorId={monitorId ?? null}
        hasPastedText={hasPastedText}
        onChangeSource={reset}
      />
    );
  return (
    <TitledScreen title={text.title} subtitle={text.subtitle}>
      <ScrollColumn>
        <Column gap="xl">
          <RowGroup>
            <ListRow
              leading={<IconTile icon="document-attach" tone="obligation" />}
              title={text.chooseFile}
              subtitle={text.chooseFileHint(MAX_IMPORT_MEGABYTES)}
              hasChevron
              onPress={() => readFile(files.pickFile)}
            />
          </RowGroup>
          <Column gap="sm">
            <TextField
              control={control}
              name="text"
              label={text.paste}
              placeholder={text.pastePlaceholder}
              multiline
              shouldHideBlankError
              autoCorrect={false}
              style={PASTE_FIELD_STYLE}
            />
            <Column paddingHorizontal="xs">
              <Text variant="caption">{text.pasteHint}</Text>
            </Column>
          </Column>
        </Column>
      </ScrollColumn>
      <ScreenFooter>
        <SubmitButton
          control={control}
          label={text.preview}
          shouldGrow
          onPress={() => readFile(async () => createTextFile('', getValues('text')))}
        />
      </ScreenFooter>
      <FileStatusSheet state={state} onClose={reset} />
      <LeaveGuard isEnabled={hasPastedText} />
    </TitledScreen>
  );
}
