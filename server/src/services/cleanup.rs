//! Deletes rows that no longer have any effect. Every expiry is also checked on use.

use std::time::Duration;

use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter};
use time::OffsetDateTime;

use super::{auth_sessions, organisers, sign_in_codes};
use crate::entities::{
    auth_session, organiser_auth_session, organiser_upload, rate_limit_counter, sign_in_code,
};
use crate::error::AppError;
use crate::gateways::job_queue;

/// Long enough for an operator to investigate a delivery after a three-day show.
const JOB_RETENTION: Duration = Duration::from_hours(7 * 24);

pub async fn delete_expired_rows(db: &impl ConnectionTrait, now: OffsetDateTime) -> Result<(), AppError> {
    // A code's row also holds the history of the per-email limits, which must outlast the code.
    let history_start = now - sign_in_codes::HISTORY_DURATION;
    sign_in_code::Entity::delete_many()
        .filter(sign_in_code::Column::ExpiresAt.lte(history_start))
        .filter(Expr::cust_with_values("$1 >= ALL(request_times)", [history_start]))
        .exec(db)
        .await?;
    rate_limit_counter::Entity::delete_many()
        .filter(rate_limit_counter::Column::ResetsAt.lte(now))
        .exec(db)
        .await?;
    auth_session::Entity::delete_many()
        .filter(auth_session::Column::LastUsedAt.lte(now - auth_sessions::IDLE_TIMEOUT))
        .exec(db)
        .await?;
    organiser_auth_session::Entity::delete_many()
        .filter(organiser_auth_session::Column::LastUsedAt.lte(now - organisers::auth_sessions::IDLE_TIMEOUT))
        .exec(db)
        .await?;
    organiser_upload::Entity::delete_many()
        .filter(organiser_upload::Column::CreatedAt.lte(now - organisers::uploads::UPLOAD_LIFETIME))
        .exec(db)
        .await?;
    job_queue::delete_history(db, JOB_RETENTION).await
}
