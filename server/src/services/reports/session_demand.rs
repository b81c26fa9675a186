//! Stars and attendance against each session's capacity.

use std::collections::HashMap;

use sea_orm::sea_query::Expr;
use sea_orm::{
    ColumnTrait, ConnectionTrait, EntityTrait, FromQueryResult, QueryFilter, QueryOrder, QuerySelect,
    QueryTrait,
};
use time::OffsetDateTime;
use uuid::Uuid;

use super::content_lists::select_sessions;
use crate::entities::enums::SessionStatus;
use crate::entities::session::Column;
use crate::entities::{attendance, starred_session};
use crate::error::AppError;

#[derive(Clone, FromQueryResult)]
pub struct RankedSession {
    pub id: Uuid,
    pub title: String,
    pub starts_at: OffsetDateTime,
    pub room: String,
    pub capacity: Option<i32>,
    pub star_count: i64,
}

impl RankedSession {
    /// Returns `None` for a session with no capacity.
    pub fn get_percentage_of_capacity(&self, count: i64) -> Option<f64> {
        self.capacity.map(|capacity| count as f64 * 100.0 / f64::from(capacity))
    }

    fn get_starred_percentage(&self) -> f64 {
        self.get_percentage_of_capacity(self.star_count).unwrap_or(0.0)
    }
}

pub struct SessionDemand {
    pub session: RankedSession,
    pub attendance_count: i64,
}

/// Lists scheduled sessions by stars per seat, highest first, then by stars and start time.
pub async fn rank_sessions(
    db: &impl ConnectionTrait,
    event_id: Uuid,
    search: &str,
) -> Result<Vec<RankedSession>, AppError> {
    let star_count = starred_session::Entity::find()
        .select_only()
        .expr(starred_session::Column::SessionId.count())
        .filter(Expr::cust("starred_sessions.session_id = sessions.id"));
    let mut sessions: Vec<RankedSession> = select_sessions(event_id, search)
        .select_only()
        .columns([Column::Id, Column::Title, Column::StartsAt, Column::Room, Column::Capacity])
        .expr_as(star_count.into_query(), "star_count")
        .filter(Column::Status.eq(SessionStatus::Scheduled))
        .order_by_asc(Column::StartsAt)
        .order_by_id_asc()
        .into_model()
        .all(db)
        .await?;
    sessions.sort_by(|left, right| {
        let by_percentage = right.get_starred_percentage().total_cmp(&left.get_starred_percentage());
        by_percentage.then(right.star_count.cmp(&left.star_count))
    });
    Ok(sessions)
}

/// Separate from `rank_sessions`, so that a page counts the attendance of only the sessions that it shows.
pub async fn count_attendance(
    db: &impl ConnectionTrait,
    sessions: &[RankedSession],
) -> Result<Vec<SessionDemand>, AppError> {
    let counts = attendance::Entity::find()
        .select_only()
        .column(attendance::Column::SessionId)
        .expr(attendance::Column::SessionId.count())
        .filter(attendance::Column::SessionId.is_in(sessions.iter().map(|session| session.id)))
        .filter(attendance::Column::VoidedAt.is_null())
        .group_by(attendance::Column::SessionId);
    let counts: HashMap<Uuid, i64> = counts.into_tuple().all(db).await?.into_iter().collect();
    let add_count = |session: &RankedSession| SessionDemand {
        attendance_count: counts.get(&session.id).copied().unwrap_or(0),
        session: session.clone(),
    };
    Ok(sessions.iter().map(add_count).collect())
}
