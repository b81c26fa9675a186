//! Pages for organisers under `/admin`, and the public page at `/delete-account`.

mod access;
mod assets;
mod context;
mod display;
mod flash;
mod form;
mod pages;
mod response;
mod routes;

use std::time::Duration;

use axum::Router;
use axum::extract::Request;
use axum::http::{HeaderValue, header};
use axum::middleware::{Next, from_fn, from_fn_with_state, map_response};
use axum::response::{IntoResponse, Response};
use axum::routing::get;
use response::{PageError, PageResult};
pub use routes::list_organiser_routes;
use tower_http::csrf::CsrfLayer;

use crate::error::AppError;
use crate::state::AppState;

/// Longer than the API's timeout, because it includes the upload of a photo or spreadsheet.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(120);
const CONTENT_SECURITY_POLICY: &str =
    "default-src 'self'; object-src 'none'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'";

pub fn create_router(state: &AppState) -> Router<AppState> {
    let organiser_router = list_organiser_routes()
        .into_iter()
        .fold(Router::new(), |router, (path, handlers)| router.route(&path, handlers))
        .method_not_allowed_fallback(response::show_not_found)
        .route_layer(from_fn(flash::clear_shown_flash))
        .route_layer(from_fn_with_state(state.clone(), access::require_organiser));
    // The public forms have no CSRF token, so this check of the browser's headers is their protection.
    let cross_origin_guard =
        CsrfLayer::new().with_rejection_response(|_| PageError(access::create_csrf_error()).into_response());

    organiser_router
        .route(access::SIGN_IN_PATH, get(pages::sign_in::show_form).post(pages::sign_in::submit_form))
        .route(
            "/delete-account",
            get(pages::delete_account::show_form).post(pages::delete_account::submit_form),
        )
        .route("/static/{version}/{name}", get(assets::get_asset))
        .layer((map_response(add_security_headers), cross_origin_guard, from_fn(enforce_timeout)))
}

async fn add_security_headers(mut response: Response) -> Response {
    let headers = response.headers_mut();
    headers.insert(header::CONTENT_SECURITY_POLICY, HeaderValue::from_static(CONTENT_SECURITY_POLICY));
    headers.insert(header::REFERRER_POLICY, HeaderValue::from_static("same-origin"));
    headers.insert(header::X_CONTENT_TYPE_OPTIONS, HeaderValue::from_static("nosniff"));
    headers.entry(header::CACHE_CONTROL).or_insert(HeaderValue::from_static("no-store"));
    response
}

async fn enforce_timeout(request: Request, next: Next) -> PageResult {
    let response = tokio::time::timeout(REQUEST_TIMEOUT, next.run(request)).await;
    Ok(response.map_err(AppError::timeout)?)
}
