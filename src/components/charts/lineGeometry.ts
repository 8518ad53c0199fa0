import { toUtcFields } from '@/domain/localDate';
import type { DatedValue } from '@/domain/monitorValues';

type Point = { x: number; y: number };
type ValueAxis = { min: number; middle: number; max: number };
type PlotArea = { width: number; height: number; padding: number };

const STEP_MULTIPLIERS = [1, 2, 2.5, 5, 10, 20];

/** Returns three evenly spaced round values that contain all of the non-empty `values`. */
export function getValueAxis(values: DatedValue[]): ValueAxis {
  const { min, max } = getValueRange(values);
  const minStep = (max - min) / 2 || Math.abs(max) / 10 || 1;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const removeRoundingNoise = (value: number): number => Number(value.toPrecision(15));

  for (const multiplier of STEP_MULTIPLIERS) {
    const step = multiplier * magnitude;
    const firstIndex = min === max ? Math.round(min / step) - 1 : Math.floor(min / step);
    const axis = {
      min: removeRoundingNoise(firstIndex * step),
      middle: removeRoundingNoise((firstIndex + 1) * step),
      max: removeRoundingNoise((firstIndex + 2) * step),
    };
    if (axis.min <= min && axis.max >= max) return axis;
  }
  return { min, middle: (min + max) / 2, max };
}

export function getValueRange(values: DatedValue[]): { min: number; max: number } {
  return {
    min: values.reduce((minimum, { value }) => Math.min(minimum, value), Infinity),
    max: values.reduce((maximum, { value }) => Math.max(maximum, value), -Infinity),
  };
}

/** Returns 0.5 for an empty interval, which centres a single date or equal values. */
function getFraction(value: number, start: number, end: number): number {
  return start === end ? 0.5 : (value - start) / (end - start);
}

/** `values` is oldest first. The horizontal position is proportional to time. */
export function projectValues(
  values: DatedValue[],
  range: { min: number; max: number },
  { width, height, padding }: PlotArea,
): Point[] {
  const times = values.map(({ date }) => toUtcFields(date).getTime());
  return values.map(({ value }, index) => ({
    x: padding + getFraction(times[index] ?? 0, times[0] ?? 0, times.at(-1) ?? 0) * (width - 2 * padding),
    y: padding + getFraction(value, range.max, range.min) * (height - 2 * padding),
  }));
}

export function toSvgPath(points: Point[]): string {
  return points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`).join('');
}

/** Of equally near points, returns the index of the last. */
export function findNearestIndex(points: Point[], x: number): number {
  const distances = points.map((point) => Math.abs(point.x - x));
  return distances.lastIndexOf(distances.reduce((minimum, distance) => Math.min(minimum, distance), Infinity));
}
