//! Fixed-window counters, shared by all server instances.

use sea_orm::ActiveValue::Set;
use sea_orm::sea_query::{Expr, ExprTrait, OnConflict};
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter};
use time::{Duration, OffsetDateTime};

use crate::entities::rate_limit_counter::{ActiveModel, Column, Entity};
use crate::error::AppError;

pub struct RateLimit {
    pub key: String,
    pub max_hit_count: i32,
    pub window: Duration,
    pub message: &'static str,
}

impl RateLimit {
    /// Counts one hit, and returns `RateLimited` when it exceeds `max_hit_count`.
    pub async fn record_hit(&self, db: &impl ConnectionTrait, now: OffsetDateTime) -> Result<(), AppError> {
        let next_reset = now + self.window;
        let is_first_hit = Column::ResetsAt.lte(now).or(Column::HitCount.eq(0));
        let hit_count = Expr::case(is_first_hit.clone(), 1).finally(Column::HitCount.into_expr().add(1));
        let resets_at = Expr::case(is_first_hit, next_reset).finally(Column::ResetsAt.into_expr());
        let first_hit =
            ActiveModel { key: Set(self.key.clone()), hit_count: Set(1), resets_at: Set(next_reset) };
        let counter = Entity::insert(first_hit)
            .on_conflict(
                OnConflict::column(Column::Key)
                    .value(Column::HitCount, hit_count)
                    .value(Column::ResetsAt, resets_at)
                    .to_owned(),
            )
            .exec_with_returning(db)
            .await?;

        if counter.hit_count > self.max_hit_count {
            return Err(AppError::RateLimited {
                message: self.message.to_owned(),
                retry_after: counter.resets_at - now,
            });
        }
        Ok(())
    }

    /// Reverts one `record_hit`. Counting first and reverting later keeps concurrent callers within the limit.
    pub async fn revert_hit(&self, db: &impl ConnectionTrait) -> Result<(), AppError> {
        Entity::update_many()
            .col_expr(Column::HitCount, Column::HitCount.into_expr().sub(1))
            .filter(Column::Key.eq(&self.key))
            .filter(Column::HitCount.gt(0))
            .exec(db)
            .await?;
        Ok(())
    }
}
