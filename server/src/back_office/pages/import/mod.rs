//! Spreadsheet import and export. Without an event in the route, the list is the events themselves.

pub mod preview;
pub mod upload;

use axum::extract::State;
use serde::Deserialize;

use crate::back_office::context::{EventView, PagePath};
use crate::back_office::response::{PageResult, create_csv_download};
use crate::import::{self, Kind};
use crate::state::AppState;

#[derive(Deserialize)]
pub struct KindPath {
    kind: Kind,
}

pub async fn download_template(PagePath(KindPath { kind }): PagePath<KindPath>) -> PageResult {
    Ok(create_csv_download(&format!("{kind}-template"), import::create_template(kind)))
}

pub async fn export_list(
    State(state): State<AppState>,
    event: Option<EventView>,
    PagePath(KindPath { kind }): PagePath<KindPath>,
) -> PageResult {
    let content = import::export_csv(&state.db, kind, event.as_ref().map(|event| event.id)).await?;
    let file_stem = event.map_or(kind.to_string(), |event| format!("{}-{kind}", event.slug));
    Ok(create_csv_download(&file_stem, content))
}

/// The path that `/import` and `/export` are below.
fn get_base_url(event: Option<&EventView>) -> String {
    event.map_or("/admin/events".to_owned(), |event| event.get_url(""))
}
