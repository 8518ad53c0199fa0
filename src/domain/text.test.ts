import { isRightToLeft, truncateText } from './text';

it('truncates without splitting a surrogate pair', () => {
  expect(truncateText('🎨🎨🎨🎨', 3)).toBe('🎨🎨…');
});

it.each([
  ['12. שלום world', true],
  ['مرحبا', true],
  ['Call שלום', false],
  ['123', false],
])('determines the direction of "%s" from its first letter', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});
