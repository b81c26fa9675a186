//! Account deletion without the app, which Google Play requires.

use askama::Template;
use axum::extract::State;

use super::code_request::{add_code_error, request_code};
use crate::back_office::form::Form;
use crate::back_office::response::{PageResult, render_page, render_page_with_status};
use crate::error::AppError;
use crate::extractors::ClientAddress;
use crate::services::{account_deletion, sign_in_codes};
use crate::state::AppState;

#[derive(Template)]
#[template(path = "back_office/delete_account/form.html")]
struct FormPage {
    form: Form,
}

#[derive(Template)]
#[template(path = "back_office/delete_account/done.html")]
struct DonePage;

pub async fn show_form() -> PageResult {
    render_form(Form::default())
}

pub async fn submit_form(
    State(state): State<AppState>,
    ClientAddress(address): ClientAddress,
    form: Form,
) -> PageResult {
    if !form.has_field("code") {
        return render_form(request_code(&state, address, form).await);
    }
    match delete_account(&state, &form).await {
        Ok(()) => render_page(DonePage),
        Err(error) => render_form(add_code_error(form, error)),
    }
}

async fn delete_account(state: &AppState, form: &Form) -> Result<(), AppError> {
    let email = form.read_email("email")?;
    let now = state.clock.now();
    sign_in_codes::consume_code(&state.db, &state.keys, &email, form.get_value("code"), now).await?;
    account_deletion::delete_account_by_email(&state.db, email.as_str(), now).await
}

fn render_form(form: Form) -> PageResult {
    render_page_with_status(form.status, FormPage { form })
}
