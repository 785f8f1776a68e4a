import { randomBytes } from 'node:crypto';
import { URL } from 'node:url';
import postgres from 'postgres';

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/tallywell_dev';

export type Sql = postgres.Sql;

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

/** Opens a small pool that maps camelCase keys to snake_case columns. */
function connectToDatabase(databaseUrl: string): Sql {
  return postgres(databaseUrl, {
    max: 2,
    connect_timeout: 5,
    onnotice: () => undefined,
    transform: { column: postgres.camel.column },
  });
}

/** Runs `operation` on a pool that is closed afterwards. */
export async function withDatabase<Result>(
  databaseUrl: string,
  operation: (sql: Sql) => Promise<Result>,
): Promise<Result> {
  const sql = connectToDatabase(databaseUrl);
  try {
    return await operation(sql);
  } finally {
    await sql.end();
  }
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.toString();
}

async function withMaintenanceDatabase(
  databaseUrl: string,
  operation: (sql: Sql) => Promise<unknown>,
): Promise<void> {
  try {
    await withDatabase(replaceDatabaseName(databaseUrl, 'postgres'), operation);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `PostgreSQL at ${new URL(databaseUrl).host} is not available ` +
        `(${message || code}). Start it, or set DATABASE_URL.`,
    );
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return withMaintenanceDatabase(databaseUrl, async sql => {
    const rows = await sql`SELECT 1 FROM pg_database WHERE datname = ${name}`;
    if (rows.length === 0) {
      await sql`CREATE DATABASE ${sql(name)}`;
    }
  });
}

/** Creates an empty database beside DATABASE_URL's and returns its URL. */
export async function createTemporaryDatabase(prefix: string): Promise<string> {
  const name = `${prefix}_${randomBytes(4).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return withMaintenanceDatabase(
    databaseUrl,
    sql => sql`DROP DATABASE IF EXISTS ${sql(name)} WITH (FORCE)`,
  );
}
