use askama::Template;
use axum::extract::State;
use sea_orm::ActiveEnum;
use serde::Deserialize;

use crate::back_office::context::{EventView, PageQuery, Shell};
use crate::back_office::display::labels::Labelled;
use crate::back_office::response::{PageResult, render_page};
use crate::entities::enums::RegistrationStatus;
use crate::services::registration_desk::{self, Attendee};
use crate::services::reports::listing::{ListQuery, Page};
use crate::state::AppState;

#[derive(Deserialize)]
pub struct StatusFilter {
    status: Option<RegistrationStatus>,
}

#[derive(Template)]
#[template(path = "back_office/registrations/list.html")]
struct ListPage {
    shell: Shell,
    event: EventView,
    query: ListQuery,
    /// Empty when the list shows every status.
    status: String,
    page: Page<Attendee>,
}

pub async fn show_list(
    State(state): State<AppState>,
    shell: Shell,
    event: EventView,
    PageQuery(query): PageQuery<ListQuery>,
    PageQuery(StatusFilter { status }): PageQuery<StatusFilter>,
) -> PageResult {
    let page = registration_desk::search_attendees(&state.db, event.id, status, &query).await?;
    let status = status.map(ActiveEnum::into_value).unwrap_or_default();
    render_page(ListPage { shell, event, query, status, page })
}
