//! The import and export steps that sessions, speakers, exhibitors and sponsors share.

use async_trait::async_trait;
use sea_orm::DatabaseTransaction;
use uuid::Uuid;

use super::cell::{Cell, ParseResult};
use super::image_files::ImportedImages;
use super::matching::{FileEntry, MatchKey, RowMatch, StoredEntry, match_rows};
use super::report::{ImportReport, ReportRow};
use super::row::Row;
use super::table::Column;
use crate::entities::event;
use crate::error::AppError;
use crate::services::content_change::ContentChange;
use crate::services::content_editing::{
    ContentEntity, ContentInput, ModelOf, RowEdit, RowIdentity, list_content, save_rows,
};
use crate::services::reports;

pub const EXTERNAL_ID: &str = "external_id";
const MAX_EXTERNAL_ID_LENGTH: usize = 200;

type Entity<S> = <<S as ContentSheet>::Input as ContentInput>::Entity;
type Model<S> = ModelOf<<S as ContentSheet>::Input>;

/// Converts between the spreadsheet rows and the stored rows of one kind of content, for one event.
#[async_trait]
pub trait ContentSheet: Sized + Send + Sync {
    type Input: ContentInput + Clone;

    /// The first column is `EXTERNAL_ID`.
    const COLUMNS: &[Column];

    async fn load_for_event(
        transaction: &DatabaseTransaction,
        event: &event::Model,
    ) -> Result<Self, AppError>;

    fn read_key(&self, row: &mut Row) -> MatchKey;

    fn get_stored_key(&self, stored: &Model<Self>) -> MatchKey;

    /// Returns the values of a new row before its cells are read.
    fn create_default_input(&self) -> Self::Input;

    fn read_fields(&mut self, row: &mut Row, input: &mut Self::Input, images: &ImportedImages);

    /// Returns one value per column after `EXTERNAL_ID`.
    fn format_fields(&self, stored: &Model<Self>) -> Vec<String>;

    fn format_label(&self, stored: &Model<Self>) -> String;

    /// Saves the rows of other tables that `read_fields` introduced.
    async fn save_references(
        self,
        _change: &mut ContentChange<'_>,
        _report: &mut ImportReport,
    ) -> Result<(), AppError> {
        Ok(())
    }
}

pub async fn import_content<S: ContentSheet>(
    mut change: ContentChange<'_>,
    mut rows: Vec<Row>,
    images: &ImportedImages,
) -> Result<ImportReport, AppError> {
    let event = &change.event;
    let mut sheet = S::load_for_event(change.transaction, event).await?;
    let stored_rows = list_content::<Entity<S>>(change.transaction, event.id).await?;
    let stored_indexes = find_stored_indexes(&sheet, &mut rows, &stored_rows);
    let mut unmatched_rows: Vec<Option<Model<S>>> = stored_rows.into_iter().map(Some).collect();

    let mut report = ImportReport::default();
    let mut edits = Vec::new();
    for (mut row, stored_index) in rows.into_iter().zip(stored_indexes) {
        let stored = stored_index.and_then(|index| unmatched_rows[index].take());
        let mut input = stored.clone().map_or_else(|| sheet.create_default_input(), S::Input::from);
        sheet.read_fields(&mut row, &mut input, images);
        row.record_field_errors(input.check_fields(event, stored.as_ref()))?;
        if !row.errors.is_empty() {
            report.errors.append(&mut row.errors);
            continue;
        }

        let identity = create_identity(&row, event.id, stored.as_ref().map(Entity::<S>::get_identity));
        let edit =
            RowEdit { id: identity.id, external_id: identity.external_id.clone(), input: input.clone() };
        let edited = input.into_model(identity, event, stored.as_ref());
        if stored.as_ref() == Some(&edited) {
            report.unchanged_count += 1;
            continue;
        }
        let report_row = ReportRow { row_number: row.number, label: sheet.format_label(&edited) };
        let before = stored.map(|stored| format_row(&sheet, &stored));
        report.record_row(report_row, S::COLUMNS, before, format_row(&sheet, &edited));
        edits.push(edit);
    }
    report.missing = unmatched_rows.iter().flatten().map(|stored| sheet.format_label(stored)).collect();

    if report.errors.is_empty() {
        sheet.save_references(&mut change, &mut report).await?;
        save_rows(&mut change, edits).await?;
        report.recipient_count = change.count_recipients().await?;
    }
    change.finish().await?;
    Ok(report)
}

