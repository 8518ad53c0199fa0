import { findNearestIndex, getValueAxis, projectValues } from './lineGeometry';

const PLOT_AREA = { width: 100, height: 50, padding: 0 };

it.each([
  [
    [72.6, 75.8],
    [72, 74, 76],
  ],
  [
    [-3.5, 2],
    [-5, 0, 5],
  ],
  [
    [0.1, 0.3],
    [0.1, 0.2, 0.3],
  ],
  [
    [70, 70],
    [69, 70, 71],
  ],
  [[0], [-1, 0, 1]],
])('chooses round axis values for %j', (numbers, expected) => {
  expect(Object.values(getValueAxis(numbers.map((value) => ({ value }))))).toEqual(expected);
});

it('spaces points by elapsed time', () => {
  const values = ['2027-01-01', '2027-01-02', '2027-01-11'].map((date) => ({ date, value: 1 }));

  expect(projectValues(values, { min: 0, max: 2 }, PLOT_AREA).map(({ x }) => x)).toEqual([0, 10, 100]);
});

it('centres a single value', () => {
  expect(projectValues([{ date: '2027-01-01', value: 3 }], { min: 3, max: 3 }, PLOT_AREA)).toEqual([{ x: 50, y: 25 }]);
});

it('finds the point nearest to a touch', () => {
  expect(findNearestIndex([{ x: 0 }, { x: 10 }, { x: 100 }], 40)).toBe(1);
});
