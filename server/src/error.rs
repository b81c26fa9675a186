//! The error type of all services and handlers.

use std::collections::BTreeMap;

use heck::ToLowerCamelCase;
use sea_orm::{DbErr, RuntimeErr, SqlErr, sqlx};
use time::Duration;
use validator::ValidationErrors;

/// Maps a camelCase field name to a message for the user.
pub type FieldErrors = BTreeMap<String, String>;

/// `Display` gives the message for the user; it never includes an internal cause.
#[derive(Debug, thiserror::Error)]
pub enum AppError {
    #[error("Please sign in again.")]
    Unauthorized,
    #[error("{message}")]
    Forbidden { code: &'static str, message: String },
    #[error("{message}")]
    NotFound { code: &'static str, message: String },
    #[error("{0}")]
    PayloadTooLarge(String),
    #[error("{}", .0.values().cloned().collect::<Vec<_>>().join("; "))]
    Validation(FieldErrors),
    /// Well-formed input that a business rule rejects, or input that cannot be parsed.
    #[error("{message}")]
    Unprocessable { code: &'static str, message: String },
    #[error("{message}")]
    RateLimited { message: String, retry_after: Duration },
    #[error("{message}")]
    Unavailable { message: &'static str, cause: String },
    #[error("Something went wrong on our side. Please try again.")]
    Internal { cause: String },
}

impl AppError {
    pub fn forbidden(code: &'static str, message: impl Into<String>) -> Self {
        Self::Forbidden { code, message: message.into() }
    }

    pub fn not_found(code: &'static str, message: impl Into<String>) -> Self {
        Self::NotFound { code, message: message.into() }
    }

    pub fn unknown_route() -> Self {
        Self::not_found("not_found", "There is nothing at this address.")
    }

    pub fn timeout(cause: impl std::fmt::Display) -> Self {
        Self::Unavailable { message: "That took too long. Please try again.", cause: cause.to_string() }
    }

    pub fn unprocessable(code: &'static str, message: impl Into<String>) -> Self {
        Self::Unprocessable { code, message: message.into() }
    }

    pub fn invalid_field(field: impl Into<String>, message: impl Into<String>) -> Self {
        Self::Validation(FieldErrors::from([(field.into(), message.into())]))
    }

    pub fn internal(cause: impl std::fmt::Display) -> Self {
        Self::Internal { cause: cause.to_string() }
    }
}

impl From<DbErr> for AppError {
    fn from(error: DbErr) -> Self {
        // Only the `Display` output is kept: `Debug` includes row values such as badge tokens.
        let cause = error.to_string();
        if is_transient(&error) {
            Self::Unavailable { message: "Cuspid is unavailable right now. Please try again shortly.", cause }
        } else if is_race_with_deletion(&error) {
            tracing::warn!(cause, "write conflicted with a concurrent change");
            Self::unprocessable(
                "concurrent_change",
                "That has just been changed or removed, so nothing was saved.",
            )
        } else {
            Self::Internal { cause }
        }
    }
}

/// Services read a row before they refer to it or update it, so these errors mean that it has since changed.
fn is_race_with_deletion(error: &DbErr) -> bool {
    matches!(error, DbErr::RecordNotUpdated)
        || matches!(error.sql_err(), Some(SqlErr::ForeignKeyConstraintViolation(_)))
}

/// SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention.
const TRANSIENT_SQLSTATE_CLASSES: [&str; 4] = ["08", "40", "53", "57"];

fn is_transient(error: &DbErr) -> bool {
    match error {
        DbErr::ConnectionAcquire(_) | DbErr::Conn(_) => true,
        DbErr::Exec(RuntimeErr::SqlxError(error)) | DbErr::Query(RuntimeErr::SqlxError(error)) => {
            match &**error {
                sqlx::Error::Database(error) => error.code().is_some_and(|code| {
                    TRANSIENT_SQLSTATE_CLASSES.iter().any(|class| code.starts_with(class))
                }),
                sqlx::Error::Io(_)
                | sqlx::Error::Tls(_)
                | sqlx::Error::PoolTimedOut
                | sqlx::Error::PoolClosed => true,
                _ => false,
            }
        }
        _ => false,
    }
}

impl From<ValidationErrors> for AppError {
    fn from(errors: ValidationErrors) -> Self {
        let fields = errors
            .field_errors()
            .into_iter()
            .filter_map(|(field, errors)| Some((field.to_lower_camel_case(), errors.first()?.to_string())));
        Self::Validation(fields.collect())
    }
}
