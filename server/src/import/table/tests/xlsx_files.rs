use rust_xlsxwriter::{Format, Formula, Workbook, Worksheet, XlsxError};

use super::{COLUMNS, assert_rejected, read_rows};
use crate::import::cell::Cell;
use crate::import::table::read_table;

fn create_workbook(write_rows: impl FnOnce(&mut Worksheet) -> Result<&mut Worksheet, XlsxError>) -> Vec<u8> {
    let mut workbook = Workbook::new();
    write_rows(workbook.add_worksheet().write_row(0, 0, ["name", "booth_number"]).unwrap()).unwrap();
    workbook.save_to_buffer().unwrap()
}

fn create_workbook_with_number(number: f64, number_format: &str) -> Vec<u8> {
    create_workbook(|sheet| {
        sheet.write_with_format(1, 0, number, &Format::new().set_num_format(number_format))
    })
}

/// Overwrites the uncompressed size in the first central directory entry.
fn create_workbook_with_declared_size(byte_count: u32) -> Vec<u8> {
    let mut file = create_workbook(|sheet| sheet.write(1, 0, "Acacia"));
    let size_offset = file.windows(4).position(|bytes| bytes == b"PK\x01\x02").unwrap() + 24;
    file[size_offset..size_offset + 4].copy_from_slice(&byte_count.to_le_bytes());
    file
}

#[test]
fn reads_first_visible_sheet() {
    let mut workbook = Workbook::new();
    workbook.add_worksheet().set_hidden(true).write_column(0, 0, ["name", "Last year"]).unwrap();
    workbook.add_worksheet().set_active(true).write_column(0, 0, ["name", "This year"]).unwrap();

    assert_eq!(read_rows(workbook.save_to_buffer().unwrap()), ["2:This year|"]);
}

#[test]
fn names_sheet_whose_header_is_missing() {
    let mut workbook = Workbook::new();
    workbook.add_worksheet().set_name("Notes").unwrap().write(0, 0, "Read this first").unwrap();
    workbook.add_worksheet().write_column(0, 0, ["name", "Acacia"]).unwrap();

    assert_rejected(workbook.save_to_buffer().unwrap(), "first visible sheet, \"Notes\"");
}

#[test]
fn numbers_rows_from_top_of_sheet() {
    let mut workbook = Workbook::new();
    workbook.add_worksheet().write_column(4, 2, ["name", "Acacia"]).unwrap();

    assert_eq!(read_rows(workbook.save_to_buffer().unwrap()), ["6:Acacia|"]);
}

#[test]
fn fills_merged_cells() {
    let file = create_workbook(|sheet| {
        sheet.write_column(1, 0, ["Acacia", "Banksia", "Correa"])?.merge_range(
            1,
            1,
            2,
            1,
            "A1",
            &Format::new(),
        )
    });

    assert_eq!(read_rows(file), ["2:Acacia|A1", "3:Banksia|A1", "4:Correa|"]);
}

#[test]
fn ignores_distant_cell() {
    let file = create_workbook(|sheet| sheet.write(1, 0, "Acacia")?.write(1_048_575, 16_383, "x"));

    assert_eq!(read_rows(file), ["2:Acacia|"]);
}

#[test]
fn reads_native_date_and_time() {
    let file = create_workbook_with_number(46_464.375, "d/mm/yyyy h:mm");

    assert_eq!(read_rows(file), ["2:2027-03-18 09:00:00|"]);
}

#[test]
fn rounds_serial_number_just_below_a_minute() {
    assert_eq!(read_rows(create_workbook_with_number(0.395_833, "h:mm")), ["2:9:30:00|"]);
}

#[test]
fn reads_out_of_range_date_as_number() {
    assert_eq!(read_rows(create_workbook_with_number(-1e12, "d/mm/yyyy")), ["2:-1000000000000|"]);
}

#[test]
fn removes_floating_point_error() {
    assert_eq!(read_rows(create_workbook_with_number(1.499_999_999_999_999_6, "0.00")), ["2:1.5|"]);
}

#[test]
fn reads_formula_result() {
    let file = create_workbook(|sheet| sheet.write(1, 0, Formula::new("=Z1").set_result("Acacia")));

    assert_eq!(read_rows(file), ["2:Acacia|"]);
}

#[test]
fn keeps_error_cell_distinct_from_empty_cell() {
    let file = create_workbook(|sheet| sheet.write(1, 0, Formula::new("=Z1").set_result("#N/A")));

    let table = read_table(&file, COLUMNS).unwrap();

    assert_eq!(table.rows[0].get_cell("name"), Some(&Cell::FormulaError("#N/A".to_owned())));
}

#[test]
fn rejects_truncated_file() {
    let file = create_workbook(|sheet| sheet.write(1, 0, "Acacia"));

    assert_rejected(&file[..file.len() / 2], "damaged");
}

#[test]
fn rejects_more_than_100_mib_unzipped() {
    assert_rejected(create_workbook_with_declared_size(1 << 30), "100 MiB when unzipped");
}

#[test]
fn rejects_entry_larger_than_its_declared_size() {
    assert_rejected(create_workbook_with_declared_size(1), "damaged");
}

#[test]
fn rejects_shared_string_repeated_beyond_100_mib() {
    let text = "a".repeat(32_000);

    let file = create_workbook(|sheet| sheet.write_column(1, 2, vec![text.as_str(); 3300]));

    assert_rejected(file, "100 MiB of cell text");
}

#[test]
fn rejects_merged_value_repeated_beyond_100_mib() {
    let file = create_workbook(|sheet| sheet.merge_range(1, 0, 1, 3300, &"a".repeat(32_000), &Format::new()));

    assert_rejected(file, "100 MiB of cell text");
}
