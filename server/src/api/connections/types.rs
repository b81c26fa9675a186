//! Wire types of connections.

use serde::{Deserialize, Serialize};
use time::OffsetDateTime;
use time::serde::rfc3339;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::entities::connection;
use crate::entities::enums::{JobRole, LeadRating};
use crate::services::connections::BadgeScan;
use crate::values::text::Text;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ConnectionsQuery {
    pub event_id: Uuid,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ConnectionRequest {
    event_id: Uuid,
    /// A badge token or a typed badge code.
    badge_identifier: Text,
    /// Up to 500 characters. On a repeat scan, an absent or empty note keeps the stored one.
    note: Option<Text>,
    /// Send `true` unless the writer was told that their team sees notes. A queued note then stays
    /// private even if the writer is exhibitor staff when it arrives.
    #[serde(default)]
    is_note_private: bool,
    /// Ignored unless the caller is exhibitor staff. An absent rating keeps the stored one.
    lead_rating: Option<LeadRating>,
    /// Defaults to, and is capped at, the current time.
    #[serde(default, with = "rfc3339::option")]
    occurred_at: Option<OffsetDateTime>,
}

impl From<ConnectionRequest> for BadgeScan {
    fn from(request: ConnectionRequest) -> Self {
        Self {
            event_id: request.event_id,
            badge_identifier: request.badge_identifier.into(),
            note: request.note.unwrap_or_default().into(),
            is_note_private: request.is_note_private,
            lead_rating: request.lead_rating,
            occurred_at: request.occurred_at,
        }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ConnectionUpdateRequest {
    /// Up to 500 characters. An empty string removes the note.
    pub note: Text,
    /// Send `true` unless the writer was told that their team sees this note.
    #[serde(default)]
    pub is_note_private: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Connection)]
pub struct ConnectionResponse {
    id: Uuid,
    owner_user_id: Uuid,
    event_id: Uuid,
    /// `null` after the other person deletes their account.
    #[schema(required)]
    other_registration_id: Option<Uuid>,
    name: String,
    company: String,
    job_role: JobRole,
    email: String,
    note: String,
    /// Whether the owner's exhibitor team sees `note` on the lead.
    is_note_shared: bool,
    /// `null` unless the scan became a lead of the owner's exhibitor.
    #[schema(required)]
    lead_id: Option<Uuid>,
    /// The time of the earliest scan.
    #[serde(with = "rfc3339")]
    created_at: OffsetDateTime,
}

impl From<connection::Model> for ConnectionResponse {
    fn from(connection: connection::Model) -> Self {
        Self {
            id: connection.id,
            owner_user_id: connection.owner_user_id,
            event_id: connection.event_id,
            other_registration_id: connection.other_registration_id,
            name: connection.name,
            company: connection.company,
            job_role: connection.job_role,
            email: connection.email,
            note: connection.note,
            is_note_shared: connection.is_note_shared,
            lead_id: connection.lead_id,
            created_at: connection.created_at,
        }
    }
}
