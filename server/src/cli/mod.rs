//! Command line interface.

mod spreadsheets;

use anyhow::anyhow;
use clap::{Parser, Subcommand};
use sea_orm::DatabaseConnection;
use spreadsheets::{ExportArguments, ImportArguments};

use crate::config::{DatabaseConfig, ServeConfig};
use crate::error::AppError;
use crate::gateways::clock::{Clock, SystemClock};
use crate::services::{organisers, restore};
use crate::values::email::Email;
use crate::{database, router, serve};

#[derive(Parser)]
#[command(version, about)]
pub struct Cli {
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Apply pending database migrations
    Migrate(DatabaseConfig),
    /// Run the API, the back office and the job workers
    Serve(Box<ServeConfig>),
    /// Create and update rows from a CSV or XLSX file; any error changes nothing
    Import(ImportArguments),
    /// Print a list as CSV that `import` accepts
    Export(ExportArguments),
    /// Allow an email address to sign in to the back office
    AddOrganiser {
        email: Email,
        #[command(flatten)]
        database: DatabaseConfig,
    },
    /// Make phones reload their cached data; run it after restoring a backup, before `serve`
    FinishRestore(DatabaseConfig),
    /// Print the OpenAPI document
    ExportOpenapi,
}

impl Cli {
    // The runtime starts here because an async `main` would compile every future again in the binary crate.
    #[tokio::main]
    pub async fn run_command(self) -> anyhow::Result<()> {
        match self.command {
            Command::Migrate(config) => {
                database::run_migrations(&database::connect_pool(&config).await?).await
            }
            Command::Serve(config) => serve::run_server(*config).await,
            Command::Import(arguments) => spreadsheets::run_import(arguments).await,
            Command::Export(arguments) => spreadsheets::run_export(arguments).await,
            Command::AddOrganiser { email, database } => {
                let db = connect_migrated_database(&database).await?;
                organisers::add_organiser(&db, &email, SystemClock.now()).await.map_err(expose_cause)?;
                println!("{} can sign in at /admin", email.as_str());
                Ok(())
            }
            Command::FinishRestore(config) => {
                let db = connect_migrated_database(&config).await?;
                let event_count =
                    restore::invalidate_client_caches(&db, SystemClock.now()).await.map_err(expose_cause)?;
                println!("events that phones will reload: {event_count}");
                Ok(())
            }
            Command::ExportOpenapi => {
                println!("{}", router::create_openapi_document().to_pretty_json()?);
                Ok(())
            }
        }
    }
}

async fn connect_migrated_database(config: &DatabaseConfig) -> anyhow::Result<DatabaseConnection> {
    let db = database::connect_pool(config).await?;
    database::require_current_schema(&db).await?;
    Ok(db)
}

/// `AppError` hides an internal cause from the app's users, but an operator needs it.
fn expose_cause(error: AppError) -> anyhow::Error {
    match error {
        AppError::Internal { cause } | AppError::Unavailable { cause, .. } => anyhow!(cause),
        other => other.into(),
    }
}
