import { NOW } from '@test/clock';
import { isReviewDue } from './weeklyReview';

const SIX_DAYS_AGO = '2027-01-03T08:00:00.000Z';
const SEVEN_DAYS_AGO = '2027-01-02T20:00:00.000Z';

it.each([
  ['is not due without items', null, null, false],
  ['is not due in the first week', null, SIX_DAYS_AGO, false],
  ['is due a week after the first item', null, SEVEN_DAYS_AGO, true],
  ['is not due within a week of a review', SIX_DAYS_AGO, SEVEN_DAYS_AGO, false],
  ['is due a week after a review', SEVEN_DAYS_AGO, SEVEN_DAYS_AGO, true],
])('%s', (_, lastReviewedAt, firstItemCreatedAt, expected) => {
  expect(isReviewDue(lastReviewedAt, firstItemCreatedAt, NOW)).toBe(expected);
});
