//! Publishing one slot, or a run of consecutive slots.

use std::ops::Range;

use sea_orm::ActiveValue::Set;
use sea_orm::sea_query::{LockType, OnConflict};
use sea_orm::{
    ColumnTrait, DatabaseConnection, DatabaseTransaction, EntityTrait, QueryFilter, QueryOrder, QuerySelect,
    TransactionTrait,
};
use time::{Duration, OffsetDateTime};
use uuid::Uuid;

use super::listing::SlotView;
use crate::entities::meeting_slot::{ActiveModel, Column, Entity};
use crate::entities::{event, exhibitor, registration};
use crate::error::AppError;
use crate::services::{event_time, published_content, roles};

const MIN_SLOT_LENGTH: Duration = Duration::minutes(5);
const MAX_SLOT_LENGTH: Duration = Duration::hours(4);
const MAX_RUN_LENGTH: Duration = Duration::hours(24);

/// As many consecutive slots of `slot_length` as fit in `period`.
pub struct SlotRun {
    pub period: Range<OffsetDateTime>,
    pub slot_length: Duration,
}

/// Returns the stored slot if the user has already published `period`.
pub async fn publish_slot(
    db: &DatabaseConnection,
    user_id: Uuid,
    exhibitor_id: Uuid,
    period: Range<OffsetDateTime>,
    now: OffsetDateTime,
) -> Result<SlotView, AppError> {
    let period = normalise_period(period)?;
    let slot_length = period.end - period.start;
    validate_slot_length(slot_length, "endsAt")?;
    let mut slots = insert_run(db, user_id, exhibitor_id, SlotRun { period, slot_length }, now).await?;
    slots.pop().ok_or_else(|| AppError::internal("insert_run returned no slot"))
}

/// Publishes all slots of `run` that start after `now`, or none. Slots that the user has already
/// published are returned unchanged.
pub async fn publish_slot_run(
    db: &DatabaseConnection,
    user_id: Uuid,
    exhibitor_id: Uuid,
    run: SlotRun,
    now: OffsetDateTime,
) -> Result<Vec<SlotView>, AppError> {
    let period = normalise_period(run.period)?;
    validate_slot_length(run.slot_length, "lengthMinutes")?;
    let run_length = period.end - period.start;
    if run_length < run.slot_length {
        return Err(AppError::invalid_field("endsAt", "Leave time for at least one meeting"));
    }
    if run_length > MAX_RUN_LENGTH {
        return Err(AppError::invalid_field("endsAt", "Publish one day at a time"));
    }
    insert_run(db, user_id, exhibitor_id, SlotRun { period, ..run }, now).await
}

/// Serialises publishing with withdrawal and role revocation, so that neither leaves a slot behind.
pub async fn lock_exhibitor(transaction: &DatabaseTransaction, exhibitor_id: Uuid) -> Result<(), AppError> {
    exhibitor::Entity::find_by_id(exhibitor_id).lock(LockType::NoKeyUpdate).one(transaction).await?;
    Ok(())
}

async fn insert_run(
    db: &DatabaseConnection,
    user_id: Uuid,
    exhibitor_id: Uuid,
    run: SlotRun,
    now: OffsetDateTime,
) -> Result<Vec<SlotView>, AppError> {
    let transaction = db.begin().await?;
    lock_exhibitor(&transaction, exhibitor_id).await?;
    roles::require_exhibitor_staff(&transaction, user_id, exhibitor_id).await?;
    let exhibitor = published_content::get_exhibitor(&transaction, exhibitor_id).await?;
    let event = published_content::get_event(&transaction, exhibitor.event_id).await?;
    require_within_event(&event, &run.period)?;

    let periods = list_future_periods(&run, now);
    let (Some(first_period), Some(last_period)) = (periods.first(), periods.last()) else {
        return Err(AppError::invalid_field("startsAt", "Choose a time that has not passed"));
    };
    let new_slots = periods.iter().map(|period| ActiveModel {
        id: Set(Uuid::now_v7()),
        exhibitor_id: Set(exhibitor_id),
        publisher_user_id: Set(user_id),
        starts_at: Set(period.start),
        ends_at: Set(period.end),
        booked_registration_id: Set(None),
        created_at: Set(now),
    });
    // The exclusion constraint skips a repeated slot and an overlapping one alike.
    // Only after a repeat do the stored periods equal the requested ones.
    let skip_overlaps = OnConflict::new().do_nothing().to_owned();
    Entity::insert_many(new_slots).on_conflict(skip_overlaps).exec_without_returning(&transaction).await?;
    let rows = Entity::find()
        .find_also_related(registration::Entity)
        .filter(Column::ExhibitorId.eq(exhibitor_id))
        .filter(Column::PublisherUserId.eq(user_id))
        .filter(Column::StartsAt.between(first_period.start, last_period.start))
        .order_by_asc(Column::StartsAt)
        .all(&transaction)
        .await?;
    let stored_periods: Vec<_> = rows.iter().map(|(slot, _)| slot.starts_at..slot.ends_at).collect();
    if stored_periods != periods {
        return Err(AppError::unprocessable(
            "slot_overlap",
            "That overlaps a meeting time you already offer.",
        ));
    }

    transaction.commit().await?;
    let views =
        rows.into_iter().map(|(slot, attendee)| SlotView { attendee, ..SlotView::new(slot, user_id, now) });
    Ok(views.collect())
}

fn list_future_periods(run: &SlotRun, now: OffsetDateTime) -> Vec<Range<OffsetDateTime>> {
    std::iter::successors(Some(run.period.start), |start| Some(*start + run.slot_length))
        .map(|start| start..start + run.slot_length)
        .take_while(|period| period.end <= run.period.end)
        .filter(|period| period.start > now)
        .collect()
}

/// Truncates `period` to the precision that PostgreSQL stores, and rejects an empty one.
fn normalise_period(period: Range<OffsetDateTime>) -> Result<Range<OffsetDateTime>, AppError> {
    let period = period.start.truncate_to_microsecond()..period.end.truncate_to_microsecond();
    if period.is_empty() {
        return Err(AppError::invalid_field("endsAt", "Choose an end time after the start time"));
    }
    Ok(period)
}

fn validate_slot_length(slot_length: Duration, field: &str) -> Result<(), AppError> {
    if !(MIN_SLOT_LENGTH..=MAX_SLOT_LENGTH).contains(&slot_length) {
        return Err(AppError::invalid_field(field, "A meeting lasts from 5 minutes to 4 hours"));
    }
    Ok(())
}

fn require_within_event(event: &event::Model, period: &Range<OffsetDateTime>) -> Result<(), AppError> {
    let message = "Choose a time during the event";
    // The end is checked first because `to_event_time` cannot convert the last days of year 9999.
    if period.end > event_time::get_end_time(event)? {
        return Err(AppError::invalid_field("endsAt", message));
    }
    if event_time::to_event_time(event, period.start)?.date() < event.start_date {
        return Err(AppError::invalid_field("startsAt", message));
    }
    Ok(())
}
