import type postgres from 'postgres';

export type Transaction = postgres.TransactionSql;

/** Keeps a statement under PostgreSQL's limit of 65,535 parameters. */
const BATCH_SIZE = 2_000;

type Row = Record<string, postgres.SerializableParameter>;

export async function insertRows(
  sql: Transaction,
  tableName: string,
  rows: Row[],
): Promise<void> {
  for (let index = 0; index < rows.length; index += BATCH_SIZE) {
    const batch = rows.slice(index, index + BATCH_SIZE);
    await sql`INSERT INTO ${sql(tableName)} ${sql(batch)}`;
  }
}
