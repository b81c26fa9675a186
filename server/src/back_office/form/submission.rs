//! Reads a `Form` from a URL-encoded or multipart request body.

use axum::extract::multipart::MultipartError;
use axum::extract::{FromRequest, Multipart, Request};
use axum::http::{StatusCode, header};

use super::{Form, UploadedFile};
use crate::back_office::display::text::to_mebibytes;
use crate::back_office::response::PageError;
use crate::error::AppError;
use crate::import::MAX_FILE_BYTES;
use crate::services::images::MAX_IMAGE_BYTES;

impl<S: Send + Sync> FromRequest<S> for Form {
    type Rejection = PageError;

    async fn from_request(request: Request, state: &S) -> Result<Self, PageError> {
        let content_type = request.headers().get(header::CONTENT_TYPE);
        if content_type.is_some_and(|value| value.as_bytes().starts_with(b"multipart/form-data")) {
            let multipart = Multipart::from_request(request, state).await;
            let multipart = multipart.map_err(|rejection| create_body_error(rejection.status()))?;
            return read_multipart(multipart).await.map_err(|error| create_body_error(error.status()));
        }
        let values = axum::Form::from_request(request, state).await;
        let axum::Form(values) = values.map_err(|rejection| create_body_error(rejection.status()))?;
        Ok(Self { values, ..Self::default() })
    }
}

async fn read_multipart(mut multipart: Multipart) -> Result<Form, MultipartError> {
    let mut form = Form::default();
    while let Some(field) = multipart.next_field().await? {
        match field.file_name().map(str::to_owned) {
            None => form.values.push((field.name().unwrap_or_default().to_owned(), field.text().await?)),
            // A file input with no file chosen.
            Some(name) if name.is_empty() => {}
            Some(name) => form.file = Some(UploadedFile { name, content: field.bytes().await? }),
        }
    }
    Ok(form)
}

fn create_body_error(status: StatusCode) -> PageError {
    if status == StatusCode::PAYLOAD_TOO_LARGE {
        return PageError(AppError::PayloadTooLarge(format!(
            "That was too much to send. An image can be up to {} MiB, and a spreadsheet up to {} MiB.",
            to_mebibytes(MAX_IMAGE_BYTES),
            to_mebibytes(MAX_FILE_BYTES),
        )));
    }
    PageError(AppError::unprocessable(
        "malformed_request",
        "The form did not arrive whole. Go back and send it again.",
    ))
}
