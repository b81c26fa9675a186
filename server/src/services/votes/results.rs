//! Tallies, which only organisers see, and the winners that they publish.

use sea_orm::ActiveValue::{Set, Unchanged};
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, DatabaseConnection, FromQueryResult, Iterable,
    QueryOrder, QuerySelect, TransactionTrait,
};
use time::OffsetDateTime;
use uuid::Uuid;

use super::{is_voting_closed, select_counted_votes};
use crate::entities::enums::BoothSize;
use crate::entities::{event, exhibitor, vote};
use crate::error::AppError;
use crate::services::content_change::ContentChange;

#[derive(FromQueryResult)]
pub struct ExhibitorTally {
    pub exhibitor_id: Uuid,
    pub name: String,
    pub booth_number: String,
    pub booth_size: BoothSize,
    pub vote_count: i64,
}

pub struct SizeTally {
    pub booth_size: BoothSize,
    /// Exhibitors with at least one counted vote, in descending order of `vote_count`.
    pub exhibitors: Vec<ExhibitorTally>,
}

impl SizeTally {
    /// Lists the exhibitors with the most votes: several on a tie, and none without votes.
    pub fn list_leaders(&self) -> &[ExhibitorTally] {
        self.exhibitors.chunk_by(|left, right| left.vote_count == right.vote_count).next().unwrap_or_default()
    }
}

/// Returns one tally per booth size, from small to large.
pub async fn list_tallies(db: &impl ConnectionTrait, event_id: Uuid) -> Result<Vec<SizeTally>, AppError> {
    let mut rows: Vec<ExhibitorTally> = select_counted_votes(event_id)
        .select_only()
        .column_as(exhibitor::Column::Id, "exhibitor_id")
        .columns([exhibitor::Column::Name, exhibitor::Column::BoothNumber, exhibitor::Column::BoothSize])
        .column_as(vote::Column::Id.count(), "vote_count")
        .group_by(exhibitor::Column::Id)
        .order_by_desc(vote::Column::Id.count())
        .order_by_asc(exhibitor::Column::Name)
        .into_model()
        .all(db)
        .await?;
    let tallies = BoothSize::iter().map(|booth_size| SizeTally {
        booth_size,
        exhibitors: rows.extract_if(.., |row| row.booth_size == booth_size).collect(),
    });
    Ok(tallies.collect())
}

/// Stores the leaders of each booth size as the event's winners, and returns their ids.
pub async fn publish_winners(
    db: &DatabaseConnection,
    event_id: Uuid,
    now: OffsetDateTime,
) -> Result<Vec<Uuid>, AppError> {
    let transaction = db.begin().await?;
    let mut change = ContentChange::begin(&transaction, event_id, now).await?;
    if !is_voting_closed(&change.event, now) {
        let message = "Winners can be published only after voting has closed.";
        return Err(AppError::unprocessable("voting_not_closed", message));
    }

    let tallies = list_tallies(&transaction, event_id).await?;
    let winner_ids: Vec<Uuid> =
        tallies.iter().flat_map(SizeTally::list_leaders).map(|leader| leader.exhibitor_id).collect();
    if change.event.winning_exhibitor_ids.as_ref() != Some(&winner_ids) {
        let update = event::ActiveModel {
            id: Unchanged(event_id),
            winning_exhibitor_ids: Set(Some(winner_ids.clone())),
            revision: Set(change.allocate_revision()),
            ..Default::default()
        };
        update.update(&transaction).await?;
    }
    change.finish().await?;
    transaction.commit().await?;
    Ok(winner_ids)
}
