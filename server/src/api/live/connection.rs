//! One WebSocket connection, from authentication to its close frame.

use std::convert::Infallible;
use std::time::Duration;

use axum::extract::ws::{CloseFrame, Message, Utf8Bytes, WebSocket, close_code};
use tokio::time::{Instant, MissedTickBehavior, interval_at, sleep, timeout};
use uuid::Uuid;

use super::messages::{ClientMessage, ServerMessage};
use crate::error::AppError;
use crate::extractors::AuthUser;
use crate::services::auth_sessions;
use crate::state::AppState;

/// A send blocks only when the client has stopped reading.
const SEND_TIMEOUT: Duration = Duration::from_secs(5);
const VERIFY_RETRY_DELAY: Duration = Duration::from_millis(500);
/// Mirrors HTTP 401, in the range of close codes that is reserved for applications.
const UNAUTHORIZED_CLOSE_CODE: u16 = 4401;

enum CloseReason {
    Disconnected,
    TokenMissing,
    TokenRejected,
    Unavailable,
    Shutdown,
}

impl From<AppError> for CloseReason {
    fn from(error: AppError) -> Self {
        if let AppError::Unauthorized = error {
            return Self::TokenRejected;
        }
        tracing::warn!(?error, "closing WebSocket");
        Self::Unavailable
    }
}

impl From<CloseReason> for CloseFrame {
    fn from(reason: CloseReason) -> Self {
        let (code, reason) = match reason {
            CloseReason::Disconnected => (close_code::NORMAL, ""),
            CloseReason::TokenMissing => (close_code::POLICY, "expected an authenticate message"),
            CloseReason::TokenRejected => (UNAUTHORIZED_CLOSE_CODE, "token is invalid or revoked"),
            CloseReason::Unavailable => (close_code::AGAIN, "database is unavailable"),
            CloseReason::Shutdown => (close_code::AWAY, "server is shutting down"),
        };
        Self { code, reason: Utf8Bytes::from_static(reason) }
    }
}

pub async fn run_connection(mut socket: WebSocket, state: AppState, header_user: Option<AuthUser>) {
    let mut shutdown_guard = state.shutdown.create_guard();
    let reason = tokio::select! {
        Err(reason) = forward_updates(&mut socket, &state, header_user) => reason,
        () = shutdown_guard.wait_for_shutdown() => CloseReason::Shutdown,
    };
    // The send fails when the client has already disconnected.
    let _ = send_frame(&mut socket, Message::Close(Some(reason.into()))).await;
}

async fn forward_updates(
    socket: &mut WebSocket,
    state: &AppState,
    header_user: Option<AuthUser>,
) -> Result<Infallible, CloseReason> {
    let user = match header_user {
        Some(user) => user,
        None => authenticate_by_message(socket, state).await?,
    };
    let mut subscription = state.change_hub.subscribe_user(user.id);

    let heartbeat_seconds = state.config.live_heartbeat_seconds;
    let heartbeat_period = Duration::from_secs(heartbeat_seconds.into());
    let mut heartbeats = interval_at(Instant::now() + heartbeat_period, heartbeat_period);
    heartbeats.set_missed_tick_behavior(MissedTickBehavior::Delay);

    let mut message = ServerMessage::Ready { heartbeat_seconds };
    loop {
        // A revocation arrives as a user change, unless it fell before the subscription or into a gap.
        if matches!(message, ServerMessage::UserChanged | ServerMessage::Ready { .. } | ServerMessage::Resync)
        {
            verify_auth_session(state, user.auth_session_id).await?;
        }
        let json = serde_json::to_string(&message).map_err(AppError::internal)?;
        send_frame(socket, Message::text(json)).await?;

        message = tokio::select! {
            update = subscription.receive_update() => update.into(),
            _ = heartbeats.tick() => ServerMessage::Heartbeat,
            () = wait_for_disconnect(socket) => return Err(CloseReason::Disconnected),
        };
    }
}

async fn authenticate_by_message(socket: &mut WebSocket, state: &AppState) -> Result<AuthUser, CloseReason> {
    let token_timeout = Duration::from_secs(state.config.request_timeout_seconds);
    let Ok(Some(text)) = timeout(token_timeout, receive_text(socket)).await else {
        return Err(CloseReason::TokenMissing);
    };
    let ClientMessage::Authenticate { token } =
        serde_json::from_str(&text).map_err(|_| CloseReason::TokenMissing)?;
    let auth_session_id = state.keys.verify_token(&token)?;
    Ok(verify_auth_session(state, auth_session_id).await?)
}

/// Retries while the database is unavailable, so that its restart does not disconnect every client.
async fn verify_auth_session(state: &AppState, auth_session_id: Uuid) -> Result<AuthUser, AppError> {
    let deadline = Instant::now() + Duration::from_secs(state.config.request_timeout_seconds);
    let _permit = state.acquire_burst_permit().await?;
    loop {
        // Boxed, so that an idle connection does not reserve the memory of a query's future.
        match Box::pin(auth_sessions::authenticate_user(&state.db, auth_session_id, state.clock.now())).await
        {
            Err(AppError::Unavailable { .. }) if Instant::now() < deadline => sleep(VERIFY_RETRY_DELAY).await,
            result => return Ok(AuthUser { id: result?, auth_session_id }),
        }
    }
}

/// Skips other frames, which also answers pings. Returns `None` when the client has disconnected.
async fn receive_text(socket: &mut WebSocket) -> Option<Utf8Bytes> {
    loop {
        if let Message::Text(text) = socket.recv().await?.ok()? {
            return Some(text);
        }
    }
}

async fn wait_for_disconnect(socket: &mut WebSocket) {
    while receive_text(socket).await.is_some() {}
}

async fn send_frame(socket: &mut WebSocket, frame: Message) -> Result<(), CloseReason> {
    match timeout(SEND_TIMEOUT, socket.send(frame)).await {
        Ok(Ok(())) => Ok(()),
        _ => Err(CloseReason::Disconnected),
    }
}
