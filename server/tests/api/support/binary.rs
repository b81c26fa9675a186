use tokio::process::Command;

/// The server binary. Of the developer's environment it inherits only the PostgreSQL client variables.
pub fn create_server_command(database_url: &str) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_cuspid-server"));
    command
        .env_clear()
        .envs(std::env::vars().filter(|(name, _)| name.starts_with("PG")))
        .env("DATABASE_URL", database_url)
        .kill_on_drop(true);
    command
}
