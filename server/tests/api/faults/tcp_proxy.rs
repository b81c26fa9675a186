//! Simulates network faults between the server and one of its dependencies.

use std::net::SocketAddr;
use std::pin::pin;

use tokio::io::copy_bidirectional;
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;
use url::Url;

use crate::support::wait_until;

const DEFAULT_POSTGRES_PORT: u16 = 5432;

#[derive(Clone, Copy, PartialEq)]
pub enum ProxyMode {
    Forward,
    /// Closes open connections, and each new one.
    Disconnect,
    /// Keeps connections open and forwards nothing.
    Stall,
    /// Stalls the connections that are already open, and forwards new ones, as after a failover.
    StallExisting,
}

pub struct TcpProxy {
    /// The upstream URL, with the proxy's host and port.
    pub url: String,
    mode: watch::Sender<ProxyMode>,
}

impl TcpProxy {
    pub async fn start(upstream_url: &str) -> Self {
        let mut url = Url::parse(upstream_url).unwrap();
        let upstream_addresses = url.socket_addrs(|| Some(DEFAULT_POSTGRES_PORT)).unwrap();
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        url.set_host(Some("127.0.0.1")).unwrap();
        url.set_port(Some(listener.local_addr().unwrap().port())).unwrap();

        let (mode, mode_receiver) = watch::channel(ProxyMode::Forward);
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(handle_connection(client, upstream_addresses.clone(), mode_receiver.clone()));
            }
        });
        Self { url: url.into(), mode }
    }

    pub fn set_mode(&self, mode: ProxyMode) {
        self.mode.send_replace(mode);
    }

    /// A connection's task misses a mode that is replaced before the task next runs.
    pub async fn wait_until_disconnected(&self) {
        // The task that accepts connections holds the remaining receiver.
        wait_until("every proxied connection is closed", async || self.mode.receiver_count() == 1).await;
    }
}

async fn handle_connection(
    client: TcpStream,
    upstream_addresses: Vec<SocketAddr>,
    mut mode_receiver: watch::Receiver<ProxyMode>,
) {
    let mut transfer = pin!(forward_bytes(client, &upstream_addresses));
    let initial_mode = *mode_receiver.borrow();
    loop {
        let mode = *mode_receiver.borrow_and_update();
        if mode == ProxyMode::Disconnect {
            return;
        }
        let is_forwarding =
            mode == ProxyMode::Forward || (mode == ProxyMode::StallExisting && mode == initial_mode);
        tokio::select! {
            // A change of mode applies before any further byte is forwarded.
            biased;
            Ok(()) = mode_receiver.changed() => {}
            _ = &mut transfer, if is_forwarding => return,
            else => return,
        }
    }
}

async fn forward_bytes(mut client: TcpStream, upstream_addresses: &[SocketAddr]) -> std::io::Result<()> {
    let mut upstream = TcpStream::connect(upstream_addresses).await?;
    client.set_nodelay(true)?;
    upstream.set_nodelay(true)?;
    copy_bidirectional(&mut client, &mut upstream).await?;
    Ok(())
}
