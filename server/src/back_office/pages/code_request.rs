//! The step that sign-in and account deletion share: emailing a code.

use std::net::IpAddr;

use crate::back_office::form::Form;
use crate::error::AppError;
use crate::services::sign_in_codes;
use crate::state::AppState;

/// Emails a code and returns the form to show next. It has a `code` field once there is a code to enter.
pub async fn request_code(state: &AppState, address: IpAddr, form: Form) -> Form {
    match send_code(state, address, &form).await {
        Ok(()) => form.with_value("code", ""),
        // An earlier code may still be valid, as after a reload of the page.
        Err(error @ AppError::RateLimited { .. }) => form.with_value("code", "").with_error(error),
        Err(error) => form.with_error(error),
    }
}

/// Shows a wrong or expired code beside its field. Other errors belong to the whole form.
pub fn add_code_error(form: Form, error: AppError) -> Form {
    form.with_error(match error {
        AppError::Unprocessable { code, message } if code.starts_with("code_") => {
            AppError::invalid_field("code", message)
        }
        error => error,
    })
}

async fn send_code(state: &AppState, address: IpAddr, form: &Form) -> Result<(), AppError> {
    let email = form.read_email("email")?;
    let limit = sign_in_codes::create_address_limit(address, state.config.codes_per_address_per_minute);
    sign_in_codes::send_code(&state.db, &state.keys, &*state.mailer, &email, &limit, state.clock.now()).await
}
