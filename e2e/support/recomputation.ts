import { DEMO_ORGANIZATION } from '../../dev/demo/demoOrganizations';
import { queryDatabase } from './accounts';

/** A stored entry with its participation, member and challenge. */
export interface RawEntry {
  memberId: string;
  currentTeamName: string;
  participationTeamName: string;
  hasLeft: boolean;
  challengeId: string;
  challengeTitle: string;
  kind: string;
  date: string;
  /** The value after the daily cap. The demo data has one entry per date. */
  value: number;
}

export interface RawData {
  entries: RawEntry[];
  teams: { id: string; name: string; memberCount: number }[];
}

/** Reads the demo organization's rows, and none that the server derives. */
export function readRawData(): Promise<RawData> {
  const { name } = DEMO_ORGANIZATION;
  return queryDatabase(async sql => {
    const [{ id }] = await sql<[{ id: string }]>`
      SELECT id FROM organizations WHERE name = ${name} ORDER BY created_at LIMIT 1`;
    const entries = await sql<RawEntry[]>`
      SELECT m.id AS member_id, current_team.name AS current_team_name,
             joined_team.name AS participation_team_name, p.left_at IS NOT NULL AS has_left,
             c.id AS challenge_id, c.title AS challenge_title, c.kind, e.date::text,
             least(e.value, c.daily_cap)::float AS value
      FROM activity_entries e
      JOIN participations p ON p.id = e.participation_id
      JOIN challenges c ON c.id = p.challenge_id
      JOIN members m ON m.id = p.member_id
      JOIN teams current_team ON current_team.id = m.team_id
      JOIN teams joined_team ON joined_team.id = p.team_id
      WHERE e.organization_id = ${id}`;
    const teams = await sql<RawData['teams']>`
      SELECT t.id, t.name, count(*)::int AS member_count
      FROM teams t JOIN members m ON m.team_id = t.id
      WHERE t.organization_id = ${id} GROUP BY t.id`;
    return { entries: [...entries], teams: [...teams] };
  });
}

export function selectDates(
  entries: RawEntry[],
  from: string,
  to: string,
): RawEntry[] {
  return entries.filter(({ date }) => from <= date && date <= to);
}

export function countMembers(entries: RawEntry[]): number {
  return new Set(entries.map(entry => entry.memberId)).size;
}

/** Returns a percentage with one decimal. */
export function computeRate(entries: RawEntry[], memberCount: number): number {
  return Math.round((countMembers(entries) * 1000) / memberCount) / 10;
}

/** Sums the largest value of `kind` for each member and date. */
export function sumKind(entries: RawEntry[], kind: string): number {
  const maximums = new Map<string, number>();
  for (const entry of entries.filter(candidate => candidate.kind === kind)) {
    const key = `${entry.memberId} ${entry.date}`;
    maximums.set(key, Math.max(maximums.get(key) ?? 0, entry.value));
  }
  const sum = [...maximums.values()].reduce((total, value) => total + value, 0);
  return Number(sum.toFixed(2));
}
