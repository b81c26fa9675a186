//! Checking in, by the attendee or by staff. Scans can arrive late and out of order; the earliest wins.

mod presence;

pub use presence::PresenceProof;
use sea_orm::ActiveValue::Set;
use sea_orm::sea_query::{Expr, ExprTrait};
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter};
use time::{Duration, OffsetDateTime};
use uuid::Uuid;

use super::{auth_sessions, badges, event_time, published_content, registrations, roles};
use crate::entities::enums::RegistrationStatus;
use crate::entities::event;
use crate::entities::registration::{self, ActiveModel, Column, Entity};
use crate::error::AppError;
use crate::gateways::change_notifications::{BatchNotifier, notify_user_changed};

/// How long after the event a queued self check-in is still accepted. Staff scans have no deadline.
const SELF_CHECK_IN_UPLOAD_PERIOD: Duration = Duration::hours(24);

/// Identifies the registration to check in.
pub enum AttendeeKey {
    /// A badge token or a typed badge code.
    BadgeIdentifier(String),
    RegistrationId(Uuid),
}

impl AttendeeKey {
    fn to_condition(&self) -> Expr {
        match self {
            Self::BadgeIdentifier(identifier) => badges::match_identifier(identifier),
            Self::RegistrationId(id) => Column::Id.eq(*id),
        }
    }
}

pub enum CheckInMethod {
    SelfService(PresenceProof),
    Kiosk(AttendeeKey),
}

pub struct CheckIn {
    pub registration: registration::Model,
    pub checked_in_at: OffsetDateTime,
    /// Whether the attendee was already checked in.
    pub is_repeat: bool,
}

/// Authenticates `auth_session_id` and checks in its user, or with `CheckInMethod::Kiosk` the attendee whom
/// the user scanned.
pub async fn submit_check_in(
    db: &impl ConnectionTrait,
    notifier: &BatchNotifier,
    auth_session_id: Uuid,
    event_id: Uuid,
    method: CheckInMethod,
    occurred_at: Option<OffsetDateTime>,
    now: OffsetDateTime,
) -> Result<CheckIn, AppError> {
    match method {
        CheckInMethod::SelfService(proof) => {
            let user_id = auth_sessions::authenticate_user(db, auth_session_id, now).await?;
            let event = published_content::get_event(db, event_id).await?;
            check_in_self(db, user_id, &event, &proof, occurred_at, now).await
        }
        CheckInMethod::Kiosk(attendee) => {
            let event = roles::authenticate_kiosk_staff(db, auth_session_id, event_id, now).await?;
            let check_in = store_staff_scan(db, &event, &attendee, occurred_at, now).await?;
            notifier.enqueue_user_change(check_in.registration.user_id);
            Ok(check_in)
        }
    }
}

/// Checks in `attendee` on behalf of an organiser.
pub async fn check_in_attendee(
    db: &impl ConnectionTrait,
    event: &event::Model,
    attendee: &AttendeeKey,
    occurred_at: Option<OffsetDateTime>,
    now: OffsetDateTime,
) -> Result<CheckIn, AppError> {
    let check_in = store_staff_scan(db, event, attendee, occurred_at, now).await?;
    notify_user_changed(db, check_in.registration.user_id).await?;
    Ok(check_in)
}

/// The caller authorises the staff member and announces the change.
pub(super) async fn store_staff_scan(
    db: &impl ConnectionTrait,
    event: &event::Model,
    attendee: &AttendeeKey,
    occurred_at: Option<OffsetDateTime>,
    now: OffsetDateTime,
) -> Result<CheckIn, AppError> {
    let occurred_at = event_time::cap_occurred_at(occurred_at, now);
    require_event_day(event, occurred_at)?;
    store_check_in(db, event.id, attendee, occurred_at, now).await
}

async fn check_in_self(
    db: &impl ConnectionTrait,
    user_id: Uuid,
    event: &event::Model,
    proof: &PresenceProof,
    occurred_at: Option<OffsetDateTime>,
    now: OffsetDateTime,
) -> Result<CheckIn, AppError> {
    let registration = registrations::require_active_registration(db, user_id, event.id).await?;
    let occurred_at = event_time::cap_occurred_at(occurred_at, now);
    require_event_day(event, occurred_at)?;
    // A retry after a lost response succeeds, even if the venue code was rotated in the meantime.
    if let Some(checked_in_at) = registration.checked_in_at.filter(|stored| *stored <= occurred_at) {
        return Ok(CheckIn { registration, checked_in_at, is_repeat: true });
    }
    if now > event_time::get_end_time(event)? + SELF_CHECK_IN_UPLOAD_PERIOD {
        return Err(create_event_ended_error());
    }
    proof.verify_presence(event)?;
    store_check_in(db, event.id, &AttendeeKey::RegistrationId(registration.id), occurred_at, now).await
}

fn require_event_day(event: &event::Model, instant: OffsetDateTime) -> Result<(), AppError> {
    let date = event_time::to_event_time(event, instant)?.date();
    if date < event.start_date {
        return Err(AppError::unprocessable("check_in_not_open", "Check-in opens on the event day."));
    }
    if date > event.end_date {
        return Err(create_event_ended_error());
    }
    Ok(())
}

fn create_event_ended_error() -> AppError {
    AppError::unprocessable("event_ended", "This event has ended.")
}

/// Needs no transaction: each update is conditional, so concurrent scans settle on the earliest time.
async fn store_check_in(
    db: &impl ConnectionTrait,
    event_id: Uuid,
    attendee: &AttendeeKey,
    occurred_at: OffsetDateTime,
    now: OffsetDateTime,
) -> Result<CheckIn, AppError> {
    let is_attendee = Column::EventId.eq(event_id).and(attendee.to_condition());
    let update = Entity::update_many().filter(is_attendee.clone()).set(ActiveModel {
        status: Set(RegistrationStatus::CheckedIn),
        checked_in_at: Set(Some(occurred_at)),
        updated_at: Set(now),
        ..Default::default()
    });

    let first_check_in = update.clone().filter(Column::Status.eq(RegistrationStatus::Registered));
    if let Some(registration) = first_check_in.exec_with_returning(db).await?.pop() {
        return to_check_in(registration, false);
    }

    update.filter(Column::CheckedInAt.gt(occurred_at)).exec(db).await?;
    let registration = Entity::find().filter(is_attendee).one(db).await?;
    to_check_in(registration.ok_or_else(badges::create_not_found_error)?, true)
}

/// Returns `NotFound` for a cancelled registration, which has no check-in time.
fn to_check_in(registration: registration::Model, is_repeat: bool) -> Result<CheckIn, AppError> {
    let checked_in_at = registration.checked_in_at.ok_or_else(badges::create_not_found_error)?;
    Ok(CheckIn { registration, checked_in_at, is_repeat })
}
