//! The `serve` command: start-up and graceful shutdown.

use std::net::SocketAddr;
use std::sync::Arc;

use anyhow::Context;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tracing_subscriber::EnvFilter;
use tracing_subscriber::filter::LevelFilter;

use crate::config::ServeConfig;
use crate::gateways::clock::SystemClock;
use crate::gateways::mail::SmtpMailer;
use crate::state::AppState;
use crate::{database, router};

/// Serves until SIGINT or SIGTERM, then completes the requests in progress.
pub async fn run_server(config: ServeConfig) -> anyhow::Result<()> {
    initialise_logging();
    let shutdown_signal = listen_for_shutdown()?;
    let mailer = SmtpMailer::new(&config.smtp_url, config.mail_from.clone())?;
    let state = AppState::connect(config, Arc::new(SystemClock), Arc::new(mailer)).await?;
    database::require_current_schema(&state.db).await?;

    let bind_address = state.config.bind_address;
    let listener = TcpListener::bind(bind_address)
        .await
        .with_context(|| format!("cannot bind BIND_ADDRESS {bind_address}"))?;
    tracing::info!(address = %listener.local_addr()?, "listening");
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::warn!(%error, "cannot set TCP_NODELAY");
        }
    });

    let service = router::create_router(state).into_make_service_with_connect_info::<SocketAddr>();
    axum::serve(listener, service).with_graceful_shutdown(shutdown_signal).await?;
    Ok(())
}

fn initialise_logging() {
    let filter = EnvFilter::builder().with_default_directive(LevelFilter::INFO.into()).from_env_lossy();
    tracing_subscriber::fmt().json().with_span_list(false).with_env_filter(filter).init();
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
