use std::collections::{BTreeMap, HashMap};
use std::io::{self, Cursor, Read};
use std::iter::{self, Peekable};

use calamine::{DataRef, Dimensions, ExcelDateTime, Reader, SheetType, SheetVisible, Xlsx};
use time::{Date, Duration, Month, Time};
use zip::ZipArchive;

use super::{Column, Record, Table, build_table, create_file_error};
use crate::error::AppError;
use crate::import::cell::Cell;

const MAX_UNZIPPED_BYTES: u64 = 100 * 1024 * 1024;
const MAX_CELL_TEXT_BYTES: usize = 100 * 1024 * 1024;

/// Zero-based row and column indexes.
type Position = (u32, u32);

/// Reads the first visible worksheet.
pub fn read_xlsx_table(file: &[u8], columns: &[Column]) -> Result<Table, AppError> {
    check_unzipped_size(file)?;
    let mut workbook = Xlsx::new(Cursor::new(file)).map_err(create_unreadable_error)?;
    let sheet_name = (workbook.sheets_metadata().iter())
        .find(|sheet| sheet.typ == SheetType::WorkSheet && sheet.visible == SheetVisible::Visible)
        .map(|sheet| sheet.name.clone())
        .ok_or_else(|| {
            create_file_error("The file has no visible worksheet. Save it as XLSX or \"CSV UTF-8\".")
        })?;
    let merged_ranges = workbook.merge_cells_by_sheet_name(&sheet_name).map_err(create_unreadable_error)?;

    // `worksheet_range` would allocate every cell up to the most distant one.
    let mut reader = workbook.worksheet_cells_reader(&sheet_name).map_err(create_unreadable_error)?;
    let cells = iter::from_fn(|| reader.next_cell_with_formula_metadata().transpose()).fuse().map(|result| {
        let cell = result.map_err(create_unreadable_error)?;
        Ok((cell.pos, cell.value, cell.formula.is_some()))
    });
    let mut records = XlsxRecords {
        cells: cells.peekable(),
        merged_ranges: merged_ranges.into_iter().map(|range| (range.start, range)).collect(),
        merged_values: Vec::new(),
        text_bytes: 0,
    };
    build_table(iter::from_fn(|| records.read_record().transpose()), columns).map_err(|error| match error {
        AppError::Unprocessable { message, .. } => {
            create_file_error(format!("{message} Only the first visible sheet, {sheet_name:?}, is read."))
        }
        other => other,
    })
}

fn check_unzipped_size(file: &[u8]) -> Result<(), AppError> {
    let mut archive = ZipArchive::new(Cursor::new(file)).map_err(create_unreadable_error)?;
    let mut total_bytes: u64 = 0;
    for index in 0..archive.len() {
        let entry = archive.by_index(index).map_err(create_unreadable_error)?;
        let declared_bytes = entry.size();
        total_bytes = total_bytes.saturating_add(declared_bytes);
        if total_bytes > MAX_UNZIPPED_BYTES {
            return Err(AppError::PayloadTooLarge(
                "The file is larger than 100 MiB when unzipped.".to_owned(),
            ));
        }
        // An archive can declare less than it holds.
        let actual_bytes = io::copy(&mut entry.take(declared_bytes + 1), &mut io::sink());
        if actual_bytes.ok() != Some(declared_bytes) {
            return Err(create_unreadable_error(()));
        }
    }
    Ok(())
}

/// The last item is true for a cell with a formula.
type RawCell<'a> = (Position, DataRef<'a>, bool);

struct XlsxRecords<Cells: Iterator> {
    cells: Peekable<Cells>,
    /// Keyed by the first cell, which is the only one with a value.
    merged_ranges: HashMap<Position, Dimensions>,
    /// The merged ranges that extend to the current row.
    merged_values: Vec<(Dimensions, Cell)>,
    text_bytes: usize,
}

