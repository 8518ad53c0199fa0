import { findNextEntry, getNextState, isChecklistDone } from './checklist';

it('cycles unchecked, in progress, done and back', () => {
  expect(['unchecked', 'in_progress', 'done'].map(getNextState)).toEqual(['in_progress', 'done', 'unchecked']);
});

it.each([
  [['unchecked', 'in_progress', 'in_progress'], 1],
  [['done', 'unchecked', 'unchecked'], 1],
  [['done'], undefined],
])('finds the next entry of %j', (states, expectedIndex) => {
  expect(findNextEntry(states.map((state, sortIndex) => ({ state, sortIndex })))?.sortIndex).toBe(expectedIndex);
});

it('does not treat an empty checklist as done', () => {
  expect(isChecklistDone({ doneCount: 0, totalCount: 0 })).toBe(false);
});
