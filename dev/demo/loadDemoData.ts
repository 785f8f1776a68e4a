import { withDatabase } from '../stack/database';
import { runServerCommand } from '../stack/serverProcess';
import { DEMO_CHALLENGES } from './demoChallenges';
import type { DemoOrganization } from './demoOrganizations';
import { insertChallenge } from './insertChallenge';
import { insertAnnouncement, insertCheers } from './insertCommunity';
import { insertOrganization } from './insertOrganization';
import { insertParticipations } from './insertParticipations';
import type { Transaction } from './insertRows';
import { SeededRandom } from './SeededRandom';

const SEED = 7;

async function insertDemoOrganization(
  sql: Transaction,
  demoOrganization: DemoOrganization,
): Promise<void> {
  const random = new SeededRandom(SEED);
  const organization = await insertOrganization(sql, random, demoOrganization);
  for (const challenge of organization.hasChallenges ? DEMO_CHALLENGES : []) {
    const id = await insertChallenge(sql, organization, challenge);
    if (!challenge.isDraft) {
      await insertParticipations(sql, random, organization, challenge, id);
    }
    if (challenge.prize) {
      await insertAnnouncement(sql, organization, challenge, id);
    }
  }
  await insertCheers(sql, organization);
}

/** Any organization counts, so that a database in use never gets demo data. */
export function isDemoDataLoaded(databaseUrl: string): Promise<boolean> {
  return withDatabase(databaseUrl, async sql => {
    const rows = await sql`SELECT 1 FROM organizations LIMIT 1`;
    return rows.length > 0;
  });
}

/** Inserts `organizations` into a migrated database and derives their totals. */
export async function loadDemoData(
  binaryPath: string,
  databaseUrl: string,
  organizations: DemoOrganization[],
): Promise<void> {
  await withDatabase(databaseUrl, pool =>
    pool.begin(async sql => {
      for (const organization of organizations) {
        await insertDemoOrganization(sql, organization);
      }
    }),
  );
  await runServerCommand(binaryPath, databaseUrl, ['recompute-totals']);
}
