import { listLoggableDates } from './loggableDates';

const CHALLENGE = {
  startDate: '2027-03-12',
  endDate: '2027-03-16',
  isFinal: false,
  participation: { joinedSpans: [{ from: '2027-03-01', to: null }] },
};

test('dates run from the start to today, across a clock change', () => {
  expect(listLoggableDates(CHALLENGE, '2027-03-15')).toEqual([
    '2027-03-12',
    '2027-03-13',
    '2027-03-14',
    '2027-03-15',
  ]);
});

test('dates stop at the end date', () => {
  expect(listLoggableDates(CHALLENGE, '2027-03-18').at(-1)).toBe('2027-03-16');
});

test('dates between leaving and rejoining are omitted', () => {
  const joinedSpans = [
    { from: '2027-03-12', to: '2027-03-13' },
    { from: '2027-03-16', to: null },
  ];

  expect(
    listLoggableDates(
      { ...CHALLENGE, participation: { joinedSpans } },
      '2027-03-16',
    ),
  ).toEqual(['2027-03-12', '2027-03-13', '2027-03-16']);
});

test('final standings leave no date', () => {
  expect(
    listLoggableDates({ ...CHALLENGE, isFinal: true }, '2027-03-20'),
  ).toEqual([]);
});
