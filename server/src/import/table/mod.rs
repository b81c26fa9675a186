//! Reads a CSV or XLSX file into rows of known columns.

mod csv_records;
mod header;
mod xlsx_records;

use header::Header;

use super::cell::Cell;
use super::row::Row;
use crate::error::AppError;

pub const MAX_FILE_BYTES: usize = 20 * 1024 * 1024;
const MAX_ROW_COUNT: usize = 50_000;
/// Number of non-empty records that are searched for the header.
const HEADER_SEARCH_COUNT: usize = 30;
const ZIP_SIGNATURE: &[u8] = b"PK\x03\x04";

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Column {
    pub name: &'static str,
    pub is_required: bool,
}

impl Column {
    pub(super) const fn required(name: &'static str) -> Self {
        Self { name, is_required: true }
    }

    pub(super) const fn optional(name: &'static str) -> Self {
        Self { name, is_required: false }
    }
}

pub struct Table {
    pub rows: Vec<Row>,
    pub ignored_columns: Vec<String>,
}

/// A non-empty row of the file, before its cells are assigned to columns.
struct Record {
    row_number: usize,
    /// The non-empty cells, each with its zero-based column index.
    cells: Vec<(usize, Cell)>,
    /// Number of CSV fields, empty ones included; `None` in XLSX.
    field_count: Option<usize>,
}

pub fn read_table(file: &[u8], columns: &[Column]) -> Result<Table, AppError> {
    if file.len() > MAX_FILE_BYTES {
        return Err(AppError::PayloadTooLarge("The file is larger than 20 MiB.".to_owned()));
    }
    if file.starts_with(ZIP_SIGNATURE) {
        xlsx_records::read_xlsx_table(file, columns)
    } else {
        csv_records::read_csv_table(file, columns)
    }
}

/// Consumes `records` one at a time and keeps only the cells of `columns`, which bounds memory use.
fn build_table(
    mut records: impl Iterator<Item = Result<Record, AppError>>,
    columns: &[Column],
) -> Result<Table, AppError> {
    let mut first_records: Vec<Record> =
        records.by_ref().take(HEADER_SEARCH_COUNT).collect::<Result<_, _>>()?;
    let mut header = Header::find_in_records(&first_records, columns)?;
    first_records.retain(|record| record.row_number > header.row_number);

    let mut rows = Vec::new();
    for record in first_records.into_iter().map(Ok).chain(records) {
        rows.extend(header.create_row(record?)?);
        if rows.len() > MAX_ROW_COUNT {
            return Err(AppError::PayloadTooLarge("The file has more than 50,000 rows.".to_owned()));
        }
    }
    Ok(Table { rows, ignored_columns: header.into_ignored_columns() })
}

fn create_file_error(message: impl Into<String>) -> AppError {
    AppError::unprocessable("invalid_file", message)
}

#[cfg(test)]
mod tests;
