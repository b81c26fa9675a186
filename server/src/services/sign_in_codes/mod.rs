//! One-time codes that prove ownership of an email address.

mod limits;
mod message;

use std::net::IpAddr;

pub use limits::HISTORY_DURATION;
use sea_orm::ActiveValue::Set;
use sea_orm::sea_query::{Expr, OnConflict};
use sea_orm::{
    ActiveModelTrait, ColumnTrait, DatabaseConnection, EntityTrait, IntoActiveModel, QueryFilter,
    QuerySelect, TransactionTrait,
};
use time::{Duration, OffsetDateTime};

use super::rate_limits::RateLimit;
use super::signing_keys::SigningKeys;
use crate::entities::sign_in_code::{ActiveModel, Column, Entity};
use crate::error::AppError;
use crate::gateways::mail::Mailer;
use crate::values::email::Email;

const CODE_LIFETIME: Duration = Duration::minutes(10);
const MAX_ATTEMPT_COUNT: i32 = 5;

pub fn create_address_limit(address: IpAddr, codes_per_minute: i32) -> RateLimit {
    RateLimit {
        key: format!("sign-in-address:{address}"),
        max_hit_count: codes_per_minute,
        window: Duration::MINUTE,
        message: "Too many people are signing in from this network. Try again in a minute.",
    }
}

/// Emails a new code. A failed delivery counts toward no limit and leaves the previous code valid.
pub async fn send_code(
    db: &DatabaseConnection,
    keys: &SigningKeys,
    mailer: &dyn Mailer,
    email: &Email,
    address_limit: &RateLimit,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    let message = message::create_code_message(email, &code, CODE_LIFETIME)?;

    // The request is committed first, so that a slow mail server holds no database connection.
    record_request(db, email, address_limit, now).await?;
    if let Err(error) = mailer.send_message(message).await {
        revert_request(db, email, address_limit, now).await?;
        let message = "We could not send your code. Please try again shortly.";
        return Err(AppError::Unavailable { message, cause: error.to_string() });
    }

    let new_code = ActiveModel {
        code_hash: Set(Some(keys.hash_code(email, &code))),
        expires_at: Set(now + CODE_LIFETIME),
        attempt_count: Set(0),
        ..Default::default()
    };
    Entity::update_many().set(new_code).filter(Column::Email.eq(email.as_str())).exec(db).await?;
    Ok(())
}

/// Succeeds once for the current code of `email`. A wrong `code` counts as an attempt.
pub async fn consume_code(
    db: &DatabaseConnection,
    keys: &SigningKeys,
    email: &Email,
    code: &str,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    let create_expired_error =
        || AppError::unprocessable("code_expired", "That code has expired. Ask for a new one.");
    let transaction = db.begin().await?;
    let row = Entity::find_by_id(email.as_str()).lock_exclusive().one(&transaction).await?;
    let row = row.ok_or_else(create_expired_error)?;
    limits::check_failure_limit(&row, now)?;
    let expected_hash =
        row.code_hash.as_ref().filter(|_| now < row.expires_at).ok_or_else(create_expired_error)?;
    if row.attempt_count >= MAX_ATTEMPT_COUNT {
        return Err(AppError::unprocessable(
            "code_attempts_exceeded",
            "Too many wrong tries. Ask for a new code.",
        ));
    }

    let digits: String = code.split_whitespace().collect();
    let is_correct = keys.verify_code_hash(email, &digits, expected_hash);
    let mut update = row.clone().into_active_model();
    if is_correct {
        update.code_hash = Set(None);
    } else {
        update.attempt_count = Set(row.attempt_count + 1);
        update.failure_times = Set(limits::append_time(&row.failure_times, now));
    }
    update.update(&transaction).await?;
    transaction.commit().await?;

    if !is_correct {
        return Err(AppError::unprocessable(
            "code_incorrect",
            "That code is not right. Check it and try again.",
        ));
    }
    Ok(())
}

/// Returns whether too many requests or wrong codes currently stop `email` from getting a code.
pub async fn is_locked_out(
    db: &DatabaseConnection,
    email: &str,
    now: OffsetDateTime,
) -> Result<bool, AppError> {
    let row = Entity::find_by_id(email).one(db).await?;
    Ok(row.is_some_and(|row| limits::check_lockout(&row, now).is_err()))
}

/// Resets the limits of `email`. Its current code stops working, so that the code gains no extra attempts.
pub async fn clear_lockout(db: &DatabaseConnection, email: &str) -> Result<(), AppError> {
    Entity::delete_by_id(email).exec(db).await?;
    Ok(())
}

async fn record_request(
    db: &DatabaseConnection,
    email: &Email,
    address_limit: &RateLimit,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    let transaction = db.begin().await?;
    let empty_row =
        ActiveModel { email: Set(email.as_str().to_owned()), expires_at: Set(now), ..Default::default() };
    // The no-op update locks and returns an existing row.
    let row = Entity::insert(empty_row)
        .on_conflict(OnConflict::column(Column::Email).update_column(Column::Email).to_owned())
        .exec_with_returning(&transaction)
        .await?;
    limits::check_request_limits(&row, now)?;
    address_limit.record_hit(&transaction, now).await?;

    let request_times = limits::append_time(&row.request_times, now);
    ActiveModel { request_times: Set(request_times), ..row.into_active_model() }.update(&transaction).await?;
    Ok(transaction.commit().await?)
}

async fn revert_request(
    db: &DatabaseConnection,
    email: &Email,
    address_limit: &RateLimit,
    requested_at: OffsetDateTime,
) -> Result<(), AppError> {
    Entity::update_many()
        .col_expr(
            Column::RequestTimes,
            Expr::cust_with_values("array_remove(request_times, $1)", [requested_at]),
        )
        .filter(Column::Email.eq(email.as_str()))
        .exec(db)
        .await?;
    address_limit.revert_hit(db).await
}
