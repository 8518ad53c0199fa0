import { getDocumentExcerpt, resolveDocumentTitle, stripMarkdown } from './documents';

it('takes a missing title from the first line of text', () => {
  expect(resolveDocumentTitle(' ', '\n\n# Plan\nMore')).toBe('Plan');
});

it('uses the first paragraph after the headings as the excerpt', () => {
  expect(getDocumentExcerpt('Outline', '# Plan\n\n- **One**\n- Two\n\nLater')).toBe('One · Two');
});

it.each(['snake_case_name', '2 * 3 * 4', '401(c)', '#hashtag'])('keeps the plain text "%s"', (text) => {
  expect(stripMarkdown(text)).toBe(text);
});
