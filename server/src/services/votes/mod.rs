//! Booth voting: one vote per user, event and booth size.

mod results;

pub use results::{ExhibitorTally, SizeTally, list_tallies, publish_winners};
use sea_orm::ActiveValue::Set;
use sea_orm::sea_query::{Expr, ExprTrait, OnConflict};
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QueryOrder, QueryTrait, Select};
use time::OffsetDateTime;
use uuid::Uuid;

use super::{published_content, registrations};
use crate::entities::enums::{ExhibitorStatus, RegistrationStatus};
use crate::entities::vote::{self, ActiveModel, Column, Entity};
use crate::entities::{event, exhibitor, registration};
use crate::error::AppError;

/// Lists the user's votes that currently count.
pub async fn list_votes(
    db: &impl ConnectionTrait,
    user_id: Uuid,
    event_id: Uuid,
) -> Result<Vec<vote::Model>, AppError> {
    let votes = select_counted_votes(event_id).filter(Column::UserId.eq(user_id));
    Ok(votes.order_by_asc(Column::Id).all(db).await?)
}

/// Replaces the user's vote for the exhibitor's booth size.
///
/// Repeating the stored vote changes nothing and succeeds after closing too, so a retry is safe.
pub async fn cast_vote(
    db: &impl ConnectionTrait,
    user_id: Uuid,
    exhibitor_id: Uuid,
    now: OffsetDateTime,
) -> Result<vote::Model, AppError> {
    let exhibitor = published_content::get_exhibitor(db, exhibitor_id).await?;
    let event_id = exhibitor.event_id;
    registrations::require_active_registration(db, user_id, event_id).await?;
    let stored_votes = list_votes(db, user_id, event_id).await?;
    if let Some(vote) = stored_votes.into_iter().find(|vote| vote.exhibitor_id == exhibitor_id) {
        return Ok(vote);
    }
    require_open_voting(&published_content::get_event(db, event_id).await?, now)?;

    let vote = ActiveModel {
        id: Set(Uuid::now_v7()),
        user_id: Set(user_id),
        event_id: Set(event_id),
        booth_size: Set(exhibitor.booth_size),
        exhibitor_id: Set(exhibitor_id),
        cast_at: Set(now),
    };
    let replace_previous_vote = OnConflict::columns([Column::UserId, Column::EventId, Column::BoothSize])
        .update_columns([Column::ExhibitorId, Column::CastAt])
        .to_owned();
    Ok(Entity::insert(vote).on_conflict(replace_previous_vote).exec_with_returning(db).await?)
}

fn require_open_voting(event: &event::Model, now: OffsetDateTime) -> Result<(), AppError> {
    if now < event.voting_opens_at {
        return Err(AppError::unprocessable("voting_not_open", "Voting has not opened yet"));
    }
    if is_voting_closed(event, now) {
        return Err(AppError::unprocessable("voting_closed", "Voting closed"));
    }
    Ok(())
}

pub fn is_voting_closed(event: &event::Model, now: OffsetDateTime) -> bool {
    now >= event.voting_closes_at
}

/// A vote counts while its exhibitor is active and has the vote's booth size, and its voter is registered.
fn select_counted_votes(event_id: Uuid) -> Select<Entity> {
    // Every voter has a registration, and the cancelled ones are far fewer to join.
    let cancelled_registration = registration::Entity::find()
        .filter(registration::Column::UserId.into_expr().eq(Column::UserId.into_expr()))
        .filter(registration::Column::EventId.eq(event_id))
        .filter(registration::Column::Status.eq(RegistrationStatus::Cancelled));
    Entity::find()
        .inner_join(exhibitor::Entity)
        .filter(Column::EventId.eq(event_id))
        .filter(exhibitor::Column::Status.eq(ExhibitorStatus::Active))
        .filter(exhibitor::Column::BoothSize.into_expr().eq(Column::BoothSize.into_expr()))
        .filter(Expr::not_exists(cancelled_registration.into_query()))
}
