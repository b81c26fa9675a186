//! Badge scans at the door of a session's room.

use sea_orm::ActiveValue::Set;
use sea_orm::sea_query::{Expr, Func, OnConflict};
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter};
use time::OffsetDateTime;
use uuid::Uuid;

use crate::entities::attendance::{self, ActiveModel, Column, Entity};
use crate::entities::session;
use crate::error::AppError;
use crate::gateways::change_notifications::BatchNotifier;
use crate::services::check_ins::{self, AttendeeKey, CheckIn};
use crate::services::{event_time, published_content, roles};

pub struct DoorScan {
    pub check_in: CheckIn,
    pub session: session::Model,
    pub recorded_at: OffsetDateTime,
    /// Whether the attendee was already recorded at this session.
    pub is_repeat: bool,
}

/// Checks `attendee` in and records their attendance. Both steps are idempotent, so a retry completes them.
///
/// A scan for a cancelled session is kept, because it may have been queued before the cancellation.
pub async fn record_door_scan(
    db: &impl ConnectionTrait,
    notifier: &BatchNotifier,
    staff_user_id: Uuid,
    session_id: Uuid,
    attendee: &AttendeeKey,
    occurred_at: Option<OffsetDateTime>,
    now: OffsetDateTime,
) -> Result<DoorScan, AppError> {
    let session = published_content::get_session(db, session_id).await?;
    let event = roles::require_kiosk_staff(db, staff_user_id, session.event_id).await?;
    let check_in = check_ins::store_staff_scan(db, &event, attendee, occurred_at, now).await?;

    let registration_id = check_in.registration.id;
    let occurred_at = event_time::cap_occurred_at(occurred_at, now);
    let (attendance, is_repeat) =
        match insert_first_scan(db, registration_id, session_id, occurred_at).await? {
            Some(attendance) => (attendance, false),
            None => (keep_earliest_scan(db, registration_id, session_id, occurred_at).await?, true),
        };
    notifier.enqueue_user_change(check_in.registration.user_id);
    Ok(DoorScan { check_in, session, recorded_at: attendance.recorded_at, is_repeat })
}

/// Returns `None` when the registration already has a row for the session.
async fn insert_first_scan(
    db: &impl ConnectionTrait,
    registration_id: Uuid,
    session_id: Uuid,
    occurred_at: OffsetDateTime,
) -> Result<Option<attendance::Model>, AppError> {
    let attendance = ActiveModel {
        registration_id: Set(registration_id),
        session_id: Set(session_id),
        recorded_at: Set(occurred_at),
        ..Default::default()
    };
    let skip_existing_row =
        OnConflict::columns([Column::RegistrationId, Column::SessionId]).do_nothing().to_owned();
    // Unlike `insert`, `insert_many` does not report a skipped row as an error.
    Ok(Entity::insert_many([attendance]).on_conflict(skip_existing_row).exec_with_returning(db).await?.pop())
}

async fn keep_earliest_scan(
    db: &impl ConnectionTrait,
    registration_id: Uuid,
    session_id: Uuid,
    occurred_at: OffsetDateTime,
) -> Result<attendance::Model, AppError> {
    let earliest_time = Func::least([Column::RecordedAt.into_expr(), Expr::value(occurred_at)]);
    let mut rows = Entity::update_many()
        .col_expr(Column::RecordedAt, earliest_time.into())
        .filter(Column::RegistrationId.eq(registration_id))
        .filter(Column::SessionId.eq(session_id))
        .filter(Column::VoidedAt.is_null())
        .exec_with_returning(db)
        .await?;
    rows.pop().ok_or_else(|| {
        let message = "An organiser removed this attendance. Only an organiser can restore it.";
        AppError::unprocessable("attendance_voided", message)
    })
}
