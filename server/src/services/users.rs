//! User accounts and sign-in.

use sea_orm::ActiveValue::Set;
use sea_orm::sea_query::OnConflict;
use sea_orm::{ColumnTrait, ConnectionTrait, DatabaseConnection, EntityTrait, QueryFilter};
use time::OffsetDateTime;
use uuid::Uuid;

use super::signing_keys::SigningKeys;
use super::{auth_sessions, sign_in_codes};
use crate::entities::{staff_role, user};
use crate::error::AppError;
use crate::values::email::Email;

pub struct UserWithRoles {
    pub user: user::Model,
    pub roles: Vec<staff_role::Model>,
}

/// Exchanges a sign-in code for a bearer token. The first sign-in creates the user.
pub async fn sign_in_user(
    db: &DatabaseConnection,
    keys: &SigningKeys,
    email: &Email,
    code: &str,
    now: OffsetDateTime,
) -> Result<(String, UserWithRoles), AppError> {
    sign_in_codes::consume_code(db, keys, email, code, now).await?;
    let user = get_or_create_user(db, email, now).await?;
    let auth_session_id = auth_sessions::create_auth_session(db, user.id, now).await?;
    Ok((keys.sign_token(auth_session_id)?, load_roles(db, user).await?))
}

pub async fn get_or_create_user(
    db: &impl ConnectionTrait,
    email: &Email,
    now: OffsetDateTime,
) -> Result<user::Model, AppError> {
    let new_user = user::ActiveModel {
        id: Set(Uuid::now_v7()),
        email: Set(email.as_str().to_owned()),
        created_at: Set(now),
        ..Default::default()
    };
    let return_existing_row =
        OnConflict::column(user::Column::Email).update_column(user::Column::Email).to_owned();
    Ok(user::Entity::insert(new_user).on_conflict(return_existing_row).exec_with_returning(db).await?)
}

/// Returns `Unauthorized` when the account was deleted after the caller's token was checked.
pub async fn get_user(db: &impl ConnectionTrait, user_id: Uuid) -> Result<user::Model, AppError> {
    user::Entity::find_by_id(user_id).one(db).await?.ok_or(AppError::Unauthorized)
}

pub async fn get_user_with_roles(
    db: &impl ConnectionTrait,
    user_id: Uuid,
) -> Result<UserWithRoles, AppError> {
    load_roles(db, get_user(db, user_id).await?).await
}

async fn load_roles(db: &impl ConnectionTrait, user: user::Model) -> Result<UserWithRoles, AppError> {
    let roles = staff_role::Entity::find().filter(staff_role::Column::Email.eq(&user.email)).all(db).await?;
    Ok(UserWithRoles { user, roles })
}
