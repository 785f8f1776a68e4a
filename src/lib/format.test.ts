import { formatDate, formatDateRange, formatTime } from './format';

/** Splits `text` at the spaces where a line may break. */
function splitAtLineBreaks(text: string): string[] {
  return text.split(' ').map(segment => segment.replace(/\s/g, ' '));
}

test('a line cannot break between a day and its month', () => {
  expect(splitAtLineBreaks(formatDate('2027-01-14'))).toEqual(['Jan 14']);
});

test('a line can break before a year', () => {
  expect(splitAtLineBreaks(formatDate('2027-01-14', 'medium'))).toEqual([
    'Jan 14,',
    '2027',
  ]);
});

test('a date range can break only after its dash', () => {
  expect(
    splitAtLineBreaks(formatDateRange('2027-01-14', '2027-02-03')),
  ).toEqual(['Jan 14 –', 'Feb 3']);
});

test('a line cannot break inside a time', () => {
  expect(splitAtLineBreaks(formatTime('2027-01-14T09:05'))).toEqual([
    '9:05 AM',
  ]);
});
