import { extractSnippet, foldText, parseSearchTerms, splitMatches } from './searchText';

it.each([
  ['Ремонт', 'ремонт'],
  ['Café', 'cafe'],
  ['Straße', 'strasse'],
  ['Dad’s', "dad's"],
  ['İstanbul', 'istanbul'],
])('folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

it('splits a query into distinct folded terms', () => {
  expect(parseSearchTerms('  Grant  LETTER grant')).toEqual(['grant', 'letter']);
});

it.each([
  ['Le Cafe\u0301 bleu', 'cafe', 'Cafe\u0301'],
  ['Große Straße', 'strasse', 'Straße'],
  ['🎨 每月检查水表读数', '水表', '水表'],
])('highlights the original characters of a match in "%s"', (text, term, expected) => {
  expect(splitMatches(text, [term]).filter(({ isMatch }) => isMatch)).toEqual([{ text: expected, isMatch: true }]);
});

it('extracts the line of a match that follows text whose length folding changes', () => {
  expect(extractSnippet(`${'ß'.repeat(50)}\nThe letter is found\nNext line`, ['letter'])).toBe('The letter is found');
});

it('shortens a long prefix to whole words', () => {
  expect(extractSnippet('Cut the flashback and moved the letter.', ['letter'])).toBe(
    '…flashback and moved the letter.',
  );
});
