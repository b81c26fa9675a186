//! The exhibitors that a user has marked as preferred.

use sea_orm::sea_query::OnConflict;
use sea_orm::{
    ColumnTrait, ConnectionTrait, EntityTrait, FromQueryResult, JoinType, QueryFilter, QueryOrder,
    QuerySelect, RelationTrait,
};
use time::OffsetDateTime;
use uuid::Uuid;

use super::published_content;
use crate::entities::enums::ExhibitorStatus;
use crate::entities::preferred_exhibitor::{ActiveModel, Column, Entity, Model};
use crate::entities::{event, exhibitor};
use crate::error::AppError;

#[derive(FromQueryResult)]
pub struct PreferredExhibitor {
    pub user_id: Uuid,
    pub event_id: Uuid,
    pub exhibitor_id: Uuid,
    pub created_at: OffsetDateTime,
}

/// Lists the marks at all published events. A withdrawn exhibitor's mark is hidden until it returns.
pub async fn list_preferred_exhibitors(
    db: &impl ConnectionTrait,
    user_id: Uuid,
) -> Result<Vec<PreferredExhibitor>, AppError> {
    Ok(Entity::find()
        .column(exhibitor::Column::EventId)
        .inner_join(exhibitor::Entity)
        .join(JoinType::InnerJoin, exhibitor::Relation::Event.def())
        .filter(Column::UserId.eq(user_id))
        .filter(exhibitor::Column::Status.eq(ExhibitorStatus::Active))
        .filter(event::Column::IsPublished.eq(true))
        .order_by_asc(Column::CreatedAt)
        .into_model()
        .all(db)
        .await?)
}

pub async fn add_preferred_exhibitor(
    db: &impl ConnectionTrait,
    user_id: Uuid,
    exhibitor_id: Uuid,
    now: OffsetDateTime,
) -> Result<PreferredExhibitor, AppError> {
    let exhibitor = published_content::get_exhibitor(db, exhibitor_id).await?;
    let new_row = ActiveModel::from(Model { user_id, exhibitor_id, created_at: now });
    let return_existing_row = OnConflict::columns([Column::UserId, Column::ExhibitorId])
        .update_column(Column::ExhibitorId)
        .to_owned();
    let row = Entity::insert(new_row).on_conflict(return_existing_row).exec_with_returning(db).await?;
    Ok(PreferredExhibitor { user_id, event_id: exhibitor.event_id, exhibitor_id, created_at: row.created_at })
}

pub async fn remove_preferred_exhibitor(
    db: &impl ConnectionTrait,
    user_id: Uuid,
    exhibitor_id: Uuid,
) -> Result<(), AppError> {
    Entity::delete_by_id((user_id, exhibitor_id)).exec(db).await?;
    Ok(())
}
