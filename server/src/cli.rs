//! The subcommands of `tallywell-server`.

use std::sync::Arc;

use anyhow::anyhow;
use chrono::NaiveDate;
use clap::Parser;
use sqlx::PgPool;
use uuid::Uuid;

use crate::{
    auth::EmailAddress,
    billing,
    clock::{Clock, SystemClock},
    config::{Config, DatabaseConfig, Environment, MailConfig},
    database, http,
    mail::{Mail, Mailer},
    members, server,
    state::AppState,
    telemetry, totals,
};

/// The Tallywell API server. Settings come from environment variables; see docs/operations.md.
#[derive(Parser)]
#[command(name = "tallywell-server", version)]
pub enum Command {
    /// Apply pending migrations, then serve the API and run background jobs.
    Serve,
    /// Apply pending migrations.
    Migrate,
    /// Print the OpenAPI document.
    ExportOpenapi,
    /// Rebuild every total from the entries.
    RecomputeTotals,
    /// Set an organization's subscription to last through a date.
    ExtendSubscription {
        /// The id in the organization's subscription request.
        organization_id: Uuid,
        /// The last paid date in the organization's time zone, as YYYY-MM-DD.
        last_date: NaiveDate,
    },
    /// Make a member an HR admin of their organization.
    GrantHrRole {
        /// The member's e-mail address.
        email: String,
    },
    /// Send one message to verify the SMTP settings.
    SendTestEmail {
        /// The recipient's e-mail address.
        email: String,
    },
}

impl Command {
    pub async fn run(self) -> anyhow::Result<()> {
        telemetry::initialize_logging();
        let environment = Environment::from_process();
        match self {
            Self::Serve => {
                let config = Config::read(&environment)?;
                let pool = database::connect(&config.database).await?;
                database::migrate(&pool).await?;
                server::serve(AppState::new(config, pool, Arc::new(SystemClock))?).await
            }
            Self::Migrate => database::migrate(&connect_database(&environment).await?).await,
            Self::ExportOpenapi => {
                println!("{}", http::build_openapi().to_pretty_json()?);
                Ok(())
            }
            Self::RecomputeTotals => {
                let pool = connect_database(&environment).await?;
                Ok(totals::recompute_totals(&pool, SystemClock.now()).await?)
            }
            Self::ExtendSubscription {
                organization_id,
                last_date,
            } => {
                let pool = connect_database(&environment).await?;
                let organization = billing::extend_subscription(
                    &pool,
                    organization_id,
                    last_date,
                    SystemClock.now(),
                )
                .await?;
                println!("{} is subscribed through {last_date}.", organization.name);
                Ok(())
            }
            Self::GrantHrRole { email } => {
                let address = parse_email_argument(&email)?;
                let organization_id =
                    members::grant_hr_role(&connect_database(&environment).await?, &address)
                        .await?;
                println!("The member is now an HR admin of organization {organization_id}.");
                Ok(())
            }
            Self::SendTestEmail { email } => send_test_email(&environment, &email).await,
        }
    }
}

async fn connect_database(environment: &Environment) -> anyhow::Result<PgPool> {
    database::connect(&DatabaseConfig::read(environment)?).await
}

fn parse_email_argument(email: &str) -> anyhow::Result<EmailAddress> {
    EmailAddress::parse(email).map_err(|_| anyhow!("EMAIL is not a valid e-mail address"))
}

async fn send_test_email(environment: &Environment, email: &str) -> anyhow::Result<()> {
    let mail = Mail {
        subject: "Tallywell can send e-mail".into(),
        paragraphs: vec!["This test message shows that the server's mail settings work.".into()],
        ..Mail::default()
    };
    Mailer::new(&MailConfig::read(environment)?)?
        .send(&parse_email_argument(email)?, &mail)
        .await?;
    println!("The SMTP server accepted the message.");
    Ok(())
}
