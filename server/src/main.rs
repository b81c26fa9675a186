use std::process::ExitCode;

use clap::Parser;
use cuspid_server::cli::Cli;

#[tokio::main]
async fn main() -> ExitCode {
    match Cli::parse().run_command().await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}
