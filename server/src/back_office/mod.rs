//! Pages for organisers, under `/admin`.

use axum::Router;

use crate::state::AppState;

pub fn create_router(_state: &AppState) -> Router<AppState> {
    Router::new()
}
