//! What an organiser does with other people's registrations.

mod exports;
mod search;

pub use exports::{list_attendees, list_event_attendance};
use sea_orm::ActiveValue::Set;
use sea_orm::{
    ColumnTrait, ConnectionTrait, DatabaseConnection, EntityTrait, FromQueryResult, QueryFilter, QueryOrder,
    QuerySelect, Select, TransactionTrait,
};
pub use search::search_attendees;
use time::OffsetDateTime;
use uuid::Uuid;

use super::registrations::{self, RegistrationDetails, RegistrationUpdate};
use super::users;
use super::validation::create_stale_edit_error;
use crate::entities::enums::RegistrationStatus;
use crate::entities::registration::{self, ActiveModel, Column, Entity};
use crate::entities::{attendance, session, user};
use crate::error::AppError;
use crate::gateways::change_notifications::notify_user_changed;
use crate::values::email::Email;
use crate::values::fingerprint::calculate_fingerprint;
use crate::values::short_code::generate_short_code;

/// A registration of any status, with its owner's email.
#[derive(FromQueryResult)]
pub struct Attendee {
    #[sea_orm(nested)]
    pub registration: registration::Model,
    pub email: String,
}

pub async fn get_attendee(
    db: &impl ConnectionTrait,
    event_id: Uuid,
    registration_id: Uuid,
) -> Result<Attendee, AppError> {
    let attendee =
        select_attendees(event_id).filter(Column::Id.eq(registration_id)).into_model().one(db).await?;
    attendee.ok_or_else(registrations::create_not_found_error)
}

/// Lists the attendance of one registration in program order, voided records included.
pub async fn list_attendance_history(
    db: &impl ConnectionTrait,
    registration_id: Uuid,
) -> Result<Vec<(attendance::Model, session::Model)>, AppError> {
    let records = attendance::Entity::find()
        .find_both_related(session::Entity)
        .filter(attendance::Column::RegistrationId.eq(registration_id));
    Ok(records.order_by_asc(session::Column::StartsAt).all(db).await?)
}

/// Creates the account too if `email` has none, so the badge is in the app at the first sign-in.
pub async fn register_walk_in(
    db: &DatabaseConnection,
    event_id: Uuid,
    email: &Email,
    details: RegistrationDetails,
    now: OffsetDateTime,
) -> Result<registration::Model, AppError> {
    let transaction = db.begin().await?;
    let user = users::get_or_create_user(&transaction, email, now).await?;
    if registrations::find_active_registration(&transaction, user.id, event_id).await?.is_some() {
        let message = "This email is already registered. Search for it under Registrations.";
        return Err(AppError::invalid_field("email", message));
    }
    let registration = registrations::register_user(&transaction, user.id, event_id, details, now).await?;
    notify_user_changed(&transaction, user.id).await?;
    transaction.commit().await?;
    Ok(registration)
}

/// Identifies the values of the form. `updated_at` cannot: a check-in also changes it.
pub fn calculate_version(registration: &registration::Model) -> String {
    calculate_fingerprint(&RegistrationDetails::from(registration.clone()))
}

/// Rejects the update unless `expected_version` is still the result of `calculate_version`.
pub async fn correct_details(
    db: &DatabaseConnection,
    registration: &registration::Model,
    expected_version: &str,
    update: RegistrationUpdate,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    let transaction = db.begin().await?;
    let stored =
        registrations::lock_own_registration(&transaction, registration.user_id, registration.id).await?;
    if calculate_version(&stored) != expected_version {
        return Err(create_stale_edit_error("registration"));
    }
    registrations::update_locked_registration(&transaction, stored, update, now).await?;
    notify_user_changed(&transaction, registration.user_id).await?;
    Ok(transaction.commit().await?)
}

pub async fn cancel_registration(
    db: &DatabaseConnection,
    registration: &registration::Model,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    registrations::cancel_registration(db, registration.user_id, registration.id, now).await?;
    notify_user_changed(db, registration.user_id).await
}

/// Reactivates a cancelled registration with its stored details and a new badge.
pub async fn reinstate_registration(
    db: &DatabaseConnection,
    registration: &registration::Model,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    let details = registration.clone().into();
    registrations::register_user(db, registration.user_id, registration.event_id, details, now).await?;
    notify_user_changed(db, registration.user_id).await
}

/// Replaces the badge token and code, so that a lost badge stops working.
pub async fn reissue_badge(
    db: &DatabaseConnection,
    registration: &registration::Model,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    let new_badge = ActiveModel {
        badge_token: Set(registrations::generate_badge_token()),
        badge_code: Set(generate_short_code()),
        updated_at: Set(now),
        ..Default::default()
    };
    let result = Entity::update_many()
        .set(new_badge)
        .filter(Column::Id.eq(registration.id))
        .filter(Column::Status.ne(RegistrationStatus::Cancelled))
        .exec(db)
        .await?;
    if result.rows_affected == 0 {
        return Err(AppError::unprocessable(
            "registration_cancelled",
            "A cancelled registration has no badge.",
        ));
    }
    notify_user_changed(db, registration.user_id).await
}

fn select_attendees(event_id: Uuid) -> Select<Entity> {
    Entity::find().inner_join(user::Entity).column(user::Column::Email).filter(Column::EventId.eq(event_id))
}
