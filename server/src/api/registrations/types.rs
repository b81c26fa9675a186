//! Wire types of registrations.

use serde::{Deserialize, Serialize};
use time::OffsetDateTime;
use time::serde::rfc3339;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::api::nullable::deserialize_nullable;
use crate::entities::enums::{AustralianState, JobRole, RegistrationStatus};
use crate::entities::registration;
use crate::services::registrations::{RegistrationDetails, RegistrationUpdate};
use crate::values::text::Text;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RegistrationRequest {
    pub event_id: Uuid,
    first_name: Text,
    last_name: Text,
    job_role: JobRole,
    company: Text,
    state: AustralianState,
    /// An Australian mobile number, such as `0491 570 156`.
    mobile: Text,
    cpd_number: Option<Text>,
}

impl From<RegistrationRequest> for RegistrationDetails {
    fn from(request: RegistrationRequest) -> Self {
        Self {
            first_name: request.first_name.into(),
            last_name: request.last_name.into(),
            job_role: request.job_role,
            company: request.company.into(),
            state: request.state,
            mobile: request.mobile.into(),
            cpd_number: request.cpd_number.map(Into::into),
        }
    }
}

/// An absent field keeps its stored value.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RegistrationUpdateRequest {
    first_name: Option<Text>,
    last_name: Option<Text>,
    job_role: Option<JobRole>,
    company: Option<Text>,
    state: Option<AustralianState>,
    mobile: Option<Text>,
    /// `null` or an empty string removes the number.
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[schema(value_type = Option<String>)]
    cpd_number: Option<Option<Text>>,
}

impl From<RegistrationUpdateRequest> for RegistrationUpdate {
    fn from(request: RegistrationUpdateRequest) -> Self {
        Self {
            first_name: request.first_name.map(Into::into),
            last_name: request.last_name.map(Into::into),
            job_role: request.job_role,
            company: request.company.map(Into::into),
            state: request.state,
            mobile: request.mobile.map(Into::into),
            cpd_number: request.cpd_number.map(|number| number.map(Into::into)),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Registration)]
pub struct RegistrationResponse {
    id: Uuid,
    event_id: Uuid,
    user_id: Uuid,
    first_name: String,
    last_name: String,
    job_role: JobRole,
    company: String,
    state: AustralianState,
    mobile: String,
    #[schema(required)]
    cpd_number: Option<String>,
    /// The payload of the badge QR code: `cuspid_` and 32 hexadecimal digits.
    badge_token: String,
    /// Eight characters for manual entry.
    badge_code: String,
    status: RegistrationStatus,
    #[serde(with = "rfc3339::option")]
    #[schema(required)]
    checked_in_at: Option<OffsetDateTime>,
    #[serde(with = "rfc3339")]
    created_at: OffsetDateTime,
}

impl From<registration::Model> for RegistrationResponse {
    fn from(registration: registration::Model) -> Self {
        Self {
            id: registration.id,
            event_id: registration.event_id,
            user_id: registration.user_id,
            first_name: registration.first_name,
            last_name: registration.last_name,
            job_role: registration.job_role,
            company: registration.company,
            state: registration.state,
            mobile: registration.mobile,
            cpd_number: registration.cpd_number,
            badge_token: registration.badge_token,
            badge_code: registration.badge_code,
            status: registration.status,
            checked_in_at: registration.checked_in_at,
            created_at: registration.created_at,
        }
    }
}
