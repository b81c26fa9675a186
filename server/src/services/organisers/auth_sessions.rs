//! Browsers signed in to the back office. Their tokens are unrelated to the app's bearer tokens.

use sea_orm::ActiveValue::Set;
use sea_orm::{ActiveModelTrait, ColumnTrait, ConnectionTrait, DatabaseConnection, EntityTrait, QueryFilter};
use sha2::{Digest, Sha256};
use time::{Duration, OffsetDateTime};

use crate::entities::organiser;
use crate::entities::organiser_auth_session::{ActiveModel, Column, Entity};
use crate::error::AppError;
use crate::services::sign_in_codes;
use crate::services::signing_keys::SigningKeys;
use crate::values::email::Email;

/// Long enough for a registration desk to stay signed in from one show day to the next.
pub const IDLE_TIMEOUT: Duration = Duration::hours(24);
/// `last_used_at` is written at most this often, so that a typical request only reads.
const LAST_USED_RESOLUTION: Duration = Duration::minutes(5);

/// Exchanges a sign-in code for a cookie token.
/// The code is checked first, so that only the owner of `email` learns whether it is an organiser's.
pub async fn sign_in_organiser(
    db: &DatabaseConnection,
    keys: &SigningKeys,
    email: &Email,
    code: &str,
    now: OffsetDateTime,
) -> Result<String, AppError> {
    sign_in_codes::consume_code(db, keys, email, code, now).await?;
    let organiser = organiser::Entity::find_by_id(email.as_str()).one(db).await?.ok_or_else(|| {
        let message = "This email does not have access to the back office. Ask an organiser to add it.";
        AppError::forbidden("organiser_required", message)
    })?;

    let token = hex::encode(rand::random::<[u8; 32]>());
    let auth_session = ActiveModel {
        token_hash: Set(hash_token(&token)),
        email: Set(organiser.email),
        last_used_at: Set(now),
    };
    auth_session.insert(db).await?;
    Ok(token)
}

/// Returns the email of the organiser who holds `token`, and postpones its expiry.
pub async fn authenticate_organiser(
    db: &impl ConnectionTrait,
    token: &str,
    now: OffsetDateTime,
) -> Result<String, AppError> {
    let auth_session = Entity::find_by_id(hash_token(token))
        .filter(Column::LastUsedAt.gt(now - IDLE_TIMEOUT))
        .one(db)
        .await?
        .ok_or(AppError::Unauthorized)?;

    if now - auth_session.last_used_at >= LAST_USED_RESOLUTION {
        let update = ActiveModel { last_used_at: Set(now), ..Default::default() };
        Entity::update_many()
            .set(update)
            .filter(Column::TokenHash.eq(auth_session.token_hash))
            .exec(db)
            .await?;
    }
    Ok(auth_session.email)
}

pub async fn sign_out_organiser(db: &impl ConnectionTrait, token: &str) -> Result<(), AppError> {
    Entity::delete_by_id(hash_token(token)).exec(db).await?;
    Ok(())
}

fn hash_token(token: &str) -> Vec<u8> {
    Sha256::digest(token).to_vec()
}
