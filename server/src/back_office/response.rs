//! Pages, downloads and the error page.

use askama::Template;
use axum::extract::rejection::{PathRejection, QueryRejection};
use axum::http::{StatusCode, header};
use axum::response::{Html, IntoResponse, Response};

use crate::error::AppError;

pub type PageResult = Result<Response, PageError>;

/// An `AppError` that responds with a page instead of JSON.
pub struct PageError(pub AppError);

#[derive(Template)]
#[template(path = "back_office/error.html")]
struct ErrorPage {
    title: &'static str,
    message: String,
}

impl IntoResponse for PageError {
    fn into_response(self) -> Response {
        let (status, message) = report_error(self.0);
        let title = match status {
            StatusCode::NOT_FOUND => "Page not found",
            status if status.is_server_error() => "Something went wrong",
            _ => "That did not go through",
        };
        render_page_with_status(status, ErrorPage { title, message })
            .unwrap_or_else(|PageError(error)| error.into_response())
    }
}

impl From<AppError> for PageError {
    fn from(error: AppError) -> Self {
        Self(error)
    }
}

impl From<PathRejection> for PageError {
    fn from(_: PathRejection) -> Self {
        Self(AppError::unknown_route())
    }
}

impl From<QueryRejection> for PageError {
    fn from(_: QueryRejection) -> Self {
        Self(AppError::unknown_route())
    }
}

/// Logs an internal cause as the API does, and returns the status and the message for the user.
pub fn report_error(error: AppError) -> (StatusCode, String) {
    let message = error.to_string();
    (error.into_response().status(), message)
}

pub async fn show_not_found() -> PageError {
    PageError(AppError::unknown_route())
}

pub fn render_page(page: impl Template) -> PageResult {
    render_page_with_status(StatusCode::OK, page)
}

pub fn render_page_with_status(status: StatusCode, page: impl Template) -> PageResult {
    Ok((status, Html(page.render().map_err(AppError::internal)?)).into_response())
}

/// `file_stem` is not escaped: build it from slugs and fixed words.
pub fn create_csv_download(file_stem: &str, content: Vec<u8>) -> Response {
    let disposition = format!("attachment; filename=\"{file_stem}.csv\"");
    let headers =
        [(header::CONTENT_TYPE, "text/csv; charset=utf-8"), (header::CONTENT_DISPOSITION, &disposition)];
    (headers, content).into_response()
}
