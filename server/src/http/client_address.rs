use std::net::{IpAddr, SocketAddr};

use anyhow::Context;
use axum::{
    extract::{ConnectInfo, FromRequestParts},
    http::{HeaderMap, request::Parts},
};

use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
};

/// The client's IP address: the peer's, or the one that the outermost trusted proxy saw.
#[derive(Clone, Copy)]
pub struct ClientAddress(IpAddr);

impl ClientAddress {
    /// An IPv6 client controls a whole /64 network, so only that prefix identifies it.
    pub fn to_rate_limit_key(self) -> Vec<u8> {
        match self.0.to_canonical() {
            IpAddr::V4(address) => address.octets().into(),
            IpAddr::V6(address) => address.octets()[..8].into(),
        }
    }
}

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectInfo(peer) = parts
            .extensions
            .get::<ConnectInfo<SocketAddr>>()
            .context("the router is served without ConnectInfo")?;
        let forwarded = find_forwarded_address(&parts.headers, state.config.trusted_proxy_count);
        Ok(Self(forwarded.unwrap_or(peer.ip())))
    }
}

/// Each proxy appends its peer to `X-Forwarded-For`, so only the last `trusted_proxy_count`
/// entries are trustworthy; the client can write the others.
fn find_forwarded_address(headers: &HeaderMap, trusted_proxy_count: usize) -> Option<IpAddr> {
    let index_from_end = trusted_proxy_count.checked_sub(1)?;
    let entry = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|value| value.as_bytes().split(|byte| *byte == b','))
        .rev()
        .nth(index_from_end)?;
    str::from_utf8(entry).ok()?.trim().parse().ok()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn find_address(trusted_proxy_count: usize) -> Option<String> {
        let mut headers = HeaderMap::new();
        headers.insert(
            "x-forwarded-for",
            "192.0.2.1, 192.0.2.2, 192.0.2.3".parse().unwrap(),
        );
        find_forwarded_address(&headers, trusted_proxy_count).map(|address| address.to_string())
    }

    #[test]
    fn header_is_ignored_without_a_trusted_proxy() {
        assert_eq!(find_address(0), None);
    }

    #[test]
    fn entries_before_the_trusted_proxies_are_ignored() {
        assert_eq!(find_address(2).unwrap(), "192.0.2.2");
    }

    #[test]
    fn addresses_of_one_ipv6_network_share_a_key() {
        let [first, second] = ["2001:db8::1", "2001:db8::2"]
            .map(|address| ClientAddress(address.parse().unwrap()).to_rate_limit_key());
        assert_eq!(first, second);
    }
}
