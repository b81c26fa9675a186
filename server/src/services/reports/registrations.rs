//! Who has registered for an event, and when they arrived.

use std::collections::{BTreeMap, HashMap};

use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QuerySelect};
use time::{Duration, OffsetDateTime};
use uuid::Uuid;

use crate::entities::enums::{AustralianState, JobRole, RegistrationStatus};
use crate::entities::registration::{Column, Entity};
use crate::error::AppError;

pub const ARRIVAL_INTERVAL: Duration = Duration::minutes(15);

/// Only `cancelled_count` includes cancelled registrations.
#[derive(Default)]
pub struct RegistrationSummary {
    pub active_count: u64,
    pub checked_in_count: u64,
    pub cancelled_count: u64,
    pub counts_by_job_role: HashMap<JobRole, u64>,
    pub counts_by_state: HashMap<AustralianState, u64>,
}

pub async fn summarise_registrations(
    db: &impl ConnectionTrait,
    event_id: Uuid,
) -> Result<RegistrationSummary, AppError> {
    let groups: Vec<(JobRole, AustralianState, RegistrationStatus, i64)> = Entity::find()
        .select_only()
        .columns([Column::JobRole, Column::State, Column::Status])
        .expr(Column::Id.count())
        .filter(Column::EventId.eq(event_id))
        .group_by(Column::JobRole)
        .group_by(Column::State)
        .group_by(Column::Status)
        .into_tuple()
        .all(db)
        .await?;

    let mut summary = RegistrationSummary::default();
    for (job_role, state, status, count) in groups {
        let count = count.cast_unsigned();
        if status == RegistrationStatus::Cancelled {
            summary.cancelled_count += count;
            continue;
        }
        if status == RegistrationStatus::CheckedIn {
            summary.checked_in_count += count;
        }
        summary.active_count += count;
        *summary.counts_by_job_role.entry(job_role).or_default() += count;
        *summary.counts_by_state.entry(state).or_default() += count;
    }
    Ok(summary)
}

/// Maps the start of each `ARRIVAL_INTERVAL` that has check-ins to their number.
pub async fn count_arrivals(
    db: &impl ConnectionTrait,
    event_id: Uuid,
) -> Result<BTreeMap<OffsetDateTime, u64>, AppError> {
    let interval_start = Expr::cust(format!(
        "date_bin('{} minutes', checked_in_at, 'epoch')",
        ARRIVAL_INTERVAL.whole_minutes()
    ));
    let counts: Vec<(OffsetDateTime, i64)> = Entity::find()
        .select_only()
        .expr(interval_start.clone())
        .expr(Column::CheckedInAt.count())
        .filter(Column::EventId.eq(event_id))
        .filter(Column::CheckedInAt.is_not_null())
        .group_by(interval_start)
        .into_tuple()
        .all(db)
        .await?;
    Ok(counts.into_iter().map(|(starts_at, count)| (starts_at, count.cast_unsigned())).collect())
}
