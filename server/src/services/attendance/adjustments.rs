//! An organiser's corrections to attendance. Each stores its reason, for CPD audits.

use sea_orm::ActiveValue::Set;
use sea_orm::sea_query::OnConflict;
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter};
use time::OffsetDateTime;
use uuid::Uuid;

use crate::entities::attendance::{ActiveModel, Column, Entity};
use crate::entities::enums::RegistrationStatus;
use crate::entities::{registration, session};
use crate::error::AppError;
use crate::gateways::change_notifications::notify_user_changed;
use crate::services::registrations;
use crate::values::text::Text;

const MAX_REASON_LENGTH: usize = 500;

/// Records attendance without a scan, or restores a voided record with its original time.
pub async fn add_attendance(
    db: &impl ConnectionTrait,
    registration_id: Uuid,
    session_id: Uuid,
    reason: &str,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    let reason = parse_reason(reason)?;
    let registration = get_registration(db, registration_id).await?;
    if registration.status == RegistrationStatus::Cancelled {
        return Err(AppError::unprocessable("registration_cancelled", "This registration is cancelled."));
    }
    session::Entity::find_by_id(session_id)
        .filter(session::Column::EventId.eq(registration.event_id))
        .one(db)
        .await?
        .ok_or_else(|| AppError::not_found("session_not_found", "This event has no such session."))?;

    let attendance = ActiveModel {
        registration_id: Set(registration_id),
        session_id: Set(session_id),
        recorded_at: Set(now),
        voided_at: Set(None),
        adjustment_reason: Set(Some(reason)),
    };
    let restore_if_voided = OnConflict::columns([Column::RegistrationId, Column::SessionId])
        .update_columns([Column::VoidedAt, Column::AdjustmentReason])
        .action_and_where(Column::VoidedAt.is_not_null())
        .to_owned();
    Entity::insert(attendance).on_conflict(restore_if_voided).exec_without_returning(db).await?;
    notify_user_changed(db, registration.user_id).await
}

pub async fn void_attendance(
    db: &impl ConnectionTrait,
    registration_id: Uuid,
    session_id: Uuid,
    reason: &str,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    let reason = parse_reason(reason)?;
    let registration = get_registration(db, registration_id).await?;
    let result = Entity::update_many()
        .set(ActiveModel {
            voided_at: Set(Some(now)),
            adjustment_reason: Set(Some(reason)),
            ..Default::default()
        })
        .filter(Column::RegistrationId.eq(registration_id))
        .filter(Column::SessionId.eq(session_id))
        .exec(db)
        .await?;
    if result.rows_affected == 0 {
        return Err(AppError::not_found(
            "attendance_not_found",
            "No attendance is recorded for that session.",
        ));
    }
    notify_user_changed(db, registration.user_id).await
}

async fn get_registration(db: &impl ConnectionTrait, id: Uuid) -> Result<registration::Model, AppError> {
    let registration = registration::Entity::find_by_id(id).one(db).await?;
    registration.ok_or_else(registrations::create_not_found_error)
}

fn parse_reason(value: &str) -> Result<String, AppError> {
    let reason: Text = value.parse().map_err(|message| AppError::invalid_field("reason", message))?;
    if reason.is_empty() || reason.chars().count() > MAX_REASON_LENGTH {
        let message = format!("Enter a reason of up to {MAX_REASON_LENGTH} characters");
        return Err(AppError::invalid_field("reason", message));
    }
    Ok(reason.into())
}
