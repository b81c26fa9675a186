use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}
