use std::hash::{DefaultHasher, Hash, Hasher};

use apalis_postgres::PostgresStorage;
use sqlx::{AssertSqlSafe, Connection, PgConnection, PgPool};
use tallywell_server::database;
use url::Url;
use uuid::Uuid;

const DEFAULT_DATABASE_URL: &str = "postgres://postgres@127.0.0.1:5432/tallywell_dev";
const TEMPLATE_LOCK_KEY: &str = "hashtext('tallywell_template')";

/// A database on the server that `DATABASE_URL` names, dropped with this value.
pub struct TestDatabase {
    name: String,
}

impl TestDatabase {
    /// Creates a migrated database by copying a template, which is faster than migrating.
    pub async fn create() -> Self {
        let mut connection = connect_to_server().await;
        let template_name = prepare_template(&mut connection).await;
        Self::copy_template(&mut connection, &template_name).await
    }

    pub async fn create_empty() -> Self {
        Self::copy_template(&mut connect_to_server().await, "template0").await
    }

    pub fn get_url(&self) -> Url {
        build_database_url(&self.name)
    }

    async fn copy_template(connection: &mut PgConnection, template_name: &str) -> Self {
        let name = format!("tallywell_test_{}", Uuid::new_v4().simple());
        execute_statement(
            connection,
            format!("CREATE DATABASE {name} TEMPLATE {template_name}"),
        )
        .await;
        Self { name }
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let statement = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // `drop` cannot await, and this thread already runs the test's runtime.
        let cleanup = std::thread::spawn(move || {
            let runtime = tokio::runtime::Builder::new_current_thread()
                .enable_all()
                .build();
            runtime.unwrap().block_on(async {
                execute_statement(&mut connect_to_server().await, statement).await;
            });
        });
        // The thread has printed its own failure; a second panic could abort the process.
        cleanup.join().ok();
    }
}

/// Returns the name of the template for the current migrations, and creates it if it is missing.
/// Until `connection` closes, it holds a lock that keeps other test runs from dropping the template.
async fn prepare_template(connection: &mut PgConnection) -> String {
    let name = compute_template_name();
    execute_statement(
        connection,
        format!("SELECT pg_advisory_lock_shared({TEMPLATE_LOCK_KEY})"),
    )
    .await;
    if list_templates(connection).await.contains(&name) {
        return name;
    }

    let upgrade_lock =
        format!("SELECT pg_advisory_unlock_all(); SELECT pg_advisory_lock({TEMPLATE_LOCK_KEY})");
    execute_statement(connection, upgrade_lock).await;
    let existing_names = list_templates(connection).await;
    if !existing_names.contains(&name) {
        for obsolete_name in existing_names {
            execute_statement(connection, format!("DROP DATABASE {obsolete_name}")).await;
        }
        create_template(connection, &name).await;
    }
    name
}

fn compute_template_name() -> String {
    let mut hasher = DefaultHasher::new();
    for migration in database::MIGRATOR
        .iter()
        .chain(PostgresStorage::migrations().iter())
    {
        migration.checksum.hash(&mut hasher);
    }
    format!("tallywell_template_{:x}", hasher.finish())
}

async fn list_templates(connection: &mut PgConnection) -> Vec<String> {
    sqlx::query_scalar(
        "SELECT datname::text FROM pg_database WHERE datname ~ '^tallywell_template_[0-9a-f]+$'",
    )
    .fetch_all(connection)
    .await
    .unwrap()
}

/// Migrates under another name, so that an interrupted run leaves no partial template.
async fn create_template(connection: &mut PgConnection, name: &str) {
    let partial_name = "tallywell_template_partial";
    execute_statement(
        connection,
        format!("DROP DATABASE IF EXISTS {partial_name}"),
    )
    .await;
    execute_statement(connection, format!("CREATE DATABASE {partial_name}")).await;
    let pool = PgPool::connect(build_database_url(partial_name).as_str())
        .await
        .unwrap();
    database::migrate(&pool).await.unwrap();
    pool.close().await;
    execute_statement(
        connection,
        format!("ALTER DATABASE {partial_name} RENAME TO {name}"),
    )
    .await;
}

fn build_database_url(database_name: &str) -> Url {
    let server_url = std::env::var("DATABASE_URL").unwrap_or_else(|_| DEFAULT_DATABASE_URL.into());
    let mut url: Url = server_url.parse().expect("DATABASE_URL is not a URL");
    url.set_path(database_name);
    url
}

async fn connect_to_server() -> PgConnection {
    PgConnection::connect(build_database_url("postgres").as_str())
        .await
        .expect("cannot connect to PostgreSQL; start it or set DATABASE_URL")
}

async fn execute_statement(connection: &mut PgConnection, statement: String) {
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(connection)
        .await
        .unwrap();
}
