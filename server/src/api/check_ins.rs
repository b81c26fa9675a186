use axum::Json;
use axum::extract::State;
use serde::{Deserialize, Serialize};
use time::OffsetDateTime;
use time::serde::rfc3339;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::enums::JobRole;
use crate::error::AppError;
use crate::extractors::{SignedToken, ValidatedJson};
use crate::services::check_ins::{self, AttendeeKey, CheckIn, CheckInMethod, PresenceProof};
use crate::state::AppState;
use crate::values::text::Text;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CheckInRequest {
    event_id: Uuid,
    /// Defaults to, and is capped at, the current time.
    #[serde(default, with = "rfc3339::option")]
    occurred_at: Option<OffsetDateTime>,
    #[serde(flatten)]
    method: CheckInMethodRequest,
}

#[derive(Deserialize, ToSchema)]
#[serde(tag = "method", rename_all = "camelCase")]
#[schema(as = CheckInMethod)]
enum CheckInMethodRequest {
    VenueCode {
        /// The payload of the venue QR code, or the same eight characters as typed.
        code: Text,
    },
    Geofence {
        latitude: f64,
        longitude: f64,
    },
    Kiosk(ScannedAttendee),
}

impl TryFrom<CheckInMethodRequest> for CheckInMethod {
    type Error = AppError;

    fn try_from(request: CheckInMethodRequest) -> Result<Self, AppError> {
        Ok(match request {
            CheckInMethodRequest::VenueCode { code } => {
                Self::SelfService(PresenceProof::VenueCode(code.into()))
            }
            CheckInMethodRequest::Geofence { latitude, longitude } => {
                Self::SelfService(PresenceProof::Location { latitude, longitude })
            }
            CheckInMethodRequest::Kiosk(attendee) => Self::Kiosk(attendee.try_into()?),
        })
    }
}

/// Exactly one of the two fields is required.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ScannedAttendee {
    /// A badge token or a typed badge code.
    badge_identifier: Option<Text>,
    registration_id: Option<Uuid>,
}

impl TryFrom<ScannedAttendee> for AttendeeKey {
    type Error = AppError;

    fn try_from(attendee: ScannedAttendee) -> Result<Self, AppError> {
        match (attendee.badge_identifier, attendee.registration_id) {
            (Some(identifier), None) => Ok(Self::BadgeIdentifier(identifier.into())),
            (None, Some(id)) => Ok(Self::RegistrationId(id)),
            _ => Err(AppError::invalid_field(
                "badgeIdentifier",
                "Send either badgeIdentifier or registrationId",
            )),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = CheckIn)]
pub struct CheckInResponse {
    #[serde(flatten)]
    attendee: CheckedInAttendee,
    /// Whether the attendee was already checked in.
    is_repeat: bool,
}

impl From<CheckIn> for CheckInResponse {
    fn from(check_in: CheckIn) -> Self {
        Self { is_repeat: check_in.is_repeat, attendee: check_in.into() }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CheckedInAttendee {
    registration_id: Uuid,
    event_id: Uuid,
    name: String,
    company: String,
    job_role: JobRole,
    /// The time of the attendee's earliest check-in.
    #[serde(with = "rfc3339")]
    checked_in_at: OffsetDateTime,
}

impl From<CheckIn> for CheckedInAttendee {
    fn from(CheckIn { registration, checked_in_at, .. }: CheckIn) -> Self {
        Self {
            registration_id: registration.id,
            event_id: registration.event_id,
            name: registration.get_full_name(),
            company: registration.company,
            job_role: registration.job_role,
            checked_in_at,
        }
    }
}

/// Check in the caller, or as kiosk staff another attendee
#[utoipa::path(
    post,
    path = "/checkins",
    request_body = CheckInRequest,
    responses((status = OK, body = CheckInResponse))
)]
pub async fn create_check_in(
    State(state): State<AppState>,
    SignedToken { auth_session_id }: SignedToken,
    ValidatedJson(request): ValidatedJson<CheckInRequest>,
) -> Result<Json<CheckInResponse>, AppError> {
    let CheckInRequest { event_id, occurred_at, method } = request;
    let method = method.try_into()?;
    let (db, notifier, now) = (&state.db, &state.batch_notifier, state.clock.now());
    let check_in =
        check_ins::submit_check_in(db, notifier, auth_session_id, event_id, method, occurred_at, now).await?;
    Ok(Json(check_in.into()))
}
