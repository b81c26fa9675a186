use std::net::{IpAddr, SocketAddr};

use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::HeaderMap;
use axum::http::request::Parts;

use crate::error::AppError;
use crate::state::AppState;

/// The IP address of the nearest hop that is not in `TRUSTED_PROXIES`.
pub struct ClientAddress(pub IpAddr);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, AppError> {
        let ConnectInfo(peer) =
            ConnectInfo::<SocketAddr>::from_request_parts(parts, state).await.map_err(AppError::internal)?;
        Ok(Self(find_client_address(peer.ip(), &parts.headers, &state.config.trusted_proxies)))
    }
}

/// Reads `X-Forwarded-For` from the right, because a client controls the entries on the left.
fn find_client_address(peer: IpAddr, headers: &HeaderMap, trusted_proxies: &[IpAddr]) -> IpAddr {
    let header_values =
        headers.get_all("x-forwarded-for").into_iter().filter_map(|value| value.to_str().ok());
    let mut hops = header_values.flat_map(|value| value.split(',')).rev();
    let mut address = peer.to_canonical();
    while trusted_proxies.contains(&address)
        && let Some(previous_hop) = hops.next().and_then(|hop| parse_hop(hop.trim()))
    {
        address = previous_hop;
    }
    address
}

/// Some proxies append the client's port to its address.
fn parse_hop(hop: &str) -> Option<IpAddr> {
    let address = hop.parse().or_else(|_| hop.parse().map(|socket: SocketAddr| socket.ip()));
    address.ok().map(|address| address.to_canonical())
}
