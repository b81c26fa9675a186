use std::cmp::Reverse;

use super::header::count_known_columns;
use super::{Column, HEADER_SEARCH_COUNT, Record, Table, build_table, create_file_error};
use crate::error::AppError;
use crate::import::cell::Cell;

/// In order of preference.
const DELIMITERS: [u8; 3] = [b',', b';', b'\t'];
/// The limit of the XLSX format.
const MAX_COLUMN_COUNT: usize = 16_384;

pub fn read_csv_table(file: &[u8], columns: &[Column]) -> Result<Table, AppError> {
    // `decode` follows a UTF-16 byte order mark. UTF-16 without one decodes to text with NULs.
    let (text, _, had_errors) = encoding_rs::UTF_8.decode(file);
    if had_errors || text.contains('\0') {
        return Err(create_file_error("The file cannot be read. Save it as \"CSV UTF-8\" or XLSX."));
    }
    let text = text.replace("\r\n", "\n").replace('\r', "\n");
    let text = skip_separator_line(&text);
    // The reader allocates for every field of a record before its length can be checked.
    for line in text.lines().filter(|line| line.len() >= MAX_COLUMN_COUNT) {
        check_column_count(
            line.as_bytes().splitn(MAX_COLUMN_COUNT + 1, |byte| DELIMITERS.contains(byte)).count(),
        )?;
    }
    build_table(CsvRecords::new(text, detect_delimiter(text, columns)), columns)
}

fn check_column_count(column_count: usize) -> Result<(), AppError> {
    if column_count > MAX_COLUMN_COUNT {
        return Err(AppError::PayloadTooLarge("The file has more than 16,384 columns.".to_owned()));
    }
    Ok(())
}

/// Excel hides a first line such as `sep=;`, so it has no row number either.
fn skip_separator_line(text: &str) -> &str {
    match text.split_once('\n') {
        Some((first_line, remainder)) if first_line.trim_start_matches('"').starts_with("sep=") => remainder,
        _ => text,
    }
}

/// Returns the delimiter that yields the header with the most known columns.
fn detect_delimiter(text: &str, columns: &[Column]) -> u8 {
    let best_delimiter = DELIMITERS.into_iter().min_by_key(|delimiter| {
        let records = CsvRecords::new(text, *delimiter).take(HEADER_SEARCH_COUNT).flatten();
        Reverse(records.map(|record| count_known_columns(&record, columns)).max().unwrap_or(0))
    });
    best_delimiter.unwrap_or(DELIMITERS[0])
}

struct CsvRecords<'a> {
    text: &'a str,
    delimiter: char,
    reader: csv::Reader<&'a [u8]>,
    row_number: usize,
}

impl<'a> CsvRecords<'a> {
    /// Every line of `text` must end with a line feed alone.
    fn new(text: &'a str, delimiter: u8) -> Self {
        let reader = csv::ReaderBuilder::new()
            .delimiter(delimiter)
            .has_headers(false)
            .flexible(true)
            .from_reader(text.as_bytes());
        Self { text, delimiter: delimiter.into(), reader, row_number: 0 }
    }

    fn read_record(&mut self) -> Result<Option<Record>, AppError> {
        let mut fields = csv::StringRecord::new();
        loop {
            let start_offset = self.reader.position().byte() as usize;
            if !self.reader.read_record(&mut fields).map_err(AppError::internal)? {
                return Ok(None);
            }
            // The reader skips blank lines, but a spreadsheet numbers them.
            let consumed_text = &self.text[start_offset..self.reader.position().byte() as usize];
            let record_text = consumed_text.trim_start_matches('\n');
            self.row_number += consumed_text.len() - record_text.len() + 1;
            let row_number = self.row_number;

            check_column_count(fields.len())?;
            if !has_valid_quotes(record_text, self.delimiter) {
                return Err(create_file_error(format!(
                    "A value in row {row_number} starts with a double quote but does not end with one."
                )));
            }
            let cells: Vec<_> = fields
                .iter()
                .enumerate()
                .filter_map(|(index, field)| Some((index, Cell::from_text(field)?)))
                .collect();
            if !cells.is_empty() {
                return Ok(Some(Record { row_number, cells, field_count: Some(fields.len()) }));
            }
        }
    }
}

impl Iterator for CsvRecords<'_> {
    type Item = Result<Record, AppError>;

    fn next(&mut self) -> Option<Self::Item> {
        self.read_record().transpose()
    }
}

/// The csv crate accepts an unclosed quote, and reads the following rows as part of that field.
fn has_valid_quotes(record_text: &str, delimiter: char) -> bool {
    #[derive(PartialEq)]
    enum State {
        FieldStart,
        Unquoted,
        Quoted,
        AfterQuote,
    }

    let mut state = State::FieldStart;
    for character in record_text.chars() {
        state = match (state, character) {
            (State::Quoted, '"') => State::AfterQuote,
            (State::Quoted, _) | (State::FieldStart | State::AfterQuote, '"') => State::Quoted,
            _ if character == delimiter => State::FieldStart,
            (State::AfterQuote, ' ' | '\n') => State::AfterQuote,
            (State::AfterQuote, _) => return false,
            (State::FieldStart | State::Unquoted, _) => State::Unquoted,
        };
    }
    state != State::Quoted
}
