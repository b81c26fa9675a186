use axum::Json;
use axum::extract::State;
use axum::response::{IntoResponse, Response};
use serde::{Deserialize, Serialize};
use time::OffsetDateTime;
use time::serde::rfc3339;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::entities::enums::{JobRole, RegistrationStatus};
use crate::error::AppError;
use crate::extractors::{KioskStaff, ValidatedQuery};
use crate::services::roster::{self, RosterEntry};
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct RosterQuery {
    /// Limits the response to entries whose `updatedAt` is at or after this instant.
    /// A deleted account then appears as a cancelled entry with an empty name, company and hash.
    #[serde(default, with = "rfc3339::option")]
    updated_since: Option<OffsetDateTime>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = RosterEntry)]
pub struct RosterEntryResponse {
    registration_id: Uuid,
    name: String,
    company: String,
    job_role: JobRole,
    status: RegistrationStatus,
    #[serde(with = "rfc3339::option")]
    #[schema(required)]
    checked_in_at: Option<OffsetDateTime>,
    /// The first 32 lowercase hexadecimal digits of the SHA-256 hash of the badge token.
    badge_token_hash: String,
    #[serde(with = "rfc3339")]
    updated_at: OffsetDateTime,
}

impl From<RosterEntry> for RosterEntryResponse {
    fn from(entry: RosterEntry) -> Self {
        Self {
            registration_id: entry.registration_id,
            name: entry.name,
            company: entry.company,
            job_role: entry.job_role,
            status: entry.status,
            checked_in_at: entry.checked_in_at,
            badge_token_hash: entry.badge_token_hash,
            updated_at: entry.updated_at,
        }
    }
}

/// As kiosk staff, list the event's registrations, until a day after the event
#[utoipa::path(
    get,
    path = "/events/{id}/roster",
    params(("id" = Uuid, Path), RosterQuery),
    responses((status = OK, body = Vec<RosterEntryResponse>))
)]
pub async fn list_roster_entries(
    State(state): State<AppState>,
    staff: KioskStaff,
    ValidatedQuery(query): ValidatedQuery<RosterQuery>,
) -> Result<Response, AppError> {
    let now = state.clock.now();
    let entries = roster::list_roster_entries(&state.db, &staff.event, query.updated_since, now).await?;
    let body: Vec<RosterEntryResponse> = entries.into_iter().map(Into::into).collect();
    // Serialising a large roster on a runtime thread would delay the check-ins that share the thread.
    tokio::task::spawn_blocking(|| Json(body).into_response()).await.map_err(AppError::internal)
}
