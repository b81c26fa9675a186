use axum::extract::State;
use axum::http::HeaderMap;
use axum::response::Response;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::content::cached_response::{create_cached_response, get_current_revision};
use super::content::types::{
    ExhibitorResponse, SessionResponse, SpeakerResponse, SponsorResponse, convert_rows,
};
use super::events::EventResponse;
use crate::error::AppError;
use crate::extractors::{SignedToken, ValidatedQuery};
use crate::services::published_content::cache::{CacheKey, Resource};
use crate::services::sync::{self, ContentChanges, SyncCursor};
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct SyncQuery {
    event_id: Uuid,
    /// The revision that the client has. One that is ahead of the server gives 422 `revision_ahead`.
    #[param(minimum = 0)]
    since: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = ContentChanges)]
struct SyncResponse {
    revision: i64,
    event: EventResponse,
    sessions: Vec<SessionResponse>,
    speakers: Vec<SpeakerResponse>,
    exhibitors: Vec<ExhibitorResponse>,
    sponsors: Vec<SponsorResponse>,
    /// Deleted items of all four lists, and withdrawn exhibitors.
    deleted_ids: Vec<Uuid>,
}

impl TryFrom<ContentChanges> for SyncResponse {
    type Error = AppError;

    fn try_from(changes: ContentChanges) -> Result<Self, AppError> {
        Ok(Self {
            revision: changes.event.revision,
            event: changes.event.try_into()?,
            sessions: convert_rows(changes.sessions),
            speakers: convert_rows(changes.speakers),
            exhibitors: convert_rows(changes.exhibitors),
            sponsors: convert_rows(changes.sponsors),
            deleted_ids: changes.deleted_ids,
        })
    }
}

/// List the content that changed after a revision
#[utoipa::path(
    get,
    path = "/sync",
    params(SyncQuery),
    responses((status = OK, body = SyncResponse), (status = NOT_MODIFIED))
)]
pub async fn sync_content(
    State(state): State<AppState>,
    token: SignedToken,
    ValidatedQuery(SyncQuery { event_id, since }): ValidatedQuery<SyncQuery>,
    headers: HeaderMap,
) -> Result<Response, AppError> {
    let cursor = SyncCursor { event_id, since };
    let revision = get_current_revision(&state, &token, event_id).await?;
    sync::validate_cursor(cursor, revision)?;
    let key = CacheKey { event_id, revision, resource: Resource::Changes { since } };
    let changes = async { SyncResponse::try_from(sync::list_changes(&state.db, cursor).await?) };
    create_cached_response(&state, &headers, key, changes).await
}
