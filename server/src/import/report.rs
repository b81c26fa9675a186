//! What an import changed, or would change.

use std::fmt;

use super::table::Column;

const MAX_EXCERPT_LENGTH: usize = 120;

/// Row numbers are those that a spreadsheet program shows.
#[derive(Debug, Default)]
pub struct ImportReport {
    pub created: Vec<ReportRow>,
    pub changed: Vec<ChangedRow>,
    pub unchanged_count: usize,
    /// Labels of the stored rows that the file lacks. They are kept.
    pub missing: Vec<String>,
    /// Names in the `speakers` column that match no stored speaker.
    pub created_speakers: Vec<String>,
    pub ignored_columns: Vec<String>,
    /// The number of users who get a notice of a moved or cancelled session.
    pub recipient_count: u64,
    /// Nothing is imported unless this is empty.
    pub errors: Vec<RowError>,
}

#[derive(Debug, PartialEq)]
pub struct ReportRow {
    pub row_number: usize,
    pub label: String,
}

#[derive(Debug, PartialEq)]
pub struct ChangedRow {
    pub row_number: usize,
    pub label: String,
    pub columns: Vec<ColumnChange>,
}

/// `before` and `after` are formatted as in an export.
#[derive(Debug, PartialEq)]
pub struct ColumnChange {
    pub column: &'static str,
    pub before: String,
    pub after: String,
}

#[derive(Clone, Debug, PartialEq)]
pub struct RowError {
    pub row_number: usize,
    pub column: String,
    pub value: String,
    pub message: String,
}

impl ImportReport {
    /// Records a valid row. `before` (`None` for a new row) and `after` hold one value per item of `columns`.
    pub(super) fn record_row(
        &mut self,
        row: ReportRow,
        columns: &[Column],
        before: Option<Vec<String>>,
        after: Vec<String>,
    ) {
        let Some(before) = before else {
            return self.created.push(row);
        };
        let changes: Vec<ColumnChange> = (columns.iter().zip(before).zip(after))
            .map(|((column, before), after)| ColumnChange { column: column.name, before, after })
            .filter(|change| change.before != change.after)
            .collect();
        if changes.is_empty() {
            self.unchanged_count += 1;
        } else {
            self.changed.push(ChangedRow { row_number: row.row_number, label: row.label, columns: changes });
        }
    }
}

impl fmt::Display for RowError {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let Self { row_number, column, value, message } = self;
        write!(formatter, "row {row_number}, column {column}, value {value:?}: {message}")
    }
}

pub fn truncate_text(text: &str) -> String {
    match text.char_indices().nth(MAX_EXCERPT_LENGTH) {
        Some((index, _)) => format!("{}…", &text[..index]),
        None => text.to_owned(),
    }
}
