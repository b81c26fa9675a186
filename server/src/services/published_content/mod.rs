//! Read access to published events and their content.

pub mod cache;

use sea_orm::{
    ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QueryOrder, QuerySelect, QueryTrait, Select,
};
use time::OffsetDateTime;
use uuid::Uuid;

use super::auth_sessions;
use crate::entities::enums::ExhibitorStatus;
use crate::entities::{event, exhibitor, session, speaker, sponsor};
use crate::error::AppError;

pub async fn list_events(db: &impl ConnectionTrait) -> Result<Vec<event::Model>, AppError> {
    let events = event::Entity::find().filter(event::Column::IsPublished.eq(true));
    Ok(events.order_by_asc(event::Column::StartDate).order_by_id_asc().all(db).await?)
}

pub async fn get_event(db: &impl ConnectionTrait, event_id: Uuid) -> Result<event::Model, AppError> {
    select_published_event(event_id).one(db).await?.ok_or_else(create_event_not_found_error)
}

/// Takes one statement, because every open app requests the revision after each change.
pub async fn authenticate_and_get_revision(
    db: &impl ConnectionTrait,
    auth_session_id: Uuid,
    event_id: Uuid,
    now: OffsetDateTime,
) -> Result<i64, AppError> {
    let subquery =
        select_published_event(event_id).select_only().column(event::Column::Revision).into_query();
    let revision: Option<i64> =
        auth_sessions::authenticate_and_select(db, auth_session_id, subquery.into(), now).await?;
    revision.ok_or_else(create_event_not_found_error)
}

fn select_published_event(event_id: Uuid) -> Select<event::Entity> {
    event::Entity::find_by_id(event_id).filter(event::Column::IsPublished.eq(true))
}

fn create_event_not_found_error() -> AppError {
    AppError::not_found("event_not_found", "This event is no longer available.")
}

pub async fn get_session(db: &impl ConnectionTrait, session_id: Uuid) -> Result<session::Model, AppError> {
    session::Entity::find_by_id(session_id)
        .inner_join(event::Entity)
        .filter(event::Column::IsPublished.eq(true))
        .one(db)
        .await?
        .ok_or_else(|| AppError::not_found("session_not_found", "This session is no longer in the program."))
}

/// A withdrawn exhibitor is not found.
pub async fn get_exhibitor(
    db: &impl ConnectionTrait,
    exhibitor_id: Uuid,
) -> Result<exhibitor::Model, AppError> {
    exhibitor::Entity::find_by_id(exhibitor_id)
        .inner_join(event::Entity)
        .filter(event::Column::IsPublished.eq(true))
        .filter(exhibitor::Column::Status.eq(ExhibitorStatus::Active))
        .one(db)
        .await?
        .ok_or_else(|| {
            AppError::not_found("exhibitor_not_found", "This exhibitor is no longer at the event.")
        })
}

pub async fn list_sessions(
    db: &impl ConnectionTrait,
    event_id: Uuid,
) -> Result<Vec<session::Model>, AppError> {
    let sessions = session::Entity::find().filter(session::Column::EventId.eq(event_id));
    Ok(sessions.order_by_asc(session::Column::StartsAt).order_by_id_asc().all(db).await?)
}

pub async fn list_speakers(
    db: &impl ConnectionTrait,
    event_id: Uuid,
) -> Result<Vec<speaker::Model>, AppError> {
    let speakers = speaker::Entity::find().filter(speaker::Column::EventId.eq(event_id));
    Ok(speakers.order_by_asc(speaker::Column::Name).all(db).await?)
}

pub async fn list_exhibitors(
    db: &impl ConnectionTrait,
    event_id: Uuid,
) -> Result<Vec<exhibitor::Model>, AppError> {
    let exhibitors = exhibitor::Entity::find()
        .filter(exhibitor::Column::EventId.eq(event_id))
        .filter(exhibitor::Column::Status.eq(ExhibitorStatus::Active));
    Ok(exhibitors.order_by_asc(exhibitor::Column::Name).all(db).await?)
}

pub async fn list_sponsors(
    db: &impl ConnectionTrait,
    event_id: Uuid,
) -> Result<Vec<sponsor::Model>, AppError> {
    let sponsors = sponsor::Entity::find().filter(sponsor::Column::EventId.eq(event_id));
    Ok(sponsors.order_by_asc(sponsor::Column::Name).all(db).await?)
}
