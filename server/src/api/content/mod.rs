//! The four content lists of an event.

pub mod cached_response;
pub mod types;

use axum::extract::{FromRequestParts, State};
use axum::http::HeaderMap;
use axum::response::Response;
use cached_response::{create_cached_response, get_current_revision};
use serde::Serialize;
use types::{ExhibitorResponse, SessionResponse, SpeakerResponse, SponsorResponse, convert_rows};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::AppError;
use crate::extractors::{SignedToken, ValidatedPath};
use crate::services::published_content;
use crate::services::published_content::cache::{CacheKey, Resource};
use crate::state::AppState;

#[derive(FromRequestParts)]
#[from_request(state(AppState))]
pub struct ContentRequest {
    token: SignedToken,
    #[from_request(via(ValidatedPath))]
    event_id: Uuid,
    headers: HeaderMap,
}

impl ContentRequest {
    async fn get_cache_key(&self, state: &AppState, resource: Resource) -> Result<CacheKey, AppError> {
        let revision = get_current_revision(state, &self.token, self.event_id).await?;
        Ok(CacheKey { event_id: self.event_id, revision, resource })
    }
}

#[derive(Serialize, ToSchema)]
struct SessionList {
    revision: i64,
    items: Vec<SessionResponse>,
}

/// List the event's sessions
#[utoipa::path(
    get,
    path = "/events/{id}/sessions",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = SessionList), (status = NOT_MODIFIED))
)]
pub async fn list_sessions(
    State(state): State<AppState>,
    request: ContentRequest,
) -> Result<Response, AppError> {
    let key = request.get_cache_key(&state, Resource::Sessions).await?;
    let list = async {
        let rows = published_content::list_sessions(&state.db, key.event_id).await?;
        Ok(SessionList { revision: key.revision, items: convert_rows(rows) })
    };
    create_cached_response(&state, &request.headers, key, list).await
}

#[derive(Serialize, ToSchema)]
struct SpeakerList {
    revision: i64,
    items: Vec<SpeakerResponse>,
}

/// List the event's speakers
#[utoipa::path(
    get,
    path = "/events/{id}/speakers",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = SpeakerList), (status = NOT_MODIFIED))
)]
pub async fn list_speakers(
    State(state): State<AppState>,
    request: ContentRequest,
) -> Result<Response, AppError> {
    let key = request.get_cache_key(&state, Resource::Speakers).await?;
    let list = async {
        let rows = published_content::list_speakers(&state.db, key.event_id).await?;
        Ok(SpeakerList { revision: key.revision, items: convert_rows(rows) })
    };
    create_cached_response(&state, &request.headers, key, list).await
}

#[derive(Serialize, ToSchema)]
struct ExhibitorList {
    revision: i64,
    items: Vec<ExhibitorResponse>,
}

/// List the event's exhibitors
#[utoipa::path(
    get,
    path = "/events/{id}/exhibitors",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = ExhibitorList), (status = NOT_MODIFIED))
)]
pub async fn list_exhibitors(
    State(state): State<AppState>,
    request: ContentRequest,
) -> Result<Response, AppError> {
    let key = request.get_cache_key(&state, Resource::Exhibitors).await?;
    let list = async {
        let rows = published_content::list_exhibitors(&state.db, key.event_id).await?;
        Ok(ExhibitorList { revision: key.revision, items: convert_rows(rows) })
    };
    create_cached_response(&state, &request.headers, key, list).await
}

#[derive(Serialize, ToSchema)]
struct SponsorList {
    revision: i64,
    items: Vec<SponsorResponse>,
}

/// List the event's sponsors
#[utoipa::path(
    get,
    path = "/events/{id}/sponsors",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = SponsorList), (status = NOT_MODIFIED))
)]
pub async fn list_sponsors(
    State(state): State<AppState>,
    request: ContentRequest,
) -> Result<Response, AppError> {
    let key = request.get_cache_key(&state, Resource::Sponsors).await?;
    let list = async {
        let rows = published_content::list_sponsors(&state.db, key.event_id).await?;
        Ok(SponsorList { revision: key.revision, items: convert_rows(rows) })
    };
    create_cached_response(&state, &request.headers, key, list).await
}
