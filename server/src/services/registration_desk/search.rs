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

/// Matches part of a name or company, a whole mobile number, badge code or badge token, or, when the
/// search has an `@`, part of an email.
pub async fn search_attendees(
    db: &impl ConnectionTrait,
    event_id: Uuid,
    status: Option<RegistrationStatus>,
    query: &ListQuery,
) -> Result<Page<Attendee>, AppError> {
    // Only ids are sorted: sorting whole rows for a late page of a large event spills to disk.
    let matches = select_matches(&query.search)
        .select_only()
        .column(Column::Id)
        .filter(Column::EventId.eq(event_id))
        .apply_if(status, |select, status| select.filter(Column::Status.eq(status)));
    let list_ids = |pagination: Pagination| {
        let ids = order_by_name(matches.clone()).offset(pagination.get_start_offset()).limit(PAGE_SIZE);
        ids.into_tuple::<Uuid>().all(db)
    };
    // Each query scans the whole event, so they run together. Only a page past the end is fetched again.
    let requested = Pagination::new(query.page, u32::MAX.into());
    let (total_count, mut page_ids) = tokio::try_join!(matches.clone().count(db), list_ids(requested))?;
    let pagination = Pagination::new(query.page, total_count);
    if pagination.page_number != requested.page_number {
        page_ids = list_ids(pagination).await?;
    }
    let attendees = order_by_name(select_attendees(event_id)).filter(Column::Id.is_in(page_ids));
    Ok(Page { items: attendees.into_model().all(db).await?, pagination })
}

pub(super) fn order_by_name(registrations: Select<Entity>) -> Select<Entity> {
    registrations.order_by_asc(Expr::col(SEARCH_TEXT_COLUMN)).order_by_id_asc()
}

fn select_matches(search: &str) -> Select<Entity> {
    // The join triples the time of a search, so only a search for an email includes it.
    if search.contains('@') {
        let has_email = match_substring(user::Column::Email.into_expr(), search.to_lowercase());
        return Entity::find().inner_join(user::Entity).filter(has_email);
    }
    Entity::find().filter(
        Condition::any()
            .add(match_folded_text(Expr::col(SEARCH_TEXT_COLUMN), search))
            .add(Column::BadgeToken.eq(search))
            .add_option(normalise_short_code(search).map(|code| Column::BadgeCode.eq(code)))
            .add_option(normalise_mobile(search).map(|mobile| Column::Mobile.eq(mobile))),
    )
}
