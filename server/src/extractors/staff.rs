//! Callers who hold a staff role for the resource that the path's only parameter identifies.

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use uuid::Uuid;

use super::{AuthUser, ValidatedPath};
use crate::entities::{event, exhibitor};
use crate::error::AppError;
use crate::services::roles;
use crate::state::AppState;

/// Kiosk staff of the event in `/events/{id}`.
pub struct KioskStaff {
    pub event: event::Model,
}

impl FromRequestParts<AppState> for KioskStaff {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, AppError> {
        let (user_id, event_id) = extract_user_and_resource_ids(parts, state).await?;
        Ok(Self { event: roles::require_kiosk_staff(&state.db, user_id, event_id).await? })
    }
}

/// Staff of the exhibitor in `/exhibitors/{id}`.
pub struct ExhibitorStaff {
    pub user_id: Uuid,
    pub exhibitor: exhibitor::Model,
}

impl FromRequestParts<AppState> for ExhibitorStaff {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, AppError> {
        let (user_id, exhibitor_id) = extract_user_and_resource_ids(parts, state).await?;
        let exhibitor = roles::require_exhibitor_staff(&state.db, user_id, exhibitor_id).await?;
        Ok(Self { user_id, exhibitor })
    }
}

async fn extract_user_and_resource_ids(
    parts: &mut Parts,
    state: &AppState,
) -> Result<(Uuid, Uuid), AppError> {
    let user = AuthUser::from_request_parts(parts, state).await?;
    let ValidatedPath(resource_id) = ValidatedPath::from_request_parts(parts, state).await?;
    Ok((user.id, resource_id))
}
