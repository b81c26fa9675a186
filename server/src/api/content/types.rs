//! Wire types of sessions, speakers, exhibitors and sponsors.

use serde::Serialize;
use time::OffsetDateTime;
use time::serde::rfc3339;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::enums::{BoothSize, CpdCategory, ExhibitorStatus, SessionStatus, SponsorTier, Stream};
use crate::entities::{exhibitor, session, speaker, sponsor};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Session)]
pub struct SessionResponse {
    id: Uuid,
    event_id: Uuid,
    title: String,
    description: String,
    stream: Stream,
    #[serde(with = "rfc3339")]
    starts_at: OffsetDateTime,
    #[serde(with = "rfc3339")]
    ends_at: OffsetDateTime,
    room: String,
    cpd_hours: f64,
    #[schema(required)]
    cpd_category: Option<CpdCategory>,
    speaker_ids: Vec<Uuid>,
    #[schema(required)]
    capacity: Option<i32>,
    status: SessionStatus,
    /// The start time before the session was moved.
    #[serde(with = "rfc3339::option")]
    #[schema(required)]
    previous_starts_at: Option<OffsetDateTime>,
    /// The room before the session was moved.
    #[schema(required)]
    previous_room: Option<String>,
}

impl From<session::Model> for SessionResponse {
    fn from(session: session::Model) -> Self {
        Self {
            id: session.id,
            event_id: session.event_id,
            title: session.title,
            description: session.description,
            stream: session.stream,
            starts_at: session.starts_at,
            ends_at: session.ends_at,
            room: session.room,
            cpd_hours: session.cpd_hours,
            cpd_category: session.cpd_category,
            speaker_ids: session.speaker_ids,
            capacity: session.capacity,
            status: session.status,
            previous_starts_at: session.previous_starts_at,
            previous_room: session.previous_room,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Speaker)]
pub struct SpeakerResponse {
    id: Uuid,
    name: String,
    title: String,
    bio: String,
    expertise: Vec<String>,
    /// Relative to the address of the API.
    #[schema(required)]
    photo_url: Option<String>,
}

impl From<speaker::Model> for SpeakerResponse {
    fn from(speaker: speaker::Model) -> Self {
        Self {
            id: speaker.id,
            name: speaker.name,
            title: speaker.title,
            bio: speaker.bio,
            expertise: speaker.expertise,
            photo_url: speaker.photo_key.as_deref().map(format_image_url),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Exhibitor)]
pub struct ExhibitorResponse {
    id: Uuid,
    event_id: Uuid,
    name: String,
    description: String,
    categories: Vec<String>,
    booth_number: String,
    booth_size: BoothSize,
    products: Vec<String>,
    /// Relative to the address of the API.
    #[schema(required)]
    logo_url: Option<String>,
    status: ExhibitorStatus,
}

impl From<exhibitor::Model> for ExhibitorResponse {
    fn from(exhibitor: exhibitor::Model) -> Self {
        Self {
            id: exhibitor.id,
            event_id: exhibitor.event_id,
            name: exhibitor.name,
            description: exhibitor.description,
            categories: exhibitor.categories,
            booth_number: exhibitor.booth_number,
            booth_size: exhibitor.booth_size,
            products: exhibitor.products,
            logo_url: exhibitor.logo_key.as_deref().map(format_image_url),
            status: exhibitor.status,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Sponsor)]
pub struct SponsorResponse {
    id: Uuid,
    event_id: Uuid,
    name: String,
    tier: SponsorTier,
    blurb: String,
    /// Relative to the address of the API.
    #[schema(required)]
    logo_url: Option<String>,
    #[schema(required)]
    exhibitor_id: Option<Uuid>,
}

impl From<sponsor::Model> for SponsorResponse {
    fn from(sponsor: sponsor::Model) -> Self {
        Self {
            id: sponsor.id,
            event_id: sponsor.event_id,
            name: sponsor.name,
            tier: sponsor.tier,
            blurb: sponsor.blurb,
            logo_url: sponsor.logo_key.as_deref().map(format_image_url),
            exhibitor_id: sponsor.exhibitor_id,
        }
    }
}

pub fn convert_rows<Row, Item: From<Row>>(rows: Vec<Row>) -> Vec<Item> {
    rows.into_iter().map(Item::from).collect()
}

pub fn format_image_url(image_key: &str) -> String {
    format!("/images/{image_key}")
}
