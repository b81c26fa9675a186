//! Searchable pages of an event's content and staff.

use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QueryOrder, Select};
use uuid::Uuid;

use super::listing::{ListQuery, Page, fetch_page, fold_text, match_columns};
use crate::entities::enums::SponsorTier;
use crate::entities::{exhibitor, session, speaker, sponsor, staff_role};
use crate::error::AppError;

pub(super) fn select_sessions(event_id: Uuid, search: &str) -> Select<session::Entity> {
    use session::Column;
    session::Entity::find()
        .filter(Column::EventId.eq(event_id))
        .filter(match_columns([Column::Title, Column::Room, Column::Stream].map(Column::into_expr), search))
}

pub async fn search_sessions(
    db: &impl ConnectionTrait,
    event_id: Uuid,
    query: &ListQuery,
) -> Result<Page<session::Model>, AppError> {
    let sessions = select_sessions(event_id, &query.search)
        .order_by_asc(session::Column::StartsAt)
        .order_by_asc(session::Column::Room);
    fetch_page(db, sessions.order_by_id_asc(), query.page).await
}

pub async fn search_speakers(
    db: &impl ConnectionTrait,
    event_id: Uuid,
    query: &ListQuery,
) -> Result<Page<speaker::Model>, AppError> {
    use speaker::Column;
    let columns = [Column::Name, Column::Title, Column::Expertise].map(Column::into_expr);
    let speakers = speaker::Entity::find()
        .filter(Column::EventId.eq(event_id))
        .filter(match_columns(columns, &query.search))
        .order_by_asc(fold_text(Column::Name.into_expr()));
    fetch_page(db, speakers.order_by_id_asc(), query.page).await
}

pub async fn search_exhibitors(
    db: &impl ConnectionTrait,
    event_id: Uuid,
    query: &ListQuery,
) -> Result<Page<exhibitor::Model>, AppError> {
    use exhibitor::Column;
    let columns = [Column::Name, Column::BoothNumber, Column::Categories].map(Column::into_expr);
    let exhibitors = exhibitor::Entity::find()
        .filter(Column::EventId.eq(event_id))
        .filter(match_columns(columns, &query.search))
        .order_by_asc(fold_text(Column::Name.into_expr()));
    fetch_page(db, exhibitors.order_by_id_asc(), query.page).await
}

/// Each sponsor comes with its exhibitor, if it has one.
pub async fn search_sponsors(
    db: &impl ConnectionTrait,
    event_id: Uuid,
    query: &ListQuery,
) -> Result<Page<(sponsor::Model, Option<exhibitor::Model>)>, AppError> {
    use sponsor::Column;
    let tier_rank: Expr = Expr::case(Column::Tier.eq(SponsorTier::Platinum), 1)
        .case(Column::Tier.eq(SponsorTier::Gold), 2)
        .finally(3)
        .into();
    let sponsors = sponsor::Entity::find()
        .filter(Column::EventId.eq(event_id))
        .filter(match_columns([Column::Name, Column::Tier].map(Column::into_expr), &query.search))
        .order_by_asc(tier_rank)
        .order_by_asc(fold_text(Column::Name.into_expr()));
    fetch_page(db, sponsors.order_by_id_asc().find_also_related(exhibitor::Entity), query.page).await
}

/// Each role comes with its exhibitor, if it has one.
pub async fn search_staff(
    db: &impl ConnectionTrait,
    event_id: Uuid,
    query: &ListQuery,
) -> Result<Page<(staff_role::Model, Option<exhibitor::Model>)>, AppError> {
    use staff_role::Column;
    let staff = staff_role::Entity::find()
        .find_also_related(exhibitor::Entity)
        .filter(Column::EventId.eq(event_id))
        .filter(match_columns(
            [Column::Email.into_expr(), exhibitor::Column::Name.into_expr()],
            &query.search,
        ))
        .order_by_asc(Column::Email);
    fetch_page(db, staff, query.page).await
}
