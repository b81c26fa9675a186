//! Settings, read from environment variables or from the equivalent flags.

use std::net::{IpAddr, SocketAddr};

use axum::http::HeaderValue;
use clap::{Args, Parser};
use lettre::message::Mailbox;
use url::Url;

#[derive(Args, Clone)]
pub struct DatabaseConfig {
    /// PostgreSQL address, such as postgres://localhost/cuspid
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// Size of the connection pool
    #[arg(long, env, default_value_t = 16, value_parser = clap::value_parser!(u32).range(4..))]
    pub database_max_connections: u32,
}

#[derive(Args, Clone)]
pub struct StorageConfig {
    /// Location of photos and logos, file:// or s3:// [default: the directory ./storage]
    #[arg(long, env)]
    pub storage_url: Option<Url>,
}

#[derive(Parser, Clone)]
pub struct ServeConfig {
    #[command(flatten)]
    pub database: DatabaseConfig,

    #[command(flatten)]
    pub storage: StorageConfig,

    /// Key for session tokens and sign-in code hashes, at least 32 bytes
    #[arg(long, env, hide_env_values = true)]
    pub jwt_secret: String,

    /// Mail server, such as smtps://user:password@mail.example.com
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: String,

    /// Sender of all email, such as "Cuspid <hello@example.com>"
    #[arg(long, env)]
    pub mail_from: Mailbox,

    /// Address and port to listen on
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub bind_address: SocketAddr,

    /// Address at which browsers reach this server
    #[arg(long, env)]
    pub public_url: Option<Url>,

    /// Push endpoint of a gorush relay; without it, notices are sent by email
    #[arg(long, env, hide_env_values = true)]
    pub push_relay_url: Option<Url>,

    /// Bundle identifier of the iOS app, which APNs requires as the topic of a push
    #[arg(long, env, default_value = "au.com.cuspid.app")]
    pub ios_bundle_id: String,

    /// Interval between heartbeats on /live; keep it below the idle timeout of any proxy
    #[arg(long, env, default_value_t = 25, value_parser = clap::value_parser!(u16).range(1..))]
    pub live_heartbeat_seconds: u16,

    /// Comma-separated browser origins that may call the API
    #[arg(long, env, value_delimiter = ',', value_parser = |origin: &str| HeaderValue::from_str(origin.trim()))]
    pub cors_origins: Vec<HeaderValue>,

    /// Comma-separated IP addresses of the proxies whose X-Forwarded-For header is trusted
    #[arg(long, env, value_delimiter = ',')]
    pub trusted_proxies: Vec<IpAddr>,

    /// Sign-in codes that one IP address may request per minute
    #[arg(long, env, default_value_t = 600)]
    pub codes_per_address_per_minute: i32,

    /// Time after which a request is answered with 503, and a WebSocket without a token is closed
    #[arg(long, env, default_value_t = 14)]
    pub request_timeout_seconds: u64,
}
