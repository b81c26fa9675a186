//! The four content lists of an event.

pub mod types;

use axum::Json;
use axum::extract::{FromRequestParts, State};
use axum::http::{HeaderMap, StatusCode};
use axum::response::{IntoResponse, Response};
use axum_extra::TypedHeader;
use axum_extra::headers::{ETag, HeaderMapExt, IfNoneMatch};
use serde::Serialize;
use types::{ExhibitorResponse, SessionResponse, SpeakerResponse, SponsorResponse};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::AppError;
use crate::extractors::{AuthUser, ValidatedPath};
use crate::services::published_content;
use crate::state::AppState;

#[derive(FromRequestParts)]
#[from_request(state(AppState))]
pub struct ContentRequest {
    _user: AuthUser,
    #[from_request(via(ValidatedPath))]
    event_id: Uuid,
    headers: HeaderMap,
}

#[derive(Serialize, ToSchema)]
struct ContentList<T> {
    revision: i64,
    items: Vec<T>,
}

/// List the event's sessions
#[utoipa::path(
    get,
    path = "/events/{id}/sessions",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = ContentList<SessionResponse>), (status = NOT_MODIFIED))
)]
pub async fn list_sessions(
    State(state): State<AppState>,
    request: ContentRequest,
) -> Result<Response, AppError> {
    let rows = published_content::list_sessions(&state.db, request.event_id);
    respond_with_list::<SessionResponse, _>(&state, &request, rows).await
}

/// List the event's speakers
#[utoipa::path(
    get,
    path = "/events/{id}/speakers",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = ContentList<SpeakerResponse>), (status = NOT_MODIFIED))
)]
pub async fn list_speakers(
    State(state): State<AppState>,
    request: ContentRequest,
) -> Result<Response, AppError> {
    let rows = published_content::list_speakers(&state.db, request.event_id);
    respond_with_list::<SpeakerResponse, _>(&state, &request, rows).await
}

/// List the event's exhibitors
#[utoipa::path(
    get,
    path = "/events/{id}/exhibitors",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = ContentList<ExhibitorResponse>), (status = NOT_MODIFIED))
)]
pub async fn list_exhibitors(
    State(state): State<AppState>,
    request: ContentRequest,
) -> Result<Response, AppError> {
    let rows = published_content::list_exhibitors(&state.db, request.event_id);
    respond_with_list::<ExhibitorResponse, _>(&state, &request, rows).await
}

/// List the event's sponsors
#[utoipa::path(
    get,
    path = "/events/{id}/sponsors",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = ContentList<SponsorResponse>), (status = NOT_MODIFIED))
)]
pub async fn list_sponsors(
    State(state): State<AppState>,
    request: ContentRequest,
) -> Result<Response, AppError> {
    let rows = published_content::list_sponsors(&state.db, request.event_id);
    respond_with_list::<SponsorResponse, _>(&state, &request, rows).await
}

/// Reads the revision before awaiting `rows`, so the rows are never older than the revision that labels them.
async fn respond_with_list<Item: Serialize + From<Row>, Row>(
    state: &AppState,
    request: &ContentRequest,
    rows: impl Future<Output = Result<Vec<Row>, AppError>>,
) -> Result<Response, AppError> {
    let revision = published_content::get_event(&state.db, request.event_id).await?.revision;
    let etag: ETag = format!("W/\"{revision}\"").parse().map_err(AppError::internal)?;
    if request.headers.typed_get::<IfNoneMatch>().is_some_and(|header| !header.precondition_passes(&etag)) {
        return Ok((StatusCode::NOT_MODIFIED, TypedHeader(etag)).into_response());
    }
    let items: Vec<Item> = rows.await?.into_iter().map(Into::into).collect();
    Ok((TypedHeader(etag), Json(ContentList { revision, items })).into_response())
}
