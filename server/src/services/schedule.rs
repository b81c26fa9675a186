//! A user's personal schedule.

use sea_orm::ActiveValue::Set;
use sea_orm::sea_query::OnConflict;
use sea_orm::{
    ColumnTrait, ConnectionTrait, EntityTrait, JoinType, QueryFilter, QueryOrder, QuerySelect, RelationTrait,
};
use time::OffsetDateTime;
use uuid::Uuid;

use super::published_content;
use crate::entities::enums::SessionStatus;
use crate::entities::starred_session::{self, ActiveModel, Column, Entity};
use crate::entities::{event, session};
use crate::error::AppError;

/// A starred session or a booked meeting, with the current title and times of its source.
pub struct ScheduleItem {
    pub id: Uuid,
    pub user_id: Uuid,
    pub event_id: Uuid,
    pub session_id: Option<Uuid>,
    pub exhibitor_id: Option<Uuid>,
    pub title: String,
    pub location: String,
    pub starts_at: OffsetDateTime,
    pub ends_at: OffsetDateTime,
    pub status: SessionStatus,
    pub created_at: OffsetDateTime,
}

impl ScheduleItem {
    fn from_star(star: &starred_session::Model, session: session::Model) -> Self {
        Self {
            id: star.id,
            user_id: star.user_id,
            event_id: session.event_id,
            session_id: Some(session.id),
            exhibitor_id: None,
            title: session.title,
            location: session.room,
            starts_at: session.starts_at,
            ends_at: session.ends_at,
            status: session.status,
            created_at: star.created_at,
        }
    }
}

/// Lists the items of all published events by start time.
pub async fn list_schedule_items(
    db: &impl ConnectionTrait,
    user_id: Uuid,
) -> Result<Vec<ScheduleItem>, AppError> {
    let rows = Entity::find()
        .find_both_related(session::Entity)
        .join(JoinType::InnerJoin, session::Relation::Event.def())
        .filter(Column::UserId.eq(user_id))
        .filter(event::Column::IsPublished.eq(true))
        .order_by_asc(session::Column::StartsAt)
        .all(db)
        .await?;
    Ok(rows.into_iter().map(|(star, session)| ScheduleItem::from_star(&star, session)).collect())
}

pub async fn star_session(
    db: &impl ConnectionTrait,
    user_id: Uuid,
    session_id: Uuid,
    now: OffsetDateTime,
) -> Result<ScheduleItem, AppError> {
    let session = published_content::get_session(db, session_id).await?;
    let new_star = ActiveModel {
        id: Set(Uuid::now_v7()),
        user_id: Set(user_id),
        session_id: Set(session_id),
        created_at: Set(now),
    };
    let return_existing_row =
        OnConflict::columns([Column::UserId, Column::SessionId]).update_column(Column::SessionId).to_owned();
    let star = Entity::insert(new_star).on_conflict(return_existing_row).exec_with_returning(db).await?;
    Ok(ScheduleItem::from_star(&star, session))
}

pub async fn unstar_session(
    db: &impl ConnectionTrait,
    user_id: Uuid,
    session_id: Uuid,
) -> Result<(), AppError> {
    Entity::delete_many()
        .filter(Column::UserId.eq(user_id))
        .filter(Column::SessionId.eq(session_id))
        .exec(db)
        .await?;
    Ok(())
}
