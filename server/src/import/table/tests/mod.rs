mod csv_files;
mod xlsx_files;

use super::{Column, read_table};

const COLUMNS: &[Column] = &[Column::required("name"), Column::optional("booth_number")];

/// Returns each row as `number:name|booth_number`.
fn read_rows(file: impl AsRef<[u8]>) -> Vec<String> {
    let rows = read_table(file.as_ref(), COLUMNS).unwrap().rows;
    rows.iter()
        .map(|row| format!("{}:{}|{}", row.number, row.get_text("name"), row.get_text("booth_number")))
        .collect()
}

#[track_caller]
fn assert_rejected(file: impl AsRef<[u8]>, expected_cause: &str) {
    let message = read_table(file.as_ref(), COLUMNS).err().expect("the file was accepted").to_string();
    assert!(message.contains(expected_cause), "{message}");
}
