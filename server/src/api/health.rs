use axum::extract::State;

use crate::error::AppError;
use crate::state::AppState;

/// Check that the database responds
#[utoipa::path(get, path = "/health", security(()), responses((status = OK)))]
pub async fn get_health(State(state): State<AppState>) -> Result<(), AppError> {
    Ok(state.db.ping().await?)
}
