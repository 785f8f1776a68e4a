import { expect, test } from '@playwright/test';
import dayjs from 'dayjs';
import { getRelativeDate, listDayOffsets } from '../../dev/demo/dates';
import { DEMO_ORGANIZATION } from '../../dev/demo/demoOrganizations';
import { getDemoEmail } from '../../dev/demo/logins';
import { signIn, type TestAccount } from '../support/accounts';
import {
  computeRate,
  countMembers,
  readRawData,
  selectDates,
  sumKind,
  type RawData,
  type RawEntry,
} from '../support/recomputation';

const DAY_OFFSETS = listDayOffsets(-19, -2);
const from = getRelativeDate(-19);
const to = getRelativeDate(-2);
const KINDS = [
  'steps',
  'running',
  'cycling',
  'meditation',
  'sleep',
  'reading',
  'quiz',
];

let hrAdmin: TestAccount;
let data: RawData;
let entries: RawEntry[];
let memberCount: number;

test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  hrAdmin = await signIn(getDemoEmail(DEMO_ORGANIZATION, 'hr'));
  data = await readRawData();
  entries = selectDates(data.entries, from, to);
  memberCount = data.teams.reduce((sum, team) => sum + team.memberCount, 0);
});

function fetchAnalytics(filter = {}) {
  const query = new URLSearchParams({ from, to, ...filter });
  return hrAdmin.call('GET', `/analytics?${query}`);
}

function selectTeam(name: string) {
  return entries.filter(entry => entry.currentTeamName === name);
}

/** Returns the numbers of each CSV row by its label. No demo label is quoted. */
async function fetchReportRows(groupBy: string) {
  const report = await hrAdmin.call('POST', '/reports', {
    metrics: ['participationRate', 'activeMembers', 'totals'],
    from,
    to,
    groupBy,
    format: 'csv',
  });
  const csv: string = await hrAdmin.call(
    'GET',
    new URL(report.fileUrl).pathname,
  );
  const rows = csv
    .trim()
    .split('\r\n')
    .slice(1)
    .map(line => line.split(','));
  return Object.fromEntries(
    rows.map(([label, ...cells]) => [label, cells.map(Number)]),
  );
}

function computeReportRow(rowEntries: RawEntry[], rowMemberCount: number) {
  return [
    computeRate(rowEntries, rowMemberCount),
    countMembers(rowEntries),
    rowMemberCount,
    ...KINDS.map(kind => sumKind(rowEntries, kind)),
  ];
}

test('the demo data has overlapping step challenges', () => {
  const stepEntries = selectDates(entries, to, to).filter(
    entry => entry.kind === 'steps',
  );
  expect(stepEntries.length).toBeGreaterThan(countMembers(stepEntries));
});

test('the demo data has a former participant', () => {
  expect(entries.some(entry => entry.hasLeft)).toBe(true);
});

test('the demo data has a member who changed team', () => {
  expect(
    entries.some(
      entry => entry.currentTeamName !== entry.participationTeamName,
    ),
  ).toBe(true);
});

test('the participation rates equal a recomputation', async () => {
  const previousEntries = selectDates(
    data.entries,
    getRelativeDate(-37),
    getRelativeDate(-20),
  );
  expect(await fetchAnalytics()).toMatchObject({
    memberCount,
    activeMemberCount: countMembers(entries),
    participationRate: computeRate(entries, memberCount),
    previousParticipationRate: computeRate(previousEntries, memberCount),
  });
});

test('the trend equals a recomputation', async () => {
  const expected = DAY_OFFSETS.map(getRelativeDate).map(date => ({
    date,
    activeMembers: countMembers(selectDates(entries, date, date)),
  }));
  expect((await fetchAnalytics()).trend).toMatchObject(expected);
});

test('the team ranking equals a recomputation', async () => {
  const expected = data.teams.map(team =>
    expect.objectContaining({
      name: team.name,
      participationRate: computeRate(selectTeam(team.name), team.memberCount),
    }),
  );
  expect((await fetchAnalytics()).teams).toEqual(
    expect.arrayContaining(expected),
  );
});

test("a team's trend in one challenge equals a recomputation", async () => {
  const team = data.teams.find(({ name }) => name === 'Sales')!;
  const teamEntries = entries.filter(
    entry =>
      entry.challengeTitle === 'Step It Up' &&
      entry.participationTeamName === team.name,
  );
  const expected = DAY_OFFSETS.map(getRelativeDate).map(date => ({
    date,
    value: sumKind(selectDates(teamEntries, date, date), 'steps'),
  }));

  const { trend } = await fetchAnalytics({
    challengeId: teamEntries[0]!.challengeId,
    teamId: team.id,
  });

  expect(trend).toMatchObject(expected);
});

test('a report by team equals a recomputation', async () => {
  const expected = data.teams.map(team => [
    team.name,
    computeReportRow(selectTeam(team.name), team.memberCount),
  ]);
  expect(await fetchReportRows('team')).toEqual(Object.fromEntries(expected));
});

test('a report by challenge equals a recomputation', async () => {
  const salesCount = data.teams.find(
    ({ name }) => name === 'Sales',
  )!.memberCount;
  const titles = new Set(entries.map(entry => entry.challengeTitle));
  const expected = [...titles].map(title => [
    title,
    computeReportRow(
      entries.filter(entry => entry.challengeTitle === title),
      // The one team challenge is rated against its team.
      title === 'Ten Pages a Day' ? salesCount : memberCount,
    ),
  ]);
  expect(await fetchReportRows('challenge')).toEqual(
    Object.fromEntries(expected),
  );
});

test('a report by week equals a recomputation', async () => {
  const weeks: string[][] = [];
  for (const date of DAY_OFFSETS.map(getRelativeDate)) {
    if (date === from || dayjs(date).format('dddd') === 'Monday') {
      weeks.push([]);
    }
    weeks.at(-1)!.push(date);
  }
  const expected = weeks.map(dates => [
    `${dates[0]} to ${dates.at(-1)}`,
    computeReportRow(
      selectDates(entries, dates[0]!, dates.at(-1)!),
      memberCount,
    ),
  ]);
  expect(await fetchReportRows('week')).toEqual(Object.fromEntries(expected));
});
