use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum_extra::headers::authorization::Bearer;
use axum_extra::headers::{Authorization, HeaderMapExt};
use uuid::Uuid;

use crate::error::AppError;
use crate::services::auth_sessions;
use crate::state::AppState;

/// The caller, identified by a bearer token whose `AuthSession` is neither revoked nor expired.
#[derive(Clone, Copy)]
pub struct AuthUser {
    pub id: Uuid,
    pub auth_session_id: Uuid,
}

impl FromRequestParts<AppState> for AuthUser {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, AppError> {
        let SignedToken { auth_session_id } = SignedToken::from_request_parts(parts, state).await?;
        let id = auth_sessions::authenticate_user(&state.db, auth_session_id, state.clock.now()).await?;
        Ok(Self { id, auth_session_id })
    }
}

/// A bearer token with a valid signature. It may be revoked: the handler must authenticate `auth_session_id`.
pub struct SignedToken {
    pub auth_session_id: Uuid,
}

impl FromRequestParts<AppState> for SignedToken {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, AppError> {
        let bearer = parts.headers.typed_get::<Authorization<Bearer>>().ok_or(AppError::Unauthorized)?;
        Ok(Self { auth_session_id: state.keys.verify_token(bearer.token())? })
    }
}
