import { parseChecklistLines } from './listSyntax';

it('makes an entry of each pasted line, with the state of its checkbox', () => {
  expect(parseChecklistLines('- [x] One\r\n\r\n2. [/] Two\nThree')).toEqual([
    { text: 'One', state: 'done' },
    { text: 'Two', state: 'in_progress' },
    { text: 'Three', state: 'unchecked' },
  ]);
});

it('keeps a single typed line as it is', () => {
  expect(parseChecklistLines('1. Mai feiern\n')).toEqual([{ text: '1. Mai feiern', state: 'unchecked' }]);
});
