//! The attendee list from which a kiosk decides offline. It holds no contact details and no usable badge.

use sea_orm::sea_query::Expr;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, EntityTrait, FromQueryResult, QueryFilter, QuerySelect,
    Select,
};
use time::{Duration, OffsetDateTime};
use uuid::Uuid;

use super::{event_time, registrations};
use crate::entities::enums::{JobRole, RegistrationStatus};
use crate::entities::registration::{Column, Entity};
use crate::entities::{deleted_registration, event};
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

/// A cancelled entry with empty details, which overwrites the entry that a kiosk has stored.
impl From<deleted_registration::Model> for RosterEntry {
    fn from(deletion: deleted_registration::Model) -> Self {
        Self {
            registration_id: deletion.id,
            name: String::new(),
            company: String::new(),
            job_role: JobRole::Other,
            status: RegistrationStatus::Cancelled,
            checked_in_at: None,
            badge_token_hash: String::new(),
            updated_at: deletion.deleted_at,
        }
    }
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
    // The cap excludes instants that overflow on conversion to UTC.
    let Some(updated_since) = updated_since.map(|instant| instant.min(now)) else {
        return Ok(select_entries(event.id).into_model().all(db).await?);
    };

    let mut entries =
        select_entries(event.id).filter(Column::UpdatedAt.gte(updated_since)).into_model().all(db).await?;
    let deletions = deleted_registration::Entity::find()
        .filter(deleted_registration::Column::EventId.eq(event.id))
        .filter(deleted_registration::Column::DeletedAt.gte(updated_since))
        .all(db)
        .await?;
    entries.extend(deletions.into_iter().map(RosterEntry::from));
    Ok(entries)
}

/// Makes kiosks erase the user's entries at their next fetch. Call it before deleting the registrations.
pub async fn record_registration_deletions(
    db: &impl ConnectionTrait,
    user_id: Uuid,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    for registration in registrations::list_registrations(db, user_id).await? {
        let deletion = deleted_registration::Model {
            id: registration.id,
            event_id: registration.event_id,
            deleted_at: now,
        };
        deleted_registration::ActiveModel::from(deletion).insert(db).await?;
    }
    Ok(())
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
