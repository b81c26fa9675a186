//! Staff role lookup. Roles are read on each request, so a revocation applies at once.

use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QuerySelect, QueryTrait};
use uuid::Uuid;

use crate::entities::{staff_role, user};
use crate::error::AppError;

pub async fn find_staff_role(
    db: &impl ConnectionTrait,
    user_id: Uuid,
    event_id: Uuid,
) -> Result<Option<staff_role::Model>, AppError> {
    let user_email = user::Entity::find_by_id(user_id).select_only().column(user::Column::Email).into_query();
    Ok(staff_role::Entity::find()
        .filter(staff_role::Column::Email.in_subquery(user_email))
        .filter(staff_role::Column::EventId.eq(event_id))
        .one(db)
        .await?)
}
