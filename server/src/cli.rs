//! Command line interface.

use clap::{Parser, Subcommand};

use crate::config::{DatabaseConfig, ServeConfig};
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
    /// Print the OpenAPI document
    ExportOpenapi,
}

impl Cli {
    pub async fn run_command(self) -> anyhow::Result<()> {
        match self.command {
            Command::Migrate(config) => {
                database::run_migrations(&database::connect_pool(&config).await?).await
            }
            Command::Serve(config) => serve::run_server(*config).await,
            Command::ExportOpenapi => {
                println!("{}", router::create_openapi_document().to_pretty_json()?);
                Ok(())
            }
        }
    }
}
