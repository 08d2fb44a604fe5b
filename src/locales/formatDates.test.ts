import { formatLongDate } from './formatDates';

it.each([
  ['2027-02-01', '1er février 2027'],
  ['2027-05-01', '1er mai 2027'],
  ['2027-08-01', '1er août 2027'],
  ['2027-08-21', '21 août 2027'],
])('formats %s as "%s"', (date, expectedText) => {
  expect(formatLongDate(Date.parse(`${date}T12:00:00Z`))).toBe(expectedText);
});
