use askama::Template;
use axum::Extension;
use axum::extract::State;
use axum::response::{IntoResponse, Redirect};
use axum_extra::extract::CookieJar;
use serde::Deserialize;

use super::code_request::{add_code_error, request_code};
use crate::back_office::access::{AuthOrganiser, HOME_PATH, SIGN_IN_PATH, VerifiedForm, create_cookie};
use crate::back_office::context::PageQuery;
use crate::back_office::form::Form;
use crate::back_office::response::{PageResult, render_page_with_status};
use crate::error::AppError;
use crate::extractors::ClientAddress;
use crate::services::organisers::auth_sessions;
use crate::state::AppState;

#[derive(Template)]
#[template(path = "back_office/sign_in.html")]
struct SignInPage {
    form: Form,
}

#[derive(Deserialize)]
pub struct SignInQuery {
    /// The path to open after signing in.
    next: Option<String>,
}

pub async fn show_form(PageQuery(query): PageQuery<SignInQuery>) -> PageResult {
    render_form(Form::default().with_values("next", query.next))
}

pub async fn submit_form(
    State(state): State<AppState>,
    ClientAddress(address): ClientAddress,
    cookies: CookieJar,
    form: Form,
) -> PageResult {
    if !form.has_field("code") {
        return render_form(request_code(&state, address, form).await);
    }
    let token = match verify_code(&state, &form).await {
        Ok(token) => token,
        Err(error) => return render_form(add_code_error(form, error)),
    };
    let path = Some(form.get_value("next")).filter(|path| is_back_office_path(path)).unwrap_or(HOME_PATH);
    Ok((cookies.add(create_cookie(&state.config, token)), Redirect::to(path)).into_response())
}

pub async fn sign_out_organiser(
    State(state): State<AppState>,
    Extension(organiser): Extension<AuthOrganiser>,
    cookies: CookieJar,
    _: VerifiedForm,
) -> PageResult {
    auth_sessions::sign_out_organiser(&state.db, &organiser.cookie_token).await?;
    Ok((cookies.remove(create_cookie(&state.config, String::new())), Redirect::to(SIGN_IN_PATH))
        .into_response())
}

async fn verify_code(state: &AppState, form: &Form) -> Result<String, AppError> {
    let email = form.read_email("email")?;
    auth_sessions::sign_in_organiser(
        &state.db,
        &state.keys,
        &email,
        form.get_value("code"),
        state.clock.now(),
    )
    .await
}

fn is_back_office_path(path: &str) -> bool {
    path.starts_with("/admin/")
        && path.bytes().all(|byte| byte.is_ascii_alphanumeric() || b"/-".contains(&byte))
}

fn render_form(form: Form) -> PageResult {
    render_page_with_status(form.status, SignInPage { form })
}
