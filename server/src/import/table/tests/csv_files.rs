use super::{COLUMNS, assert_rejected, read_rows};
use crate::import::table::{MAX_FILE_BYTES, read_table};

#[test]
fn accepts_comma_semicolon_and_tab() {
    for delimiter in [",", ";", "\t"] {
        let file = format!("\"name\"{delimiter}\"booth_number\"\n\"Li, Ng; Co\"{delimiter}A1");

        assert_eq!(read_rows(file), ["2:Li, Ng; Co|A1"]);
    }
}

#[test]
fn accepts_each_line_ending() {
    for line_ending in ["\n", "\r\n", "\r"] {
        assert_eq!(
            read_rows(["name", "Acacia", "", "Banksia"].join(line_ending)),
            ["2:Acacia|", "4:Banksia|"]
        );
    }
}

#[test]
fn accepts_utf8_and_utf16_with_byte_order_mark() {
    let text = "\u{feff}name\nZoë 王伟";
    let little_endian: Vec<u8> = text.encode_utf16().flat_map(u16::to_le_bytes).collect();
    let big_endian: Vec<u8> = text.encode_utf16().flat_map(u16::to_be_bytes).collect();

    for file in [text.into(), little_endian, big_endian] {
        assert_eq!(read_rows(file), ["2:Zoë 王伟|"]);
    }
}

#[test]
fn rejects_windows_1252() {
    assert_rejected(b"name\nZo\xeb", "CSV UTF-8");
}

#[test]
fn rejects_nul() {
    assert_rejected("n\0a\0m\0e\0", "CSV UTF-8");
}

#[test]
fn rejects_empty_file() {
    assert_rejected("\n,,\n", "empty");
}

#[test]
fn skips_separator_line_without_numbering_it() {
    assert_eq!(read_rows("sep=;\r\nname;booth_number\r\nAcacia;A1"), ["2:Acacia|A1"]);
}

#[test]
fn skips_title_above_header() {
    assert_eq!(read_rows("Exhibitors; Sydney\nName:,Expo\n\nname,booth_number\nAcacia,A1"), ["5:Acacia|A1"]);
}

#[test]
fn skips_repeated_header() {
    assert_eq!(read_rows("name\nAcacia\nName\nBanksia"), ["2:Acacia|", "4:Banksia|"]);
}

#[test]
fn header_ignores_case_spaces_and_order() {
    assert_eq!(read_rows(" Booth Number ,NAME*\nA1,Acacia"), ["2:Acacia|A1"]);
}

#[test]
fn numbers_rows_as_spreadsheet_does_after_blank_lines_and_multi_line_cells() {
    let rows = read_rows("name,booth_number\n\n\"Acacia\n\nImaging\",A1\n,\n\nBanksia");

    assert_eq!(rows, ["3:Acacia\n\nImaging|A1", "6:Banksia|"]);
}

#[test]
fn lists_extra_columns_as_ignored() {
    let table = read_table(b"name,Contact,,\nAcacia,Jo,,paid", COLUMNS).unwrap();

    assert_eq!(table.ignored_columns, ["Contact", "column 4 (no header)"]);
}

#[test]
fn rejects_missing_required_column() {
    assert_rejected("Exhibitors\ncompany,booth_number\nAcacia,A1", "row 2 lacks required columns: name");
}

#[test]
fn rejects_repeated_column_with_different_values() {
    assert_rejected("name,Name\nAcacia,Banksia", "Two columns are named name");
}

#[test]
fn rejects_row_longer_than_header() {
    assert_rejected("name,booth_number\nLi, Ng & Co,A1", "row 2 is beyond the last column");
}

#[test]
fn rejects_unclosed_quote() {
    assert_rejected("name\nAcacia\n\"Banksia\nCorrea\n", "row 3 starts with a double quote");
}

#[test]
fn rejects_unclosed_quote_that_later_quote_would_close() {
    assert_rejected("name\n\"Banksia\n\"Correa\"\nDianella", "row 2 starts with a double quote");
}

#[test]
fn accepts_quotes_inside_values() {
    assert_eq!(read_rows("name,booth_number\n27\" screens,\"A \"\"1\"\"\""), ["2:27\" screens|A \"1\""]);
}

#[test]
fn accepts_50_000_rows() {
    assert_eq!(read_rows(format!("name\n{}", "a\n".repeat(50_000))).len(), 50_000);
}

#[test]
fn rejects_more_than_50_000_rows() {
    assert_rejected(format!("name\n{}", "a\n".repeat(50_001)), "50,000 rows");
}

#[test]
fn rejects_more_than_16_384_columns() {
    assert_rejected(format!("name,booth_number\n{}", ",".repeat(16_384)), "16,384 columns");
}

#[test]
fn rejects_more_than_20_mib() {
    assert_rejected(vec![b'a'; MAX_FILE_BYTES + 1], "20 MiB");
}
