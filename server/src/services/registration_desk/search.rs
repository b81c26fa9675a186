//! Finding a person among an event's registrations.

use sea_orm::sea_query::Expr;
use sea_orm::{
    ColumnTrait, Condition, ConnectionTrait, EntityTrait, PaginatorTrait, QueryFilter, QueryOrder,
    QuerySelect, QueryTrait, Select,
};
use uuid::Uuid;

use super::{Attendee, select_attendees};
use crate::entities::enums::RegistrationStatus;
use crate::entities::registration::{Column, Entity};
use crate::entities::user;
use crate::error::AppError;
use crate::services::reports::listing::{
    ListQuery, PAGE_SIZE, Page, Pagination, match_folded_text, match_substring,
};
use crate::values::mobile::normalise_mobile;
use crate::values::short_code::normalise_short_code;

/// The folded name and company. PostgreSQL generates the column, so the entity omits it.
const SEARCH_TEXT_COLUMN: &str = "search_text";

/// Matches part of a name or company, or a whole mobile number, badge code or badge token.
/// A search that has an `@`, or that matches none of those, matches part of an email.
pub async fn search_attendees(
    db: &impl ConnectionTrait,
    event_id: Uuid,
    status: Option<RegistrationStatus>,
    query: &ListQuery,
) -> Result<Page<Attendee>, AppError> {
    // Matching emails needs a join that triples the time of a search, so it is a separate query.
    if !query.search.contains('@') {
        let page = fetch_matches(db, select_by_details(&query.search), event_id, status, query.page).await?;
        if !page.items.is_empty() {
            return Ok(page);
        }
    }
    fetch_matches(db, select_by_email(&query.search), event_id, status, query.page).await
}

async fn fetch_matches(
    db: &impl ConnectionTrait,
    registrations: Select<Entity>,
    event_id: Uuid,
    status: Option<RegistrationStatus>,
    requested_page: u64,
) -> Result<Page<Attendee>, AppError> {
    // Only ids are sorted: sorting whole rows for a late page of a large event spills to disk.
    let matches = registrations
        .select_only()
        .column(Column::Id)
        .filter(Column::EventId.eq(event_id))
        .apply_if(status, |select, status| select.filter(Column::Status.eq(status)));
    let list_ids = |pagination: Pagination| {
        let ids = order_by_name(matches.clone()).offset(pagination.get_start_offset()).limit(PAGE_SIZE);
        ids.into_tuple::<Uuid>().all(db)
    };
    // Each query scans the whole event, so they run together. Only a page past the end is fetched again.
    let requested = Pagination::new(requested_page, u32::MAX.into());
    let (total_count, mut page_ids) = tokio::try_join!(matches.clone().count(db), list_ids(requested))?;
    let pagination = Pagination::new(requested_page, total_count);
    if pagination.page_number != requested.page_number {
        page_ids = list_ids(pagination).await?;
    }
    let attendees = order_by_name(select_attendees(event_id)).filter(Column::Id.is_in(page_ids));
    Ok(Page { items: attendees.into_model().all(db).await?, pagination })
}

pub(super) fn order_by_name(registrations: Select<Entity>) -> Select<Entity> {
    registrations.order_by_asc(Expr::col(SEARCH_TEXT_COLUMN)).order_by_id_asc()
}

fn select_by_email(search: &str) -> Select<Entity> {
    let has_email = match_substring(user::Column::Email.into_expr(), search.to_lowercase());
    Entity::find().inner_join(user::Entity).filter(has_email)
}

fn select_by_details(search: &str) -> Select<Entity> {
    Entity::find().filter(
        Condition::any()
            .add(match_folded_text(Expr::col(SEARCH_TEXT_COLUMN), search))
            .add(Column::BadgeToken.eq(search))
            .add_option(normalise_short_code(search).map(|code| Column::BadgeCode.eq(code)))
            .add_option(normalise_mobile(search).map(|mobile| Column::Mobile.eq(mobile))),
    )
}
