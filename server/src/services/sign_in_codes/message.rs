//! The email that carries a sign-in code.

use askama::Template;
use time::Duration;

use crate::error::AppError;
use crate::gateways::mail::MailMessage;
use crate::values::email::Email;

#[derive(Template)]
#[template(path = "email/sign_in_code.html")]
struct CodeTemplate<'a> {
    code: &'a str,
    lifetime_minutes: i64,
}

pub fn create_code_message(email: &Email, code: &str, lifetime: Duration) -> Result<MailMessage, AppError> {
    let lifetime_minutes = lifetime.whole_minutes();
    Ok(MailMessage {
        recipient: email.as_str().to_owned(),
        subject: format!("{code} is your Cuspid code"),
        text_body: format!(
            "Your Cuspid sign-in code is {code}.\n\nIt works once and expires in {lifetime_minutes} minutes.\n\
             If you did not ask for it, you can ignore this email.\n"
        ),
        html_body: CodeTemplate { code, lifetime_minutes }.render().map_err(AppError::internal)?,
    })
}
