//! Signed-in devices.

use sea_orm::ActiveValue::Set;
use sea_orm::sea_query::Expr;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, DatabaseConnection, DatabaseTransaction, DbBackend,
    DerivePartialModel, EntityTrait, QueryFilter, QuerySelect, QueryTrait, Statement, TransactionTrait,
    TryGetable,
};
use time::{Duration, OffsetDateTime};
use uuid::Uuid;

use crate::entities::auth_session::{ActiveModel, Column, Entity};
use crate::entities::enums::PushPlatform;
use crate::error::AppError;
use crate::gateways::change_notifications;

/// Longer than a year, so that a token stays valid from one annual event to the next.
pub const IDLE_TIMEOUT: Duration = Duration::days(400);
/// `last_used_at` is written at most this often, so that a typical request only reads.
const LAST_USED_RESOLUTION: Duration = Duration::DAY;

pub struct PushRegistration {
    pub token: String,
    pub platform: PushPlatform,
}

#[derive(DerivePartialModel)]
#[sea_orm(entity = "Entity")]
pub struct PushDevice {
    pub user_id: Uuid,
    pub push_token: String,
    pub push_platform: PushPlatform,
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
    authenticate_and_select(db, auth_session_id, Column::UserId.into_expr(), now).await
}

/// Like `authenticate_user`, but returns the value of `expression`, which the same statement selects.
pub async fn authenticate_and_select<Value: TryGetable>(
    db: &impl ConnectionTrait,
    auth_session_id: Uuid,
    expression: Expr,
    now: OffsetDateTime,
) -> Result<Value, AppError> {
    let (value, last_used_at): (Value, OffsetDateTime) = Entity::find_by_id(auth_session_id)
        .select_only()
        .expr(expression)
        .column(Column::LastUsedAt)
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
    Ok(value)
}

/// Returns a subquery for the user of `auth_session_id`. It gives NULL whenever `authenticate_user` would
/// reject the session or write to it, so the caller must then fall back to that function.
pub fn select_recently_active_user_id(auth_session_id: Uuid, now: OffsetDateTime) -> Expr {
    let auth_session =
        Entity::find_by_id(auth_session_id).filter(Column::LastUsedAt.gt(now - LAST_USED_RESOLUTION));
    auth_session.select_only().column(Column::UserId).into_query().into()
}

/// Also closes the device's WebSocket, on whichever instance holds it.
pub async fn revoke_auth_session(db: &DatabaseConnection, auth_session_id: Uuid) -> Result<(), AppError> {
    let transaction = db.begin().await?;
    if let Some(auth_session) =
        Entity::delete_by_id(auth_session_id).exec_with_returning(&transaction).await?
    {
        change_notifications::notify_user_changed(&transaction, auth_session.user_id).await?;
    }
    Ok(transaction.commit().await?)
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
        // Without the lock, concurrent registrations of one token violate its unique constraint.
        let lock_sql = "SELECT pg_advisory_xact_lock(hashtext('push_token'), hashtext($1))";
        transaction
            .execute_raw(Statement::from_sql_and_values(DbBackend::Postgres, lock_sql, [token.into()]))
            .await?;
        clear_push_tokens(transaction, &[token]).await?;
    }
    let update = ActiveModel { push_token: Set(token), push_platform: Set(platform), ..Default::default() };
    Entity::update_many().set(update).filter(Column::Id.eq(auth_session_id)).exec(transaction).await?;
    Ok(())
}

pub async fn list_push_devices(
    db: &impl ConnectionTrait,
    user_ids: &[Uuid],
) -> Result<Vec<PushDevice>, AppError> {
    let devices = Entity::find()
        .filter(Column::UserId.eq_any(user_ids.to_vec()))
        .filter(Column::PushToken.is_not_null());
    Ok(devices.into_partial_model().all(db).await?)
}

pub async fn clear_push_tokens(db: &impl ConnectionTrait, tokens: &[&str]) -> Result<(), AppError> {
    if tokens.is_empty() {
        return Ok(());
    }
    let cleared = ActiveModel { push_token: Set(None), push_platform: Set(None), ..Default::default() };
    Entity::update_many()
        .set(cleared)
        .filter(Column::PushToken.is_in(tokens.iter().copied()))
        .exec(db)
        .await?;
    Ok(())
}
