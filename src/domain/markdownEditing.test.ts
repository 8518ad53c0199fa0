import { applyFormat, isWebUrl, toggleTask } from './markdownEditing';

/** « and » delimit the selection, in both the input and the result. */
function formatMarkedText(format, markedText) {
  const selection = { start: markedText.indexOf('«'), end: markedText.indexOf('»') - 1 };
  const {
    text,
    selection: { start, end },
  } = applyFormat(format, markedText.replace(/[«»]/g, ''), selection);
  return `${text.slice(0, start)}«${text.slice(start, end)}»${text.slice(end)}`;
}

it.each([
  ['bold', 'a «word »b', 'a **«word»** b'],
  ['bold', '**«word»**', '«word»'],
  ['italic', 'a «»', 'a _«»_'],
  ['code', '«x»', '`«x»`'],
  ['heading', 'one\ntw«»o', 'one\n# tw«»o'],
  ['heading', '# one«»', 'one«»'],
  ['bullet', '«one\ntwo»', '- one\n- two«»'],
  ['task', '- costs $1«»', '- [ ] costs $1«»'],
  ['link', '«tides»', '[tides](«https://»)'],
])('applies %s to %j', (format, markedText, expected) => {
  expect(formatMarkedText(format, markedText)).toBe(expected);
});

it('toggles only the checkbox of the given line', () => {
  expect(toggleTask('- [ ] a\n- [X] b [ ]', 1)).toBe('- [ ] a\n- [ ] b [ ]');
});

it.each([
  'javascript:alert(1)',
  'mailto:a@example.com',
  'file:///etc/hosts',
  'twofold://settings',
  '//example.com',
  'https://',
])('does not treat %s as a web URL', (url) => {
  expect(isWebUrl(url)).toBe(false);
});
