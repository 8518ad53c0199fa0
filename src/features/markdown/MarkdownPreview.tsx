import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import { Column } from '@/components/layout';
import { CardSegment } from '@/components/lists/CardSegment';
import { useScrollProps, VIRTUALIZATION_PROPS } from '@/components/lists/useScrollProps';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { showErrorToast } from '@/components/toast/showToast';
import { strings } from '@/i18n/strings';
import { useServices } from '@/services/ServicesContext';
import { MarkdownBlockView } from './MarkdownBlockView';
import { splitBlocks, type MarkdownBlock } from './markdownParser';
import { PreviewActionsContext } from './PreviewActionsContext';

export function MarkdownPreview({
  source,
  onToggleTask,
}: {
  source: string;
  onToggleTask(lineIndex: number): void;
}): ReactNode {
  const { openUrl } = useServices();
  const scrollProps = useScrollProps();
  const [requestedUrl, setRequestedUrl] = useState<string | null>(null);
  const blocks = useMemo(() => splitBlocks(source), [source]);
  const text = strings.documents;

  function openLink(url: string): void {
    setRequestedUrl(null);
    openUrl(url).catch(() => showErrorToast(text.openLinkFailed));
  }

  function renderBlock({ item, index }: ListRenderItemInfo<MarkdownBlock>): ReactElement {
    const isFirst = index === 0;
    const isLast = index === blocks.length - 1;
    return (
      <CardSegment isFirst={isFirst} isLast={isLast} hasSeparator={false}>
        <Column paddingHorizontal="xs" paddingTop={isFirst ? 'md' : 0} paddingBottom={isLast ? 14 : 0}>
          <MarkdownBlockView {...item} />
        </Column>
      </CardSegment>
    );
  }

  return (
    <PreviewActionsContext value={{ requestLink: setRequestedUrl, toggleTask: onToggleTask }}>
      <FlatList {...VIRTUALIZATION_PROPS} {...scrollProps} data={blocks} renderItem={renderBlock} />
      {requestedUrl !== null && (
        <ConfirmSheet
          icon="open-outline"
          title={text.openLinkTitle}
          body={requestedUrl}
          confirmLabel={text.openLink}
          onConfirm={() => openLink(requestedUrl)}
          onCancel={() => setRequestedUrl(null)}
        />
      )}
    </PreviewActionsContext>
  );
}
