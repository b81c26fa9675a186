//! A user's personal schedule.

use sea_orm::ActiveValue::Set;
use sea_orm::sea_query::OnConflict;
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, JoinType, QueryFilter, QuerySelect, RelationTrait};
use time::OffsetDateTime;
use uuid::Uuid;

use super::meetings::{self, Meeting};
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

    /// The title names the party other than `user_id`.
    fn from_meeting(user_id: Uuid, Meeting { slot, exhibitor, attendee }: Meeting) -> Self {
        Self {
            id: slot.id,
            user_id,
            event_id: exhibitor.event_id,
            session_id: None,
            exhibitor_id: Some(exhibitor.id),
            title: if attendee.user_id == user_id { exhibitor.name } else { attendee.get_full_name() },
            location: format!("Booth {}", exhibitor.booth_number),
            starts_at: slot.starts_at,
            ends_at: slot.ends_at,
            status: SessionStatus::Scheduled,
            created_at: slot.created_at,
        }
    }
}

/// Lists the items of all published events by start time.
pub async fn list_schedule_items(
    db: &impl ConnectionTrait,
    user_id: Uuid,
) -> Result<Vec<ScheduleItem>, AppError> {
    let stars = Entity::find()
        .find_both_related(session::Entity)
        .join(JoinType::InnerJoin, session::Relation::Event.def())
        .filter(Column::UserId.eq(user_id))
        .filter(event::Column::IsPublished.eq(true))
        .all(db)
        .await?;
    let meetings = meetings::list_meetings(db, user_id).await?;

    let session_items = stars.into_iter().map(|(star, session)| ScheduleItem::from_star(&star, session));
    let meeting_items = meetings.into_iter().map(|meeting| ScheduleItem::from_meeting(user_id, meeting));
    let mut items: Vec<_> = session_items.chain(meeting_items).collect();
    items.sort_by_key(|item| (item.starts_at, item.id));
    Ok(items)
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
