//! The HTTP representation of `AppError`.

use axum::Json;
use axum::http::{HeaderValue, StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

use crate::error::{AppError, FieldErrors};

#[derive(Serialize, ToSchema)]
pub struct ErrorBody {
    /// Stable identifier, such as `voting_closed`.
    code: &'static str,
    /// Text for the app's user.
    message: String,
    /// Message per field name; present for validation errors.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(value_type = Option<std::collections::BTreeMap<String, String>>, nullable = false)]
    fields: Option<FieldErrors>,
}

impl AppError {
    pub fn get_status_and_code(&self) -> (StatusCode, &'static str) {
        match self {
            Self::Unauthorized => (StatusCode::UNAUTHORIZED, "unauthorized"),
            Self::Forbidden { code, .. } => (StatusCode::FORBIDDEN, code),
            Self::NotFound { code, .. } => (StatusCode::NOT_FOUND, code),
            Self::PayloadTooLarge(_) => (StatusCode::PAYLOAD_TOO_LARGE, "payload_too_large"),
            Self::Validation(_) => (StatusCode::UNPROCESSABLE_ENTITY, "validation_failed"),
            Self::Unprocessable { code, .. } => (StatusCode::UNPROCESSABLE_ENTITY, code),
            Self::RateLimited { .. } => (StatusCode::TOO_MANY_REQUESTS, "rate_limited"),
            Self::Unavailable { .. } => (StatusCode::SERVICE_UNAVAILABLE, "unavailable"),
            Self::Internal { .. } => (StatusCode::INTERNAL_SERVER_ERROR, "internal_error"),
        }
    }
}

impl IntoResponse for AppError {
    fn into_response(self) -> Response {
        if let Self::Unavailable { cause, .. } | Self::Internal { cause } = &self {
            tracing::error!(cause, "request failed");
        }
        let (status, code) = self.get_status_and_code();
        let fields = if let Self::Validation(fields) = &self { Some(fields.clone()) } else { None };
        let mut response =
            (status, Json(ErrorBody { code, message: self.to_string(), fields })).into_response();
        if let Self::RateLimited { retry_after, .. } = self {
            let seconds = retry_after.as_seconds_f64().ceil() as u64;
            response.headers_mut().insert(header::RETRY_AFTER, HeaderValue::from(seconds));
        }
        response
    }
}

pub async fn reject_unknown_route() -> AppError {
    AppError::unknown_route()
}

pub async fn reject_unknown_method() -> (StatusCode, Json<ErrorBody>) {
    let message = "This address does not accept that method.".to_owned();
    (StatusCode::METHOD_NOT_ALLOWED, Json(ErrorBody { code: "method_not_allowed", message, fields: None }))
}
