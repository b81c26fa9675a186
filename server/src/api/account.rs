use axum::extract::State;
use axum::response::NoContent;

use crate::error::AppError;
use crate::extractors::AuthUser;
use crate::services::account_deletion;
use crate::state::AppState;

/// Delete the caller's account and everything that it owns
#[utoipa::path(delete, path = "/account", responses((status = NO_CONTENT)))]
pub async fn delete_account(State(state): State<AppState>, user: AuthUser) -> Result<NoContent, AppError> {
    account_deletion::delete_account(&state.db, user.id, state.clock.now()).await?;
    Ok(NoContent)
}
