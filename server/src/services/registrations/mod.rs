//! Registering for an event, editing the details and cancelling.

mod details;

pub use details::{RegistrationDetails, RegistrationUpdate};
use sea_orm::ActiveValue::{Set, Unchanged};
use sea_orm::sea_query::OnConflict;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, DatabaseConnection, DatabaseTransaction, EntityTrait,
    IntoActiveModel, Iterable, QueryFilter, QueryOrder, QuerySelect, Select, TransactionTrait,
};
use time::OffsetDateTime;
use uuid::Uuid;

use super::{event_time, meetings, published_content};
use crate::entities::enums::RegistrationStatus;
use crate::entities::registration::{self, ActiveModel, Column, Entity};
use crate::error::AppError;
use crate::values::short_code::generate_short_code;

/// Lets a scanner tell a badge from any other QR code without a request.
const BADGE_TOKEN_PREFIX: &str = "cuspid_";

pub fn generate_badge_token() -> String {
    format!("{BADGE_TOKEN_PREFIX}{:032x}", rand::random::<u128>())
}

pub async fn list_registrations(
    db: &impl ConnectionTrait,
    user_id: Uuid,
) -> Result<Vec<registration::Model>, AppError> {
    Ok(Entity::find().filter(Column::UserId.eq(user_id)).order_by_asc(Column::CreatedAt).all(db).await?)
}

/// Returns the user's registration for the event unless it is cancelled.
pub async fn find_active_registration(
    db: &impl ConnectionTrait,
    user_id: Uuid,
    event_id: Uuid,
) -> Result<Option<registration::Model>, AppError> {
    Ok(select_active_registration(user_id, event_id).one(db).await?)
}

pub async fn require_active_registration(
    db: &impl ConnectionTrait,
    user_id: Uuid,
    event_id: Uuid,
) -> Result<registration::Model, AppError> {
    find_active_registration(db, user_id, event_id).await?.ok_or_else(create_registration_required_error)
}

/// Like `require_active_registration`, and blocks its cancellation until `transaction` ends.
pub async fn lock_active_registration(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    event_id: Uuid,
) -> Result<registration::Model, AppError> {
    let registration = select_active_registration(user_id, event_id).lock_shared().one(transaction).await?;
    registration.ok_or_else(create_registration_required_error)
}

/// Returns an active registration unchanged, and reactivates a cancelled one with a new badge.
pub async fn register_user(
    db: &impl ConnectionTrait,
    user_id: Uuid,
    event_id: Uuid,
    details: RegistrationDetails,
    now: OffsetDateTime,
) -> Result<registration::Model, AppError> {
    let form_columns = details.into_validated_model()?;
    let event = published_content::get_event(db, event_id).await?;
    if event_time::has_event_ended(&event, now)? {
        let existing = find_active_registration(db, user_id, event_id).await?;
        return existing.ok_or_else(|| AppError::unprocessable("event_ended", "This event has ended."));
    }

    let new_registration = ActiveModel {
        id: Set(Uuid::now_v7()),
        event_id: Set(event_id),
        user_id: Set(user_id),
        badge_token: Set(generate_badge_token()),
        badge_code: Set(generate_short_code()),
        status: Set(RegistrationStatus::Registered),
        created_at: Set(now),
        updated_at: Set(now),
        ..form_columns
    };
    let replace_if_cancelled = OnConflict::columns([Column::UserId, Column::EventId])
        .update_columns(Column::iter().filter(|column| !matches!(column, Column::Id | Column::CreatedAt)))
        .action_and_where(Column::Status.eq(RegistrationStatus::Cancelled))
        .to_owned();
    Entity::insert(new_registration).on_conflict(replace_if_cancelled).exec_without_returning(db).await?;
    require_active_registration(db, user_id, event_id).await
}

pub async fn update_registration(
    db: &DatabaseConnection,
    user_id: Uuid,
    registration_id: Uuid,
    update: RegistrationUpdate,
    now: OffsetDateTime,
) -> Result<registration::Model, AppError> {
    let transaction = db.begin().await?;
    let stored = lock_own_registration(&transaction, user_id, registration_id).await?;
    let registration = update_locked_registration(&transaction, stored, update, now).await?;
    transaction.commit().await?;
    Ok(registration)
}

/// `stored` is the result of `lock_own_registration` in `transaction`.
pub async fn update_locked_registration(
    transaction: &DatabaseTransaction,
    stored: registration::Model,
    update: RegistrationUpdate,
    now: OffsetDateTime,
) -> Result<registration::Model, AppError> {
    if stored.status == RegistrationStatus::Cancelled {
        let message = "This registration is cancelled. Register again to get a new badge.";
        return Err(AppError::unprocessable("registration_cancelled", message));
    }

    let registration_id = stored.id;
    let form_columns = update.merge_with_stored(stored).into_validated_model()?;
    let update = ActiveModel { id: Unchanged(registration_id), updated_at: Set(now), ..form_columns };
    let registration = update.update(transaction).await?;
    meetings::announce_attendee_update(transaction, registration_id).await?;
    Ok(registration)
}

pub async fn cancel_registration(
    db: &DatabaseConnection,
    user_id: Uuid,
    registration_id: Uuid,
    now: OffsetDateTime,
) -> Result<registration::Model, AppError> {
    let transaction = db.begin().await?;
    let stored = lock_own_registration(&transaction, user_id, registration_id).await?;
    if stored.status == RegistrationStatus::CheckedIn {
        let message = "You have already checked in, so this registration cannot be cancelled.";
        return Err(AppError::unprocessable("already_checked_in", message));
    }

    meetings::cancel_attendee_meetings(&transaction, &stored, now).await?;
    let update = ActiveModel {
        status: Set(RegistrationStatus::Cancelled),
        updated_at: Set(now),
        ..stored.into_active_model()
    };
    let registration = update.update(&transaction).await?;
    transaction.commit().await?;
    Ok(registration)
}

pub fn create_not_found_error() -> AppError {
    AppError::not_found("registration_not_found", "We could not find that registration.")
}

fn select_active_registration(user_id: Uuid, event_id: Uuid) -> Select<Entity> {
    Entity::find()
        .filter(Column::UserId.eq(user_id))
        .filter(Column::EventId.eq(event_id))
        .filter(Column::Status.ne(RegistrationStatus::Cancelled))
}

fn create_registration_required_error() -> AppError {
    AppError::forbidden("registration_required", "Register for this event first.")
}

pub async fn lock_own_registration(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    registration_id: Uuid,
) -> Result<registration::Model, AppError> {
    Entity::find_by_id(registration_id)
        .filter(Column::UserId.eq(user_id))
        .lock_exclusive()
        .one(transaction)
        .await?
        .ok_or_else(create_not_found_error)
}
