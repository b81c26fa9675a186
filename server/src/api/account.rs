use axum::extract::State;
use axum::response::NoContent;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::AppError;
use crate::extractors::AuthUser;
use crate::services::account_deletion;
use crate::state::AppState;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(delete_account))
}

/// Delete the caller's account and everything that it owns
#[utoipa::path(delete, path = "/account", responses((status = NO_CONTENT)))]
pub async fn delete_account(State(state): State<AppState>, user: AuthUser) -> Result<NoContent, AppError> {
    account_deletion::delete_account(&state.db, user.id, state.clock.now()).await?;
    Ok(NoContent)
}
