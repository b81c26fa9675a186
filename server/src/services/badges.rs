//! Resolving a scanned badge token or a typed badge code to its holder.

use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter};
use time::{Duration, OffsetDateTime};
use uuid::Uuid;

use super::rate_limits::RateLimit;
use super::{registrations, roles};
use crate::entities::enums::{RegistrationStatus, Role};
use crate::entities::registration::{self, Column, Entity};
use crate::entities::user;
use crate::error::AppError;
use crate::values::short_code::normalise_short_code;

const MAX_UNKNOWN_CODE_COUNT: i32 = 20;
const UNKNOWN_CODE_WINDOW: Duration = Duration::minutes(10);

/// An active registration and its holder's email.
pub struct Badge {
    pub registration: registration::Model,
    pub email: String,
}

/// Resolves `identifier`, a badge token or a typed badge code, within one event.
///
/// Returns `Forbidden` unless the user is registered for the event or works at it.
pub async fn resolve_badge(
    db: &impl ConnectionTrait,
    user_id: Uuid,
    event_id: Uuid,
    identifier: &str,
    now: OffsetDateTime,
) -> Result<Badge, AppError> {
    let role = roles::find_staff_role(db, user_id, event_id).await?.map(|staff_role| staff_role.role);
    if role.is_none() {
        registrations::require_active_registration(db, user_id, event_id).await?;
    }

    let limit = create_typed_code_limit(user_id, identifier).filter(|_| role != Some(Role::KioskStaff));
    run_limited_lookup(db, limit, now, async {
        Ok(find_badge(db, identifier).await?.filter(|badge| badge.registration.event_id == event_id))
    })
    .await
}

/// Resolves `identifier` within all events that the user is registered for or works at.
pub async fn resolve_badge_at_any_event(
    db: &impl ConnectionTrait,
    user_id: Uuid,
    identifier: &str,
    now: OffsetDateTime,
) -> Result<Badge, AppError> {
    let mut visible_badge = None;
    if let Some(badge) = find_badge(db, identifier).await? {
        let event_id = badge.registration.event_id;
        let role = roles::find_staff_role(db, user_id, event_id).await?.map(|staff_role| staff_role.role);
        if role == Some(Role::KioskStaff) {
            return Ok(badge);
        }
        if role.is_some() || registrations::find_active_registration(db, user_id, event_id).await?.is_some() {
            visible_badge = Some(badge);
        }
    }

    let limit = create_typed_code_limit(user_id, identifier);
    match run_limited_lookup(db, limit, now, async { Ok(visible_badge) }).await {
        // Kiosk staff never get 429, but their role must not let them guess the codes of other events.
        Err(AppError::RateLimited { .. }) if roles::is_kiosk_staff_at_any_event(db, user_id).await? => {
            Err(create_not_found_error())
        }
        result => result,
    }
}

/// Returns the condition on `registrations` that matches a badge token or a typed badge code.
pub fn match_identifier(identifier: &str) -> Expr {
    match normalise_short_code(identifier) {
        Some(code) => Column::BadgeCode.eq(code),
        None => Column::BadgeToken.eq(identifier),
    }
}

/// The one error for unknown, cancelled and other-event badges, so that a caller cannot tell them apart.
pub fn create_not_found_error() -> AppError {
    AppError::not_found("badge_not_found", "Not registered for this event")
}

async fn find_badge(db: &impl ConnectionTrait, identifier: &str) -> Result<Option<Badge>, AppError> {
    let row = Entity::find()
        .find_both_related(user::Entity)
        .filter(match_identifier(identifier))
        .filter(Column::Status.ne(RegistrationStatus::Cancelled))
        .one(db)
        .await?;
    Ok(row.map(|(registration, user)| Badge { registration, email: user.email }))
}

/// Returns `None` for a badge token, which is too long to guess.
fn create_typed_code_limit(user_id: Uuid, identifier: &str) -> Option<RateLimit> {
    normalise_short_code(identifier).is_some().then(|| RateLimit {
        key: format!("unknown-badge-codes:{user_id}"),
        max_hit_count: MAX_UNKNOWN_CODE_COUNT,
        window: UNKNOWN_CODE_WINDOW,
        message: "Too many codes did not match a badge. Scan the QR code, or try again in a few minutes.",
    })
}

/// Awaits `lookup` unless `limit` is exceeded. Only a lookup that finds no badge counts toward `limit`.
async fn run_limited_lookup(
    db: &impl ConnectionTrait,
    limit: Option<RateLimit>,
    now: OffsetDateTime,
    lookup: impl Future<Output = Result<Option<Badge>, AppError>>,
) -> Result<Badge, AppError> {
    if let Some(limit) = &limit {
        limit.record_hit(db, now).await?;
    }
    let badge = lookup.await?.ok_or_else(create_not_found_error)?;
    if let Some(limit) = &limit {
        limit.revert_hit(db).await?;
    }
    Ok(badge)
}
