use askama::Template;
use axum::extract::State;

use super::content::list_exhibitor_options;
use crate::back_office::access::VerifiedForm;
use crate::back_office::context::{EventView, PageQuery, Shell};
use crate::back_office::display::labels::{Labelled, SelectOption};
use crate::back_office::flash::{redirect_with_outcome, redirect_with_success};
use crate::back_office::form::Form;
use crate::back_office::response::{PageResult, render_page_with_status};
use crate::entities::enums::Role;
use crate::entities::{exhibitor, staff_role};
use crate::error::AppError;
use crate::services::reports::content_lists;
use crate::services::reports::listing::{ListQuery, Page};
use crate::services::staff::{self, StaffInput};
use crate::state::AppState;

#[derive(Template)]
#[template(path = "back_office/staff.html")]
struct StaffPage {
    shell: Shell,
    event: EventView,
    query: ListQuery,
    page: Page<(staff_role::Model, Option<exhibitor::Model>)>,
    exhibitor_options: Vec<SelectOption>,
    form: Form,
}

pub async fn show_list(
    State(state): State<AppState>,
    shell: Shell,
    event: EventView,
    PageQuery(query): PageQuery<ListQuery>,
) -> PageResult {
    render_list(&state, shell, event, query, Form::default()).await
}

pub async fn grant_role(
    State(state): State<AppState>,
    shell: Shell,
    event: EventView,
    VerifiedForm(form): VerifiedForm,
) -> PageResult {
    match save_role(&state, &event, &form).await {
        Ok(()) => Ok(redirect_with_success(&event.get_url("/staff"), "Role granted.")),
        Err(error) => render_list(&state, shell, event, ListQuery::default(), form.with_error(error)).await,
    }
}

pub async fn revoke_role(
    State(state): State<AppState>,
    event: EventView,
    VerifiedForm(form): VerifiedForm,
) -> PageResult {
    let outcome =
        staff::revoke_role(&state.db, event.id, &form.read_email("email")?, state.clock.now()).await;
    Ok(redirect_with_outcome(&event.get_url("/staff"), outcome, "Role revoked."))
}

async fn save_role(state: &AppState, event: &EventView, form: &Form) -> Result<(), AppError> {
    let input = StaffInput {
        email: form.read_email("email")?,
        role: form.read_choice("role")?,
        exhibitor_id: form.read_optional("exhibitorId", Form::read_id)?,
    };
    staff::grant_role(&state.db, event.id, input, state.clock.now()).await
}

async fn render_list(
    state: &AppState,
    shell: Shell,
    event: EventView,
    query: ListQuery,
    form: Form,
) -> PageResult {
    let (page, exhibitor_options) = tokio::try_join!(
        content_lists::search_staff(&state.db, event.id, &query),
        list_exhibitor_options(state, &event),
    )?;
    render_page_with_status(form.status, StaffPage { shell, event, query, page, exhibitor_options, form })
}
