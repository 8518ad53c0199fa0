import { Fragment, type ReactNode } from 'react';
import type { ASTNode, RenderFunction, RenderRules } from 'react-native-markdown-display';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import type { TextVariant } from '@/theme/typography';
import { HorizontalScroller } from './HorizontalScroller';
import { ImagePlaceholder } from './ImagePlaceholder';
import { InlineSpan } from './InlineSpan';
import { MarkdownListItem } from './MarkdownListItem';
import type { ListItemMeta } from './markdownParser';

const TABLE_CELL_WIDTH = 140;
const HEADING_VARIANTS: Record<string, TextVariant> = { heading1: 'title', heading2: 'heading' };

function getListItemMeta(node: ASTNode): ListItemMeta {
  return (node as ASTNode & { sourceMeta: ListItemMeta }).sourceMeta;
}

function getPlainText(node: ASTNode): string {
  return node.children.length === 0 ? node.content : node.children.map(getPlainText).join('');
}

function renderTextGroup(node: ASTNode, children: ReactNode[], parents: ASTNode[]): ReactNode {
  const parent = parents[0] ?? node;
  const isHeading = parent.type.startsWith('heading');
  const isCheckedTask = parent.type === 'list_item' && getListItemMeta(parent).task?.isChecked;
  const isQuoted = parents.some(({ type }) => type === 'blockquote');
  const variant = HEADING_VARIANTS[parent.type] ?? (isHeading || parent.type === 'th' ? 'label' : 'body');
  return (
    <Text
      key={node.key}
      variant={variant}
      role={isHeading ? 'heading' : undefined}
      color={isCheckedTask || isQuoted ? 'secondary-color' : 'color'}
      directionText={getPlainText(node)}
    >
      {children}
    </Text>
  );
}

const renderChildren: RenderFunction = (node, children) => <Fragment key={node.key}>{children}</Fragment>;

const renderHeading: RenderFunction = (node, children) => (
  <Column key={node.key} paddingTop="md" paddingBottom="xs">
    {children}
  </Column>
);

const renderCodeBlock: RenderFunction = (node) => (
  <HorizontalScroller key={node.key}>
    <Column padding="md">
      <Text variant="code" selectable>
        {node.content.replace(/\n$/, '')}
      </Text>
    </Column>
  </HorizontalScroller>
);

const renderTableCell: RenderFunction = (node, children) => (
  <Column key={node.key} flexGrow={1} width={TABLE_CELL_WIDTH} paddingHorizontal="md" paddingVertical="sm">
    {children}
  </Column>
);

/** Replaces every rule of the library, so no rule of its own can request an image or open a link. */
export const RENDER_RULES: RenderRules = {
  body: renderChildren,
  unknown: renderChildren,
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  heading4: renderHeading,
  heading5: renderHeading,
  heading6: renderHeading,
  paragraph: (node, children) => (
    <Column key={node.key} gap="xs" paddingVertical={6}>
      {children}
    </Column>
  ),
  blockquote: (node, children) => (
    <Column key={node.key} marginVertical={6} paddingLeft={14} borderLeftWidth={3} borderColor="accent">
      {children}
    </Column>
  ),
  hr: (node) => <Column key={node.key} height={1} marginVertical="md" backgroundColor="border-color" />,
  code_block: renderCodeBlock,
  fence: renderCodeBlock,

  bullet_list: renderChildren,
  ordered_list: renderChildren,
  list_item: (node, children) => (
    <MarkdownListItem key={node.key} {...getListItemMeta(node)}>
      {children}
    </MarkdownListItem>
  ),

  table: (node, children) => <HorizontalScroller key={node.key}>{children}</HorizontalScroller>,
  thead: renderChildren,
  tbody: renderChildren,
  tr: (node, children, [parent]) => (
    <Row
      key={node.key}
      alignItems="flex-start"
      borderTopWidth={parent?.type === 'thead' ? 0 : 1}
      borderColor="border-color"
    >
      {children}
    </Row>
  ),
  th: renderTableCell,
  td: renderTableCell,

  textgroup: renderTextGroup,
  text: (node) => node.content,
  softbreak: () => '\n',
  strong: (node, children) => (
    <InlineSpan key={node.key} type="strong">
      {children}
    </InlineSpan>
  ),
  em: (node, children) => (
    <InlineSpan key={node.key} type="emphasis">
      {children}
    </InlineSpan>
  ),
  s: (node, children) => (
    <InlineSpan key={node.key} type="strikethrough">
      {children}
    </InlineSpan>
  ),
  code_inline: (node) => (
    <InlineSpan key={node.key} type="code">
      {node.content}
    </InlineSpan>
  ),
  link: (node, children) => (
    <InlineSpan key={node.key} type="link" url={String(node.attributes.href)}>
      {children}
    </InlineSpan>
  ),

  // A link around an image is a blocklink. The image's placeholder opens that link.
  blocklink: renderChildren,
  image: (node, _children, parents) => {
    const link = parents.find(({ type }) => type === 'blocklink');
    return (
      <ImagePlaceholder
        key={node.key}
        altText={getPlainText(node)}
        url={String(link?.attributes.href ?? node.attributes.src)}
      />
    );
  },
};
