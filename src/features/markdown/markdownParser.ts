import createMarkdownIt, { type Env, type StateCore, type Token } from 'markdown-it';
import { splitLines } from '@/domain/text';

const TASK_PATTERN = /^\[([ xX])\](?:\s+|$)/;

/** A top-level block, or one item of a top-level list. */
export type MarkdownBlock = {
  source: string;
  startLineIndex: number;
  /** The displayed number, for an item of an ordered list. */
  listNumber: number | null;
  /** The link reference definitions of the whole document. */
  references: Env['references'];
};

/** The `meta` of a list item token. */
export type ListItemMeta = {
  listNumber: number | null;
  task: { isChecked: boolean; lineIndex: number; text: string } | null;
};

type ListState = { nextNumber: number | null };

/** Sets the ListItemMeta of each list item, and removes a task's checkbox from its text. */
function annotateListItems({ tokens }: StateCore): void {
  const openLists: ListState[] = [];
  tokens.forEach((token, index) => {
    if (token.type === 'bullet_list_open') openLists.push({ nextNumber: null });
    if (token.type === 'ordered_list_open') openLists.push({ nextNumber: Number(token.attrGet('start') ?? 1) });
    if (token.type.endsWith('_list_close')) openLists.pop();
    const list = openLists.at(-1);
    if (token.type !== 'list_item_open' || list === undefined) return;

    const meta: ListItemMeta = { listNumber: list.nextNumber, task: null };
    if (list.nextNumber !== null) list.nextNumber += 1;
    const inlineToken = tokens[index + 1]?.type === 'paragraph_open' ? tokens[index + 2] : undefined;
    const taskMatch = TASK_PATTERN.exec(inlineToken?.content ?? '');
    if (inlineToken !== undefined && taskMatch !== null) {
      inlineToken.content = inlineToken.content.slice(taskMatch[0].length);
      meta.task = { isChecked: taskMatch[1] !== ' ', lineIndex: inlineToken.map?.[0] ?? 0, text: inlineToken.content };
    }
    token.meta = meta;
  });
}

/** The renderer treats a hard break as a block, which would end any bold or italic span around it. */
function convertHardBreaks({ tokens }: StateCore): void {
  for (const child of tokens.flatMap((token) => token.children ?? [])) {
    if (child.type === 'hardbreak') child.type = 'softbreak';
  }
}

const blockParser = createMarkdownIt({ html: false }).disable(['inline', 'text_join']);
blockParser.core.ruler.after('block', 'list_items', annotateListItems);

const fullParser = createMarkdownIt({ html: false, linkify: true, typographer: false });
fullParser.linkify.set({ fuzzyLink: false, fuzzyEmail: false });
fullParser.core.ruler.after('block', 'list_items', annotateListItems);
fullParser.core.ruler.push('hard_breaks', convertHardBreaks);

/** Runs only the block pass, so that the inline pass runs only for the blocks that are displayed. */
export function splitBlocks(source: string): MarkdownBlock[] {
  const lines = splitLines(source);
  const environment: Env = {};
  return blockParser.parse(source, environment).flatMap(({ type, level, map, meta }) => {
    const isTopLevelListItem = type === 'list_item_open' && level === 1;
    const isTopLevelBlock = level === 0 && !type.endsWith('_list_open');
    if (map === null || !(isTopLevelBlock || isTopLevelListItem)) return [];
    const listNumber = isTopLevelListItem ? (meta as ListItemMeta).listNumber : null;
    return {
      source: lines.slice(...map).join('\n'),
      startLineIndex: map[0],
      listNumber,
      references: environment.references,
    };
  });
}

/** The line indexes and list numbers of the result are those of the whole document. */
export function parseBlock({ source, startLineIndex, listNumber, references }: MarkdownBlock): Token[] {
  const tokens = fullParser.parse(source, { references });
  for (const token of tokens.filter(({ type }) => type === 'list_item_open')) {
    const meta = token.meta as ListItemMeta;
    if (token.level === 1) meta.listNumber = listNumber;
    if (meta.task !== null) meta.task.lineIndex += startLineIndex;
  }
  return tokens;
}
