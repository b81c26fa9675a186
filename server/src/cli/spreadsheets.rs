//! The `import` and `export` commands.

use std::io::{self, Write};
use std::path::PathBuf;

use anyhow::{Context, bail, ensure};
use clap::Args;
use sea_orm::{ColumnTrait, DatabaseConnection, EntityTrait, QueryFilter};
use uuid::Uuid;

use super::{connect_migrated_database, expose_cause};
use crate::config::{DatabaseConfig, StorageConfig};
use crate::entities::event;
use crate::gateways::clock::{Clock, SystemClock};
use crate::gateways::storage;
use crate::import::{self, ImageSource, ImportReport, ImportRequest, Kind, MAX_FILE_BYTES, RowError};

#[derive(Args)]
pub struct ImportArguments {
    kind: Kind,

    /// CSV or XLSX file; photos and logos are read from its directory
    file: PathBuf,

    /// Slug of the event; required for every kind but events
    #[arg(long, value_name = "SLUG")]
    event: Option<String>,

    /// Report what would change, and change nothing
    #[arg(long)]
    dry_run: bool,

    #[command(flatten)]
    database: DatabaseConfig,

    #[command(flatten)]
    storage: StorageConfig,
}

#[derive(Args)]
pub struct ExportArguments {
    kind: Kind,

    /// Slug of the event; required for every kind but events
    #[arg(long, value_name = "SLUG")]
    event: Option<String>,

    #[command(flatten)]
    database: DatabaseConfig,
}

pub async fn run_import(arguments: ImportArguments) -> anyhow::Result<()> {
    let ImportArguments { kind, file: path, event: slug, dry_run: is_dry_run, database, storage } = arguments;
    ensure!(kind != Kind::Events || slug.is_none(), "--event does not apply to an import of events");
    let file = (import::read_file_prefix(&path, MAX_FILE_BYTES).await)
        .with_context(|| format!("cannot read {}", path.display()))?;
    let mut directory = std::path::absolute(&path)?;
    directory.pop();
    let images = Some(ImageSource { directory, storage: storage::open_store(&storage)? });
    let db = connect_migrated_database(&database).await?;
    let event_id = find_event_id(&db, kind, slug).await?;

    let request = ImportRequest { kind, event_id, file, images, is_dry_run };
    let report = import::import_file(&db, request, SystemClock.now()).await.map_err(expose_cause)?;
    if !report.errors.is_empty() {
        let lines: Vec<String> = report.errors.iter().map(RowError::to_string).collect();
        bail!("nothing was imported from {}\n{}", path.display(), lines.join("\n"));
    }
    write_to_stdout(format_report(kind, &report, is_dry_run).as_bytes())
}

pub async fn run_export(arguments: ExportArguments) -> anyhow::Result<()> {
    let db = connect_migrated_database(&arguments.database).await?;
    let event_id = find_event_id(&db, arguments.kind, arguments.event).await?;
    write_to_stdout(&import::export_csv(&db, arguments.kind, event_id).await.map_err(expose_cause)?)
}

async fn find_event_id(
    db: &DatabaseConnection,
    kind: Kind,
    slug: Option<String>,
) -> anyhow::Result<Option<Uuid>> {
    let Some(slug) = slug else {
        ensure!(kind == Kind::Events, "--event SLUG is required for {kind}");
        return Ok(None);
    };
    let event = event::Entity::find().filter(event::Column::Slug.eq(slug.to_lowercase())).one(db).await?;
    let event =
        event.with_context(|| format!("no event has the slug {slug:?}; `export events` lists the slugs"))?;
    Ok(Some(event.id))
}

/// A dry run also lists each new row and each stored row that the file lacks.
fn format_report(kind: Kind, report: &ImportReport, is_dry_run: bool) -> String {
    let mut lines = Vec::new();
    if is_dry_run {
        lines
            .extend(report.created.iter().map(|row| format!("row {}: new: {:?}", row.row_number, row.label)));
        lines.extend(report.created_speakers.iter().map(|name| format!("new speaker: {name:?}")));
        lines.extend(report.missing.iter().map(|label| format!("not in the file, kept: {label:?}")));
    }
    for row in &report.changed {
        let columns: Vec<&str> = row.columns.iter().map(|change| change.column).collect();
        lines.push(format!("row {}: changed {}: {:?}", row.row_number, columns.join(", "), row.label));
    }
    lines.extend(report.ignored_columns.iter().map(|name| format!("ignored column: {name:?}")));
    if !report.created_speakers.is_empty() {
        lines.push(format!("speakers: {} created", report.created_speakers.len()));
    }
    if report.recipient_count > 0 {
        lines.push(format!("users to notify: {}", report.recipient_count));
    }
    lines.push(format!(
        "{kind}: {} created, {} changed, {} unchanged, {} not in the file",
        report.created.len(),
        report.changed.len(),
        report.unchanged_count,
        report.missing.len()
    ));
    if is_dry_run {
        lines.push("dry run: nothing was saved".to_owned());
    }
    lines.join("\n") + "\n"
}

/// Unlike `print!`, does not panic when a reader such as `head` closes the pipe.
fn write_to_stdout(bytes: &[u8]) -> anyhow::Result<()> {
    match io::stdout().write_all(bytes) {
        Err(error) if error.kind() == io::ErrorKind::BrokenPipe => Ok(()),
        result => result.context("cannot write to stdout"),
    }
}
