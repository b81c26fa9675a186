//! Events and the size of their content.

use std::collections::HashMap;

use sea_orm::{
    ColumnTrait, ConnectionTrait, EntityTrait, PaginatorTrait, QueryFilter, QueryOrder, QuerySelect,
};
use uuid::Uuid;

use crate::entities::enums::RegistrationStatus;
use crate::entities::{event, exhibitor, registration, session, speaker, sponsor, staff_role};
use crate::error::AppError;

pub struct ContentCounts {
    pub session_count: u64,
    pub speaker_count: u64,
    pub exhibitor_count: u64,
    pub sponsor_count: u64,
    pub staff_count: u64,
}

pub async fn get_event(db: &impl ConnectionTrait, event_id: Uuid) -> Result<event::Model, AppError> {
    let event = event::Entity::find_by_id(event_id).one(db).await?;
    event.ok_or_else(|| AppError::not_found("event_not_found", "This event does not exist."))
}

/// Lists events by start date, each with its number of active registrations.
pub async fn list_events(db: &impl ConnectionTrait) -> Result<Vec<(event::Model, u64)>, AppError> {
    let events =
        event::Entity::find().order_by_asc(event::Column::StartDate).order_by_id_asc().all(db).await?;
    let counts = registration::Entity::find()
        .select_only()
        .column(registration::Column::EventId)
        .expr(registration::Column::EventId.count())
        .filter(registration::Column::Status.ne(RegistrationStatus::Cancelled))
        .group_by(registration::Column::EventId);
    let counts: HashMap<Uuid, i64> = counts.into_tuple().all(db).await?.into_iter().collect();
    let add_count = |event: event::Model| {
        let count = counts.get(&event.id).map_or(0, |count| count.cast_unsigned());
        (event, count)
    };
    Ok(events.into_iter().map(add_count).collect())
}

pub async fn count_content(db: &impl ConnectionTrait, event_id: Uuid) -> Result<ContentCounts, AppError> {
    let sessions = session::Entity::find().filter(session::Column::EventId.eq(event_id));
    let speakers = speaker::Entity::find().filter(speaker::Column::EventId.eq(event_id));
    let exhibitors = exhibitor::Entity::find().filter(exhibitor::Column::EventId.eq(event_id));
    let sponsors = sponsor::Entity::find().filter(sponsor::Column::EventId.eq(event_id));
    let staff = staff_role::Entity::find().filter(staff_role::Column::EventId.eq(event_id));
    Ok(ContentCounts {
        session_count: sessions.count(db).await?,
        speaker_count: speakers.count(db).await?,
        exhibitor_count: exhibitors.count(db).await?,
        sponsor_count: sponsors.count(db).await?,
        staff_count: staff.count(db).await?,
    })
}
