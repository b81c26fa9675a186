//! Staff role lookup. Roles are read on each request, so a revocation applies at once.

use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QuerySelect, QueryTrait, Select};
use uuid::Uuid;

use super::published_content;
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
    let kiosk_roles = select_user_roles(user_id).filter(Column::Role.eq(Role::KioskStaff));
    let event = event::Entity::find_by_id(event_id)
        .filter(event::Column::IsPublished.eq(true))
        .filter(event::Column::Id.in_subquery(kiosk_roles.select_only().column(Column::EventId).into_query()))
        .one(db)
        .await?;
    if let Some(event) = event {
        return Ok(event);
    }
    published_content::get_event(db, event_id).await?;
    Err(AppError::forbidden("kiosk_role_required", "Only this event's check-in staff can do that."))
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

fn select_user_roles(user_id: Uuid) -> Select<Entity> {
    let user_email = user::Entity::find_by_id(user_id).select_only().column(user::Column::Email).into_query();
    Entity::find().filter(Column::Email.in_subquery(user_email))
}
