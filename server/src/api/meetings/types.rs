//! Wire types of meeting slots.

use serde::{Deserialize, Serialize};
use time::serde::rfc3339;
use time::{Duration, OffsetDateTime};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::enums::JobRole;
use crate::entities::registration;
use crate::services::meetings::{SlotRun, SlotView};

/// A future period of 5 minutes to 4 hours, within the event's dates.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MeetingSlotRequest {
    #[serde(with = "rfc3339")]
    pub starts_at: OffsetDateTime,
    #[serde(with = "rfc3339")]
    pub ends_at: OffsetDateTime,
}

/// A period of up to 24 hours within the event's dates, to divide into consecutive slots.
/// Slots that have already started, and a remainder shorter than one slot, are left out.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MeetingSlotRunRequest {
    #[serde(with = "rfc3339")]
    starts_at: OffsetDateTime,
    #[serde(with = "rfc3339")]
    ends_at: OffsetDateTime,
    /// The length of each slot.
    #[schema(minimum = 5, maximum = 240)]
    length_minutes: i32,
}

impl From<MeetingSlotRunRequest> for SlotRun {
    fn from(request: MeetingSlotRunRequest) -> Self {
        Self {
            period: request.starts_at..request.ends_at,
            slot_length: Duration::minutes(request.length_minutes.into()),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = MeetingSlot)]
pub struct MeetingSlotResponse {
    id: Uuid,
    exhibitor_id: Uuid,
    #[serde(with = "rfc3339")]
    starts_at: OffsetDateTime,
    #[serde(with = "rfc3339")]
    ends_at: OffsetDateTime,
    /// Whether the slot is free and has not started.
    is_available: bool,
    /// Whether the caller published the slot.
    is_own_slot: bool,
    /// Whether the caller booked the slot.
    is_own_booking: bool,
    /// Who booked the slot. Always `null` unless the caller is the exhibitor's staff.
    #[schema(required)]
    attendee: Option<MeetingAttendeeResponse>,
}

impl From<SlotView> for MeetingSlotResponse {
    fn from(view: SlotView) -> Self {
        Self {
            id: view.slot.id,
            exhibitor_id: view.slot.exhibitor_id,
            starts_at: view.slot.starts_at,
            ends_at: view.slot.ends_at,
            is_available: view.is_available,
            is_own_slot: view.is_own_slot,
            is_own_booking: view.is_own_booking,
            attendee: view.attendee.map(Into::into),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = MeetingAttendee)]
struct MeetingAttendeeResponse {
    name: String,
    company: String,
    job_role: JobRole,
}

impl From<registration::Model> for MeetingAttendeeResponse {
    fn from(attendee: registration::Model) -> Self {
        Self { name: attendee.get_full_name(), company: attendee.company, job_role: attendee.job_role }
    }
}
