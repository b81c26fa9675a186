//! Spreadsheet import and export.
