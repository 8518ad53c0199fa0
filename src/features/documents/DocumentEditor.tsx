import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { IconButton } from '@/components/controls/IconButton';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { TextField } from '@/components/forms/TextField';
import { Column, Row } from '@/components/layout';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { DeleteSheet } from '@/components/sheets/DeleteSheet';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { resolveDocumentTitle } from '@/domain/documents';
import { documentInputSchema, type DocumentInput } from '@/domain/inputSchemas';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { strings } from '@/i18n/strings';
import { navigateBack } from '@/services/navigation';
import { useActions } from '@/state/StoreContext';
import { Autosave } from './Autosave';
import { BodyEditor } from './BodyEditor';
import { BodyPreview } from './BodyPreview';
import { ItemPickerSheet } from './ItemPickerSheet';
import { LinkedItemChip } from './LinkedItemChip';

const TITLE_STYLE = { maxHeight: 128 };
const MODES = ['edit', 'preview'] as const;

type DocumentEditorProps = { documentId: string; initialValues: DocumentInput; isNew: boolean };

/** `title` and `isLinked` are the form's values at the time that the sheet opened. */
type OpenSheet = { type: 'menu' | 'link' | 'delete'; title: string; isLinked: boolean };

export function DocumentEditor({ documentId, initialValues, isNew }: DocumentEditorProps): ReactNode {
  const { deleteDocument } = useActions();
  const form = useSchemaForm(documentInputSchema, initialValues);
  const [mode, setMode] = useState<(typeof MODES)[number]>(initialValues.body.trim() === '' ? 'edit' : 'preview');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const bodyInputRef = useRef<TextInput>(null);
  const text = strings.documents;

  function openSheet(type: OpenSheet['type']): void {
    const { title, body, linkedItemId } = form.getValues();
    setSheet({ type, title: resolveDocumentTitle(title, body) || text.untitled, isLinked: linkedItemId !== null });
  }
  const closeSheet = (): void => setSheet(null);
  const setLink = (itemId: string | null): void => form.setValue('linkedItemId', itemId);

  return (
    <>
      <NavigationBar
        center={
          <Column alignSelf="center" minWidth="80%" maxWidth="100%">
            <SegmentedControl
              role="tab"
              name={text.mode}
              values={MODES}
              labels={text.modes}
              selectedValue={mode}
              onSelect={setMode}
            />
          </Column>
        }
      >
        <IconButton icon="ellipsis-horizontal" label={strings.common.moreActions} onPress={() => openSheet('menu')} />
      </NavigationBar>
      <Column paddingHorizontal="xl" paddingBottom="xs">
        <TextField
          control={form.control}
          name="title"
          label={text.titleField}
          placeholder={text.titleField}
          appearance="plain"
          variant="heading"
          shouldWrap
          onSubmitEditing={() => bodyInputRef.current?.focus()}
          style={TITLE_STYLE}
        />
        <Row justifyContent="space-between" gap="md">
          <LinkedItemChip form={form} onPress={() => openSheet('link')} />
          <Autosave form={form} documentId={documentId} isNew={isNew} isSuspended={sheet?.type === 'delete'} />
        </Row>
      </Column>
      {mode === 'edit' ? (
        <BodyEditor form={form} inputRef={bodyInputRef} shouldFocus={isNew} />
      ) : (
        <BodyPreview form={form} />
      )}

      {sheet?.type === 'menu' && (
        <MenuSheet
          title={sheet.title}
          onClose={closeSheet}
          options={[
            { label: sheet.isLinked ? text.changeLink : text.link, icon: 'link', run: () => openSheet('link') },
            sheet.isLinked && { label: text.unlink, icon: 'unlink', run: () => setLink(null) },
            { label: strings.common.delete, icon: 'trash-outline', tone: 'danger', run: () => openSheet('delete') },
          ]}
        />
      )}
      {sheet?.type === 'link' && <ItemPickerSheet isLinked={sheet.isLinked} onSelect={setLink} onClose={closeSheet} />}
      {sheet?.type === 'delete' && (
        <DeleteSheet
          title={strings.records.deleteTitle(sheet.title)}
          onConfirm={() => deleteDocument(documentId).then(navigateBack)}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}
