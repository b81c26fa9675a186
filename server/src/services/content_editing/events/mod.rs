mod input;
mod time_zone_change;

pub use input::{DEFAULT_GEOFENCE_METERS, EventInput, get_city_time_zone};
use sea_orm::{
    ActiveModelTrait, ColumnTrait, DatabaseConnection, DatabaseTransaction, DbErr, EntityTrait,
    IntoActiveModel, QueryFilter, QuerySelect, SqlErr, TransactionTrait,
};
use time::OffsetDateTime;
use uuid::Uuid;

use crate::entities::{event, registration};
use crate::error::AppError;
use crate::services::content_change::ContentChange;
use crate::services::event_time::to_event_time;
use crate::services::validation::create_stale_edit_error;
use crate::services::{meetings, votes};
use crate::values::date_time::format_long_date;
use crate::values::fingerprint::calculate_fingerprint;
use crate::values::short_code::generate_short_code;

/// Identifies the values of the event's form. `event.revision` cannot: it also counts content changes.
pub fn calculate_event_version(event: &event::Model) -> String {
    calculate_fingerprint(&EventInput::from(event.clone()))
}

pub async fn create_event(
    db: &DatabaseConnection,
    input: EventInput,
    now: OffsetDateTime,
) -> Result<event::Model, AppError> {
    let transaction = db.begin().await?;
    let event = insert_event(&transaction, input, now).await?;
    transaction.commit().await?;
    Ok(event)
}

/// `expected_version` is the result of `calculate_event_version` when the form was opened.
/// Sessions keep their local times when the time zone changes.
pub async fn update_event(
    db: &DatabaseConnection,
    event_id: Uuid,
    expected_version: &str,
    input: EventInput,
    now: OffsetDateTime,
) -> Result<event::Model, AppError> {
    edit_stored_event(db, event_id, now, |stored| {
        let is_current = calculate_event_version(&stored) == expected_version;
        is_current.then_some(input).ok_or_else(|| create_stale_edit_error("event"))
    })
    .await
}

pub async fn set_event_published(
    db: &DatabaseConnection,
    event_id: Uuid,
    is_published: bool,
    now: OffsetDateTime,
) -> Result<event::Model, AppError> {
    edit_stored_event(db, event_id, now, |stored| Ok(EventInput { is_published, ..stored.into() })).await
}

pub async fn rotate_check_in_code(
    db: &DatabaseConnection,
    event_id: Uuid,
    now: OffsetDateTime,
) -> Result<event::Model, AppError> {
    let check_in_code = Some(generate_short_code());
    edit_stored_event(db, event_id, now, |stored| Ok(EventInput { check_in_code, ..stored.into() })).await
}

async fn edit_stored_event(
    db: &DatabaseConnection,
    event_id: Uuid,
    now: OffsetDateTime,
    create_input: impl FnOnce(event::Model) -> Result<EventInput, AppError>,
) -> Result<event::Model, AppError> {
    let transaction = db.begin().await?;
    let mut change = ContentChange::begin(&transaction, event_id, now).await?;
    let input = create_input(change.event.clone())?;
    if input.timezone != change.event.timezone {
        input.check_fields()?;
        time_zone_change::keep_local_session_times(&mut change, &input.timezone).await?;
    }
    let event = save_event(change, input).await?;
    transaction.commit().await?;
    Ok(event)
}

pub async fn insert_event(
    transaction: &DatabaseTransaction,
    input: EventInput,
    now: OffsetDateTime,
) -> Result<event::Model, AppError> {
    input.check_fields()?;
    let new_event = input.into_model(None).into_active_model();
    let event = new_event.insert(transaction).await.map_err(convert_write_error)?;
    let mut change = ContentChange::begin(transaction, event.id, now).await?;
    let revision = change.allocate_revision();
    change.finish().await?;
    Ok(event::Model { revision, ..event })
}

/// Replaces the fields of `change.event` and finishes `change`. Unchanged input allocates no revision.
pub async fn save_event(mut change: ContentChange<'_>, input: EventInput) -> Result<event::Model, AppError> {
    input.check_fields()?;
    let mut event = input.into_model(Some(&change.event));
    if event.voting_closes_at != change.event.voting_closes_at && !votes::is_voting_closed(&event, change.now)
    {
        // Voting has reopened, so further votes can change the result.
        event.winning_exhibitor_ids = None;
    }
    if event != change.event {
        check_event_update(change.transaction, &change.event, &event).await?;
        event.revision = change.allocate_revision();
        let update = event.into_active_model().reset_all();
        event = update.update(change.transaction).await.map_err(convert_write_error)?;
    }
    if !has_same_days(&change.event, &event) {
        meetings::cancel_meetings_outside_event(change.transaction, &event, change.now).await?;
    }
    change.finish().await?;
    Ok(event)
}

/// An event with check-ins is a record: it stays published, and its dates include every check-in.
async fn check_event_update(
    transaction: &DatabaseTransaction,
    before: &event::Model,
    after: &event::Model,
) -> Result<(), AppError> {
    let check_in_range: Option<(Option<OffsetDateTime>, Option<OffsetDateTime>)> =
        registration::Entity::find()
            .filter(registration::Column::EventId.eq(before.id))
            .select_only()
            .expr(registration::Column::CheckedInAt.min())
            .expr(registration::Column::CheckedInAt.max())
            .into_tuple()
            .one(transaction)
            .await?;
    let Some((Some(first_check_in), Some(last_check_in))) = check_in_range else {
        return Ok(());
    };

    if before.is_published && !after.is_published {
        let message = "People have checked in to this event, so it cannot be unpublished.";
        return Err(AppError::unprocessable("event_has_check_ins", message));
    }
    if has_same_days(before, after) {
        return Ok(());
    }
    for check_in in [first_check_in, last_check_in] {
        let date = to_event_time(after, check_in)?.date();
        if !after.includes_date(date) {
            let message = format!(
                "People checked in on {}, so the dates must include that day. Another show needs its own slug",
                format_long_date(date)
            );
            return Err(AppError::invalid_field(
                if date < after.start_date { "startDate" } else { "endDate" },
                message,
            ));
        }
    }
    Ok(())
}

fn has_same_days(before: &event::Model, after: &event::Model) -> bool {
    before.start_date == after.start_date
        && before.end_date == after.end_date
        && before.timezone == after.timezone
}

fn convert_write_error(error: DbErr) -> AppError {
    match error.sql_err() {
        Some(SqlErr::UniqueConstraintViolation(_)) => {
            AppError::invalid_field("slug", "Another event has this slug")
        }
        _ => error.into(),
    }
}
