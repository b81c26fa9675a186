//! Rules and errors that several forms share.

use validator::{ValidationError, ValidationErrors};

use crate::error::AppError;

const MAX_LIST_ITEM_COUNT: usize = 100;
const MAX_LIST_ITEM_LENGTH: usize = 200;

pub fn create_field_error(message: impl Into<String>) -> ValidationError {
    ValidationError::new("invalid").with_message(message.into().into())
}

pub fn require_condition(is_valid: bool, message: &str) -> Result<(), ValidationError> {
    if is_valid { Ok(()) } else { Err(create_field_error(message)) }
}

pub fn require_no_errors(errors: ValidationErrors) -> Result<(), AppError> {
    if errors.is_empty() { Ok(()) } else { Err(errors.into()) }
}

pub fn validate_list(items: &[String]) -> Result<(), ValidationError> {
    require_condition(items.len() <= MAX_LIST_ITEM_COUNT, "List up to 100 items")?;
    require_condition(
        items.iter().all(|item| item.chars().count() <= MAX_LIST_ITEM_LENGTH),
        "Use up to 200 characters per item, with semicolons between items",
    )
}

pub fn create_stale_edit_error(noun: &str) -> AppError {
    let message =
        format!("Someone else changed this {noun} after you opened it, so your edit was not saved.");
    AppError::unprocessable("stale_edit", message)
}