impl<'a, Cells: Iterator<Item = Result<RawCell<'a>, AppError>>> XlsxRecords<Cells> {
    fn read_record(&mut self) -> Result<Option<Record>, AppError> {
        let mut cells = BTreeMap::new();
        while let Some((position, value, has_formula)) = self.cells.next().transpose()? {
            let (row_index, column_index) = position;
            if let DataRef::SharedString(text) = value {
                add_text_bytes(&mut self.text_bytes, text.len())?;
            }
            if let Some(cell) = convert_value(value, has_formula) {
                if let Some(range) = self.merged_ranges.remove(&position) {
                    self.merged_values.push((range, cell.clone()));
                }
                cells.insert(column_index as usize, cell);
            }

            let is_row_end =
                !matches!(self.cells.peek(), Some(Ok(((next_index, _), ..))) if *next_index == row_index);
            if is_row_end && !cells.is_empty() {
                self.fill_merged_cells(row_index, &mut cells)?;
                let cells = cells.into_iter().collect();
                return Ok(Some(Record { row_number: row_index as usize + 1, cells, field_count: None }));
            }
        }
        Ok(None)
    }

    fn fill_merged_cells(
        &mut self,
        row_index: u32,
        cells: &mut BTreeMap<usize, Cell>,
    ) -> Result<(), AppError> {
        self.merged_values.retain(|(range, _)| range.end.0 >= row_index);
        for (range, cell) in &self.merged_values {
            let cell_bytes = cell.to_string().len().max(size_of::<Cell>());
            for column_index in range.start.1..=range.end.1 {
                add_text_bytes(&mut self.text_bytes, cell_bytes)?;
                cells.insert(column_index as usize, cell.clone());
            }
        }
        Ok(())
    }
}

/// Shared strings and merged ranges are stored once, so cell text can exceed the unzipped size.
fn add_text_bytes(total_bytes: &mut usize, byte_count: usize) -> Result<(), AppError> {
    *total_bytes += byte_count;
    if *total_bytes > MAX_CELL_TEXT_BYTES {
        return Err(AppError::PayloadTooLarge("The file has more than 100 MiB of cell text.".to_owned()));
    }
    Ok(())
}

fn convert_value(value: DataRef<'_>, has_formula: bool) -> Option<Cell> {
    match value {
        DataRef::SharedString(text) => Cell::from_text(text),
        DataRef::String(text) | DataRef::DateTimeIso(text) | DataRef::DurationIso(text) => {
            Cell::from_text(&text)
        }
        DataRef::Int(number) => Some(Cell::Number(number as f64)),
        // A spreadsheet displays a formula result such as 1.4999999999999996 as 1.5.
        DataRef::Float(number) => Some(Cell::Number(format!("{number:.12}").parse().unwrap_or(number))),
        DataRef::Bool(value) => Some(Cell::Text(value.to_string().to_uppercase())),
        DataRef::DateTime(value) => Some(convert_date_time(value).unwrap_or(Cell::Number(value.as_f64()))),
        DataRef::Error(error) => Some(Cell::FormulaError(error.to_string())),
        DataRef::Empty => has_formula.then(|| Cell::FormulaError(String::new())),
    }
}

/// Rounds to the nearest second, because a serial number for 9:30 can be slightly below it.
fn convert_date_time(value: ExcelDateTime) -> Option<Cell> {
    /// A time with no date is a serial number below 1, or below 2 when a sum passes midnight.
    const MIN_DATE_SERIAL: f64 = 2.0;
    const YEAR_10000_SERIAL: f64 = 2_958_466.0;
    if !(0.0..YEAR_10000_SERIAL).contains(&value.as_f64()) {
        return None;
    }
    let (year, month, day, hour, minute, second, millisecond) = value.to_ymd_hms_milli();
    let time = Time::from_hms(hour, minute, second).ok()?;
    let rounding = Duration::seconds((millisecond >= 500).into());
    if value.as_f64() < MIN_DATE_SERIAL {
        return Some(Cell::Time(time + rounding));
    }
    let date = Date::from_calendar_date(year.into(), Month::try_from(month).ok()?, day).ok()?;
    date.with_time(time).checked_add(rounding).map(Cell::DateTime)
}

fn create_unreadable_error<Cause>(_cause: Cause) -> AppError {
    create_file_error("The file is damaged or is not a workbook. Save it as XLSX or \"CSV UTF-8\".")
}
