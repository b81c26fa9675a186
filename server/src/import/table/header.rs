//! Finds the header row, and assigns the cells of later rows to its columns.

use std::cmp::Reverse;
use std::collections::{BTreeMap, HashSet};

use super::{Column, Record, create_file_error};
use crate::error::AppError;
use crate::import::cell::{Cell, normalise_keyword};
use crate::import::report::truncate_text;
use crate::import::row::Row;

pub struct Header {
    pub row_number: usize,
    field_count: Option<usize>,
    /// The known columns that the file has.
    columns: Vec<Column>,
    names_by_index: BTreeMap<usize, &'static str>,
    ignored_by_index: BTreeMap<usize, String>,
}

impl Header {
    /// Takes the first of the records that name the most columns, so a title above it is skipped.
    pub fn find_in_records(records: &[Record], columns: &[Column]) -> Result<Self, AppError> {
        let record = (records.iter().min_by_key(|record| Reverse(count_known_columns(record, columns))))
            .ok_or_else(|| create_file_error("The file is empty."))?;
        let mut names_by_index = BTreeMap::new();
        let mut ignored_by_index = BTreeMap::new();
        for (index, cell) in &record.cells {
            if let Some(name) = find_column_name(cell, columns) {
                names_by_index.insert(*index, name);
            } else {
                ignored_by_index.insert(*index, truncate_text(&cell.to_string()));
            }
        }

        let (columns, absent_columns): (Vec<Column>, Vec<Column>) =
            columns.iter().partition(|column| names_by_index.values().any(|name| *name == column.name));
        let missing_names: Vec<&str> =
            absent_columns.iter().filter(|column| column.is_required).map(|column| column.name).collect();
        let Record { row_number, field_count, .. } = *record;
        if !missing_names.is_empty() {
            let names = missing_names.join(", ");
            return Err(create_file_error(format!(
                "The header in row {row_number} lacks required columns: {names}."
            )));
        }
        Ok(Self { row_number, field_count, columns, names_by_index, ignored_by_index })
    }

    /// Returns `None` for a record that has no value in a known column, or that repeats the header.
    pub fn create_row(&mut self, record: Record) -> Result<Option<Row>, AppError> {
        let row_number = record.row_number;
        let mut cells = self.assign_cells(record)?;
        let is_header = cells.len() == self.columns.len()
            && cells.iter().all(|(name, cell)| find_column_name(cell, &self.columns) == Some(name));
        if cells.is_empty() || is_header {
            return Ok(None);
        }

        let cells = self.columns.iter().map(|column| (column.name, cells.remove(column.name))).collect();
        let mut row = Row::new(row_number, cells);
        for column in &self.columns {
            if column.is_required && row.get_cell(column.name).is_none() {
                row.add_error(column.name, "Enter a value; this column is required");
            }
        }
        Ok(Some(row))
    }

    pub fn into_ignored_columns(self) -> Vec<String> {
        self.ignored_by_index.into_values().collect()
    }

    fn assign_cells(&mut self, record: Record) -> Result<BTreeMap<&'static str, Cell>, AppError> {
        let row_number = record.row_number;
        let mut cells = BTreeMap::new();
        for (index, cell) in record.cells {
            // An unquoted delimiter moves every later value of its row into the wrong column.
            if self.field_count.is_some_and(|field_count| index >= field_count) {
                return Err(create_file_error(format!(
                    "The value {:?} in row {row_number} is beyond the last column of the header. Name that column, \
                     or put double quotes around a value that contains the separator.",
                    truncate_text(&cell.to_string())
                )));
            }
            let Some(name) = self.names_by_index.get(&index) else {
                self.ignored_by_index
                    .entry(index)
                    .or_insert_with(|| format!("column {} (no header)", index + 1));
                continue;
            };
            if cells.get(name).is_some_and(|other_cell| *other_cell != cell) {
                let message =
                    format!("Two columns are named {name}, and they differ in row {row_number}. Remove one.");
                return Err(create_file_error(message));
            }
            cells.insert(*name, cell);
        }
        Ok(cells)
    }
}

pub fn count_known_columns(record: &Record, columns: &[Column]) -> usize {
    let names: HashSet<&str> =
        record.cells.iter().filter_map(|(_, cell)| find_column_name(cell, columns)).collect();
    names.len()
}

fn find_column_name(cell: &Cell, columns: &[Column]) -> Option<&'static str> {
    let keyword = normalise_keyword(&truncate_text(&cell.to_string()));
    columns.iter().map(|column| column.name).find(|name| name.replace('_', "") == keyword)
}
