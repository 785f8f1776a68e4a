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

    /// Returns the tables in which any column holds `text`, as text or as bytes.
    pub async fn find_tables_containing(&self, text: &str) -> Vec<String> {
        let tables: Vec<String> = sqlx::query_scalar(
            "SELECT format('%I.%I', schemaname, tablename) FROM pg_tables
            WHERE schemaname NOT IN ('pg_catalog', 'information_schema')",
        )
        .fetch_all(&self.pool)
        .await
        .unwrap();

        let mut matching_tables = Vec::new();
        for table in tables {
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
