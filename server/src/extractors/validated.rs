//! Typed request input. These extractors check syntax and types; services check the business rules.

use axum::body::Bytes;
use axum::extract::rejection::{BytesRejection, PathRejection, QueryRejection};
use axum::extract::{FromRequest, FromRequestParts, Path, Query, Request};
use axum::http::StatusCode;
use serde::de::DeserializeOwned;

use crate::error::AppError;

pub const MAX_JSON_BODY_BYTES: usize = 64 * 1024;

#[derive(FromRequestParts)]
#[from_request(via(Path), rejection(AppError))]
pub struct ValidatedPath<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(Query), rejection(AppError))]
pub struct ValidatedQuery<T>(pub T);

pub struct ValidatedJson<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequest<S> for ValidatedJson<T> {
    type Rejection = AppError;

    async fn from_request(request: Request, state: &S) -> Result<Self, AppError> {
        let body = Bytes::from_request(request, state).await?;
        // Parsing in two steps keeps line and column numbers out of the field messages.
        let object: serde_json::Map<_, _> = serde_json::from_slice(&body).map_err(create_malformed_error)?;
        serde_path_to_error::deserialize(object).map(Self).map_err(|error| match error.path().iter().next() {
            Some(field) => AppError::invalid_field(field.to_string(), error.inner().to_string()),
            None => create_malformed_error(error.inner()),
        })
    }
}

fn create_malformed_error(cause: impl std::fmt::Display) -> AppError {
    AppError::unprocessable("malformed_request", format!("The request is not valid: {cause}"))
}

impl From<BytesRejection> for AppError {
    fn from(rejection: BytesRejection) -> Self {
        if rejection.status() == StatusCode::PAYLOAD_TOO_LARGE {
            return Self::PayloadTooLarge(format!(
                "The request is larger than {} KiB.",
                MAX_JSON_BODY_BYTES / 1024
            ));
        }
        create_malformed_error(rejection.body_text())
    }
}

impl From<PathRejection> for AppError {
    fn from(rejection: PathRejection) -> Self {
        create_malformed_error(rejection.body_text())
    }
}

impl From<QueryRejection> for AppError {
    fn from(rejection: QueryRejection) -> Self {
        create_malformed_error(rejection.body_text())
    }
}
