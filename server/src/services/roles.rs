//! Staff role lookup. Roles are read on each request, so a revocation applies at once.

use sea_orm::sea_query::{Expr, ExprTrait};
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QuerySelect, QueryTrait, Select};
use time::OffsetDateTime;
use uuid::Uuid;

use super::{auth_sessions, published_content};
use crate::entities::enums::Role;
use crate::entities::staff_role::{self, Column, Entity};
use crate::entities::{event, exhibitor, user};
use crate::error::AppError;

pub async fn find_staff_role(
    db: &impl ConnectionTrait,
    user_id: Uuid,
    event_id: Uuid,
) -> Result<Option<staff_role::Model>, AppError> {
    Ok(select_user_roles(user_id).filter(Column::EventId.eq(event_id)).one(db).await?)
}

pub async fn is_kiosk_staff_at_any_event(db: &impl ConnectionTrait, user_id: Uuid) -> Result<bool, AppError> {
    Ok(select_user_roles(user_id).filter(Column::Role.eq(Role::KioskStaff)).one(db).await?.is_some())
}

pub async fn is_exhibitor_staff(
    db: &impl ConnectionTrait,
    user_id: Uuid,
    exhibitor_id: Uuid,
) -> Result<bool, AppError> {
    Ok(select_user_roles(user_id).filter(Column::ExhibitorId.eq(exhibitor_id)).one(db).await?.is_some())
}

/// Returns the published event at which the user is kiosk staff. Success takes one query.
pub async fn require_kiosk_staff(
    db: &impl ConnectionTrait,
    user_id: Uuid,
    event_id: Uuid,
) -> Result<event::Model, AppError> {
    if let Some(event) = select_kiosk_event(user_id, event_id).one(db).await? {
        return Ok(event);
    }
    published_content::get_event(db, event_id).await?;
    Err(AppError::forbidden("kiosk_role_required", "Only this event's check-in staff can do that."))
}

/// Equals `authenticate_user` followed by `require_kiosk_staff`, but takes one query for a kiosk in use.
pub async fn authenticate_kiosk_staff(
    db: &impl ConnectionTrait,
    auth_session_id: Uuid,
    event_id: Uuid,
    now: OffsetDateTime,
) -> Result<event::Model, AppError> {
    let active_user_id = auth_sessions::select_recently_active_user_id(auth_session_id, now);
    if let Some(event) = select_kiosk_event(active_user_id, event_id).one(db).await? {
        return Ok(event);
    }
    let user_id = auth_sessions::authenticate_user(db, auth_session_id, now).await?;
    require_kiosk_staff(db, user_id, event_id).await
}

/// Returns the exhibitor for which the user works, even if it is withdrawn: its staff keep their leads.
pub async fn require_exhibitor_staff(
    db: &impl ConnectionTrait,
    user_id: Uuid,
    exhibitor_id: Uuid,
) -> Result<exhibitor::Model, AppError> {
    let exhibitor_ids = select_user_roles(user_id).select_only().column(Column::ExhibitorId).into_query();
    let exhibitor = exhibitor::Entity::find_by_id(exhibitor_id)
        .filter(exhibitor::Column::Id.in_subquery(exhibitor_ids))
        .one(db)
        .await?;
    exhibitor.ok_or_else(|| {
        AppError::forbidden("exhibitor_role_required", "Only this exhibitor's staff can do that.")
    })
}

fn select_kiosk_event(user_id: impl Into<Expr>, event_id: Uuid) -> Select<event::Entity> {
    let kiosk_roles = select_user_roles(user_id).filter(Column::Role.eq(Role::KioskStaff));
    event::Entity::find_by_id(event_id)
        .filter(event::Column::IsPublished.eq(true))
        .filter(event::Column::Id.in_subquery(kiosk_roles.select_only().column(Column::EventId).into_query()))
}

fn select_user_roles(user_id: impl Into<Expr>) -> Select<Entity> {
    let user = user::Entity::find().filter(user::Column::Id.into_expr().eq(user_id));
    let user_email = user.select_only().column(user::Column::Email).into_query();
    Entity::find().filter(Column::Email.in_subquery(user_email))
}
