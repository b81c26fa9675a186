//! Session attendance, which earns CPD hours.

mod adjustments;
mod door_scans;

use std::collections::HashMap;

pub use adjustments::{add_attendance, void_attendance};
pub use door_scans::{DoorScan, record_door_scan};
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QueryOrder, QuerySelect};
use uuid::Uuid;

use crate::entities::enums::SessionStatus;
use crate::entities::{attendance, registration, session, speaker};
use crate::error::AppError;

pub struct AttendanceRecord {
    pub attendance: attendance::Model,
    pub session: session::Model,
    pub speaker_names: Vec<String>,
}

/// A session earns no hours while it is cancelled.
pub fn get_earned_hours(session: &session::Model) -> f64 {
    match session.status {
        SessionStatus::Scheduled => session.cpd_hours,
        SessionStatus::Cancelled => 0.0,
    }
}

/// Lists the user's records at all events by session start, without the voided ones.
pub async fn list_attendance(
    db: &impl ConnectionTrait,
    user_id: Uuid,
) -> Result<Vec<AttendanceRecord>, AppError> {
    let rows = attendance::Entity::find()
        .inner_join(registration::Entity)
        .find_both_related(session::Entity)
        .filter(registration::Column::UserId.eq(user_id))
        .filter(attendance::Column::VoidedAt.is_null())
        .order_by_asc(session::Column::StartsAt)
        .order_by_asc(session::Column::Id)
        .all(db)
        .await?;
    let speaker_ids = rows.iter().flat_map(|(_, session)| session.speaker_ids.clone()).collect();
    let names_by_id = load_speaker_names(db, speaker_ids).await?;

    let records = rows.into_iter().map(|(attendance, session)| {
        let speaker_names =
            session.speaker_ids.iter().filter_map(|id| names_by_id.get(id).cloned()).collect();
        AttendanceRecord { attendance, session, speaker_names }
    });
    Ok(records.collect())
}

async fn load_speaker_names(
    db: &impl ConnectionTrait,
    speaker_ids: Vec<Uuid>,
) -> Result<HashMap<Uuid, String>, AppError> {
    let rows: Vec<(Uuid, String)> = speaker::Entity::find()
        .select_only()
        .columns([speaker::Column::Id, speaker::Column::Name])
        .filter(speaker::Column::Id.is_in(speaker_ids))
        .into_tuple()
        .all(db)
        .await?;
    Ok(rows.into_iter().collect())
}
