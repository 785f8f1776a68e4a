//! Reads the database directly, for properties that no route exposes.

use sqlx::AssertSqlSafe;

use super::TestApp;

impl TestApp {
    pub async fn count_table_rows(&self, table: &str) -> i64 {
        sqlx::query_scalar(AssertSqlSafe(format!("SELECT count(*) FROM {table}")))
            .fetch_one(&self.pool)
            .await
            .unwrap()
    }

    /// Returns every row of every table, as sorted text.
    pub async fn dump_rows(&self) -> Vec<String> {
        let mut rows = Vec::new();
        for table in self.list_tables().await {
            let statement = AssertSqlSafe(format!(
                "SELECT '{table} ' || record::text FROM {table} AS record"
            ));
            rows.extend(
                sqlx::query_scalar::<_, String>(statement)
                    .fetch_all(&self.pool)
                    .await
                    .unwrap(),
            );
        }
        rows.sort();
        rows
    }

    async fn list_tables(&self) -> Vec<String> {
        sqlx::query_scalar(
            "SELECT format('%I.%I', schemaname, tablename) FROM pg_tables
            WHERE schemaname NOT IN ('pg_catalog', 'information_schema')",
        )
        .fetch_all(&self.pool)
        .await
        .unwrap()
    }

    /// Returns the tables in which any column holds `text`, as text or as bytes.
    pub async fn find_tables_containing(&self, text: &str) -> Vec<String> {
        let mut matching_tables = Vec::new();
        for table in self.list_tables().await {
            let has_match: bool = sqlx::query_scalar(AssertSqlSafe(format!(
                "SELECT EXISTS (
                    SELECT FROM {table} AS record
                    WHERE strpos(record::text, $1) > 0
                        OR strpos(record::text, encode(convert_to($1, 'UTF8'), 'hex')) > 0
                )"
            )))
            .bind(text)
            .fetch_one(&self.pool)
            .await
            .unwrap();
            if has_match {
                matching_tables.push(table);
            }
        }
        matching_tables
    }
}
