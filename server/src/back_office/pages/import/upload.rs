//! Choosing a list and uploading its file.

use askama::Template;
use axum::extract::State;
use axum::response::{IntoResponse, Redirect};
use serde::Deserialize;
use uuid::Uuid;

use super::get_base_url;
use crate::back_office::access::VerifiedForm;
use crate::back_office::context::{EventView, PageQuery, Shell};
use crate::back_office::form::Form;
use crate::back_office::response::{PageResult, render_page_with_status};
use crate::entities::organiser_upload;
use crate::error::AppError;
use crate::import::Kind;
use crate::services::organisers::uploads;
use crate::state::AppState;

const EVENT_KINDS: &[Kind] = &[Kind::Sessions, Kind::Speakers, Kind::Exhibitors, Kind::Sponsors, Kind::Staff];

#[derive(Deserialize)]
pub struct KindQuery {
    kind: Option<Kind>,
}

impl KindQuery {
    fn select_kind(&self, event: Option<&EventView>) -> Kind {
        match event {
            Some(_) => self.kind.filter(|kind| EVENT_KINDS.contains(kind)).unwrap_or(Kind::Sessions),
            None => Kind::Events,
        }
    }
}

#[derive(Template)]
#[template(path = "back_office/import/upload.html")]
struct UploadPage {
    shell: Shell,
    event: Option<EventView>,
    base_url: String,
    kind: Kind,
    form: Form,
}

pub async fn show_form(
    shell: Shell,
    event: Option<EventView>,
    PageQuery(query): PageQuery<KindQuery>,
) -> PageResult {
    let kind = query.select_kind(event.as_ref());
    render_form(shell, event, kind, Form::default())
}

pub async fn upload_file(
    State(state): State<AppState>,
    shell: Shell,
    event: Option<EventView>,
    PageQuery(query): PageQuery<KindQuery>,
    VerifiedForm(mut form): VerifiedForm,
) -> PageResult {
    let kind = query.select_kind(event.as_ref());
    let Some(file) = form.file.take() else {
        let error = AppError::invalid_field("file", "Choose a CSV or XLSX file");
        return render_form(shell, event, kind, form.with_error(error));
    };
    let id = Uuid::new_v4();
    let upload = organiser_upload::Model {
        id,
        event_id: event.as_ref().map(|event| event.id),
        kind: kind.to_string(),
        file_name: file.name,
        content: file.content.into(),
        created_at: state.clock.now(),
    };
    uploads::store_upload(&state.db, upload).await?;
    Ok(Redirect::to(&format!("{}/import/{id}", get_base_url(event.as_ref()))).into_response())
}

fn render_form(shell: Shell, event: Option<EventView>, kind: Kind, form: Form) -> PageResult {
    let base_url = get_base_url(event.as_ref());
    render_page_with_status(form.status, UploadPage { shell, event, base_url, kind, form })
}
