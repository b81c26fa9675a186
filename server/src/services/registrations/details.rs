//! The fields of the registration form and their rules.

use sea_orm::ActiveValue::Set;
use validator::{Validate, ValidationError};

use crate::entities::enums::{AustralianState, JobRole};
use crate::entities::registration;
use crate::error::AppError;
use crate::services::validation::require_condition;
use crate::values::mobile::normalise_mobile;

const MAX_CPD_NUMBER_LENGTH: usize = 30;
const MOBILE_MESSAGE: &str = "Enter an Australian mobile, like 0491 570 156";

#[derive(Debug, Validate)]
pub struct RegistrationDetails {
    #[validate(length(min = 1, max = 60, message = "Enter a first name of up to 60 characters"))]
    pub first_name: String,
    #[validate(length(min = 1, max = 60, message = "Enter a last name of up to 60 characters"))]
    pub last_name: String,
    pub job_role: JobRole,
    #[validate(length(min = 1, max = 120, message = "Enter a practice or company of up to 120 characters"))]
    pub company: String,
    pub state: AustralianState,
    #[validate(custom(function = validate_mobile))]
    pub mobile: String,
    /// An empty string is stored as NULL.
    #[validate(custom(function = validate_cpd_number))]
    pub cpd_number: Option<String>,
}

impl From<registration::Model> for RegistrationDetails {
    fn from(stored: registration::Model) -> Self {
        let registration::Model {
            first_name, last_name, job_role, company, state, mobile, cpd_number, ..
        } = stored;
        Self { first_name, last_name, job_role, company, state, mobile, cpd_number }
    }
}

impl RegistrationDetails {
    /// Validates every field and returns a model in which only the form's columns are set.
    pub(super) fn into_validated_model(self) -> Result<registration::ActiveModel, AppError> {
        self.validate()?;
        let mobile = normalise_mobile(&self.mobile)
            .ok_or_else(|| AppError::invalid_field("mobile", MOBILE_MESSAGE))?;
        Ok(registration::ActiveModel {
            first_name: Set(self.first_name),
            last_name: Set(self.last_name),
            job_role: Set(self.job_role),
            company: Set(self.company),
            state: Set(self.state),
            mobile: Set(mobile),
            cpd_number: Set(self.cpd_number.filter(|number| !number.is_empty())),
            ..Default::default()
        })
    }
}

fn validate_mobile(mobile: &str) -> Result<(), ValidationError> {
    require_condition(normalise_mobile(mobile).is_some(), MOBILE_MESSAGE)
}

fn validate_cpd_number(number: &str) -> Result<(), ValidationError> {
    let is_valid =
        number.len() <= MAX_CPD_NUMBER_LENGTH && number.bytes().all(|byte| byte.is_ascii_alphanumeric());
    require_condition(is_valid, "Use up to 30 letters and digits")
}

/// A field that is `None` keeps its stored value.
pub struct RegistrationUpdate {
    pub first_name: Option<String>,
    pub last_name: Option<String>,
    pub job_role: Option<JobRole>,
    pub company: Option<String>,
    pub state: Option<AustralianState>,
    pub mobile: Option<String>,
    /// `Some(None)` removes the number.
    pub cpd_number: Option<Option<String>>,
}

impl RegistrationUpdate {
    pub(super) fn merge_with_stored(self, stored: registration::Model) -> RegistrationDetails {
        RegistrationDetails {
            first_name: self.first_name.unwrap_or(stored.first_name),
            last_name: self.last_name.unwrap_or(stored.last_name),
            job_role: self.job_role.unwrap_or(stored.job_role),
            company: self.company.unwrap_or(stored.company),
            state: self.state.unwrap_or(stored.state),
            mobile: self.mobile.unwrap_or(stored.mobile),
            cpd_number: self.cpd_number.unwrap_or(stored.cpd_number),
        }
    }
}
