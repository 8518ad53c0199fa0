import { fromUtcFields, isLocalDate, toLocalDate, toUtcFields } from './localDate';

it.each([
  ['America/Los_Angeles', '2027-02-28'],
  ['Asia/Singapore', '2027-03-01'],
])('reads the calendar date in %s', (timeZone, expected) => {
  setTimeZone(timeZone);

  expect(toLocalDate('2027-02-28T23:00:00Z')).toBe(expected);
});

it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('round-trips a date through UTC fields in %s', (timeZone) => {
  setTimeZone(timeZone);

  expect(fromUtcFields(toUtcFields('2027-03-01'))).toBe('2027-03-01');
});

it.each(['2027-02-29', '2027-3-1', '0027-03-01', '2027-03-01T00:00', ''])('rejects "%s" as a date', (text) => {
  expect(isLocalDate(text)).toBe(false);
});
