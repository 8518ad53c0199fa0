import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { AstRenderer, parser, type ASTNode, type MarkdownParser } from 'react-native-markdown-display';
import { parseBlock, type MarkdownBlock } from './markdownParser';
import { RENDER_RULES } from './renderRules';

/** The library declares `render` with the wrong parameter and return types. */
type RenderMarkdown = (
  source: string,
  render: (nodes: ASTNode[]) => unknown,
  markdownParser: MarkdownParser,
) => ReactNode;

const renderMarkdown = parser as unknown as RenderMarkdown;
const renderer = new AstRenderer(RENDER_RULES, {});

export const MarkdownBlockView = memo(function MarkdownBlockView(block: MarkdownBlock): ReactNode {
  return renderMarkdown(block.source, (nodes) => renderer.render(nodes), { parse: () => parseBlock(block) });
}, isEqual);
