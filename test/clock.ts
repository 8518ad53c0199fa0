/** A Saturday. */
export const NOW = new Date('2027-01-09T09:41:00.000Z');
export const TODAY = '2027-01-09';

export function createFixedClock(initialTime: Date | string = NOW) {
  let now = new Date(initialTime);
  return {
    getNow: () => now,
    setTime(time: string) {
      now = new Date(time);
    },
  };
}
