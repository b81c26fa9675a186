//! A data row: reads its cells into fields and collects its errors.

use std::collections::HashMap;

use heck::ToSnakeCase;

use super::cell::{Cell, ParseResult, clean_text};
use super::report::{RowError, truncate_text};
use crate::error::AppError;

#[derive(Clone)]
pub struct Row {
    pub number: usize,
    pub errors: Vec<RowError>,
    /// One entry per known column of the file. An empty cell is `None`.
    cells: Vec<(&'static str, Option<Cell>)>,
}

impl Row {
    pub fn new(number: usize, cells: Vec<(&'static str, Option<Cell>)>) -> Self {
        Self { number, cells, errors: Vec::new() }
    }

    pub fn has_column(&self, column: &str) -> bool {
        self.cells.iter().any(|(name, _)| *name == column)
    }

    pub fn get_cell(&self, column: &str) -> Option<&Cell> {
        self.cells.iter().find(|(name, _)| *name == column)?.1.as_ref()
    }

    /// Returns an empty string for an absent column and for an empty cell.
    pub fn get_text(&self, column: &str) -> String {
        self.get_cell(column).map(Cell::to_string).unwrap_or_default()
    }

    /// Returns `None` for an absent column, for an empty cell, and after recording an error.
    pub fn parse_cell<T>(&mut self, column: &str, parse: impl FnOnce(&Cell) -> ParseResult<T>) -> Option<T> {
        let result = match self.get_cell(column)? {
            Cell::FormulaError(_) => Err("The formula in this cell has no result. Enter a value".into()),
            cell => parse(cell),
        };
        result.map_err(|message| self.add_error(column, message)).ok()
    }

    /// Reads a field that always has a value. An empty cell leaves `field` as it is.
    pub fn read_value<T>(
        &mut self,
        column: &str,
        field: &mut T,
        parse: impl FnOnce(&Cell) -> ParseResult<T>,
    ) {
        if let Some(value) = self.parse_cell(column, parse) {
            *field = value;
        }
    }

    /// Reads a list or an `Option`. An empty cell clears `field`; an absent column leaves it as it is.
    pub fn read_clearable<T, Field: Default + From<T>>(
        &mut self,
        column: &str,
        field: &mut Field,
        parse: impl FnOnce(&Cell) -> ParseResult<T>,
    ) {
        if self.has_column(column) {
            *field = self.parse_cell(column, parse).map(Field::from).unwrap_or_default();
        }
    }

    /// Like `read_clearable`, but keeps stored text that differs only in the encoding of line breaks or accents.
    pub fn read_text(&mut self, column: &str, field: &mut String) {
        if !matches!(self.get_cell(column), Some(Cell::Text(text)) if *text == clean_text(field)) {
            self.read_clearable(column, field, Cell::parse_text);
        }
    }

    /// Keeps only the first error of each column.
    pub fn add_error(&mut self, column: &str, message: impl Into<String>) {
        if self.errors.iter().all(|error| error.column != column) {
            let value = truncate_text(&self.get_text(column));
            self.errors.push(RowError {
                row_number: self.number,
                column: column.to_owned(),
                value,
                message: message.into(),
            });
        }
    }

    /// Records an error when an earlier row has added `value` to `row_numbers`.
    pub fn require_unique_value(
        &mut self,
        column: &str,
        value: String,
        row_numbers: &mut HashMap<String, usize>,
    ) {
        let first_number = *row_numbers.entry(value).or_insert(self.number);
        if first_number != self.number {
            self.add_error(column, format!("This repeats row {first_number}. Remove one"));
        }
    }

    /// Records the field errors of a service against their columns, and returns any other error.
    pub fn record_field_errors<T>(&mut self, result: Result<T, AppError>) -> Result<Option<T>, AppError> {
        let Err(AppError::Validation(field_errors)) = result else {
            return result.map(Some);
        };
        for (field, message) in field_errors {
            match field.as_str() {
                "startsAt" => self.add_error("date", message),
                "endsAt" => self.add_error("end_time", message),
                "exhibitorId" => self.add_error("exhibitor", message),
                _ => self.add_error(&field.to_snake_case(), message),
            }
        }
        Ok(None)
    }
}
