//! Signed-in devices.

use sea_orm::ActiveValue::{Set, Unchanged};
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, DatabaseTransaction, EntityTrait, QueryFilter,
    QuerySelect,
};
use time::{Duration, OffsetDateTime};
use uuid::Uuid;

use crate::entities::auth_session::{ActiveModel, Column, Entity};
use crate::entities::enums::PushPlatform;
use crate::error::AppError;

/// People register months before a show and return each year; they must not meet a sign-in form at the door.
pub const IDLE_TIMEOUT: Duration = Duration::days(400);
/// `last_used_at` is written at most this often, so that a typical request only reads.
const LAST_USED_RESOLUTION: Duration = Duration::DAY;

pub struct PushRegistration {
    pub token: String,
    pub platform: PushPlatform,
}

/// Returns the id of the new `AuthSession`.
pub async fn create_auth_session(
    db: &impl ConnectionTrait,
    user_id: Uuid,
    now: OffsetDateTime,
) -> Result<Uuid, AppError> {
    let auth_session = ActiveModel {
        id: Set(Uuid::new_v4()),
        user_id: Set(user_id),
        created_at: Set(now),
        last_used_at: Set(now),
        ..Default::default()
    };
    Ok(auth_session.insert(db).await?.id)
}

/// Returns the id of the user who owns `auth_session_id`, and postpones its expiry.
pub async fn authenticate_user(
    db: &impl ConnectionTrait,
    auth_session_id: Uuid,
    now: OffsetDateTime,
) -> Result<Uuid, AppError> {
    let (user_id, last_used_at): (Uuid, OffsetDateTime) = Entity::find_by_id(auth_session_id)
        .select_only()
        .columns([Column::UserId, Column::LastUsedAt])
        .into_tuple()
        .one(db)
        .await?
        .ok_or(AppError::Unauthorized)?;

    let idle_time = now - last_used_at;
    if idle_time >= IDLE_TIMEOUT {
        return Err(AppError::Unauthorized);
    }
    if idle_time >= LAST_USED_RESOLUTION {
        let update = ActiveModel { last_used_at: Set(now), ..Default::default() };
        Entity::update_many().set(update).filter(Column::Id.eq(auth_session_id)).exec(db).await?;
    }
    Ok(user_id)
}

pub async fn revoke_auth_session(db: &impl ConnectionTrait, auth_session_id: Uuid) -> Result<(), AppError> {
    Entity::delete_by_id(auth_session_id).exec(db).await?;
    Ok(())
}

/// Sets or clears the push token. A token that another `AuthSession` holds is moved from it.
pub async fn set_push_registration(
    transaction: &DatabaseTransaction,
    auth_session_id: Uuid,
    registration: Option<PushRegistration>,
) -> Result<(), AppError> {
    let (token, platform) =
        registration.map(|registration| (registration.token, registration.platform)).unzip();
    if let Some(token) = &token {
        let cleared = ActiveModel { push_token: Set(None), push_platform: Set(None), ..Default::default() };
        Entity::update_many().set(cleared).filter(Column::PushToken.eq(token)).exec(transaction).await?;
    }
    let update = ActiveModel {
        id: Unchanged(auth_session_id),
        push_token: Set(token),
        push_platform: Set(platform),
        ..Default::default()
    };
    update.update(transaction).await?;
    Ok(())
}
