//! Wire types of leads and contact requests.

use serde::{Deserialize, Serialize};
use time::OffsetDateTime;
use time::serde::rfc3339;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::api::nullable::deserialize_nullable;
use crate::entities::enums::{JobRole, LeadRating};
use crate::services::leads::{
    self, ContactRequest, LeadNote, LeadSource, LeadSourceKind, LeadUpdate, LeadWithNotes,
};
use crate::values::text::Text;

/// An absent field keeps its stored value.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LeadUpdateRequest {
    /// The caller's own note, of up to 500 characters. An empty string removes it.
    note: Option<Text>,
    /// The team's rating. `null` removes it.
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[schema(value_type = Option<LeadRating>)]
    lead_rating: Option<Option<LeadRating>>,
}

impl From<LeadUpdateRequest> for LeadUpdate {
    fn from(request: LeadUpdateRequest) -> Self {
        Self { note: request.note.map(Into::into), rating: request.lead_rating }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Lead)]
pub struct LeadResponse {
    id: Uuid,
    exhibitor_id: Uuid,
    name: String,
    company: String,
    job_role: JobRole,
    email: String,
    #[schema(required)]
    lead_rating: Option<LeadRating>,
    /// The first occurrence of each kind of source, oldest first. Never empty.
    sources: Vec<LeadSourceResponse>,
    /// At most one per representative, oldest first.
    notes: Vec<LeadNoteResponse>,
    /// The time of the earliest source.
    #[serde(with = "rfc3339")]
    created_at: OffsetDateTime,
}

impl From<LeadWithNotes> for LeadResponse {
    fn from(LeadWithNotes { lead, notes }: LeadWithNotes) -> Self {
        let sources = leads::list_sources(&lead);
        Self {
            id: lead.id,
            exhibitor_id: lead.exhibitor_id,
            name: lead.name,
            company: lead.company,
            job_role: lead.job_role,
            email: lead.email,
            lead_rating: lead.rating,
            sources: sources.into_iter().map(Into::into).collect(),
            notes: notes.into_iter().map(Into::into).collect(),
            created_at: lead.created_at,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = LeadSource)]
struct LeadSourceResponse {
    kind: LeadSourceKind,
    #[serde(with = "rfc3339")]
    occurred_at: OffsetDateTime,
}

impl From<LeadSource> for LeadSourceResponse {
    fn from(LeadSource { kind, occurred_at }: LeadSource) -> Self {
        Self { kind, occurred_at }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = LeadNote)]
struct LeadNoteResponse {
    id: Uuid,
    note: String,
    /// The author's name, or their email if they have never registered. `null` after account deletion.
    #[schema(required)]
    author_label: Option<String>,
    /// Whether the caller wrote the note.
    is_own: bool,
    #[serde(with = "rfc3339")]
    updated_at: OffsetDateTime,
}

impl From<LeadNote> for LeadNoteResponse {
    fn from(LeadNote { id, note, author_label, is_own, updated_at }: LeadNote) -> Self {
        Self { id, note, author_label, is_own, updated_at }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = ContactRequest)]
pub struct ContactRequestResponse {
    exhibitor_id: Uuid,
    event_id: Uuid,
    #[serde(with = "rfc3339")]
    created_at: OffsetDateTime,
}

impl From<ContactRequest> for ContactRequestResponse {
    fn from(ContactRequest { exhibitor_id, event_id, created_at }: ContactRequest) -> Self {
        Self { exhibitor_id, event_id, created_at }
    }
}
