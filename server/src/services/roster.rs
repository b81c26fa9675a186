//! The attendee list from which a kiosk decides offline. It holds no contact details and no usable badge.

use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, FromQueryResult, QueryFilter, QuerySelect, Select};
use time::{Duration, OffsetDateTime};
use uuid::Uuid;

use super::event_time;
use crate::entities::enums::{JobRole, RegistrationStatus};
use crate::entities::event;
use crate::entities::registration::{Column, Entity};
use crate::error::AppError;

/// How long after the event kiosk staff can still download the roster.
const ACCESS_PERIOD: Duration = Duration::DAY;

#[derive(FromQueryResult)]
pub struct RosterEntry {
    pub registration_id: Uuid,
    pub name: String,
    pub company: String,
    pub job_role: JobRole,
    pub status: RegistrationStatus,
    pub checked_in_at: Option<OffsetDateTime>,
    pub badge_token_hash: String,
    pub updated_at: OffsetDateTime,
}

/// Lists the registrations of `event`, cancelled ones included, in no particular order.
pub async fn list_roster_entries(
    db: &impl ConnectionTrait,
    event: &event::Model,
    updated_since: Option<OffsetDateTime>,
    now: OffsetDateTime,
) -> Result<Vec<RosterEntry>, AppError> {
    if now >= event_time::get_end_time(event)? + ACCESS_PERIOD {
        let message = "This event has ended, so its attendee list is no longer available.";
        return Err(AppError::forbidden("roster_expired", message));
    }
    let mut entries = select_entries(event.id);
    if let Some(updated_since) = updated_since {
        // The cap also excludes instants that overflow on conversion to UTC.
        entries = entries.filter(Column::UpdatedAt.gte(updated_since.min(now)));
    }
    Ok(entries.into_model().all(db).await?)
}

fn select_entries(event_id: Uuid) -> Select<Entity> {
    Entity::find()
        .select_only()
        .column_as(Column::Id, "registration_id")
        .column_as(Expr::cust("first_name || ' ' || last_name"), "name")
        .column_as(Expr::cust("left(encode(sha256(badge_token::bytea), 'hex'), 32)"), "badge_token_hash")
        .columns([Column::Company, Column::JobRole, Column::Status, Column::CheckedInAt, Column::UpdatedAt])
        .filter(Column::EventId.eq(event_id))
}
