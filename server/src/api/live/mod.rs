//! The WebSocket that tells open apps when to sync.

mod connection;
pub mod messages;

use axum::extract::State;
use axum::extract::ws::WebSocketUpgrade;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::http::{HeaderMap, header};
use axum::response::Response;

use crate::error::AppError;
use crate::extractors::AuthUser;
use crate::state::AppState;

/// Several times the size of an `authenticate` message. The default read buffer takes 128 KiB per socket.
const MAX_CLIENT_MESSAGE_BYTES: usize = 1024;
/// Limits the memory that a client takes by not reading.
const MAX_UNSENT_BYTES: usize = 4096;

/// Open a WebSocket that reports changes
///
/// The client sends `LiveClientMessage` and receives `LiveServerMessage`.
#[utoipa::path(get, path = "/live", responses((status = SWITCHING_PROTOCOLS)))]
pub async fn open_live_connection(
    State(state): State<AppState>,
    header_user: Result<AuthUser, AppError>,
    headers: HeaderMap,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> Result<Response, AppError> {
    let expects_token_message = upgrade.is_ok() && !headers.contains_key(header::AUTHORIZATION);
    let header_user = if expects_token_message { None } else { Some(header_user?) };
    let upgrade = upgrade.map_err(|_| {
        AppError::unprocessable("websocket_required", "This address accepts only WebSockets.")
    })?;
    Ok(upgrade
        .read_buffer_size(MAX_CLIENT_MESSAGE_BYTES)
        .max_frame_size(MAX_CLIENT_MESSAGE_BYTES)
        .max_message_size(MAX_CLIENT_MESSAGE_BYTES)
        .write_buffer_size(0)
        .max_write_buffer_size(MAX_UNSENT_BYTES)
        .on_upgrade(move |socket| connection::run_connection(socket, state, header_user)))
}