pub async fn export_content<S: ContentSheet>(
    transaction: &DatabaseTransaction,
    event_id: Uuid,
) -> Result<Vec<Vec<String>>, AppError> {
    let event = reports::events::get_event(transaction, event_id).await?;
    let sheet = S::load_for_event(transaction, &event).await?;
    let stored_rows = list_content::<Entity<S>>(transaction, event_id).await?;
    Ok(stored_rows.iter().map(|stored| format_row(&sheet, stored)).collect())
}

fn format_row<S: ContentSheet>(sheet: &S, stored: &Model<S>) -> Vec<String> {
    let RowIdentity { id, external_id, .. } = Entity::<S>::get_identity(stored);
    let mut values = vec![external_id.unwrap_or_else(|| id.to_string())];
    values.extend(sheet.format_fields(stored));
    values
}

/// Returns the index of the stored row that each of `rows` edits, and records an error where that is unclear.
fn find_stored_indexes<S: ContentSheet>(
    sheet: &S,
    rows: &mut [Row],
    stored_rows: &[Model<S>],
) -> Vec<Option<usize>> {
    let file_entries: Vec<FileEntry> = (rows.iter_mut())
        .map(|row| FileEntry {
            external_id: row.parse_cell(EXTERNAL_ID, parse_external_id),
            key: sheet.read_key(row),
        })
        .collect();
    let stored_entries: Vec<StoredEntry> = (stored_rows.iter())
        .map(|stored| {
            let RowIdentity { id, external_id, .. } = Entity::<S>::get_identity(stored);
            StoredEntry { id, external_id, key: sheet.get_stored_key(stored) }
        })
        .collect();

    let mut stored_indexes = vec![None; rows.len()];
    for (index, row_match) in match_rows(&file_entries, &stored_entries).into_iter().enumerate() {
        match row_match {
            RowMatch::New => {}
            RowMatch::Edit { stored_index } => stored_indexes[index] = Some(stored_index),
            // The key of an invalid row is incomplete, so a conflict may not be real.
            _ if !rows[index].errors.is_empty() => {}
            RowMatch::Duplicate { file_index } => {
                let first_number = rows[file_index].number;
                let message =
                    format!("This repeats row {first_number}. Remove one, or give each its own external_id");
                rows[index].add_error(EXTERNAL_ID, message);
            }
            RowMatch::Ambiguous { stored_index } => {
                let (label, id) =
                    (sheet.format_label(&stored_rows[stored_index]), stored_entries[stored_index].id);
                let message = format!(
                    "This row could be new, or a change to {label:?}. \
                     Set external_id to {id} to change that one, or to any new value to add a row"
                );
                rows[index].add_error(EXTERNAL_ID, message);
            }
        }
    }
    stored_indexes
}

fn parse_external_id(cell: &Cell) -> ParseResult<String> {
    let external_id = cell.parse_text()?;
    if external_id.chars().count() > MAX_EXTERNAL_ID_LENGTH {
        return Err("Use up to 200 characters".into());
    }
    Ok(external_id)
}

/// A row's own id in the `EXTERNAL_ID` column selects the row, but is not stored as its external id.
fn create_identity(row: &Row, event_id: Uuid, stored: Option<RowIdentity>) -> RowIdentity {
    let identity = stored.unwrap_or_else(|| RowIdentity {
        id: Uuid::now_v7(),
        event_id,
        external_id: None,
        revision: 0,
    });
    let typed_id =
        row.get_cell(EXTERNAL_ID).map(Cell::to_string).filter(|typed_id| typed_id.parse() != Ok(identity.id));
    RowIdentity { external_id: identity.external_id.or(typed_id), ..identity }
}
