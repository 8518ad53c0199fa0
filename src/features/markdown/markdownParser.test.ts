import { parseBlock, splitBlocks } from './markdownParser';

const parseTokens = (source) => splitBlocks(source).flatMap(parseBlock);
const listItemMetas = (source) =>
  parseTokens(source)
    .filter(({ type }) => type === 'list_item_open')
    .map(({ meta }) => meta);
const listInlineTokens = (source) => parseTokens(source).flatMap(({ children }) => children ?? []);

it('makes a block of each top-level list item, and keeps a code block whole', () => {
  expect(splitBlocks('# A\n- b\n  - c\n- d\n```\ne\n\nf\n```').map(({ source }) => source)).toEqual([
    '# A',
    '- b\n  - c',
    '- d',
    '```\ne\n\nf\n```',
  ]);
});

it('numbers the items of a list from its first number', () => {
  expect(listItemMetas('3. a\n3. b').map(({ listNumber }) => listNumber)).toEqual([3, 4]);
});

it('keeps the numbers of a list inside a bullet', () => {
  expect(listItemMetas('- a\n  1. b\n  2. c').map(({ listNumber }) => listNumber)).toEqual([null, 1, 2]);
});

it('gives a task the index of its line in the document', () => {
  expect(listItemMetas('Intro\n\n- a\n  - [x] b').at(-1).task).toEqual({ isChecked: true, lineIndex: 3, text: 'b' });
});

it('resolves a reference that another block defines', () => {
  expect(listInlineTokens('[tides][1]\n\n[1]: https://example.com')[0].attrGet('href')).toBe('https://example.com');
});

it.each(['401(c) -- "quoted"', '<script>alert(1)</script>', '[x](javascript:alert(1))', 'notes.md'])(
  'keeps %s as text',
  (source) => {
    expect(listInlineTokens(source)).toMatchObject([{ type: 'text', content: source }]);
  },
);
