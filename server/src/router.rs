//! Routes and middleware.

use std::time::Duration;

use axum::Router;
use axum::extract::{DefaultBodyLimit, MatchedPath, Request};
use axum::http::{HeaderValue, StatusCode, header};
use axum::middleware::map_response;
use axum::response::{IntoResponse, Response};
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::compression::predicate::{DefaultPredicate, Predicate, SizeAbove};
use tower_http::compression::{CompressionLayer, CompressionLevel};
use tower_http::cors::{AllowOrigin, Any, CorsLayer};
use tower_http::request_id::{MakeRequestUuid, PropagateRequestIdLayer, SetRequestIdLayer};
use tower_http::set_header::SetResponseHeaderLayer;
use tower_http::timeout::TimeoutLayer;
use tower_http::trace::{DefaultOnResponse, TraceLayer};
use tracing::{Level, Span};
use utoipa::openapi::OpenApi;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::config::ServeConfig;
use crate::error::AppError;
use crate::extractors::MAX_JSON_BODY_BYTES;
use crate::state::AppState;
use crate::{api, back_office};

const MIN_COMPRESSED_BODY_BYTES: u16 = 1024;
const CORS_MAX_AGE: Duration = Duration::from_secs(3600);

pub fn create_router(state: AppState) -> Router {
    let request_timeout = Duration::from_secs(state.config.request_timeout_seconds);
    let middleware = (
        SetRequestIdLayer::x_request_id(MakeRequestUuid),
        PropagateRequestIdLayer::x_request_id(),
        TraceLayer::new_for_http()
            .make_span_with(create_request_span)
            .on_response(DefaultOnResponse::new().level(Level::INFO)),
        create_cors_layer(&state.config),
        CompressionLayer::new()
            .quality(CompressionLevel::Fastest)
            .compress_when(DefaultPredicate::new().and(SizeAbove::new(MIN_COMPRESSED_BODY_BYTES.into()))),
        CatchPanicLayer::custom(|_| AppError::internal("handler panicked").into_response()),
    );
    // The back office sets its own limits, because it accepts uploads.
    let api_middleware = (
        // A phone's HTTP cache would otherwise keep personal data on disk after sign-out.
        SetResponseHeaderLayer::if_not_present(header::CACHE_CONTROL, HeaderValue::from_static("no-store")),
        DefaultBodyLimit::max(MAX_JSON_BODY_BYTES),
        map_response(replace_timeout_response),
        TimeoutLayer::with_status_code(StatusCode::REQUEST_TIMEOUT, request_timeout),
    );

    Router::from(create_api_router())
        .layer(api_middleware)
        .merge(back_office::create_router(&state))
        .fallback(api::error::reject_unknown_route)
        .method_not_allowed_fallback(api::error::reject_unknown_method)
        .layer(middleware)
        .with_state(state)
}

pub fn create_openapi_document() -> OpenApi {
    api::openapi::complete_document(create_api_router().into_openapi())
}

fn create_api_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(api::health::get_health))
        // Accounts
        .routes(routes!(api::auth::request_code))
        .routes(routes!(api::auth::verify_code))
        .routes(routes!(api::auth::delete_auth_session))
        .routes(routes!(api::users::get_current_user))
        .routes(routes!(api::settings::get_settings, api::settings::put_settings))
        .routes(routes!(api::account::delete_account))
        // Content
        .routes(routes!(api::events::list_events))
        .routes(routes!(api::content::list_sessions))
        .routes(routes!(api::content::list_speakers))
        .routes(routes!(api::content::list_exhibitors))
        .routes(routes!(api::content::list_sponsors))
        .routes(routes!(api::images::get_image))
        .routes(routes!(api::sync::sync_content))
        .routes(routes!(api::live::open_live_connection))
        // Registration and planning
        .routes(routes!(api::registrations::list_registrations, api::registrations::create_registration))
        .routes(routes!(api::registrations::update_registration, api::registrations::cancel_registration))
        .routes(routes!(api::schedule::list_schedule_items))
        .routes(routes!(api::schedule::star_session, api::schedule::unstar_session))
        .routes(routes!(api::preferred_exhibitors::list_preferred_exhibitors))
        .routes(routes!(
            api::preferred_exhibitors::add_preferred_exhibitor,
            api::preferred_exhibitors::remove_preferred_exhibitor
        ))
        .routes(routes!(api::votes::list_votes, api::votes::put_vote))
        // Check-in and CPD
        .routes(routes!(api::check_ins::create_check_in))
        .routes(routes!(api::attendance::list_attendance, api::attendance::create_attendance))
        .routes(routes!(api::roster::list_roster_entries))
        // Networking
        .routes(routes!(api::badges::get_badge))
        .routes(routes!(api::connections::list_connections, api::connections::create_connection))
        .routes(routes!(api::connections::update_connection, api::connections::delete_connection))
        .routes(routes!(api::leads::list_leads))
        .routes(routes!(api::leads::update_lead))
        .routes(routes!(api::leads::list_contact_requests))
        .routes(routes!(api::leads::request_contact))
        .routes(routes!(api::meetings::list_meeting_slots, api::meetings::publish_meeting_slot))
        .routes(routes!(api::meetings::publish_meeting_slot_run))
        .routes(routes!(api::meetings::delete_meeting_slot))
        .routes(routes!(api::meetings::book_meeting_slot, api::meetings::cancel_meeting_booking))
}

/// Records the route template, because the URI can contain a badge token.
fn create_request_span(request: &Request) -> Span {
    let route = request.extensions().get::<MatchedPath>().map(MatchedPath::as_str);
    let request_id = request.headers().get("x-request-id").and_then(|value| value.to_str().ok());
    tracing::info_span!("request", method = %request.method(), route, request_id)
}

fn create_cors_layer(config: &ServeConfig) -> CorsLayer {
    // `AllowOrigin::list` panics on a wildcard.
    let has_wildcard = config.cors_origins.iter().any(|origin| origin == "*");
    let origins =
        if has_wildcard { AllowOrigin::any() } else { AllowOrigin::list(config.cors_origins.clone()) };
    CorsLayer::new()
        .allow_origin(origins)
        .allow_methods(Any)
        .allow_headers([header::AUTHORIZATION, header::CONTENT_TYPE, header::IF_NONE_MATCH])
        .expose_headers([header::DATE, header::ETAG, header::RETRY_AFTER])
        .max_age(CORS_MAX_AGE)
}

/// `TimeoutLayer` responds with an empty body; clients expect 503 and the error body.
async fn replace_timeout_response(response: Response) -> Response {
    if response.status() != StatusCode::REQUEST_TIMEOUT {
        return response;
    }
    AppError::timeout("request exceeded REQUEST_TIMEOUT_SECONDS").into_response()
}
