use async_trait::async_trait;
use sea_orm::{ColumnTrait, DatabaseConnection, EntityTrait, PaginatorTrait, QueryFilter, TransactionTrait};
use time::OffsetDateTime;
use uuid::Uuid;
use validator::{Validate, ValidationError};

use super::rows::{self, ContentInput, RowIdentity, RowWrite};
use crate::entities::enums::{CpdCategory, SessionStatus, Stream};
use crate::entities::{attendance, event, session, speaker};
use crate::error::AppError;
use crate::services::content_change::ContentChange;
use crate::services::event_time::{get_end_time, to_event_time};
use crate::services::validation::{create_field_error, require_condition, require_no_errors};
use crate::values::date_time::{MAX_OVERNIGHT_DURATION, format_long_date};

#[derive(Clone, Debug, PartialEq, Validate)]
pub struct SessionInput {
    #[validate(length(min = 1, max = 300, message = "Enter a title of up to 300 characters"))]
    pub title: String,
    #[validate(length(max = 10_000, message = "Use up to 10,000 characters"))]
    pub description: String,
    pub stream: Stream,
    pub starts_at: OffsetDateTime,
    pub ends_at: OffsetDateTime,
    #[validate(length(max = 120, message = "Use up to 120 characters"))]
    pub room: String,
    #[validate(custom(function = validate_cpd_hours))]
    pub cpd_hours: f64,
    pub cpd_category: Option<CpdCategory>,
    pub speaker_ids: Vec<Uuid>,
    #[validate(range(min = 1, message = "Enter a capacity of 1 or more, or leave it empty"))]
    pub capacity: Option<i32>,
    pub status: SessionStatus,
}

fn validate_cpd_hours(hours: f64) -> Result<(), ValidationError> {
    let is_valid = (0.0..=8.0).contains(&hours) && (hours * 4.0).fract() == 0.0;
    require_condition(is_valid, "Enter 0 to 8 hours, in steps of 0.25")
}

fn create_outside_event_error(event: &event::Model) -> ValidationError {
    let (first_day, last_day) = (format_long_date(event.start_date), format_long_date(event.end_date));
    create_field_error(format!("Enter a date within the event, {first_day} to {last_day}"))
}

impl From<session::Model> for SessionInput {
    fn from(session: session::Model) -> Self {
        Self {
            title: session.title,
            description: session.description,
            stream: session.stream,
            starts_at: session.starts_at,
            ends_at: session.ends_at,
            room: session.room,
            cpd_hours: session.cpd_hours,
            cpd_category: session.cpd_category,
            speaker_ids: session.speaker_ids,
            capacity: session.capacity,
            status: session.status,
        }
    }
}

#[async_trait]
impl ContentInput for SessionInput {
    type Entity = session::Entity;

    fn check_fields(&self, event: &event::Model, stored: Option<&session::Model>) -> Result<(), AppError> {
        let mut errors = self.validate().err().unwrap_or_default();
        if self.ends_at <= self.starts_at {
            errors.add("ends_at", create_field_error("Enter an end that is after the start"));
        }
        // An unchanged start is accepted, so that a session can be cancelled after its day is removed.
        let is_start_unchanged = stored.is_some_and(|stored| stored.starts_at == self.starts_at);
        let start_date = to_event_time(event, self.starts_at)?.date();
        if !is_start_unchanged && !event.includes_date(start_date) {
            errors.add("starts_at", create_outside_event_error(event));
        }
        // A session on the last day can pass midnight.
        let is_end_unchanged = stored.is_some_and(|stored| stored.ends_at == self.ends_at);
        let latest_end = get_end_time(event)?.max(self.starts_at + MAX_OVERNIGHT_DURATION);
        if !is_end_unchanged && event.includes_date(start_date) && self.ends_at > latest_end {
            errors.add("ends_at", create_outside_event_error(event));
        }
        require_no_errors(errors)
    }

    fn into_model(
        self,
        identity: RowIdentity,
        event: &event::Model,
        stored: Option<&session::Model>,
    ) -> session::Model {
        // No attendee sees the program of an unpublished event, so an edit to it is not a move.
        let published = stored.filter(|_| event.is_published);
        let previous_starts_at = stored
            .and_then(|stored| stored.previous_starts_at)
            .or(published.map(|published| published.starts_at))
            .filter(|starts_at| *starts_at != self.starts_at);
        let previous_room = stored
            .and_then(|stored| stored.previous_room.as_ref())
            .or(published.map(|published| &published.room))
            .filter(|room| !room.is_empty() && **room != self.room)
            .cloned();
        session::Model {
            id: identity.id,
            event_id: identity.event_id,
            external_id: identity.external_id,
            revision: identity.revision,
            title: self.title,
            description: self.description,
            stream: self.stream,
            starts_at: self.starts_at,
            ends_at: self.ends_at,
            room: self.room,
            cpd_hours: self.cpd_hours,
            cpd_category: self.cpd_category,
            speaker_ids: self.speaker_ids,
            capacity: self.capacity,
            status: self.status,
            previous_starts_at,
            previous_room,
        }
    }

    async fn prepare_writes(
        change: &mut ContentChange<'_>,
        writes: &[RowWrite<session::Model>],
    ) -> Result<(), AppError> {
        let ids = writes.iter().flat_map(|write| write.after.speaker_ids.iter().copied()).collect();
        rows::require_references::<speaker::Entity>(change.transaction, change.event.id, ids, "speakerIds")
            .await?;
        for RowWrite { before, after } in writes {
            if let Some(before) = before {
                change.record_session_edit(before, after);
            }
        }
        Ok(())
    }
}

pub async fn cancel_session(
    db: &DatabaseConnection,
    event_id: Uuid,
    session_id: Uuid,
    now: OffsetDateTime,
) -> Result<session::Model, AppError> {
    rows::edit_stored_row(db, event_id, session_id, now, |stored: session::Model| {
        Ok(SessionInput { status: SessionStatus::Cancelled, ..stored.into() })
    })
    .await
}

pub async fn delete_session(
    db: &DatabaseConnection,
    event_id: Uuid,
    session_id: Uuid,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    let transaction = db.begin().await?;
    let mut change = ContentChange::begin(&transaction, event_id, now).await?;
    let session = rows::lock_row::<session::Entity>(&change, session_id).await?;
    let attendances = attendance::Entity::find().filter(attendance::Column::SessionId.eq(session_id));
    if attendances.count(&transaction).await? > 0 {
        let message = "This session has CPD attendance records, so it cannot be deleted. Cancel it instead.";
        return Err(AppError::unprocessable("session_has_attendance", message));
    }

    change.record_session_deletion(session).await?;
    session::Entity::delete_by_id(session_id).exec(&transaction).await?;
    change.finish().await?;
    Ok(transaction.commit().await?)
}
