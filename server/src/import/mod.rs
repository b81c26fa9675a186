//! Import and export of spreadsheets, for the command line and the back office. See docs/import.md.

mod cell;
mod content;
mod image_files;
mod kinds;
mod matching;
mod name_index;
mod report;
mod row;
mod table;

use bytes::Bytes;
use content::{export_content, import_content};
use image_files::ImportedImages;
pub use image_files::{ImageSource, read_file_prefix};
pub use kinds::Kind;
use kinds::{ExhibitorSheet, SessionSheet, SpeakerSheet, SponsorSheet, events, staff};
pub use report::{ChangedRow, ColumnChange, ImportReport, ReportRow, RowError};
use row::Row;
use sea_orm::{AccessMode, DatabaseConnection, DatabaseTransaction, IsolationLevel, TransactionTrait};
pub use table::{Column, MAX_FILE_BYTES};
use time::OffsetDateTime;
use uuid::Uuid;

use crate::error::AppError;
use crate::services::content_change::ContentChange;
use crate::values::spreadsheet_text::write_csv;

pub struct ImportRequest {
    pub kind: Kind,
    /// Required unless `kind` is `Events`.
    pub event_id: Option<Uuid>,
    /// CSV or XLSX; the content decides which.
    pub file: Bytes,
    /// Without it, the `photo` or `logo` column is ignored.
    pub images: Option<ImageSource>,
    pub is_dry_run: bool,
}

/// Imports `request.file` in one transaction, which is rolled back for a dry run and for a report with errors.
/// A file that cannot be read as a table, or that exceeds a limit, returns `Err`.
pub async fn import_file(
    db: &DatabaseConnection,
    request: ImportRequest,
    now: OffsetDateTime,
) -> Result<ImportReport, AppError> {
    let ImportRequest { kind, event_id, file, images: image_source, is_dry_run } = request;
    let read_task = tokio::task::spawn_blocking(move || table::read_table(&file, kind.get_columns()));
    let mut table = read_task.await.map_err(AppError::internal)??;
    let images = ImportedImages::load_files(&mut table, kind, image_source).await?;

    // Storage is slow, so images are stored after a dry run, while the event is not locked.
    if !is_dry_run && images.has_files() {
        let transaction = db.begin().await?;
        let report = import_rows(&transaction, kind, event_id, table.rows.clone(), &images, now).await?;
        transaction.rollback().await?;
        if !report.errors.is_empty() {
            return Ok(ImportReport { ignored_columns: table.ignored_columns, ..report });
        }
        images.store_files().await?;
    }

    let transaction = db.begin().await?;
    let report = import_rows(&transaction, kind, event_id, table.rows, &images, now).await?;
    if is_dry_run || !report.errors.is_empty() {
        transaction.rollback().await?;
    } else {
        transaction.commit().await?;
    }
    Ok(ImportReport { ignored_columns: table.ignored_columns, ..report })
}

async fn import_rows(
    transaction: &DatabaseTransaction,
    kind: Kind,
    event_id: Option<Uuid>,
    rows: Vec<Row>,
    images: &ImportedImages,
    now: OffsetDateTime,
) -> Result<ImportReport, AppError> {
    let begin_change = || async { ContentChange::begin(transaction, require_event_id(event_id)?, now).await };
    match kind {
        Kind::Events => events::import_events(transaction, rows, now).await,
        Kind::Speakers => import_content::<SpeakerSheet>(begin_change().await?, rows, images).await,
        Kind::Sessions => import_content::<SessionSheet>(begin_change().await?, rows, images).await,
        Kind::Exhibitors => import_content::<ExhibitorSheet>(begin_change().await?, rows, images).await,
        Kind::Sponsors => import_content::<SponsorSheet>(begin_change().await?, rows, images).await,
        Kind::Staff => staff::import_staff(begin_change().await?, rows).await,
    }
}

/// Returns CSV that `import_file` accepts. For `Kind::Events`, `event_id` is an optional filter.
pub async fn export_csv(
    db: &DatabaseConnection,
    kind: Kind,
    event_id: Option<Uuid>,
) -> Result<Vec<u8>, AppError> {
    // One snapshot, so that every reference to a speaker or exhibitor resolves.
    let transaction =
        db.begin_with_config(Some(IsolationLevel::RepeatableRead), Some(AccessMode::ReadOnly)).await?;
    let required_event_id = require_event_id(event_id);
    let rows = match kind {
        Kind::Events => events::export_events(&transaction, event_id).await?,
        Kind::Speakers => export_content::<SpeakerSheet>(&transaction, required_event_id?).await?,
        Kind::Sessions => export_content::<SessionSheet>(&transaction, required_event_id?).await?,
        Kind::Exhibitors => export_content::<ExhibitorSheet>(&transaction, required_event_id?).await?,
        Kind::Sponsors => export_content::<SponsorSheet>(&transaction, required_event_id?).await?,
        Kind::Staff => staff::export_staff(&transaction, required_event_id?).await?,
    };
    transaction.commit().await?;
    Ok(write_rows(kind, rows))
}

/// Returns CSV with the header row only.
pub fn create_template(kind: Kind) -> Vec<u8> {
    write_rows(kind, Vec::new())
}

fn write_rows(kind: Kind, rows: Vec<Vec<String>>) -> Vec<u8> {
    let header: Vec<&str> = kind.get_columns().iter().map(|column| column.name).collect();
    write_csv(&header, rows)
}

fn require_event_id(event_id: Option<Uuid>) -> Result<Uuid, AppError> {
    event_id.ok_or_else(|| AppError::unprocessable("event_required", "Choose an event for this list."))
}
