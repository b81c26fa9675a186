//! A form's values as text, with its errors. A rejected form is rendered again exactly as it was typed.
//!
//! Field names are the camelCase keys of `AppError::Validation`.

mod submission;

use std::fmt::Display;
use std::str::FromStr;

use axum::http::StatusCode;
use bytes::Bytes;
use sea_orm::ActiveEnum;
use uuid::Uuid;

use super::response::report_error;
use crate::error::{AppError, FieldErrors};
use crate::values::email::Email;
use crate::values::text::Text;

/// The hidden field of an edit form that identifies the stored state it was filled from.
pub const VERSION_FIELD: &str = "version";
/// The checkbox of a stale form with which the organiser chooses to replace the newer edit.
const REPLACED_VERSION_FIELD: &str = "replacedVersion";
const CHOICE_MESSAGE: &str = "Choose an option from the list";

#[derive(Clone)]
pub struct UploadedFile {
    pub name: String,
    pub content: Bytes,
}

#[derive(Default)]
pub struct Form {
    pub values: Vec<(String, String)>,
    /// No form has more than one file input.
    pub file: Option<UploadedFile>,
    pub field_errors: FieldErrors,
    /// An error that belongs to no field.
    pub error_message: Option<String>,
    /// The stored version, when it is newer than the one in `VERSION_FIELD`.
    pub newer_version: Option<String>,
    pub status: StatusCode,
}

impl Form {
    pub fn with_value(mut self, name: &str, value: impl Display) -> Self {
        self.set_value(name, value);
        self
    }

    /// Sets one entry per item, so `None` leaves the field empty.
    pub fn with_values(mut self, name: &str, values: impl IntoIterator<Item: Display>) -> Self {
        self.values.extend(values.into_iter().map(|value| (name.to_owned(), value.to_string())));
        self
    }

    pub fn set_value(&mut self, name: &str, value: impl Display) {
        self.values.retain(|(key, _)| key != name);
        self.values.push((name.to_owned(), value.to_string()));
    }

    pub fn with_error(self, error: AppError) -> Self {
        if let AppError::Validation(field_errors) = error {
            return Self { field_errors, status: StatusCode::UNPROCESSABLE_ENTITY, ..self };
        }
        let (status, message) = report_error(error);
        Self { error_message: Some(message), status, ..self }
    }

    /// Like `with_error`, but a stale form also offers to replace `stored_version`.
    pub fn with_edit_error(mut self, error: AppError, stored_version: String) -> Self {
        let expected_version = self.get_expected_version().to_owned();
        self.newer_version = Some(stored_version).filter(|version| *version != expected_version);
        self.with_value(VERSION_FIELD, expected_version).with_error(error)
    }

    pub fn get_expected_version(&self) -> &str {
        self.get_value(if self.has_field(REPLACED_VERSION_FIELD) {
            REPLACED_VERSION_FIELD
        } else {
            VERSION_FIELD
        })
    }

    pub fn list_values(&self, name: &str) -> Vec<&str> {
        self.values.iter().filter(|(key, _)| key == name).map(|(_, value)| value.as_str()).collect()
    }

    /// Returns an empty string for an absent field.
    pub fn get_value(&self, name: &str) -> &str {
        self.values.iter().find(|(key, _)| key == name).map_or("", |(_, value)| value)
    }

    /// A browser omits an unticked checkbox and each submit button but the pressed one.
    pub fn has_field(&self, name: &str) -> bool {
        self.values.iter().any(|(key, _)| key == name)
    }

    pub fn get_error(&self, name: &str) -> Option<&String> {
        self.field_errors.get(name)
    }

    pub fn parse_field<T, E: Into<String>>(
        &self,
        name: &str,
        parse: impl FnOnce(&str) -> Result<T, E>,
    ) -> Result<T, AppError> {
        parse(self.get_value(name).trim()).map_err(|message| AppError::invalid_field(name, message))
    }

    pub fn read_text(&self, name: &str) -> Result<String, AppError> {
        // Browsers submit each line break as CRLF.
        Ok(self.parse_field(name, Text::from_str)?.replace("\r\n", "\n"))
    }

    pub fn read_email(&self, name: &str) -> Result<Email, AppError> {
        self.parse_field(name, Email::from_str)
    }

    pub fn read_integer<T: FromStr>(&self, name: &str) -> Result<T, AppError> {
        self.parse_field(name, |value| value.parse().or(Err("Enter a whole number, using digits only")))
    }

    pub fn read_decimal(&self, name: &str) -> Result<f64, AppError> {
        self.parse_field(name, |value| {
            value.parse().ok().filter(|number: &f64| number.is_finite()).ok_or("Enter a number")
        })
    }

    pub fn read_choice<E: ActiveEnum<Value = String>>(&self, name: &str) -> Result<E, AppError> {
        self.parse_field(name, |value| E::try_from_value(&value.to_owned()).or(Err(CHOICE_MESSAGE)))
    }

    pub fn read_id(&self, name: &str) -> Result<Uuid, AppError> {
        self.parse_field(name, |value| value.parse().or(Err(CHOICE_MESSAGE)))
    }

    pub fn read_ids(&self, name: &str) -> Result<Vec<Uuid>, AppError> {
        let ids: Result<_, _> = self.list_values(name).into_iter().map(Uuid::from_str).collect();
        ids.map_err(|_| AppError::invalid_field(name, CHOICE_MESSAGE))
    }

    /// Returns `None` for a blank field, and otherwise the result of `read`.
    pub fn read_optional<T>(
        &self,
        name: &str,
        read: impl FnOnce(&Self, &str) -> Result<T, AppError>,
    ) -> Result<Option<T>, AppError> {
        if self.get_value(name).trim().is_empty() { Ok(None) } else { read(self, name).map(Some) }
    }
}
