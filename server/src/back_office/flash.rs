//! The outcome of an action, carried in a cookie to the page that follows its redirect.

use axum::extract::Request;
use axum::middleware::Next;
use axum::response::{IntoResponse, Redirect, Response};
use axum_extra::extract::CookieJar;
use axum_extra::extract::cookie::{Cookie, SameSite};
use time::Duration;

use super::access::HOME_PATH;
use super::response::report_error;
use crate::error::AppError;

const COOKIE_NAME: &str = "cuspid_flash";

pub struct Flash {
    pub is_error: bool,
    pub message: String,
}

pub fn read_flash(cookies: &CookieJar) -> Option<Flash> {
    let (kind, message) = cookies.get(COOKIE_NAME)?.value().split_once(':')?;
    Some(Flash { is_error: kind == "error", message: message.to_owned() })
}

pub fn redirect_with_success(url: &str, message: &str) -> Response {
    redirect_with_cookie(url, format!("success:{message}"))
}

pub fn redirect_with_error(url: &str, error: AppError) -> Response {
    let (_, message) = report_error(error);
    redirect_with_cookie(url, format!("error:{message}"))
}

/// For an action with no input to keep: the page at `url` shows `success_message` or the error.
pub fn redirect_with_outcome<T>(url: &str, outcome: Result<T, AppError>, success_message: &str) -> Response {
    match outcome {
        Ok(_) => redirect_with_success(url, success_message),
        Err(error) => redirect_with_error(url, error),
    }
}

pub async fn clear_shown_flash(cookies: CookieJar, request: Request, next: Next) -> Response {
    let response = next.run(request).await;
    if response.status().is_redirection() {
        return response;
    }
    (cookies.remove(Cookie::build(COOKIE_NAME).path(HOME_PATH)), response).into_response()
}

fn redirect_with_cookie(url: &str, value: String) -> Response {
    let cookie = Cookie::build((COOKIE_NAME, value))
        .path(HOME_PATH)
        .http_only(true)
        .same_site(SameSite::Lax)
        .max_age(Duration::MINUTE);
    (CookieJar::new().add(cookie), Redirect::to(url)).into_response()
}
