use askama::Template;
use axum::extract::State;

use crate::back_office::access::VerifiedForm;
use crate::back_office::context::Shell;
use crate::back_office::flash::{redirect_with_outcome, redirect_with_success};
use crate::back_office::form::Form;
use crate::back_office::response::{PageResult, render_page_with_status};
use crate::entities::organiser;
use crate::services::organisers;
use crate::state::AppState;

const PAGE_PATH: &str = "/admin/organisers";

#[derive(Template)]
#[template(path = "back_office/organisers.html")]
struct OrganisersPage {
    shell: Shell,
    organisers: Vec<organiser::Model>,
    form: Form,
}

pub async fn show_list(State(state): State<AppState>, shell: Shell) -> PageResult {
    render_list(&state, shell, Form::default()).await
}

pub async fn add_organiser(
    State(state): State<AppState>,
    shell: Shell,
    VerifiedForm(form): VerifiedForm,
) -> PageResult {
    let email = match form.read_email("email") {
        Ok(email) => email,
        Err(error) => return render_list(&state, shell, form.with_error(error)).await,
    };
    organisers::add_organiser(&state.db, &email, state.clock.now()).await?;
    Ok(redirect_with_success(PAGE_PATH, "Organiser added. They can sign in here with their email."))
}

pub async fn remove_organiser(State(state): State<AppState>, VerifiedForm(form): VerifiedForm) -> PageResult {
    let outcome = organisers::remove_organiser(&state.db, &form.read_email("email")?).await;
    Ok(redirect_with_outcome(PAGE_PATH, outcome, "Organiser removed."))
}

async fn render_list(state: &AppState, shell: Shell, form: Form) -> PageResult {
    let organisers = organisers::list_organisers(&state.db).await?;
    render_page_with_status(form.status, OrganisersPage { shell, organisers, form })
}
