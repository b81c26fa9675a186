//! The organiser's cookie, and the guards that depend on it.

use axum::extract::{FromRequest, Request, State};
use axum::http::{Extensions, Method};
use axum::middleware::Next;
use axum::response::{IntoResponse, Redirect};
use axum_extra::extract::CookieJar;
use axum_extra::extract::cookie::{Cookie, SameSite};
use url::form_urlencoded;

use super::form::Form;
use super::response::{PageError, PageResult};
use crate::config::ServeConfig;
use crate::error::AppError;
use crate::services::organisers::auth_sessions;
use crate::state::AppState;

pub const HOME_PATH: &str = "/admin";
pub const SIGN_IN_PATH: &str = "/admin/sign-in";
const COOKIE_NAME: &str = "cuspid_organiser";

/// The signed-in organiser. `require_organiser` adds it to the request's extensions.
#[derive(Clone)]
pub struct AuthOrganiser {
    pub email: String,
    pub cookie_token: String,
}

impl AuthOrganiser {
    pub fn from_extensions(extensions: &Extensions) -> Result<Self, AppError> {
        extensions.get().cloned().ok_or(AppError::Unauthorized)
    }
}

/// A submitted form that carries the organiser's CSRF token. Every handler that writes extracts one.
pub struct VerifiedForm(pub Form);

impl FromRequest<AppState> for VerifiedForm {
    type Rejection = PageError;

    async fn from_request(request: Request, state: &AppState) -> Result<Self, PageError> {
        let organiser = AuthOrganiser::from_extensions(request.extensions())?;
        let form = Form::from_request(request, state).await?;
        if !state.keys.verify_csrf_token(&organiser.cookie_token, form.get_value("csrfToken")) {
            return Err(create_csrf_error().into());
        }
        Ok(Self(form))
    }
}

pub fn create_csrf_error() -> AppError {
    let message =
        "This form is out of date or came from another site. Go back, reload the page and try again.";
    AppError::forbidden("csrf_check_failed", message)
}

pub fn create_cookie(config: &ServeConfig, token: String) -> Cookie<'static> {
    let is_https = config.public_url.as_ref().is_some_and(|url| url.scheme() == "https");
    Cookie::build((COOKIE_NAME, token))
        .path(HOME_PATH)
        .http_only(true)
        .same_site(SameSite::Lax)
        .secure(is_https)
        .build()
}

/// Redirects to the sign-in page unless the request has a valid cookie.
pub async fn require_organiser(
    State(state): State<AppState>,
    cookies: CookieJar,
    mut request: Request,
    next: Next,
) -> PageResult {
    let cookie_token = cookies.get(COOKIE_NAME).map_or("", Cookie::value).to_owned();
    let email = match auth_sessions::authenticate_organiser(&state.db, &cookie_token, state.clock.now()).await
    {
        Err(AppError::Unauthorized) => return Ok(Redirect::to(&create_sign_in_url(&request)).into_response()),
        result => result?,
    };
    request.extensions_mut().insert(AuthOrganiser { email, cookie_token });
    Ok(next.run(request).await)
}

fn create_sign_in_url(request: &Request) -> String {
    let path = request.uri().path();
    if request.method() != Method::GET || path == HOME_PATH {
        return SIGN_IN_PATH.to_owned();
    }
    format!("{SIGN_IN_PATH}?next={}", form_urlencoded::byte_serialize(path.as_bytes()).collect::<String>())
}
