//! Showing what an uploaded file would change, and then importing it.

use askama::Template;
use axum::extract::State;
use axum::http::StatusCode;
use bytes::Bytes;
use clap::ValueEnum;
use uuid::Uuid;

use super::get_base_url;
use crate::back_office::access::VerifiedForm;
use crate::back_office::context::{EventView, RowPath, Shell};
use crate::back_office::display::text::{self, format_count};
use crate::back_office::flash::{redirect_with_error, redirect_with_success};
use crate::back_office::form::{Form, VERSION_FIELD};
use crate::back_office::response::{PageResult, render_page_with_status};
use crate::error::AppError;
use crate::import::{self, ImportReport, ImportRequest, Kind};
use crate::services::organisers::uploads;
use crate::state::AppState;
use crate::values::fingerprint::calculate_fingerprint;

/// Each section of the preview lists at most this many rows.
const MAX_LISTED_ROW_COUNT: usize = 500;

struct Upload {
    event_id: Option<Uuid>,
    kind: Kind,
    file_name: String,
    content: Bytes,
}

impl Upload {
    async fn load(state: &AppState, event: Option<&EventView>, id: Uuid) -> Result<Self, AppError> {
        let event_id = event.map(|event| event.id);
        let upload = uploads::get_upload(&state.db, event_id, id, state.clock.now()).await?;
        let kind = Kind::from_str(&upload.kind, false).map_err(AppError::internal)?;
        Ok(Self { event_id, kind, file_name: upload.file_name, content: upload.content.into() })
    }

    fn create_dry_run_request(&self) -> ImportRequest {
        let file = self.content.clone();
        ImportRequest { kind: self.kind, event_id: self.event_id, file, images: None, is_dry_run: true }
    }
}

#[derive(Template)]
#[template(path = "back_office/import/preview.html")]
struct PreviewPage {
    shell: Shell,
    event: Option<EventView>,
    base_url: String,
    kind: Kind,
    file_name: String,
    report: ImportReport,
    form: Form,
}

impl PreviewPage {
    fn changes_published_sessions(&self) -> bool {
        let is_published = self.event.as_ref().is_some_and(|event| event.is_published);
        is_published && self.kind == Kind::Sessions && !self.report.changed.is_empty()
    }
}

pub async fn show_preview(
    State(state): State<AppState>,
    shell: Shell,
    event: Option<EventView>,
    RowPath { id }: RowPath,
) -> PageResult {
    let upload = Upload::load(&state, event.as_ref(), id).await?;
    match import::import_file(&state.db, upload.create_dry_run_request(), state.clock.now()).await {
        Ok(report) => render_preview(shell, event, upload, report, Form::default()),
        Err(error) => {
            let upload_url = format!("{}/import?kind={}", get_base_url(event.as_ref()), upload.kind);
            Ok(redirect_with_error(&upload_url, error))
        }
    }
}

pub async fn apply_import(
    State(state): State<AppState>,
    shell: Shell,
    event: Option<EventView>,
    RowPath { id }: RowPath,
    VerifiedForm(form): VerifiedForm,
) -> PageResult {
    let upload = Upload::load(&state, event.as_ref(), id).await?;
    let preview = import::import_file(&state.db, upload.create_dry_run_request(), state.clock.now()).await?;
    if calculate_version(&preview) != form.get_value(VERSION_FIELD) {
        let message = "The list changed after your preview, so nothing was imported. Check this new preview.";
        let form = form.with_error(AppError::unprocessable("stale_preview", message));
        return render_preview(shell, event, upload, preview, form);
    }

    let request = ImportRequest { is_dry_run: false, ..upload.create_dry_run_request() };
    let report = import::import_file(&state.db, request, state.clock.now()).await?;
    if !report.errors.is_empty() {
        return render_preview(
            shell,
            event,
            upload,
            report,
            Form { status: StatusCode::UNPROCESSABLE_ENTITY, ..form },
        );
    }
    uploads::delete_upload(&state.db, id).await?;
    let (created_count, changed_count) =
        (format_count(report.created.len()), format_count(report.changed.len()));
    let list_url = event.map_or(get_base_url(None), |event| event.get_url(format!("/{}", upload.kind)));
    Ok(redirect_with_success(
        &list_url,
        &format!("Imported: {created_count} created, {changed_count} changed."),
    ))
}

/// Omits `recipient_count`, which changes whenever an attendee stars one of the sessions.
fn calculate_version(report: &ImportReport) -> String {
    let ImportReport { created, changed, missing, created_speakers, errors, .. } = report;
    calculate_fingerprint(&(created, changed, missing, created_speakers, errors))
}

fn render_preview(
    shell: Shell,
    event: Option<EventView>,
    upload: Upload,
    report: ImportReport,
    form: Form,
) -> PageResult {
    let Upload { kind, file_name, .. } = upload;
    let base_url = get_base_url(event.as_ref());
    let form = form.with_value(VERSION_FIELD, calculate_version(&report));
    render_page_with_status(
        form.status,
        PreviewPage { shell, event, base_url, kind, file_name, report, form },
    )
}
