//! The `serve` command: start-up and graceful shutdown.

use std::net::SocketAddr;
use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use axum::Router;
use axum::serve::ListenerExt;
use tokio::net::{TcpListener, TcpSocket};
use tokio::signal::unix::{SignalKind, signal};
use tracing_subscriber::EnvFilter;
use tracing_subscriber::filter::LevelFilter;
use tracing_subscriber::layer::SubscriberExt;
use tracing_subscriber::util::SubscriberInitExt;

use crate::config::ServeConfig;
use crate::gateways::change_notifications::ChangeListener;
use crate::gateways::clock::SystemClock;
use crate::gateways::mail::SmtpMailer;
use crate::state::{AppState, ShutdownGuard};
use crate::{database, jobs, router};

/// Every open app connects at once after a change, which overflows the default backlog.
const LISTEN_BACKLOG: u32 = 4096;
/// Longer than any API request or job. A job that is interrupted runs again.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(25);

/// Serves until SIGINT or SIGTERM, then completes the requests and jobs in progress.
pub async fn run_server(config: ServeConfig) -> anyhow::Result<()> {
    initialise_logging();
    // Each open app holds a socket, and the usual soft limit is 1,024 open files.
    rlimit::increase_nofile_limit(u64::MAX).context("cannot raise the limit on open files")?;
    let shutdown_signal = listen_for_shutdown()?;
    let mailer = SmtpMailer::new(&config.smtp_url, config.mail_from.clone())?;
    let state = AppState::connect(config, Arc::new(SystemClock), Arc::new(mailer)).await?;
    database::require_current_schema(&state.db).await?;

    let bind_address = state.config.bind_address;
    let listener =
        bind_listener(bind_address).with_context(|| format!("cannot bind BIND_ADDRESS {bind_address}"))?;
    start_change_listener(&state).await?;
    jobs::start_workers(&state);
    tracing::info!(address = %listener.local_addr()?, "listening");
    tokio::spawn(serve_http(listener, router::create_router(state.clone()), state.shutdown.create_guard()));

    shutdown_signal.await;
    tokio::time::timeout(SHUTDOWN_TIMEOUT, state.shutdown.stop_tasks())
        .await
        .with_context(|| format!("requests or jobs were still in progress after {SHUTDOWN_TIMEOUT:?}"))
}

/// Holds `shutdown_guard` until the requests in progress have completed.
async fn serve_http(
    listener: TcpListener,
    router: Router,
    shutdown_guard: ShutdownGuard,
) -> std::io::Result<()> {
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::warn!(%error, "cannot set TCP_NODELAY");
        }
    });
    let service = router.into_make_service_with_connect_info::<SocketAddr>();
    let mut signal_guard = shutdown_guard.clone();
    axum::serve(listener, service)
        .with_graceful_shutdown(async move { signal_guard.wait_for_shutdown().await })
        .await
}

/// Feeds `state.change_hub` until shutdown. Returns when `LISTEN` is active.
pub async fn start_change_listener(state: &AppState) -> anyhow::Result<()> {
    let listener = ChangeListener::connect(&state.config.database.database_url).await?;
    let state = state.clone();
    let mut shutdown_guard = state.shutdown.create_guard();
    tokio::spawn(async move {
        tokio::select! {
            () = listener.forward_changes(&state.change_hub) => {}
            () = shutdown_guard.wait_for_shutdown() => {}
        }
    });
    Ok(())
}

fn bind_listener(address: SocketAddr) -> std::io::Result<TcpListener> {
    let socket = if address.is_ipv4() { TcpSocket::new_v4()? } else { TcpSocket::new_v6()? };
    socket.set_reuseaddr(true)?;
    socket.bind(address)?;
    socket.listen(LISTEN_BACKLOG)
}

fn initialise_logging() {
    let filter = EnvFilter::builder().with_default_directive(LevelFilter::INFO.into()).from_env_lossy();
    let subscriber = tracing_subscriber::fmt().json().with_span_list(false).with_env_filter(filter).finish();
    // At TRACE, libraries log payloads, such as the WebSocket message that holds a bearer token.
    subscriber.with(LevelFilter::DEBUG).init();
}

fn listen_for_shutdown() -> std::io::Result<impl Future<Output = ()>> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    Ok(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        tracing::info!("shutting down");
    })
}
