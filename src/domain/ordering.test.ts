import { applyPartialOrder, getIds, moveElement, renumberPositions } from './ordering';

const rows = ['A', 'B', 'C', 'D'].map((id) => ({ id }));

it('leaves unnamed rows at their indexes', () => {
  expect(getIds(applyPartialOrder(rows, ['D', 'B']))).toEqual(['A', 'D', 'C', 'B']);
});

it('ignores an id that is no longer in the list', () => {
  expect(getIds(applyPartialOrder(rows, ['B', 'X', 'A']))).toEqual(['B', 'A', 'C', 'D']);
});

it('renumbers only the positions that change', () => {
  expect(
    renumberPositions([
      { id: 'A', sortIndex: 0 },
      { id: 'B', sortIndex: 5 },
    ]),
  ).toEqual([{ id: 'B', sortIndex: 1 }]);
});

it('rejects a move past the end', () => {
  expect(() => moveElement(rows, 0, 4)).toThrow(RangeError);
});
