//! Clearing a sign-in lockout by email, which also works for someone with no registration.

use askama::Template;
use axum::extract::State;

use crate::back_office::access::VerifiedForm;
use crate::back_office::context::Shell;
use crate::back_office::flash::redirect_with_outcome;
use crate::back_office::form::Form;
use crate::back_office::response::{PageResult, render_page_with_status};
use crate::services::sign_in_codes;
use crate::state::AppState;

pub const LOCKOUT_CLEARED_MESSAGE: &str = "Lockout cleared. They can ask for a new code now.";

#[derive(Template)]
#[template(path = "back_office/lockouts.html")]
struct LockoutsPage {
    shell: Shell,
    form: Form,
}

pub async fn show_form(shell: Shell) -> PageResult {
    render_form(shell, Form::default())
}

pub async fn clear_lockout(
    State(state): State<AppState>,
    shell: Shell,
    VerifiedForm(form): VerifiedForm,
) -> PageResult {
    let outcome = match form.read_email("email") {
        Ok(email) => sign_in_codes::clear_lockout(&state.db, email.as_str()).await,
        Err(error) => return render_form(shell, form.with_error(error)),
    };
    Ok(redirect_with_outcome("/admin/lockouts", outcome, LOCKOUT_CLEARED_MESSAGE))
}

fn render_form(shell: Shell, form: Form) -> PageResult {
    render_page_with_status(form.status, LockoutsPage { shell, form })
}
